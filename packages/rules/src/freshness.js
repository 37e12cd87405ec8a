import { DAY_MS, epochMs, MINUTE_MS } from './koreanTime.js';

export const STATUS_LIFETIME_MS = 30 * MINUTE_MS;
export const FUEL_PRICE_LIFETIME_MS = 7 * DAY_MS;

const ageMs = (time, now) => now - epochMs(time);

/**
 * When a charger's status was last known to be true; all times are epoch ms. An unbroken sync vouches
 * for its `synced` chargers without touching each.
 */
export const effectiveStatusAt = (ownStatusAt, synced, syncConfirmedAt) =>
  synced ? Math.max(ownStatusAt, syncConfirmedAt) : ownStatusAt;

/** A charger's status as a driver should read it; `now` is epoch ms. */
export const currentStatus = ({ status, statusAt }, now) =>
  statusAt && ageMs(statusAt, now) <= STATUS_LIFETIME_MS ? status : 'unknown';

export const isPriceFresh = (confirmedAt, now) =>
  ageMs(confirmedAt, now) < FUEL_PRICE_LIFETIME_MS;

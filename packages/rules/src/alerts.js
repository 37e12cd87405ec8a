import { FUEL_PRICE_LIFETIME_MS, STATUS_LIFETIME_MS } from './freshness.js';

/**
 * Every type of alert, in the order of the settings screen. `lifetimeMs` is how long its figures can
 * be trusted, `keptUntilRead` saves it from being pushed out of a full history, and the backend
 * raises all but those `raisedByApp`.
 */
export const ALERT_TYPES = {
  priceChange: { lifetimeMs: FUEL_PRICE_LIFETIME_MS },
  targetPrice: { lifetimeMs: FUEL_PRICE_LIFETIME_MS },
  freeSlot: { lifetimeMs: STATUS_LIFETIME_MS },
  guidance: { lifetimeMs: STATUS_LIFETIME_MS, raisedByApp: true },
  subsidy: { keptUntilRead: true },
  recall: { keptUntilRead: true },
  inbox: {},
};

/** The most alerts that a phone's history holds, and so that one call asks about. */
export const MAX_ALERT_HISTORY = 200;

/** Whether a subsidy region is known to take applications. Open with no units left, it does not. */
export const takesApplications = ({ status, remaining }) =>
  (status === 'open' || status === 'reallocated') && remaining !== 0;

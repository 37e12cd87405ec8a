import { countChargers } from '#rules';
import { lastAlertId, readAlerts } from '../repositories/alerts.js';

const PAGE = 100;

const priceNow = (mirror, { targetId, data }) =>
  mirror.fuel.get(targetId)?.prices[data.fuelType];

/** What only the live figures can tell of whether an alert still holds. */
const HOLDS = {
  priceChange: (mirror, alert) => priceNow(mirror, alert) === alert.data.toWon,
  targetPrice: (mirror, alert) =>
    priceNow(mirror, alert) <= alert.data.targetWon,
  freeSlot: (mirror, { targetId }) =>
    countChargers(mirror.charge.get(targetId)?.chargers ?? [], {}, Date.now())
      .available > 0,
};

/** A page of the user's alerts after a cursor. With no cursor it gives the one to start from. */
export async function alertsAfter({ db, changes, mirror }, userId, after) {
  if (after === undefined)
    return { cursor: String(await lastAlertId(db)), more: false, alerts: [] };
  const rows = await readAlerts(db, userId, after, PAGE + 1);
  // Judged against a mirror that lacked its own change, a new alert would read as no longer true.
  if (rows.some(({ type }) => type in HOLDS)) await changes.caughtUp();

  const alerts = rows.slice(0, PAGE).map(({ stands, ...alert }) => ({
    ...alert,
    id: String(alert.id),
    stillTrue: stands && (HOLDS[alert.type]?.(mirror, alert) ?? true),
  }));
  return {
    cursor: alerts.at(-1)?.id ?? String(after),
    more: rows.length > PAGE,
    alerts,
  };
}

import { lastAlertId, readAlerts } from './repository.js';

const PAGE = 100;

/** A page of the user's alerts after a cursor. With no cursor it gives the one to start from. */
export async function alertsAfter(service, userId, after) {
  const { db, changes, mirror, alertTypes } = service;
  if (after === undefined)
    return { cursor: String(await lastAlertId(db)), more: false, alerts: [] };
  const rows = await readAlerts(service, userId, after, PAGE + 1);
  // Judged against a mirror that lacked its own change, a new alert would read as no longer true.
  if (rows.some(({ type }) => alertTypes[type]?.holds))
    await changes.caughtUp();

  const alerts = rows.slice(0, PAGE).map(({ stands, ...alert }) => ({
    ...alert,
    id: String(alert.id),
    stillTrue:
      stands && (alertTypes[alert.type].holds?.(mirror, alert) ?? true),
  }));
  return {
    cursor: alerts.at(-1)?.id ?? String(after),
    more: rows.length > PAGE,
    alerts,
  };
}

import { lastAlertId, readAlertsAfter, readAlertsById } from './repository.js';

const PAGE = 100;

/** Adds `stillTrue`, from what the database and the live figures say. */
async function judged({ changes, mirror, alertTypes }, rows) {
  // Judged against a mirror that lacked its own change, a new alert would read as no longer true.
  if (rows.some(({ type }) => alertTypes[type].holds)) await changes.caughtUp();
  return rows.map(({ stands, ...alert }) => ({
    ...alert,
    id: String(alert.id),
    stillTrue:
      stands && (alertTypes[alert.type].holds?.(mirror, alert) ?? true),
  }));
}

/** A page of a session's alerts after a cursor. With no cursor it gives the one to start from. */
export async function alertsAfter(service, session, after) {
  if (after === undefined)
    return {
      cursor: String(await lastAlertId(service.db)),
      more: false,
      alerts: [],
    };
  const rows = await readAlertsAfter(service, session, after, PAGE + 1);
  const alerts = await judged(service, rows.slice(0, PAGE));
  return {
    cursor: alerts.at(-1)?.id ?? String(after),
    more: rows.length > PAGE,
    alerts,
  };
}

/** Those of `ids` that are known to hold no longer. */
export async function outdatedAmong(service, session, ids) {
  const rows = await readAlertsById(service, session, ids);
  const alerts = await judged(service, rows);
  return alerts.filter(({ stillTrue }) => !stillTrue).map(({ id }) => id);
}

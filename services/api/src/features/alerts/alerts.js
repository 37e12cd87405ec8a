import { gathered } from '../../platform/database/gathered.js';
import { lastAlertId, readAlertsAfter, readAlertsById } from './repository.js';

const PAGE = 100;

/** Adds `stillTrue` and, to those that are, `current`: the figures of `data` as they are now. */
async function judged({ changes, mirror, alertTypes }, rows) {
  // Judged against a mirror that lacked its own change, a new alert would read as no longer true.
  if (rows.some(({ type }) => alertTypes[type].liveFigures))
    await changes.caughtUp();
  return rows.map(({ stands, storedFigures, ...alert }) => {
    const { liveFigures = () => storedFigures ?? {} } = alertTypes[alert.type];
    const current = stands && liveFigures(mirror, alert);
    return {
      ...alert,
      id: String(alert.id),
      stillTrue: Boolean(current),
      ...(current && { current }),
    };
  });
}

/**
 * `(session, after)` gives a page of a session's alerts after a cursor, or with no cursor the one to
 * start from. One change sends every phone that it alerts here at once, so their reads are gathered.
 */
export function alertPager(service) {
  const read = gathered(sessions =>
    readAlertsAfter(service, sessions, PAGE + 1),
  );
  return async (session, after) => {
    if (after === undefined)
      return {
        cursor: String(await lastAlertId(service.db)),
        more: false,
        alerts: [],
      };
    const rows = await read({ ...session, after });
    const alerts = await judged(service, rows.slice(0, PAGE));
    return {
      cursor: alerts.at(-1)?.id ?? String(after),
      more: rows.length > PAGE,
      alerts,
    };
  };
}

/** Those of `ids` that are known to hold no longer. */
export async function outdatedAmong(service, session, ids) {
  const rows = await readAlertsById(service, session, ids);
  const alerts = await judged(service, rows);
  return alerts.filter(({ stillTrue }) => !stillTrue).map(({ id }) => id);
}

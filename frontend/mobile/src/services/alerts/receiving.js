import { isoTime } from '#rules';
import { request, sessionToken } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { showNotification } from '@/device/notifications';
import { saveState } from '@/store/persistence';
import { alertsReceived, eventKey } from '@/store/slices/alertsSlice';
import { describeAlert } from './presentation';
import { trySendingFavoriteEdits } from '../outbox';
import { serialized } from '../sync';

const FROM_THE_START = '0';

/** The type under which an alert is notified, if any. With targets off, a drop is a price change. */
function typeToNotify({ type, data, stillTrue, isBacklog }, { muted }) {
  if (!stillTrue || isBacklog) return null;
  const wantsTargets = !muted.includes('targetPrice');
  if (data.underTarget && wantsTargets) return null;
  const isPlainMove =
    type === 'targetPrice' && !wantsTargets && data.fromWon !== data.toWon;
  const shown = isPlainMove ? 'priceChange' : type;
  return muted.includes(shown) ? null : shown;
}

function notify(alert, mode, state) {
  const { id, type, targetId } = alert;
  const { title, body } = describeAlert(alert, state);
  // One that the system refuses still reaches the history.
  return showNotification({
    id,
    mode,
    title,
    body,
    data: { id, type, targetId },
  }).catch(() => {});
}

/**
 * Notifies, then saves. If the app is killed between the two, the alert is read again and its
 * notification replaces itself without a sound.
 */
const receive = (alerts, position) => async (dispatch, getState) => {
  const {
    alertPrefs,
    alerts: { seen },
  } = getState();
  const fresh = alerts.filter(alert => !seen.includes(eventKey(alert)));

  const news = fresh
    .map(alert => ({ ...alert, type: typeToNotify(alert, alertPrefs) }))
    .filter(({ type }) => type);
  // A batch makes one sound, not one for each alert.
  for (const [index, alert] of news.entries())
    await notify(alert, index === 0 ? alertPrefs.mode : 'silent', getState());
  dispatch(
    alertsReceived({
      alerts: fresh,
      receivedAt: isoTime(Date.now()),
      ...position,
    }),
  );
  await dispatch(saveState());
};

/** Records and notifies an alert that the app itself raises: `{ id, type, targetId, data }`. */
export const recordAlert = alert =>
  serialized('notifying', receive([{ ...alert, stillTrue: true }]));

const asItIsNow = ({ current, ...alert }) => ({
  ...alert,
  data: { ...alert.data, ...current },
});

async function readAlertsAfter(start) {
  const alerts = [];
  let page = { cursor: start };
  do {
    page = await request(ENDPOINTS.alerts, { params: { after: page.cursor } });
    alerts.push(...page.alerts);
  } while (page.more);
  return { alerts: alerts.map(asItIsNow), cursor: page.cursor };
}

/**
 * A first read starts from the beginning, so nothing can slip in before it. Earlier news is in the
 * Inbox already, and an account's earlier alerts were for its other phones.
 */
const asBacklog = (alerts, user) =>
  alerts
    .filter(({ type }) => type !== 'inbox')
    .map(alert => ({ ...alert, isBacklog: Boolean(user.email) }));

/** Reads and handles every alert since this account's cursor. */
export const catchUp = serialized('catchingUp', async (dispatch, getState) => {
  await sessionToken();
  await dispatch(trySendingFavoriteEdits);
  const { user } = getState().session;
  const start = getState().alerts.cursors[user.id];
  const { alerts, cursor } = await readAlertsAfter(start ?? FROM_THE_START);
  // A new session starts a round of its own.
  if (getState().session.user !== user) return;
  const news = start ? alerts : asBacklog(alerts, user);
  await dispatch(
    serialized('notifying', receive(news, { userId: user.id, cursor })),
  );
});

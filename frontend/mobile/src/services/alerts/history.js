import { ALERT_TYPES, MAX_ALERT_HISTORY } from '#rules';
import { request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { openScreen } from '@/navigation/openScreen';
import {
  alertsOutdated,
  alertsRead,
  selectAlertHistory,
} from '@/store/slices/alertsSlice';
import { trySendingFavoriteEdits } from '../outbox';
import { presentationOf } from './presentation';

/** Marks an alert read and opens what it is about. A tapped notification gives only `{ id, type, targetId }`. */
export const openAlert = tapped => (dispatch, getState) => {
  const alert =
    selectAlertHistory(getState()).find(({ id }) => id === tapped.id) ?? tapped;
  dispatch(alertsRead([alert.id]));
  openScreen(...presentationOf(alert).screen(alert, getState()));
};

/** Whether the backend has said that an alert no longer holds, or its figures are too old to trust. */
export const isOutdated = (
  { type, outdated, receivedAt, figuresAt = receivedAt },
  now,
) => outdated || now - Date.parse(figuresAt) > ALERT_TYPES[type]?.lifetimeMs;

const isFromBackend = ({ id }) => /^\d+$/.test(id);

/** Asks which alerts of the history no longer hold. With no reply, each stays as it was last known. */
export const checkHistory = async (dispatch, getState) => {
  const ids = selectAlertHistory(getState())
    .filter(alert => isFromBackend(alert) && !isOutdated(alert, Date.now()))
    .slice(0, MAX_ALERT_HISTORY)
    .map(({ id }) => id);
  if (ids.length === 0) return;
  await dispatch(trySendingFavoriteEdits);
  const reply = await request(ENDPOINTS.outdatedAlerts, {
    params: { ids: ids.join(',') },
  }).catch(() => null);
  if (reply) dispatch(alertsOutdated(reply.ids));
};

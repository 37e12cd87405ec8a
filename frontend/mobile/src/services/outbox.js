import { request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { isTemporary } from '@/api/RequestFailure';
import { appVersion } from '@/device/appInfo';
import { i18n } from '@/i18n';
import { saveState } from '@/store/persistence';
import { selectOffline } from '@/store/slices/connectivitySlice';
import { favoritesReceived } from '@/store/slices/favoritesSlice';
import {
  entrySettled,
  isFavoriteEdit,
  isReport,
  reportQueued,
  selectOutbox,
} from '@/store/slices/outboxSlice';
import { toastShown } from '@/store/slices/toastSlice';
import { newId } from '@/utils/newId';
import { serialized, syncWithRetry } from './sync';

/** Sends the entries of one queue in order. Each stays until the backend has taken or refused it. */
const sending = (queue, isInQueue) =>
  serialized(queue, async (dispatch, getState) => {
    for (let entry; (entry = selectOutbox(getState()).find(isInQueue));) {
      try {
        await request(ENDPOINTS[entry.endpoint], { body: entry.body });
        dispatch(entrySettled({ id: entry.id }));
      } catch (failure) {
        if (isTemporary(failure)) throw failure;
        dispatch(entrySettled({ id: entry.id, refusal: failure.message }));
        dispatch(toastShown(failure.message));
      }
    }
  });

// Two queues, so that a report that is stuck holds up no favorite.
const sendReports = sending('reports', isReport);
export const sendFavoriteEdits = sending('favoriteEdits', isFavoriteEdit);

/** Lets the backend know what the driver wants by now, before it is asked to judge by that. What fails waits. */
export const trySendingFavoriteEdits = dispatch =>
  dispatch(sendFavoriteEdits).catch(() => {});

/**
 * Sends the waiting edits, then takes the backend's favorites, which another phone may have changed.
 * One at a time, or an older reply would make a newer one look out of date.
 */
export const syncFavorites = serialized(
  'syncingFavorites',
  async (dispatch, getState) => {
    await dispatch(sendFavoriteEdits);
    const before = getState();
    if (selectOutbox(before).some(isFavoriteEdit)) return;
    const { favorites } = await request(ENDPOINTS.favorites);
    const after = getState();
    // An edit or a sign-in since the request left makes the reply out of date.
    if (
      after.favorites === before.favorites &&
      after.session.user === before.session.user
    )
      dispatch(favoritesReceived(favorites));
  },
);

/** Resolves to 'sent' or 'queued'. Rejects, leaving nothing queued, if it is refused or cannot be kept. */
export const submitReport = fields => async (dispatch, getState) => {
  const id = newId();
  dispatch(
    reportQueued({
      ...fields,
      id,
      appVersion: appVersion(),
      createdAt: new Date().toISOString(),
    }),
  );
  if (!selectOffline(getState()))
    await Promise.allSettled([dispatch(sendReports)]);

  const { entries, lastRefusal } = getState().outbox;
  if (lastRefusal?.id === id) throw new Error(lastRefusal.message);
  if (!entries.some(entry => entry.id === id)) return 'sent';
  try {
    await dispatch(saveState());
    return 'queued';
  } catch (cause) {
    dispatch(entrySettled({ id }));
    throw new Error(i18n.t('common.saveFailed'), { cause });
  }
};

const hasGrown = isInQueue => (_action, state, before) =>
  state.outbox !== before.outbox &&
  selectOutbox(state).filter(isInQueue).length >
    selectOutbox(before).filter(isInQueue).length;

export const outbox = {
  start(app) {
    syncWithRetry(app, sendReports, hasGrown(isReport));
    syncWithRetry(app, syncFavorites, hasGrown(isFavoriteEdit));
  },
  background: ({ dispatch }) =>
    Promise.allSettled([dispatch(sendReports), dispatch(syncFavorites)]),
};

import { request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { isTemporary } from '@/api/RequestFailure';
import { appVersion } from '@/device/appInfo';
import { i18n } from '@/i18n';
import { saveState } from '@/store/persistence';
import { selectOffline } from '@/store/slices/connectivitySlice';
import {
  favoritesReceived,
  selectFavorites,
} from '@/store/slices/favoritesSlice';
import {
  entrySettled,
  favoritesQueued,
  reportQueued,
  selectOutbox,
} from '@/store/slices/outboxSlice';
import { sessionStarted } from '@/store/slices/sessionSlice';
import { toastShown } from '@/store/slices/toastSlice';
import { newId } from '@/utils/newId';
import { serialized, syncWithRetry } from './sync';

/** Sends the entries in order. Each stays until the backend has taken or refused it. */
const sendEntries = serialized('outbox', async (dispatch, getState) => {
  for (let entry; (entry = selectOutbox(getState())[0]);) {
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

/** Empties the outbox, then takes the backend's favorites, which another phone may have changed. */
export async function synchronize(dispatch, getState) {
  await dispatch(sendEntries);
  const before = getState();
  if (selectOutbox(before).length > 0) return;
  const { favorites } = await request(ENDPOINTS.favorites);
  const after = getState();
  // An edit or a sign-in since the request left makes the reply out of date.
  if (
    after.favorites === before.favorites &&
    after.session.user === before.session.user
  )
    dispatch(favoritesReceived(favorites));
}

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
    await Promise.allSettled([dispatch(sendEntries)]);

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

export const outbox = {
  start(app) {
    // What was saved under another session joins the new one's favorites.
    app.listen({
      actionCreator: sessionStarted,
      effect({ payload: { user } }, { dispatch, getOriginalState }) {
        const before = getOriginalState();
        const favorites = selectFavorites(before);
        if (
          before.session.user &&
          before.session.user.id !== user.id &&
          favorites.length > 0
        )
          dispatch(favoritesQueued({ editId: newId(), favorites }));
      },
    });
    syncWithRetry(
      app,
      synchronize,
      (_action, state, before) =>
        selectOutbox(state).length > selectOutbox(before).length,
    );
  },
  background: ({ dispatch }) => dispatch(synchronize),
};

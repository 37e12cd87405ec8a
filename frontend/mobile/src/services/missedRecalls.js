import { request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { endedGuestSet } from '@/store/slices/recallRecordsSlice';
import { sessionStarted } from '@/store/slices/sessionSlice';
import { catchUp } from './alerts/receiving';
import { subscribe } from './alerts/subscriptions';
import { syncWithRetry } from './sync';

async function fetchMissed(dispatch, getState) {
  const { endedGuest } = getState().recallRecords;
  if (!endedGuest) return;
  await dispatch(subscribe);
  // An account's first read makes no notification, so it must not be the one to bring these.
  await dispatch(catchUp);
  await request(ENDPOINTS.missedRecalls, { body: endedGuest });
  dispatch(endedGuestSet(null));
  await dispatch(catchUp);
}

/** A guest cannot sign in again, so the recall alerts that came after their session ended pass to the next one. */
export const missedRecalls = {
  start(app) {
    app.listen({
      actionCreator: sessionStarted,
      effect(_action, { getOriginalState }) {
        const { session, alerts } = getOriginalState();
        const { id, email } = session.user ?? {};
        if (session.expired && id && !email)
          app.dispatch(
            endedGuestSet({ guestId: id, after: alerts.cursors[id] ?? '0' }),
          );
      },
    });
    syncWithRetry(app, fetchMissed);
  },
};

import { serverUrl, sessionToken } from '@/api/client';
import { sessionExpired, signedOut } from '@/store/slices/sessionSlice';
import { serialized, syncWithRetry } from './sync';
import { pushChannel } from './pushChannel';

/** Keeps the push channel on the present session, for alerts and for every other topic. */
export const pushConnection = {
  start(app) {
    const connect = serialized(
      'connecting',
      async (_dispatch, getState, { closing }) => {
        const token = await sessionToken();
        if (!closing.aborted)
          pushChannel.connect({ url: serverUrl(), token, getState });
      },
    );
    syncWithRetry(app, connect);
    for (const actionCreator of [sessionExpired, signedOut])
      app.listen({ actionCreator, effect: pushChannel.disconnect });
    return pushChannel.disconnect;
  },
};

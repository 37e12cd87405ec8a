import { serverUrl, sessionToken } from '@/api/client';
import { sessionExpired, signedOut } from '@/store/slices/sessionSlice';
import { inTurn, keepInStep } from './keepInStep';
import { pushChannel } from './pushChannel';

/** Keeps the push channel on the present session, for alerts and for every other topic. */
export const pushConnection = {
  start(app) {
    const connect = inTurn(
      'connecting',
      async (_dispatch, getState, { closing }) => {
        const token = await sessionToken();
        if (!closing.aborted)
          pushChannel.connect({ url: serverUrl(), token, getState });
      },
    );
    keepInStep(app, connect);
    for (const actionCreator of [sessionExpired, signedOut])
      app.listen({ actionCreator, effect: pushChannel.disconnect });
    return pushChannel.disconnect;
  },
};

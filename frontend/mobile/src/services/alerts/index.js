import { createAction } from '@reduxjs/toolkit';
import { onNotificationTap } from '@/device/notifications';
import { alertsReceived } from '@/store/slices/alertsSlice';
import { syncWithRetry } from '../sync';
import { ALERTS_TOPIC, pushChannel } from '../pushChannel';
import { refreshQueries } from '../queries';
import { openAlert } from './history';
import { presentationOf } from './presentation';
import { catchUp, recordAlert } from './receiving';

export { recordAlert };

const alertsMayWait = createAction('alerts/mayWait');

export const alerts = {
  start(app) {
    const { dispatch, listen } = app;
    syncWithRetry(app, catchUp, alertsMayWait.match);
    listen({
      actionCreator: alertsReceived,
      effect({ payload }) {
        const changed = payload.alerts.flatMap(
          alert => presentationOf(alert).changes,
        );
        if (changed.length > 0)
          dispatch(refreshQueries(...changed.map(({ name }) => name)));
      },
    });

    pushChannel.subscribe(ALERTS_TOPIC);
    const stops = [
      () => pushChannel.unsubscribe(ALERTS_TOPIC),
      pushChannel.onJoined(
        topic => topic === ALERTS_TOPIC && dispatch(alertsMayWait()),
      ),
      // The backend only says that there is something to read. The scripted channel brings the alert.
      pushChannel.onMessage(({ topic, data }) => {
        if (topic === ALERTS_TOPIC)
          dispatch(data.alert ? recordAlert(data.alert) : alertsMayWait());
      }),
      onNotificationTap(tapped => dispatch(openAlert(tapped))),
    ];
    return () => stops.forEach(stop => stop());
  },
  background: ({ dispatch }) => dispatch(catchUp),
};

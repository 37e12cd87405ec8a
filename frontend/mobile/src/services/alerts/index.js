import { createAction } from '@reduxjs/toolkit';
import { onNotificationTap } from '@/device/notifications';
import { alertsReceived } from '@/store/slices/alertsSlice';
import { inboxQuery, recallsQuery, subsidiesQuery } from '../announcements';
import { syncWithRetry } from '../sync';
import { ALERTS_TOPIC, pushChannel } from '../pushChannel';
import { refreshQueries } from '../queries';
import { stationQuery, stationsByIdQuery } from '../stations';
import { openAlert } from './opening';
import { catchUp, recordAlert } from './receiving';

export { openAlert, recordAlert };

const STATION_QUERIES = [stationQuery, stationsByIdQuery];
const OUTDATED_BY = {
  priceChange: STATION_QUERIES,
  targetPrice: STATION_QUERIES,
  freeSlot: STATION_QUERIES,
  subsidy: [subsidiesQuery],
  recall: [recallsQuery],
  inbox: [inboxQuery],
};

const alertsMayWait = createAction('alerts/mayWait');

export const alerts = {
  start(app) {
    const { dispatch, listen } = app;
    syncWithRetry(app, catchUp, alertsMayWait.match);
    listen({
      actionCreator: alertsReceived,
      effect({ payload }) {
        const outdated = payload.alerts.flatMap(
          ({ type }) => OUTDATED_BY[type] ?? [],
        );
        if (outdated.length > 0)
          dispatch(refreshQueries(...outdated.map(({ name }) => name)));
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

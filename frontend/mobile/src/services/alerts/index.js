import { createAction } from '@reduxjs/toolkit';
import { onNotificationTap } from '@/device/notifications';
import { alertsReceived } from '@/store/slices/alertsSlice';
import { keepInStep } from '../keepInStep';
import { ALERTS_TOPIC, pushChannel } from '../pushChannel';
import { refreshQueries } from '../queries';
import { openAlert } from './opening';
import { catchUp, recordAlert } from './receiving';

export { openAlert, recordAlert };

const STATION_QUERIES = ['station', 'stationsById'];
const OUTDATED_BY = {
  priceChange: STATION_QUERIES,
  targetPrice: STATION_QUERIES,
  freeSlot: STATION_QUERIES,
  subsidy: ['subsidies'],
  recall: ['recalls'],
  inbox: ['inbox'],
};

const alertsMayWait = createAction('alerts/mayWait');

export const alerts = {
  start(app) {
    const { dispatch, listen } = app;
    keepInStep(app, catchUp, alertsMayWait.match);
    listen({
      actionCreator: alertsReceived,
      effect({ payload }) {
        const names = new Set(
          payload.alerts.flatMap(({ type }) => OUTDATED_BY[type] ?? []),
        );
        if (names.size > 0) dispatch(refreshQueries(...names));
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

import { openScreen } from '@/navigation/openScreen';
import { alertRead, selectAlertHistory } from '@/store/slices/alertsSlice';
import { selectRunningWatch } from '@/store/slices/watchSlice';

const toStation = ({ targetId }) => ['StationDetail', { stationId: targetId }];

const TARGETS = {
  priceChange: toStation,
  targetPrice: toStation,
  freeSlot: toStation,
  // The watch's own standing notification names no station.
  guidance: (alert, watch) =>
    !alert.targetId || alert.targetId === watch?.stationId
      ? ['GuidanceWatch']
      : toStation(alert),
  subsidy: ({ targetId }) => ['Subsidy', { regionCode: targetId }],
  recall: ({ targetId, data }) => [
    'Recalls',
    { recallId: targetId, modelName: data?.modelName },
  ],
  inbox: ({ targetId }) => ['InboxItem', { itemId: targetId }],
};

/** Marks an alert read and opens what it is about. A tapped notification gives only `{ id, type, targetId }`. */
export const openAlert = tapped => (dispatch, getState) => {
  const alert =
    selectAlertHistory(getState()).find(({ id }) => id === tapped.id) ?? tapped;
  dispatch(alertRead(alert.id));
  openScreen(...TARGETS[alert.type](alert, selectRunningWatch(getState())));
};

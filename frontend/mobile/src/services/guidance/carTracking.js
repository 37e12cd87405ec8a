import { watchPosition } from '@/device/location';
import { startWatchService, stopWatchService } from '@/device/notifications';
import { i18n } from '@/i18n';
import { isInKorea } from '@/store/slices/locationSlice';
import { carMoved, selectRunningWatch } from '@/store/slices/watchSlice';
import { describeCounts } from './wording';

/**
 * Follows the car, and with that keeps the app alive behind the navigation app: a foreground
 * service on Android, background location on iOS. Returns the function that ends both.
 */
export function trackCar({ dispatch, getState, subscribe }) {
  const stopPositions = watchPosition(
    // No trip can be planned from abroad, so such a fix would leave the watch without alternatives.
    position => isInKorea(position) && dispatch(carMoved(position)),
    () => {},
  );

  // In turn, or a slow start could outlive the stop. If the system refuses, the watch goes on in front.
  let lastCall = Promise.resolve();
  const serialized = call => (lastCall = lastCall.then(call).catch(() => {}));
  let shown;
  function showStatus() {
    const watch = selectRunningWatch(getState());
    if (!watch) return;
    const title = watch.stop.name;
    const body = describeCounts(i18n.t, getState().watch.reading);
    if (title === shown?.title && body === shown?.body) return;
    shown = { title, body };
    serialized(() => startWatchService({ title, body }));
  }
  showStatus();
  const unsubscribe = subscribe(showStatus);

  return () => {
    unsubscribe();
    stopPositions();
    serialized(stopWatchService);
  };
}

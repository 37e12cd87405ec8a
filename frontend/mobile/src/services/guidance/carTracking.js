import { Mutex } from 'async-mutex';
import { watchPosition } from '@/device/location';
import { startWatchService, stopWatchService } from '@/device/notifications';
import { i18n } from '@/i18n';
import { isInKorea } from '@/store/slices/locationSlice';
import { carMoved, fixQualityChanged } from '@/store/slices/watchSlice';
import { haltOf } from './legRules';
import { describeStatus } from './wording';

/**
 * Follows the car, and with that keeps the app alive behind the navigation app: a foreground
 * service on Android, background location on iOS.
 */
export function trackCar({ dispatch, getState, subscribe }) {
  const fixQuality = () => getState().watch.fixQuality;
  const startPositions = () =>
    watchPosition(
      // No trip can be planned from abroad, so such a fix would leave the watch without alternatives.
      position => isInKorea(position) && dispatch(carMoved(position)),
      quality =>
        quality !== fixQuality() && dispatch(fixQualityChanged(quality)),
    );
  let stopPositions = startPositions();

  // In turn, or a slow start could outlive the stop. If the system refuses, the watch goes on in front.
  const service = new Mutex();
  const inTurn = call => service.runExclusive(call).catch(() => {});
  let shown;
  function showStatus() {
    const { watch } = getState();
    if (watch.trip?.phase !== 'driving') return;
    const title = haltOf(watch.trip).place.name;
    const body = describeStatus(i18n.t, watch, Date.now());
    if (title === shown?.title && body === shown?.body) return;
    shown = { title, body };
    inTurn(() => startWatchService({ title, body }));
  }
  showStatus();
  const unsubscribe = subscribe(showStatus);

  return {
    /** Asks for precise positions again, in case the driver has changed the phone's settings. */
    retry() {
      if (fixQuality() === 'precise') return;
      stopPositions();
      stopPositions = startPositions();
    },
    stop() {
      unsubscribe();
      stopPositions();
      inTurn(stopWatchService);
    },
  };
}

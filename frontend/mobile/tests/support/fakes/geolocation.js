// Stands in for @react-native-community/geolocation, faults included. It follows the library's
// RNCGeolocation.mm and AndroidLocationManager.java.
import { readFileSync } from 'node:fs';
import { AppState, Platform } from 'react-native';
import { phone } from '../phone';

const POSITION_UNAVAILABLE = 2;
const PRECISE_M = 5;
const APPROXIMATE_M = 2000;

const iosSource = readFileSync(
  require.resolve('@react-native-community/geolocation/ios/RNCGeolocation.mm'),
  'utf8',
);
const iosReadsBackgroundSetting = iosSource.includes(
  'options[@"enableBackgroundLocationUpdates"]',
);

let configuration = {};
/** The one native observer that all watches share, or null. */
let observer = null;

const later = work => Promise.resolve().then(work);

// Android picks its provider by the accuracy asked for, and refuses one that is not permitted.
const isRefused = ({ enableHighAccuracy }) =>
  Platform.OS === 'android' &&
  (!phone.locationOn || (enableHighAccuracy && !phone.preciseLocation));

const hasFix = () =>
  phone.locationGranted && phone.locationOn && Boolean(phone.position);

function reading() {
  const { lat, lng, heading = -1 } = phone.position;
  return {
    coords: {
      latitude: lat,
      longitude: lng,
      accuracy: phone.preciseLocation ? PRECISE_M : APPROXIMATE_M,
      heading,
      speed: heading < 0 ? 0 : 20,
    },
  };
}

const isSuspended = () =>
  Platform.OS === 'ios' &&
  AppState.currentState === 'background' &&
  !observer.inBackground;

export default {
  setRNConfiguration(changed) {
    configuration = changed;
  },

  getCurrentPosition(onReading, onError, options) {
    // iOS pauses the observer for the request, and resumes it with a method that does nothing.
    if (Platform.OS === 'ios') observer = null;
    later(() =>
      hasFix() && !isRefused(options)
        ? onReading(reading())
        : onError({ code: POSITION_UNAVAILABLE }),
    );
  },

  watchPosition(onReading, onError, options) {
    const listener = () => {
      if (observer && hasFix() && !isSuspended()) onReading(reading());
    };
    const isFirst = phone.positionListeners.size === 0;
    phone.positionListeners.add(listener);
    if (!isFirst) return listener;

    const refused = isRefused(options);
    observer = refused
      ? null
      : {
          inBackground:
            iosReadsBackgroundSetting &&
            configuration.enableBackgroundLocationUpdates,
        };
    later(() => {
      if (!phone.positionListeners.has(listener)) return;
      if (refused) onError({ code: POSITION_UNAVAILABLE });
      else listener();
    });
    return listener;
  },

  clearWatch: listener => phone.positionListeners.delete(listener),
};

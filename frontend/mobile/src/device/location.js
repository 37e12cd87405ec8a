import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import { positionsFrom } from './geolocation';

// Android lets the driver grant only an approximate position, which is enough to search nearby.
const NEEDED = Platform.select({
  ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  android: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
});

const verdict = results =>
  Object.values(results).includes(RESULTS.GRANTED) ? 'granted' : 'denied';

export const locationPermission = () => checkMultiple(NEEDED).then(verdict);

export const requestLocationPermission = () =>
  requestMultiple(NEEDED).then(verdict);

const allowBackground = enableBackgroundLocationUpdates =>
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates,
  });

allowBackground(false);

// Android refuses a high-accuracy watch when only approximate location is allowed.
const positions = positionsFrom(Geolocation, () => Platform.OS === 'android');

export const { currentPosition } = positions;

/** Until the watch is stopped, iOS keeps the app running behind another. That needs the patch in patches/. */
export function watchPosition(onPosition, onQuality) {
  allowBackground(true);
  const stop = positions.watchPosition(onPosition, onQuality);
  return () => {
    stop();
    allowBackground(false);
  };
}

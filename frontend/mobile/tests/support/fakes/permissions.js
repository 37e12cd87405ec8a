import { phone } from '../phone';

export const PERMISSIONS = {
  IOS: { LOCATION_WHEN_IN_USE: 'location' },
  ANDROID: { ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse' },
};
export const RESULTS = { GRANTED: 'granted', DENIED: 'denied' };

export const checkMultiple = async names =>
  Object.fromEntries(
    names.map(name => [
      name,
      phone.locationGranted ? RESULTS.GRANTED : RESULTS.DENIED,
    ]),
  );

export function requestMultiple(names) {
  phone.locationGranted ||= phone.grantsLocation;
  return checkMultiple(names);
}

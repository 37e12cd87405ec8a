import { positionsFrom } from './geolocation';

export const { currentPosition, watchPosition } = positionsFrom(
  navigator.geolocation,
);

export async function locationPermission() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'granted' ? 'granted' : 'denied';
}

// A browser asks for the permission when a position is first read.
export const requestLocationPermission = async () =>
  (await currentPosition()) ? 'granted' : locationPermission();

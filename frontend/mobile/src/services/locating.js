import {
  currentPosition,
  locationPermission,
  requestLocationPermission,
} from '@/device/location';
import { located, locatingStarted } from '@/store/slices/locationSlice';

/** Reads the phone's position, first asking for the permission if `ask`. Resolves to the slice. */
export const locate =
  ({ ask = false } = {}) =>
  async (dispatch, getState) => {
    dispatch(locatingStarted());
    const permission = await (ask
      ? requestLocationPermission()
      : locationPermission());
    const position = permission === 'granted' ? await currentPosition() : null;
    dispatch(located({ permission, position }));
    return getState().location;
  };

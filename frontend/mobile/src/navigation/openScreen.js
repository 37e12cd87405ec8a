import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

export const shownScreenKey = () =>
  navigationRef.isReady() && navigationRef.getCurrentRoute()?.key;

let waiting = null;

/** Opens a screen from outside React. On a cold start it waits until the navigator is ready. */
export function openScreen(name, params) {
  if (navigationRef.isReady()) navigationRef.navigate(name, params);
  else waiting = [name, params];
}

export function openWaitingScreen() {
  if (waiting) navigationRef.navigate(...waiting);
  waiting = null;
}

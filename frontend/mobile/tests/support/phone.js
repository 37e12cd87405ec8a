import { AppState } from 'react-native';
import { SEOUL } from './samples';

const factoryState = () => ({
  locale: 'en-US',
  connected: true,
  position: SEOUL,
  // What the driver has granted, and what they will answer when asked.
  locationGranted: false,
  grantsLocation: true,
  preciseLocation: true,
  locationOn: true,
  storageFull: false,
  // A promise that writes of settings wait for.
  storageBusy: null,
  keychain: new Map(),
  settings: new Map(),
});

const wipers = [];
const realNow = Date.now;

/** The state behind the faked device packages. It outlives a relaunch, and is wiped between tests. */
export const phone = {
  ...factoryState(),
  networkListeners: new Set(),
  positionListeners: new Set(),
  appStateListeners: new Set(),

  onWipe: wipe => wipers.push(wipe),
  wipe() {
    Object.assign(phone, factoryState());
    Date.now = realNow;
    AppState.currentState = 'active';
    for (const wipe of wipers) wipe();
  },
  /** Moves `Date.now()`, and not the backend's clock or any timer. */
  setClockAhead(ms) {
    Date.now = () => realNow() + ms;
  },
  moveTo(position) {
    phone.position = position;
    for (const listener of [...phone.positionListeners]) listener();
  },
  setConnected(connected) {
    phone.connected = connected;
    for (const listener of [...phone.networkListeners]) listener();
  },
  /** 'active' or 'background' */
  setAppState(state) {
    AppState.currentState = state;
    for (const listener of [...phone.appStateListeners]) listener(state);
  },
};

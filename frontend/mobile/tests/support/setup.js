import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import './quickerRendering';
import './fakes/homeScreen';
import { tray } from './fakes/notifee';
import { phone } from './phone';

// Only what needs a phone is faked. The screens, the store, SQLite, HTTP and sockets are real.
jest.mock('@adrianso/react-native-device-brightness', () =>
  require('./fakes/brightness'),
);
jest.mock('react-native-background-fetch', () =>
  require('./fakes/backgroundFetch'),
);
jest.mock('@notifee/react-native', () => require('./fakes/notifee'));
jest.mock('@op-engineering/op-sqlite', () => require('./fakes/opSqlite'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./fakes/asyncStorage'),
);
jest.mock('@react-native-community/geolocation', () =>
  require('./fakes/geolocation'),
);
jest.mock('@react-native-community/netinfo', () => require('./fakes/netinfo'));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('react-native-keychain', () => require('./fakes/keychain'));
jest.mock('react-native-maps', () => require('./fakes/maps'));
jest.mock('react-native-permissions', () => require('./fakes/permissions'));
jest.mock('react-native-reanimated', () => require('./fakes/reanimated'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@/device/appInfo', () => ({
  appId: () => 'kr.example.evfuel',
  appVersion: () => '1.2.3',
  phoneLocale: () => require('./phone').phone.locale,
}));

AppState.addEventListener = (event, listener) => {
  if (event === 'change') phone.appStateListeners.add(listener);
  return { remove: () => phone.appStateListeners.delete(listener) };
};

phone.onWipe(() => tray.reset());

// Replies come from a real server, perhaps on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

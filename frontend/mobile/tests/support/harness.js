import { format } from 'node:util';
import {
  act,
  cleanupAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { sessionToken } from '@/api/client';
import { App } from '@/App';
import { env } from '@/config/env';
import { openApp } from '@/services/runtime';
import { settingsChanged } from '@/store/slices/settingsSlice';
import { vehicleSaved } from '@/store/slices/vehiclesSlice';
import { openAirwaves } from './airwaves';
import { phone } from './phone';
import { FUEL_CAR, SEOUL } from './samples';
import { forkStandIn, START_LIMIT_MS } from './standIn';

export { phone } from './phone';
export * from './samples';

/**
 * Call once at the top of a test file. It runs one stand-in for the file, and gives each test a
 * wiped phone and a reset world. A test fails if the app logs an error.
 */
export function setUpApp() {
  let standIn;
  let loggedErrors;

  const app = {
    /** The running app: `getState`, `dispatch`. Null while it is closed. */
    store: null,
    airwaves: null,

    /** Starts the app as an onboarded driver (the last vehicle is active), or `fresh` from install. */
    async launch({
      fresh,
      vehicles = [FUEL_CAR],
      position = SEOUL,
      language = 'en',
      settings,
    } = {}) {
      Object.assign(phone, {
        position,
        locale: language,
        locationGranted: !fresh && Boolean(position),
      });
      if (!fresh) {
        const { dispatch } = await openApp();
        dispatch(settingsChanged({ onboarded: true, ...settings }));
        for (const vehicle of vehicles) dispatch(vehicleSaved(vehicle));
      }
      await app.open();
    },

    /** Starts the app on whatever the phone has saved. */
    async open(rootProps) {
      app.store = await openApp();
      await renderAsync(<App {...rootProps} />);
      await act(async () => {});
      // Replies arrive between a test's steps, as on a phone, and not inside act().
      globalThis.IS_REACT_ACT_ENVIRONMENT = false;
      await screen.findAllByRole('button');
    },

    async close() {
      await cleanupAsync();
      await (await openApp()).close();
      app.store = null;
    },

    async relaunch() {
      await app.close();
      await app.open();
    },

    setAirplaneMode(on) {
      app.airwaves.setCut(on);
      phone.setConnected(!on);
    },

    /** Gives the errors logged so far, which then do not fail the test. */
    takeLoggedErrors: () => loggedErrors.splice(0),

    /** Runs one of the stand-in's scenario controls. */
    control: (name, data = {}) =>
      standIn.call('POST', `/stand-in/${name}`, { data }),

    reports: async () =>
      (await standIn.call('GET', '/stand-in/reports')).reports,

    /** A session on another phone: its `token` and `user`, and `call(method, route, data)`. */
    async newGuest() {
      const { token, user } = await standIn.call('POST', '/auth/session', {
        data: {},
      });
      const call = (method, route, data) =>
        standIn.call(method, route, { token, data });
      return { token, user, call };
    },

    /** Reads the backend directly, as another guest. */
    async get(route, params) {
      const { token } = await app.newGuest();
      return standIn.call('GET', route, { token, params });
    },

    /** Makes an account on another phone, and resolves to that phone's `call`. */
    async createAccount(credentials) {
      const { call } = await app.newGuest();
      await call('POST', '/auth/account', credentials);
      return call;
    },

    callWith: (token, method, route, data) =>
      standIn.call(method, route, { token, data }),

    /** Calls the backend directly with the app's own session. */
    callAsDriver: async (...call) =>
      app.callWith(await sessionToken(), ...call),
  };

  beforeAll(async () => {
    process.env.no_proxy = '127.0.0.1';
    standIn = await forkStandIn();
  }, 2 * START_LIMIT_MS);

  let worldIsUsed = false;
  beforeEach(async () => {
    if (worldIsUsed) await app.control('reset');
    worldIsUsed = true;
    phone.wipe();
    app.airwaves = await openAirwaves(standIn.url);
    env.apiUrl = app.airwaves.url;
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    loggedErrors = [];
    jest
      .spyOn(console, 'error')
      .mockImplementation((...parts) => loggedErrors.push(format(...parts)));
  });

  afterEach(async () => {
    phone.storageFull = false;
    if (app.store) await app.close();
    app.airwaves.close();
    console.error.mockRestore();
    expect(loggedErrors).toEqual([]);
  });

  afterAll(async () => {
    phone.wipe();
    await standIn?.stop();
  });
  return app;
}

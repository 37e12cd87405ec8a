import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { createAccount, signIn, signOut } from '@/services/session';
import { vehicleDeleted, vehicleSaved } from '@/store/slices/vehiclesSlice';
import {
  fetchInBackground,
  historyOf,
  openFromMore,
  saveFavorite,
  setGasoline,
  shownTitles,
  untilBackendKnows,
  untilHistoryHas,
} from './support/alerting';
import { tray } from './support/fakes/notifee';
import { press } from './support/gestures';
import { EV, FUEL_CAR, phone, setUpApp } from './support/harness';

const app = setUpApp();

const STATION = 'SF0001';
const ACCOUNT = { email: 'driver@example.com', password: 'long enough' };

async function launchWithFavorite(details) {
  await setGasoline(app, STATION, 1650);
  await app.launch();
  saveFavorite(app, STATION, details);
  await untilBackendKnows(app);
}

async function movePrice(won) {
  const before = historyOf(app).length;
  await setGasoline(app, STATION, won);
  await untilHistoryHas(app, before + 1);
}

const shownBodies = () => tray.shown.map(({ body }) => body);

afterEach(() => {
  Platform.OS = 'ios';
});

test('a target is armed again once the price has risen above it', async () => {
  await launchWithFavorite({ targetPrice: 1600 });
  for (const won of [1600, 1610, 1595]) await movePrice(won);
  expect(tray.shown.map(({ data }) => data.type)).toEqual([
    'targetPrice',
    'priceChange',
    'targetPrice',
  ]);
});

test('a favorite charger that frees up alerts, and its history item opens the station', async () => {
  const { name } = await app.get('/stations/SC0001');
  await app.control('fill-station', { stationId: 'SC0001' });
  await app.launch({ vehicles: [EV] });
  saveFavorite(app, 'SC0001', { notifyFreeSlot: true });
  await untilBackendKnows(app);

  await app.control('free-station', { stationId: 'SC0001' });
  await untilHistoryHas(app, 1);
  expect(shownTitles()).toEqual([`Charger free at ${name}`]);

  await openFromMore('Notification Center, 1 unread');
  await press(/^Charger free at .*Unread$/);
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  expect(historyOf(app)).toMatchObject([{ read: true }]);
});

test('each mode has its own channel and sound, and a type that is off only reaches the history', async () => {
  await launchWithFavorite();
  await openFromMore('Alerts Settings');
  await movePrice(1640);
  await press('Vibrate');
  await movePrice(1630);
  await press('Silent');
  await app.relaunch();
  await movePrice(1620);

  const [sound, vibrate, silent] = tray.shown.map(({ android, ios }) => ({
    ...tray.channels[android.channelId],
    iosSound: ios.sound,
  }));
  expect(sound).toMatchObject({
    id: 'alerts-sound',
    name: 'Alerts with sound',
    sound: 'default',
    iosSound: 'default',
  });
  expect(vibrate).toMatchObject({
    id: 'alerts-vibrate',
    vibrationPattern: [300, 500],
    iosSound: 'silence.wav',
  });
  expect(silent).toMatchObject({
    id: 'alerts-silent',
    vibration: false,
    iosSound: undefined,
  });
  expect([vibrate.sound, silent.sound]).toEqual([undefined, undefined]);

  await openFromMore('Alerts Settings');
  await press('A favorite’s price changes');
  await movePrice(1610);
  expect(tray.shown).toHaveLength(3);
});

test('with notifications denied the settings say so, until they are allowed', async () => {
  Platform.OS = 'android';
  tray.deny();
  await launchWithFavorite();
  await movePrice(1640);
  await openFromMore('Alerts Settings');
  await press('Enable in settings');
  await waitFor(() => expect(tray.settingsOpened).toBe(1));

  tray.reset();
  phone.setAppState('active');
  await waitFor(() =>
    expect(screen.queryByText('Enable in settings')).toBeNull(),
  );
});

test('what happened offline is caught up once, and only what still holds is notified', async () => {
  await launchWithFavorite({ targetPrice: 1600 });
  app.setAirplaneMode(true);
  for (const won of [1590, 1700, 1690, 1700])
    await setGasoline(app, STATION, won);

  app.airwaves.loseReplyTo('GET /alerts');
  app.setAirplaneMode(false);
  await untilHistoryHas(app, 4);
  expect(shownBodies()).toEqual(['Gasoline ₩1,700 ▲₩10']);

  await app.relaunch();
  await movePrice(1710);
  expect(historyOf(app).map(({ data }) => data.toWon)).toEqual([
    1710, 1700, 1690, 1700, 1590,
  ]);
  expect(tray.shown).toHaveLength(2);
});

test('a backlog longer than a page arrives whole and in order, with one sound', async () => {
  await app.launch();
  await untilBackendKnows(app);
  await app.close();
  const titles = Array.from({ length: 102 }, (_, index) => `Notice ${index}`);
  for (const title of titles)
    await app.control('inbox', { kind: 'notice', title, body: 'Text' });

  await fetchInBackground(app);
  expect(shownTitles()).toEqual(titles);
  expect(tray.shown.filter(({ ios }) => ios.sound)).toHaveLength(1);
});

test('a background fetch that fails loses nothing, and a tap then starts Android on the item', async () => {
  Platform.OS = 'android';
  await app.launch();
  await untilBackendKnows(app);
  await app.close();
  await app.control('inbox', {
    kind: 'event',
    title: '<b>Fish & chips</b>',
    body: 'Free at noon',
  });

  app.setAirplaneMode(true);
  await fetchInBackground(app);
  expect(tray.shown).toEqual([]);
  app.setAirplaneMode(false);
  await fetchInBackground(app);
  expect(shownTitles()).toEqual(['&lt;b>Fish &amp; chips&lt;/b>']);

  [tray.initial] = tray.shown;
  await app.open();
  expect(await screen.findByText('Free at noon')).toBeOnTheScreen();
});

test('in Android’s background a server error fails at once, since a wait there would never end', async () => {
  Platform.OS = 'android';
  await app.launch();
  await app.control('fail', { path: '/recalls', status: 503 });
  phone.setAppState('background');
  await expect(
    request(ENDPOINTS.recalls, { params: { modelName: 'Sonata' } }),
  ).rejects.toMatchObject({ status: 503 });
});

test('signing out and back in loses no alert of the account, and repeats none', async () => {
  await launchWithFavorite();
  await app.store.dispatch(createAccount(ACCOUNT));
  await movePrice(1640);

  await app.store.dispatch(signOut());
  await untilBackendKnows(app);
  expect(historyOf(app)).toEqual([]);
  await setGasoline(app, STATION, 1630);
  await app.control('inbox', {
    kind: 'notice',
    title: 'For everyone',
    body: 'Text',
  });
  await untilHistoryHas(app, 1);

  await app.store.dispatch(signIn(ACCOUNT));
  await untilHistoryHas(app, 2);
  await movePrice(1620);
  expect(shownBodies()).toEqual([
    'Gasoline ₩1,640 ▼₩10',
    'New in your inbox: Notice',
    'Gasoline ₩1,630 ▼₩10',
    'Gasoline ₩1,620 ▼₩10',
  ]);
});

test('a new phone gets no notification for an account’s earlier alerts or for earlier news', async () => {
  await launchWithFavorite();
  await app.store.dispatch(createAccount(ACCOUNT));
  await movePrice(1640);
  await app.close();
  await app.control('inbox', {
    kind: 'notice',
    title: 'Earlier news',
    body: 'Text',
  });

  phone.wipe();
  await app.launch();
  await untilBackendKnows(app);
  await app.store.dispatch(signIn(ACCOUNT));
  await untilHistoryHas(app, 1);
  expect(tray.shown).toEqual([]);
});

test('vehicles changed offline are subscribed later, and their old recalls do not alert', async () => {
  await app.launch({ vehicles: [FUEL_CAR] });
  await untilBackendKnows(app);
  await app.control('recall', { modelName: '아이오닉5', title: 'Old' });

  app.setAirplaneMode(true);
  app.store.dispatch(vehicleSaved(EV));
  app.store.dispatch(vehicleDeleted(FUEL_CAR.id));
  await app.relaunch();
  app.setAirplaneMode(false);
  await untilBackendKnows(app);

  await app.control('recall', { modelName: '쏘나타', title: 'Sold car' });
  const { title } = await app.control('recall', {
    modelName: '아이오닉5',
    title: 'New',
  });
  await untilHistoryHas(app, 1);
  expect(historyOf(app)[0].data.title).toBe(title);
});

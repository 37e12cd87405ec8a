import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ALERT_TYPES, chargerMatches, DAY_MS, MINUTE_MS } from '#rules';
import { request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { i18n, LANGUAGES } from '@/i18n';
import { recordAlert } from '@/services/alerts';
import { PRESENTATION } from '@/services/alerts/presentation';
import { subscribe } from '@/services/alerts/subscriptions';
import { createAccount, signIn, signOut } from '@/services/session';
import { alertsReceived } from '@/store/slices/alertsSlice';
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
import { EV, FUEL_CAR, PHEV, phone, SEOUL, setUpApp } from './support/harness';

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

test('the free-slot alert and Station Detail count only the chargers that fit the car', async () => {
  const { stations } = await app.get('/stations/charge', {
    ...SEOUL,
    radius: 20,
  });
  const stationId = stations.find(({ speeds }) => speeds.length > 1).id;
  const { chargers } = await app.get(`/stations/${stationId}/chargers`);
  const slow = chargers.filter(charger => chargerMatches(charger, PHEV));
  await app.control('fill-station', { stationId });
  await app.launch({ vehicles: [PHEV] });
  saveFavorite(app, stationId, { notifyFreeSlot: true, nickname: 'Office' });
  await untilBackendKnows(app);

  await app.control('free-station', { stationId });
  await untilHistoryHas(app, 1);
  expect(shownTitles()).toEqual(['Charger free at Office']);
  expect(historyOf(app)[0].data.available).toBe(slow.length);
  tray.tap(tray.shown[0]);
  await screen.findByText(`Chargers · ${slow.length} of ${slow.length} free`);
  expect(screen.getAllByText(/Does not fit/)).not.toEqual([]);
});

test('with target alerts off, a drop to the target and beyond is still a price change', async () => {
  await launchWithFavorite({ targetPrice: 1600 });
  await openFromMore('Alerts Settings');
  await press('A target price is reached');
  for (const won of [1590, 1580]) await movePrice(won);
  expect(shownBodies()).toEqual([
    'Gasoline ₩1,590 ▼₩60',
    'Gasoline ₩1,580 ▼₩10',
  ]);
});

test('the Notification Center marks what is no longer true, and remembers it offline', async () => {
  const stationId = 'SC0001';
  await app.control('fill-station', { stationId });
  await launchWithFavorite({ nickname: 'Corner' });
  saveFavorite(app, stationId, { notifyFreeSlot: true });
  await untilBackendKnows(app);
  await movePrice(1640);
  await app.control('free-station', { stationId });
  await untilHistoryHas(app, 2);
  await app.control('fill-station', { stationId });

  await openFromMore('Notification Center');
  await screen.findByLabelText(/^No longer current, Charger free/);
  app.setAirplaneMode(true);
  await app.relaunch();
  await openFromMore('Notification Center');
  await screen.findByLabelText(/^No longer current, Charger free/);
  expect(screen.getByLabelText(/^Price change at Corner/)).toBeOnTheScreen();
});

test('an alert that is delivered late has the figures of now, and counts as current until they age or it is unwanted', async () => {
  const stationId = 'SC0181';
  await app.control('fill-station', { stationId });
  await launchWithFavorite({ targetPrice: 1600 });
  saveFavorite(app, stationId, { notifyFreeSlot: true });
  await untilBackendKnows(app);
  await app.close();
  for (const won of [1550, 1598]) await setGasoline(app, STATION, won);
  await app.control('free-station', { stationId });

  // The phone is opened an hour later, by its own clock.
  phone.setClockAhead(60 * MINUTE_MS);
  await app.open();
  await untilHistoryHas(app, 3);
  expect(shownBodies()).toEqual([
    'Gasoline ₩1,598 ▼₩52 · Your target is ₩1,600',
    'Gasoline ₩1,598 ▲₩48',
    expect.stringMatching(/ available\.$/),
  ]);
  saveFavorite(app, STATION, { targetPrice: null });
  await openFromMore('Notification Center');
  await screen.findByLabelText(/^No longer current, Target price reached/);
  expect(screen.getByLabelText(/^Charger free at/)).toBeOnTheScreen();
});

test('reading a coupon, a popup or a recall reads its alert, and no flood pushes out an unread recall', async () => {
  await app.launch({ vehicles: [EV] });
  await untilBackendKnows(app);
  await app.control('recall', { modelName: '아이오닉5' });
  await app.control('inbox', {
    kind: 'coupon',
    title: 'Free wash',
    body: 'Text',
    barcode: '1234',
  });
  await app.control('inbox', {
    kind: 'notice',
    title: 'Hello',
    body: 'Text',
    popup: true,
  });
  await untilHistoryHas(app, 3);
  await press('Close');
  await openFromMore('Inbox');
  await press(/^Free wash/);
  await waitFor(() =>
    expect(historyOf(app).map(({ read }) => read)).toEqual([true, true, false]),
  );

  const alerts = Array.from({ length: 200 }, (_, index) => ({
    id: `slot${index}`,
    type: 'freeSlot',
    targetId: 'SC0001',
    data: { stationName: 'Busy', available: 1 },
  }));
  app.store.dispatch(
    alertsReceived({ alerts, receivedAt: new Date().toISOString() }),
  );
  await app.relaunch();
  await press('More');
  await screen.findByLabelText('Notification Center, 201 unread');
  expect(historyOf(app).at(-1).type).toBe('recall');
  await press(/^Recalls/);
  await waitFor(() => expect(historyOf(app).at(-1).read).toBe(true));
});

test('every type of alert can be shown, and one from a newer backend is kept', async () => {
  const types = Object.keys(ALERT_TYPES);
  expect(Object.keys(PRESENTATION)).toEqual(types);
  for (const language of LANGUAGES)
    for (const type of types)
      expect(
        Object.keys(
          i18n.getResource(language, 'translation', `alerts.${type}`),
        ).join(),
      ).toMatch(/label.*title.*body/);

  await app.launch();
  await app.store.dispatch(
    recordAlert({ id: 'new', type: 'later', targetId: 'x', data: {} }),
  );
  tray.tap(tray.shown[0]);
  expect(
    await screen.findByText('Update the app to read it.'),
  ).toBeOnTheScreen();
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

test('a phone that was away for long subscribes again, as the backend may have forgotten it', async () => {
  await app.launch({ vehicles: [EV] });
  await untilBackendKnows(app);
  await request(ENDPOINTS.editSubscriptions, {
    body: { subsidyRegions: [], models: [] },
  });
  const clock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.now() + 400 * DAY_MS);
  await app.store.dispatch(subscribe).finally(() => clock.mockRestore());

  await app.control('recall', { modelName: '아이오닉5', title: 'New' });
  await untilHistoryHas(app, 1);
  expect(historyOf(app)[0].type).toBe('recall');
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

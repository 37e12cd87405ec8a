import { screen, waitFor } from '@testing-library/react-native';
import { env } from '@/config/env';
import {
  expectGone,
  fill,
  listedStationIds,
  openStation,
  press,
} from './support/gestures';
import { phone, setUpApp } from './support/harness';
import { fuelStationsByPrice } from './support/nearby';

const app = setUpApp();

const requestsTo = start =>
  app.airwaves.requests.filter(line => line.startsWith(start));
const serverFavorites = async () =>
  (await app.callAsDriver('GET', '/favorites')).favorites;
const outboxEmptied = () =>
  waitFor(() => expect(app.store.getState().outbox.entries).toEqual([]));

async function launchAtStation() {
  const stations = await fuelStationsByPrice(app);
  await app.launch();
  await openStation(stations[0].id);
  return stations;
}

async function sendReport(text) {
  await press('Report');
  await fill({ 'Details (optional)': text });
  await press('Send report');
}

test('edits made offline outlive a restart and arrive once, even when the replies are lost', async () => {
  const [first, second] = await launchAtStation();
  app.setAirplaneMode(true);
  await press('Add to favorites');
  await sendReport('Shut on Sundays');
  await screen.findByText('Your report is waiting to be sent.');
  await press('Back');
  await openStation(second.id);
  await press('Add to favorites');
  await press('Remove from favorites');
  await app.relaunch();

  app.airwaves.loseReplyTo('POST /reports');
  app.setAirplaneMode(false);
  await outboxEmptied();
  expect(requestsTo('POST /reports')).toHaveLength(2);
  expect(await app.reports()).toMatchObject([
    { stationId: first.id, text: 'Shut on Sundays' },
  ]);
  expect(await serverFavorites()).toMatchObject([{ stationId: first.id }]);
});

test('a resent favorite edit does not undo what another phone did in between', async () => {
  const [{ id: stationId }] = await launchAtStation();
  await outboxEmptied();
  app.airwaves.loseReplyTo('PATCH /favorites');
  await press('Add to favorites');
  await waitFor(async () => expect(await serverFavorites()).toHaveLength(1));
  app.setAirplaneMode(true);
  await app.callAsDriver('PUT', '/favorites', {
    favorites: [],
    removed: [stationId],
  });

  app.setAirplaneMode(false);
  expect(await screen.findByLabelText('Add to favorites')).toBeOnTheScreen();
  expect(requestsTo('PATCH /favorites').length).toBeGreaterThan(1);
  expect(await serverFavorites()).toEqual([]);
});

test('a report whose replies keep getting lost is retried with backoff, and holds up no favorite', async () => {
  await launchAtStation();
  app.airwaves.loseReplyTo('POST /reports', { always: true });
  await sendReport('Stuck');
  await screen.findByText('Your report is waiting to be sent.');
  // Each of these gets an answer, which must not set the report off again.
  for (const name of [
    'Add to favorites',
    'Remove from favorites',
    'Add to favorites',
  ]) {
    await press(name);
    await waitFor(() =>
      expect(app.store.getState().outbox.entries).toHaveLength(1),
    );
  }
  expect(await serverFavorites()).toHaveLength(1);
  const sent = requestsTo('POST /reports').length;
  await waitFor(() =>
    expect(requestsTo('POST /reports').length).toBeGreaterThan(sent),
  );
  // Two at once, then one after each doubling wait: the test's own time limit allows no more.
  expect(requestsTo('POST /reports').length).toBeLessThanOrEqual(7);

  app.airwaves.loseReplyTo(null);
  phone.setAppState('background');
  phone.setAppState('active');
  await outboxEmptied();
  expect(await app.reports()).toHaveLength(1);
});

test('with a network but no server, the cached list is dated and still filters, then renews by itself', async () => {
  const stations = await fuelStationsByPrice(app);
  await app.launch();
  await screen.findByTestId(`station-${stations[0].id}`);
  app.airwaves.setCut(true);
  await press('Filters');
  await press('Self-service');
  await press('Show stations');
  await screen.findByText(/^Offline · as of /);
  const selfService = stations
    .filter(({ isSelf }) => isSelf)
    .map(({ id }) => id);
  expect(listedStationIds().slice(0, 5)).toEqual(selfService.slice(0, 5));

  app.airwaves.setCut(false);
  await expectGone(/as of /);
});

test('offline and with no fix, Home shows the last search', async () => {
  const [cheapest] = await fuelStationsByPrice(app);
  await app.launch();
  await screen.findByTestId(`station-${cheapest.id}`);
  app.setAirplaneMode(true);
  phone.moveTo(null);
  await app.relaunch();
  expect(await screen.findByTestId(`station-${cheapest.id}`)).toBeOnTheScreen();
  expect(screen.getByText(/Last search$/)).toBeOnTheScreen();
});

test('a first start with no connection says so, and signs in once there is one', async () => {
  app.setAirplaneMode(true);
  await app.launch();
  await screen.findByText(
    'The server cannot be reached. Check your connection.',
  );
  app.setAirplaneMode(false);
  await screen.findByText(/^\d+ stations/);
  expect(requestsTo('POST /auth/session')).toHaveLength(1);
});

test('a 5xx is retried, and one that lasts ends in an error with a way to try again', async () => {
  await app.control('fail', { path: '/stations/fuel?', status: 503, times: 6 });
  await app.launch();
  await press('Try again');
  expect(await screen.findByText(/^\d+ stations/)).toBeOnTheScreen();
  expect(requestsTo('GET /stations/fuel?')).toHaveLength(7);
});

test('a report that is too long or refused keeps its text, shows why and is not retried', async () => {
  await launchAtStation();
  await sendReport('가'.repeat(501));
  await screen.findByText('Must be at most 500 characters');

  await app.control('fail', { path: '/reports', status: 422, times: 1 });
  await fill({ 'Details (optional)': '가'.repeat(500) });
  await press('Send report');
  await waitFor(() =>
    expect(screen.getByRole('alert').props.children).toBe(
      'The stand-in was told to refuse this call.',
    ),
  );
  expect(requestsTo('POST /reports')).toHaveLength(1);

  await press('Send report');
  await screen.findByText('Report sent. Thank you.');
  expect(await app.reports()).toMatchObject([{ text: '가'.repeat(500) }]);
});

test('an offline report that the phone cannot store is not called saved', async () => {
  await launchAtStation();
  app.setAirplaneMode(true);
  phone.storageFull = true;
  await sendReport('Kept in the form');
  await waitFor(() =>
    expect(screen.getByRole('alert').props.children).toMatch(/^Could not save/),
  );
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue(
    'Kept in the form',
  );
  expect(app.store.getState().outbox.entries).toEqual([]);
});

test('a release build sends nothing to a plain HTTP address', async () => {
  const release = jest.replaceProperty(env, 'requireHttps', true);
  try {
    await app.launch();
    expect(
      await screen.findByText(
        'This build has no secure (https) server address.',
      ),
    ).toBeOnTheScreen();
    expect(app.airwaves.requests).toEqual([]);
  } finally {
    await app.close();
    release.restore();
  }
});

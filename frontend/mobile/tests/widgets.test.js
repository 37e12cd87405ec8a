import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { MINUTE_MS } from '#rules';
import { buildWidgetSnapshot } from '@/services/widgetSnapshot';
import { favoriteRemoved } from '@/store/slices/favoritesSlice';
import {
  fetchInBackground,
  saveFavorite,
  setGasoline,
  untilBackendKnows,
} from './support/alerting';
import { homeScreen } from './support/fakes/homeScreen';
import { setUpApp } from './support/harness';

describe('the snapshot', () => {
  const now = Date.parse('2026-03-01T09:00:00Z');
  const ago = minutes => new Date(now - minutes * MINUTE_MS).toISOString();
  const charger = (status, minutesOld, connector = 'dcCombo') => ({
    status,
    statusAt: ago(minutesOld),
    connectors: [connector],
  });

  function rowFor(station, favorite) {
    const { panels } = buildWidgetSnapshot({
      favorites: [{ kind: station.kind, stationId: 'S/1', ...favorite }],
      reply: {
        asOf: ago(0),
        stations: [
          { id: 'S/1', name: 'Hanbit', updatedAt: ago(0), ...station },
        ],
      },
      need: { connectors: ['dcCombo'] },
      now,
    });
    return panels.combined.rows[0];
  }

  test('counts the chargers that fit, until the oldest status is 30 minutes old', () => {
    const chargers = [
      charger('available', 5),
      charger('charging', 10),
      charger('available', 31),
      charger('available', 20, 'acSlow'),
    ];
    expect(rowFor({ kind: 'charge', chargers })).toMatchObject({
      value: '1 of 3 free',
      expiresAt: now + 20 * MINUTE_MS,
      expiredValue: 'Unknown',
      link: 'evfuel://station/S%2F1',
    });
  });

  test('never says 0 for old statuses and for a fuel that is not sold', () => {
    expect(
      rowFor({ kind: 'charge', chargers: [charger('available', 31)] }).value,
    ).toBe('Status unknown');
    expect(
      rowFor({ kind: 'fuel', prices: { gasoline: 1620 } }, { fuelType: 'lpg' }),
    ).toMatchObject({ value: 'No price', detail: 'LPG' });
  });

  test('words a price with its nickname and its change since the day before', () => {
    const station = {
      kind: 'fuel',
      prices: { diesel: 1520 },
      prevPrices: { diesel: 1530 },
    };
    expect(rowFor(station, { nickname: 'Home' })).toMatchObject({
      name: 'Home',
      value: '₩1,520',
      detail: 'Diesel · ▼₩10',
    });
  });
});

describe('in the app', () => {
  const app = setUpApp();
  const rowsOf = kind => homeScreen.snapshot.panels[kind].rows;
  const expectStations = (kind, ids) =>
    waitFor(() =>
      expect(rowsOf(kind).map(({ link }) => link.split('/').at(-1))).toEqual(
        ids,
      ),
    );

  afterEach(() => {
    Platform.OS = 'ios';
  });

  test.each(['ios', 'android'])(
    '%s gets up to three favorites a widget, also after an edit offline',
    async platform => {
      Platform.OS = platform;
      await setGasoline(app, 'SF0002', 1650);
      await app.launch();
      for (const id of ['SF0001', 'SF0002', 'SF0003', 'SF0004', 'SC0001'])
        saveFavorite(app, id);
      await untilBackendKnows(app);
      await expectStations('combined', ['SF0001', 'SC0001', 'SF0002']);
      await expectStations('fuel', ['SF0001', 'SF0002', 'SF0003']);
      expect(homeScreen.snapshot.panels.charge).toMatchObject({
        title: 'Chargers · Sample data',
        asOf: expect.stringMatching(/^As of \w+ \d+ \d\d:\d\d$/),
      });

      app.setAirplaneMode(true);
      app.store.dispatch(
        favoriteRemoved({ editId: 'edit', stationId: 'SF0001' }),
      );
      await expectStations('fuel', ['SF0002', 'SF0003', 'SF0004']);
      expect([rowsOf('fuel')[0].value, rowsOf('fuel')[2].value]).toEqual([
        '₩1,650',
        'Unknown',
      ]);
    },
  );

  test('the background fetch renews it, and a row’s link opens Station Detail', async () => {
    await app.control('free-station', { stationId: 'SC0001' });
    await app.launch();
    saveFavorite(app, 'SC0001');
    await untilBackendKnows(app);
    await waitFor(() =>
      expect(rowsOf('charge')[0].value).toMatch(/^([1-9]\d*) of \1 free$/),
    );
    await app.close();

    await app.control('fill-station', { stationId: 'SC0001' });
    await fetchInBackground(app);
    const [{ name, value, link, expiresAt }] = rowsOf('charge');
    expect(value).toMatch(/^0 of /);
    expect(expiresAt).toBeGreaterThan(Date.now());

    Linking.getInitialURL.mockResolvedValueOnce(link);
    await app.open();
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();

    // The way that iOS passes it.
    await app.close();
    await app.open({ launchLink: link });
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });
});

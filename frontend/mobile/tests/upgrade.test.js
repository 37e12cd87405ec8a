import { open } from '@op-engineering/op-sqlite';
import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { THEMES } from '@/config/theme';
import { openFromMore } from './support/alerting';
import { homeScreen } from './support/fakes/homeScreen';
import { listedStationIds, openStation, press } from './support/gestures';
import { phone, setUpApp } from './support/harness';

const app = setUpApp();

const TIMES = /\d{4}-\d\d-\d\dT[\d:.]+Z|\b1\d{12}\b/g;

/** The released phone as if it had been written a moment ago, with a session and a recall that this backend knows. */
function asOfNow(release, user, recall) {
  // Everything that the release left on a phone after a session on the sample world, ending offline.
  const released = require(`./fixtures/phone-${release}.json`);
  const laterMs = Date.now() - Date.parse(released.writtenAt);
  return JSON.parse(
    JSON.stringify(released)
      .replaceAll(released.settings.session.user.id, user.id)
      .replace(/sample-recall-[\da-f-]{36}/g, recall.id)
      .replace(TIMES, time =>
        time.endsWith('Z')
          ? new Date(Date.parse(time) + laterMs).toISOString()
          : Number(time) + laterMs,
      ),
  );
}

async function install({ database, settings }, token) {
  const db = open({ name: 'evfuel.sqlite' });
  await db.executeBatch([
    ...database.schema.map(sql => [sql]),
    ...Object.entries(database.tables).map(([table, rows]) => [
      `INSERT INTO ${table} VALUES (${Object.keys(rows[0]).map(() => '?')})`,
      rows.map(row =>
        Object.values({ ...row, json: JSON.stringify(row.json) }),
      ),
    ]),
    [`PRAGMA user_version = ${database.version}`],
  ]);
  for (const [name, slice] of Object.entries(settings))
    phone.settings.set(name, JSON.stringify(slice));
  phone.keychain.set('com.evfuel.session', token);
  phone.locationGranted = true;
}

/** The stations that Home last listed. Version 1.0.0 kept whole replies, and 1.1.0 each station. */
function savedList({ cached_replies: replies, sightings }, kind) {
  const stations = sightings
    ? sightings
        .filter(({ view }) =>
          view.includes(kind === 'fuel' ? 'fuel' : '"charge"'),
        )
        .map(({ json }) => json)
    : replies.find(({ key }) => key.startsWith(`nearby["${kind}"`)).json
        .stations;
  return stations
    .filter(({ prices }) => !prices || prices.gasoline)
    .map(({ id }) => id);
}

test.each(['1.0.0', '1.1.0'])(
  'a phone of version %s opens whole with no connection, then sends what it had queued',
  async release => {
    const guest = await app.newGuest();
    const recall = await app.control('recall', { modelName: '아이오닉5 (NE)' });
    const saved = asOfNow(release, guest.user, recall);
    const [byHome, charger, unsent] = saved.settings.favorites.all;
    const listOf = kind => savedList(saved.database.tables, kind);
    await guest.call('PUT', '/favorites', { favorites: [byHome, charger] });
    await install(saved, guest.token);
    app.setAirplaneMode(true);
    await app.open();

    await screen.findByText(
      new RegExp(`^${listOf('charge').length} charging stations.*Within 2 km`),
    );
    expect(screen.getByText(/^Offline · as of \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByText('Seen popup')).toBeNull();
    await openStation(charger.stationId);
    expect(screen.getAllByTestId('charger')).toHaveLength(3);
    expect(
      screen.getByRole('switch', { name: 'Free-slot alert' }),
    ).toBeChecked();
    await press('Back');
    await press('Fuel');
    await waitFor(() =>
      expect(listedStationIds().sort()).toEqual(listOf('fuel').sort()),
    );
    await openStation(byHome.stationId);
    await screen.findByText('Gasoline at ₩1,200 or less');
    await screen.findByText('Your report is waiting to be sent.');
    await press('Back');

    await press(/과천 제비카페/);
    await screen.findAllByText(/대전 구미호카페|부산광역시/);
    await press('Back');
    await press('Route Plan');
    await screen.findByText('부산광역시');
    await press('Favorites');
    for (const text of ['By home', charger.name, 'Saved offline'])
      await screen.findByText(text);

    await openFromMore('Notification');
    await screen.findByText(/^Recall for/);
    await screen.findByText(/Gasoline ₩1,190/);
    await press('Back');
    await openFromMore('Inbox');
    await screen.findByText('Seen popup');
    await press('Back');
    await openFromMore('Settings');
    for (const name of [/^Family car, /, /^Commuter, /])
      await screen.findByLabelText(name);
    expect(screen.getByRole('radio', { name: /^Naver/ })).toBeChecked();
    expect(
      StyleSheet.flatten(screen.getByText('Theme').props.style).color,
    ).toBe(THEMES.dark.colors.onSurface);
    const { alertPrefs, settings, subsidy } = saved.settings;
    expect(app.store.getState()).toMatchObject({
      alertPrefs,
      settings,
      subsidy,
    });

    // The widgets get the same format and the rows that they had. The unsent favorite now has its price too.
    const { version, panels } = saved.widgetSnapshot;
    expect(homeScreen.snapshot).toMatchObject({
      version,
      panels: {
        fuel: { rows: [panels.fuel.rows[0], { name: unsent.nickname }] },
        charge: { rows: panels.charge.rows },
      },
    });

    app.setAirplaneMode(false);
    await waitFor(() =>
      expect(app.store.getState().outbox.entries).toEqual([]),
    );
    expect(await app.reports()).toMatchObject([{ text: 'Written offline' }]);
    expect((await guest.call('GET', '/favorites')).favorites).toMatchObject([
      { nickname: 'By home', targetPrice: 1200 },
      { notifyFreeSlot: true },
      { nickname: 'Saved offline' },
    ]);
    await press('Back');
    await openFromMore('Recalls');
    expect(
      await screen.findByLabelText(`${recall.title}: Repaired`),
    ).toBeOnTheScreen();
  },
);

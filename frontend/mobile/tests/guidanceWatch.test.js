import { screen, fireEventAsync, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { HOUR_MS, KM_PER_DEGREE, MINUTE_MS } from '#rules';
import { openDatabase } from '@/device/database';
import { openScreen } from '@/navigation/openScreen';
import { findReplacements } from '@/services/guidance/replanning';
import { itineraryOf } from '@/services/guidance/rules';
import { pushChannel } from '@/services/pushChannel';
import { vehicleDeleted } from '@/store/slices/vehiclesSlice';
import { tripStarted } from '@/store/slices/watchSlice';
import { shownTitles, untilHistoryHas } from './support/alerting';
import { expectGone, fill, press } from './support/gestures';
import { tray } from './support/fakes/notifee';
import { EV, FUEL_CAR, phone, PHEV, SEOUL, setUpApp } from './support/harness';
import {
  BUSAN,
  installApps,
  planTrip,
  startWatch,
  watchOf,
} from './support/planning';

const app = setUpApp();

const SOME_FREE = /^\d+ of \d+ free$/;

// Long timers are noted so that a test can run them. Fake timers would also stop real HTTP.
const { setInterval, setTimeout } = globalThis;
let timers;
const noting =
  start =>
  (run, ms, ...rest) => {
    if (ms >= MINUTE_MS) timers.push({ run, ms, start });
    return start(run, ms, ...rest);
  };
beforeEach(() => {
  timers = [];
  globalThis.setInterval = noting(setInterval);
  globalThis.setTimeout = noting(setTimeout);
  installApps('nmap');
});
afterAll(() => Object.assign(globalThis, { setInterval, setTimeout }));

const launch = (options = {}) =>
  app.launch({
    vehicles: [EV],
    settings: { navigationApp: 'naver' },
    ...options,
  });

/** Starts a winter trip to Busan as Start does, which spares each test the form. */
async function launchAndStart({ vehicles = [EV] } = {}) {
  await launch({ vehicles });
  const request = {
    origin: SEOUL,
    destination: { name: BUSAN, lat: 35.1798, lng: 129.075 },
    vehicle: vehicles.at(-1),
    levelPct: 40,
    targetPct: 80,
    rangePct: 80,
    filters: { speed: 'fast' },
  };
  const plan = await app.callAsDriver('POST', '/routes/plan', request);
  const [option] = plan.options;
  const itinerary = itineraryOf(plan, option);
  app.store.dispatch(
    tripStarted({ request, optionKind: option.kind, itinerary }),
  );
  openScreen('GuidanceWatch', { handsOff: true });
  await screen.findByText(SOME_FREE);
  return { ...option, stationId: option.stopStationId };
}

/** Runs what the watch has asked to be run every 60 s. */
const passOneMinute = () =>
  timers
    .findLast(({ start, ms }) => start === setInterval && ms === MINUTE_MS)
    .run();

const north = ({ lat, lng }, km) => ({ lat: lat + km / KM_PER_DEGREE, lng });

const replacementsOf = () => app.store.getState().watch.replacements.choices;

async function fillStation(stationId) {
  await app.control('fill-station', { stationId });
  await screen.findAllByTestId('replacement');
}

async function startHybridOnCharge() {
  await fireEventAsync.press(await screen.findByTestId('hybrid-charge'));
  await waitFor(() =>
    expect(screen.getByTestId('hybrid-charge')).toBeChecked(),
  );
  await press('Start');
  await screen.findByText(SOME_FREE);
}

describe('the count', () => {
  test('covers only the chargers that the plan could use', async () => {
    const { stationId } = await launchAndStart();
    const { chargers } = await app.get(`/stations/${stationId}/chargers`);
    const usable = chargers.filter(
      ({ speed, connectors, restricted }) =>
        speed === 'fast' && connectors.includes('dcCombo') && !restricted,
    );
    const free = usable.filter(({ status }) => status === 'available');
    expect(
      screen.getByText(`${free.length} of ${usable.length} free`),
    ).toBeVisible();
  });

  test('is polled each minute when no push comes, and a failed poll is unknown, not full', async () => {
    const { stationId } = await launchAndStart();
    pushChannel.disconnect();
    app.setAirplaneMode(true);
    passOneMinute();
    await screen.findByText('Status unknown');
    expect(watchOf(app).state).toBe('watching');

    app.setAirplaneMode(false);
    await screen.findByText(SOME_FREE);
    pushChannel.disconnect();
    await app.control('fill-station', { stationId });
    expect(watchOf(app).state).toBe('watching');
    passOneMinute();
    await screen.findByText('None free');
    await untilHistoryHas(app, 1);
  });

  test('is one tap from any other screen', async () => {
    const { stop } = await launchAndStart();
    await press('Back');
    await press('More');
    await press(/^Guidance Watch: /);
    expect(await screen.findByRole('button', { name: 'Stop' })).toBeVisible();
    expect(screen.getAllByText(stop.name)[0]).toBeVisible();
  });
});

describe('the alert', () => {
  test('comes once for a filling, also across a restart, and again after a charger was free', async () => {
    const { stationId } = await launchAndStart();
    await fillStation(stationId);
    await untilHistoryHas(app, 1);
    expect(tray.shown[0].body).toBe('Tap to see 3 alternatives.');
    passOneMinute();

    await app.relaunch();
    await tray.tap(tray.shown[0]);
    expect(await screen.findAllByTestId('replacement')).toHaveLength(3);
    await app.control('free-station', { stationId });
    await screen.findByText(SOME_FREE);
    expect(shownTitles()).toHaveLength(1);

    await fillStation(stationId);
    await untilHistoryHas(app, 2);
  });

  test('comes for a station that filled while the app was closed', async () => {
    const { stationId, stop } = await launchAndStart();
    await app.close();
    await app.control('fill-station', { stationId });
    await app.open();
    await untilHistoryHas(app, 1);
    expect(shownTitles()).toEqual([`No free charger at ${stop.name}`]);
  });

  test('comes even when no alternative can be fetched', async () => {
    const { stationId } = await launchAndStart();
    await app.control('fail', { path: '/routes/plan', status: 429, times: 1 });
    await app.control('fill-station', { stationId });
    await untilHistoryHas(app, 1);
    await press('Try again');
    expect(await screen.findAllByTestId('replacement')).toHaveLength(3);
  });

  test('offers stops from where the car is, on the charge that is left or that the driver enters', async () => {
    const { stationId } = await launchAndStart();
    // 30.8 km is a tenth of this car's 308 km in winter.
    for (let step = 1; step <= 28; step++)
      phone.moveTo(north(SEOUL, -1.1 * step));
    await screen.findByText('Battery about 30%');
    await fillStation(stationId);
    const { options } = await app.callAsDriver('POST', '/routes/plan', {
      ...watchOf(app).request,
      origin: phone.position,
      levelPct: 30,
      avoidStationIds: [stationId],
    });
    expect(replacementsOf()).toEqual(
      options[0].cheapest.map(({ stopStationId, costWon, toStopKm }) =>
        expect.objectContaining({ stopStationId, costWon, toStopKm }),
      ),
    );

    await press('Correct the battery level');
    await fill({ 'Battery now': '0' });
    await press('Save');
    await screen.findByText(/^No free charger on the route is in reach/);
    const [nearest] = app.store.getState().watch.replacements.nearest;
    expect(screen.getAllByText(nearest.name)[0]).toBeVisible();
  });

  test('offers a plug-in hybrid other chargers, though its plan would buy fuel', async () => {
    await launch({ vehicles: [PHEV] });
    const [{ stopKind, hybrid }] = (await planTrip(app)).options;
    expect(stopKind).toBe('fuel');
    await startHybridOnCharge();
    await fillStation(hybrid.charge.stopStationId);
    expect(replacementsOf().map(choice => choice.stopKind)).toEqual([
      'charge',
      'charge',
      'charge',
    ]);
  });

  test('works without location, and says what is lost', async () => {
    await launch({ position: null });
    const { stopStationId } = await startWatch(app, {
      from: '서울특별시',
      level: 40,
    });
    expect(screen.getByText(/^Without location/)).toBeVisible();
    await fillStation(stopStationId);
    expect(screen.getByText(/measured from the start/)).toBeVisible();
    expect(phone.positionListeners.size).toBe(0);
  });

  test('offers stops from the start when the phone says that it is abroad', async () => {
    await launch({ position: { lat: 37.77, lng: -122.42 } });
    const { stopStationId } = await startWatch(app, {
      from: '서울특별시',
      level: 40,
    });
    await fillStation(stopStationId);
    expect(replacementsOf()).toHaveLength(3);
    expect(screen.getByText(/measured from the start/)).toBeVisible();
  });
});

describe('the trip', () => {
  // It needs several stops to reach Busan.
  const SMALL_EV = { ...EV, batteryKWh: 40 };
  let opened;

  const stopsAhead = () =>
    [watchOf(app), ...watchOf(app).furtherStops].map(({ stop }) => stop.name);

  /** The places of the `count`th link opened, in the order driven. */
  async function placesInLink(count) {
    await waitFor(() => expect(opened).toHaveLength(count));
    const params = [...new URL(opened.at(-1)).searchParams];
    const named = pattern =>
      params.filter(([key]) => pattern.test(key)).map(([, name]) => name);
    return [...named(/^v\dname$/), ...named(/^dname$/)];
  }

  async function switchToFirst(control = /^Switch · /) {
    const [choice] = replacementsOf();
    await press(control);
    await screen.findByText(SOME_FREE);
    expect(watchOf(app).stationId).toBe(choice.stopStationId);
    return choice;
  }

  test('a switch replans the rest, the link carries it, and the old plan is gone', async () => {
    opened = installApps('nmap');
    await launch({ vehicles: [SMALL_EV] });
    await fillStation((await startWatch(app)).stopStationId);
    const choice = await switchToFirst();
    expect(choice.stopCount).toBeGreaterThan(1);
    expect(stopsAhead()).toHaveLength(choice.stopCount);
    expect(await placesInLink(2)).toEqual([...stopsAhead(), BUSAN]);
    expect(opened[1]).toContain('appname=kr.example.evfuel');

    // With no plan for the rest, the link must not run on to the destination.
    await fillStation(choice.stopStationId);
    await app.control('fail', { path: '/routes/plan', status: 429, times: 1 });
    const { stop } = await switchToFirst();
    expect(await placesInLink(3)).toEqual([stop.name]);

    await press('Back');
    await screen.findByLabelText('Level now');
    expect(screen.queryAllByText('Start')).toHaveLength(0);
  });

  test('arrival offers the next stop with the level filled in, also after a restart and offline', async () => {
    opened = installApps('nmap');
    const { stop, leaveLevelPct, furtherStops } = await launchAndStart({
      vehicles: [SMALL_EV],
    });
    const level = Math.ceil(leaveLevelPct);
    phone.setAppState('background');
    phone.moveTo(stop);
    await waitFor(() =>
      expect(shownTitles()).toEqual([`Charge to ${level}% at ${stop.name}`]),
    );
    phone.setAppState('active');
    await app.relaunch();
    await press(/^Guidance Watch: .*Continue trip$/);
    expect(
      await screen.findByLabelText('Battery when you leave'),
    ).toHaveDisplayValue(String(level));

    await fill({ 'Battery when you leave': '0' });
    await press('Continue trip');
    await screen.findByText(/is in reach on 0%. Charge more/);
    await fill({ 'Battery when you leave': '100' });
    await press('Continue trip');
    await screen.findByText(/with 100%, the stops have changed/);
    expect(opened).toHaveLength(1);

    await fill({ 'Battery when you leave': String(level) });
    const [{ stopStationId: stationId, stop: next }] = furtherStops;
    await app.control('fill-station', { stationId });
    await press('Continue trip');
    await screen.findByText(`${next.name} is not free`, { exact: false });
    await fill({ 'Battery when you leave': String(level) });
    app.setAirplaneMode(true);
    await press('Continue trip');
    await press('Keep the earlier plan');
    await screen.findByText(`Stop 2 of ${furtherStops.length + 1}`);
    expect(watchOf(app).levels).toEqual({ chargePct: level });
    expect(await placesInLink(2)).toEqual([
      ...furtherStops.map(further => further.stop.name),
      BUSAN,
    ]);
  });

  test('arriving at a full station ends the watch, and keeps alternatives from there', async () => {
    const { stationId, stop } = await launchAndStart();
    await fillStation(stationId);
    await untilHistoryHas(app, 1);
    phone.moveTo(stop);
    await screen.findByText(/Wait here, or switch/);
    expect(watchOf(app).state).toBe('ended');

    await app.relaunch();
    await tray.tap(tray.shown[0]);
    await screen.findAllByTestId('replacement');
    await switchToFirst(replacementsOf()[0].stop.name);
    expect(watchOf(app).request.origin).toEqual({
      lat: stop.lat,
      lng: stop.lng,
    });
  });

  test('a stop that falls out of reach alerts once, with stops that are in reach', async () => {
    const { stop, toStopKm } = await launchAndStart();
    const levelPct = Math.floor((100 * toStopKm) / 308);
    await press('Correct the battery level');
    await fill({ 'Battery now': String(levelPct) });
    await press('Save');
    await untilHistoryHas(app, 1);
    expect(screen.getByText('Out of reach')).toBeVisible();
    await screen.findAllByTestId('replacement');
    for (const choice of replacementsOf())
      expect(choice.toStopKm).toBeLessThan(0.9 * toStopKm);

    phone.moveTo(watchOf(app).leg[1]);
    passOneMinute();
    await app.relaunch();
    await press(/^Guidance Watch: .*Out of reach$/);
    await screen.findAllByTestId('replacement');
    expect(shownTitles()).toEqual([`${stop.name} is out of reach`]);
  });

  test('a plan and a watch that version 1.0 saved go on', async () => {
    const { stationId, stop, need } = await launchAndStart();
    const { origin, destination, vehicle, filters } = watchOf(app).request;
    const further = { name: '칠곡', lat: 36.01, lng: 128.43 };
    const request = { origin, destination, vehicle, filters };
    const saved = {
      plan: {
        recents: [destination],
        targets: { targetPct: 80, batteryTargetPct: 100 },
      },
      watch: {
        current: {
          stationId,
          stop,
          need,
          state: 'watching',
          startedAt: Date.now(),
          alertedAt: null,
          planId: 'plan',
          request: { ...request, levelPct: 40, targetPct: 80 },
          optionKind: 'recommended',
          furtherStops: [further],
          levels: { chargePct: 38.2 },
          position: SEOUL,
        },
      },
    };
    await app.close();
    const db = await openDatabase('evfuel.sqlite');
    for (const [name, slice] of Object.entries(saved))
      await db.execute('INSERT OR REPLACE INTO saved_slices VALUES (?, ?)', [
        name,
        JSON.stringify(slice),
      ]);
    opened = installApps('nmap');
    await app.open();

    await press(/^Guidance Watch: /);
    await screen.findByText('Battery about 38%');
    await press('Open navigation');
    expect(await placesInLink(1)).toEqual([stop.name, further.name, BUSAN]);
    phone.moveTo(stop);
    await screen.findByText('Charge to 80%');
    expect(screen.getByText(further.name)).toBeVisible();
    expect(app.store.getState().plan.recents).toEqual([destination]);
  });
});

describe('the end', () => {
  const phoneOs = Platform.OS;
  beforeEach(() => (Platform.OS = 'android'));
  afterEach(() => (Platform.OS = phoneOs));

  async function startInBackground(options) {
    const option = await launchAndStart(options);
    await waitFor(() =>
      expect(tray.service).toMatchObject({
        title: option.stop.name,
        body: expect.stringMatching(SOME_FREE),
      }),
    );
    expect(phone.positionListeners.size).toBe(1);
    return option;
  }

  async function expectEnded(endedBy) {
    await waitFor(() => expect(tray.service).toBeNull());
    expect(watchOf(app)).toMatchObject({ state: 'ended', endedBy });
    expect(watchOf(app)).not.toHaveProperty('position');
    expect(phone.positionListeners.size).toBe(0);
  }

  test('by Stop, after which a full station raises nothing', async () => {
    const { stationId } = await startInBackground();
    await press('Stop');
    await screen.findByText('Watch stopped');
    await expectEnded('stopped');
    await app.control('fill-station', { stationId });
    const asked = app.airwaves.requests.length;
    await app.relaunch();
    await expectEnded('stopped');
    expect(app.airwaves.requests.slice(asked).join()).not.toContain(
      '/chargers',
    );
    expect(shownTitles()).toEqual([]);
  });

  test('within 200 m of the stop and not at 210 m, once location is precise', async () => {
    phone.preciseLocation = false;
    const { stop } = await startInBackground();
    await screen.findByText(/^Your location is only approximate/);
    phone.preciseLocation = true;
    phone.setAppState('active');
    await expectGone(/^Your location is only approximate/);
    phone.moveTo(north(stop, 0.21));
    expect(watchOf(app).state).toBe('watching');
    phone.moveTo(north(stop, 0.19));
    await screen.findByText(/^You have arrived/);
    await expectEnded('arrived');
  });

  test('after 3 hours, which the driver hears of and can start again', async () => {
    const { stationId, stop } = await startInBackground();
    const { run: expire, ms } = timers.findLast(
      timer => timer.ms > 2 * HOUR_MS,
    );
    expect(ms / HOUR_MS).toBeCloseTo(3, 2);
    phone.setAppState('background');
    expire();
    await screen.findByText('The watch ended after 3 hours');
    await expectEnded('expired');
    expect(shownTitles()).toEqual([`${stop.name} is no longer watched`]);

    await fill({ 'Battery now': '45' });
    await press('Continue trip');
    await screen.findByText('Battery about 45%');
    expect(watchOf(app)).toMatchObject({ state: 'watching', stationId });
  });

  test('when the 3 hours passed while the app was closed', async () => {
    await startInBackground();
    await app.close();
    const realNow = Date.now;
    const clock = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => realNow() + 3 * HOUR_MS);
    await app.open().finally(() => clock.mockRestore());
    await expectEnded('expired');
  });

  test('when a trip to a fuel stop starts', async () => {
    await startInBackground({ vehicles: [FUEL_CAR, EV] });
    await press('Back');
    await press(/^Vehicle: /);
    await press(FUEL_CAR.nickname);
    await planTrip(app);
    expect(watchOf(app).state).toBe('watching');
    await press('Start');
    await expectEnded('replaced');
  });

  test('when a plug-in hybrid with no charger in reach switches to fuel', async () => {
    const opened = installApps('nmap');
    await launch({ vehicles: [PHEV] });
    const [{ hybrid }] = (await planTrip(app, { level: 1 })).options;
    await startHybridOnCharge();
    await waitFor(() => expect(tray.service).not.toBeNull());
    await fillStation(hybrid.charge.stopStationId);
    while (replacementsOf()[0].stopKind === 'charge') {
      for (const { stopStationId } of replacementsOf())
        await app.control('fill-station', { stationId: stopStationId });
      await app.store.dispatch(findReplacements());
    }
    const [{ stop }] = replacementsOf();
    await press(stop.name);
    await expectEnded('replaced');
    await waitFor(() =>
      expect(opened.at(-1)).toContain(encodeURIComponent(stop.name)),
    );
  });

  test('when its vehicle is deleted, and not another', async () => {
    await startInBackground({ vehicles: [FUEL_CAR, EV] });
    app.store.dispatch(vehicleDeleted(FUEL_CAR.id));
    expect(watchOf(app).state).toBe('watching');
    app.store.dispatch(vehicleDeleted(EV.id));
    await screen.findByText('Its vehicle was deleted.');
    await expectEnded('vehicleDeleted');
  });
});

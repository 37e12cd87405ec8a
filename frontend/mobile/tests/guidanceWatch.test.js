import { screen, fireEventAsync, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  HOUR_MS,
  KM_PER_DEGREE,
  levelAtKm,
  MINUTE_MS,
  straightKm,
} from '#rules';
import { openDatabase } from '@/device/database';
import { openScreen } from '@/navigation/openScreen';
import { findOffers } from '@/services/guidance/offers';
import { isOutOfDate } from '@/services/guidance/tripRules';
import { formatAmount } from '@/services/planning/wording';
import { pushChannel } from '@/services/pushChannel';
import { vehicleDeleted } from '@/store/slices/vehiclesSlice';
import { formatTime } from '@/utils/format';
// The watch as version 1.1.0 saved it, at four moments of a trip on the sample world.
import released from './fixtures/trips-1.1.0.json';
import { shownTitles, untilHistoryHas } from './support/alerting';
import { doubleTap, expectGone, fill, press } from './support/gestures';
import { tray } from './support/fakes/notifee';
import { EV, FUEL_CAR, phone, PHEV, SEOUL, setUpApp } from './support/harness';
import {
  BUSAN,
  installApps,
  planTrip,
  startWatch,
  suggestedIn,
} from './support/planning';
import {
  goalNames,
  nextHalt,
  positionOn,
  SMALL_EV,
  startTrip,
  tripOf,
} from './support/trips';

const app = setUpApp();

const SOME_FREE = /^\d+ of \d+ free$/;

// The minute's timers are noted so that a test can run them. Fake timers would also stop real HTTP.
const { setInterval } = globalThis;
const { now } = Date;
let everyMinute;
let opened;
beforeEach(() => {
  globalThis.setInterval = (run, ms, ...rest) => {
    if (ms === MINUTE_MS) everyMinute = run;
    return setInterval(run, ms, ...rest);
  };
  opened = installApps('nmap');
});
afterEach(() => (Date.now = now));
afterAll(() => Object.assign(globalThis, { setInterval }));

/** Moves the phone's clock on, and runs what the watch has asked to be run every 60 s. */
function pass(ms = MINUTE_MS) {
  const earlier = Date.now;
  Date.now = () => earlier() + ms;
  everyMinute();
}

const launch = (options = {}) =>
  app.launch({
    vehicles: [EV],
    settings: { navigationApp: 'naver' },
    ...options,
  });

async function launchAndStart({ vehicles = [EV], ...request } = {}) {
  await launch({ vehicles });
  const vehicle = vehicles.at(-1);
  const option = await startTrip(app, { vehicle, levelPct: 40, ...request });
  openScreen('GuidanceWatch', { handsOff: true });
  await screen.findByText(SOME_FREE);
  await waitFor(() => expect(opened).toHaveLength(1));
  return { ...option, stationId: option.stopStationId };
}

const launchSmallEv = () =>
  launchAndStart({ vehicles: [SMALL_EV], levelPct: 60 });

const north = ({ lat, lng }, km) => ({ lat: lat + km / KM_PER_DEGREE, lng });

const driveAlong = (km, legIndex = 0) =>
  phone.moveTo(positionOn(tripOf(app).legs[legIndex], km));

const choicesOf = () => tripOf(app).offers.choices;

async function fillStation(stationId) {
  await app.control('fill-station', { stationId });
  await screen.findAllByTestId('replacement');
}

async function correctTo(pct) {
  await press('Correct the level');
  await fill({ 'Battery now': String(pct) });
  await press('Save');
}

async function goOffline() {
  app.setAirplaneMode(true);
  await screen.findByText(/^Offline/);
}

const untilUpToDate = () =>
  waitFor(() => expect(isOutOfDate(tripOf(app))).toBe(false));

/** The stops and the end of the `count`th link opened, in the order driven. */
async function placesInLink(count) {
  await waitFor(() => expect(opened).toHaveLength(count));
  const params = [...new URL(opened.at(-1)).searchParams];
  return [/^v\dname$/, /^(d|goal)name$/]
    .flatMap(pattern => params.filter(([key]) => pattern.test(key)))
    .map(([, name]) => name)
    .filter(name => name !== '통과 지점');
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
    pass();
    await screen.findByText('Status unknown');
    expect(tripOf(app).troubles.full).toBeNull();

    app.setAirplaneMode(false);
    await screen.findByText(SOME_FREE);
    pushChannel.disconnect();
    await app.control('fill-station', { stationId });
    expect(tripOf(app).troubles.full).toBeNull();
    pass();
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
    pass();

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

  test('offers stops from where the car is, and a switch buys what its row said', async () => {
    const { stationId, levels } = await launchAndStart();
    driveAlong(30);
    expect(tripOf(app).levels.charge).toBeCloseTo(levelAtKm(levels, 30), 0);
    await fillStation(stationId);
    const [choice] = choicesOf();
    const amount = formatAmount('charge', choice.buyAmount);
    expect(screen.getAllByTestId('replacement')[0]).toHaveTextContent(amount, {
      exact: false,
    });

    await doubleTap(/^Switch · /);
    expect(await placesInLink(2)).toEqual(goalNames(app));
    const [{ km, goal }] = tripOf(app).legs;
    expect([km, goal.stationId]).toEqual([
      choice.toStopKm,
      choice.stopStationId,
    ]);
    const boughtKWh = ((goal.leavePct - goal.arrivePct) * EV.batteryKWh) / 100;
    expect(boughtKWh).toBeCloseTo(choice.buyAmount, 0);
    expect(opened).toHaveLength(2);
  });

  test('with nothing in reach offers the nearest, which can be switched to', async () => {
    await launchAndStart();
    await correctTo(0);
    await screen.findByText(/^No other usable station on the route/);
    const [nearest] = tripOf(app).offers.nearest;
    await press(new RegExp(`^${nearest.name}, `));
    expect((await placesInLink(2))[0]).toBe(nearest.name);
    expect(tripOf(app).legs.every(leg => leg.isPlanned)).toBe(true);
    phone.moveTo(nearest);
    await screen.findByText(/^Charge to \d+%$/);
  });

  test('offers a plug-in hybrid other chargers, though its plan would buy fuel', async () => {
    await launch({ vehicles: [PHEV] });
    expect(suggestedIn(await planTrip(app)).stopKind).toBe('fuel');
    await startHybridOnCharge();
    expect(screen.getByText('Battery about 20%')).toBeVisible();
    expect(screen.getByText('Fuel about 20%')).toBeVisible();
    await fillStation(nextHalt(app).stationId);
    expect(choicesOf().map(choice => choice.stopKind)).toEqual([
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
    expect(choicesOf()).toHaveLength(3);
    expect(screen.getByText(/measured from the start/)).toBeVisible();
  });
});

describe('on the road', () => {
  test('a stop that falls out of reach alerts once, with stops that are in reach', async () => {
    const { stop, toStopKm, arriveLevelPct } = await launchAndStart();
    await correctTo(Math.floor(40 - arriveLevelPct));
    await untilHistoryHas(app, 1);
    expect(screen.getByText('Out of reach')).toBeVisible();
    await screen.findAllByTestId('replacement');
    for (const choice of choicesOf())
      expect(choice.toStopKm).toBeLessThan(toStopKm);

    driveAlong(2);
    pass();
    await app.relaunch();
    await press(/^Guidance Watch: .*Out of reach$/);
    await screen.findAllByTestId('replacement');
    expect(shownTitles()).toEqual([`${stop.name} is out of reach`]);
  });

  test('the level editor starts empty, and can be cancelled', async () => {
    await launchAndStart();
    await press('Correct the level');
    expect(screen.getByLabelText('Battery now')).toHaveDisplayValue('');
    await press('Save');
    await fill({ 'Battery now': '5' });
    await press('Cancel');
    await screen.findByText('Battery about 40%');
    expect(tripOf(app).revision).toBe(0);
  });

  test('a switch made offline is planned once the network is back, and the trip goes on', async () => {
    const { stationId } = await launchSmallEv();
    await fillStation(stationId);
    const [{ stop }] = choicesOf();
    await goOffline();
    await press(stop.name);
    // With no plan for the rest, the link must not run on to the destination.
    expect(await placesInLink(2)).toEqual([stop.name]);
    expect(screen.getAllByText(/not planned yet/)[0]).toBeVisible();

    app.setAirplaneMode(false);
    await untilUpToDate();
    await press('Open navigation');
    const places = await placesInLink(3);
    expect([places[0], places.at(-1)]).toEqual([stop.name, BUSAN]);
  });

  test('a stop that is passed alerts, and can be skipped', async () => {
    const { stop, stationId } = await launchSmallEv();
    driveAlong(tripOf(app).legs[0].km - 10);
    await correctTo(90);
    await untilUpToDate();
    driveAlong(44, 1);
    await screen.findByText('Stop passed');
    await untilHistoryHas(app, 1);
    expect(shownTitles()).toEqual([`You have passed ${stop.name}`]);
    await press('Skip this stop');
    expect(await placesInLink(2)).not.toContain(stop.name);
    expect(nextHalt(app).stationId).not.toBe(stationId);
    expect(isOutOfDate(tripOf(app))).toBe(false);
  });

  test('Stop during a slow switch opens nothing, and can be undone', async () => {
    const { stationId } = await launchAndStart();
    await fillStation(stationId);
    const [{ stopStationId }] = choicesOf();
    const asked = app.airwaves.requests.length;
    const release = app.airwaves.holdReplyTo('POST /routes/plan');
    const switching = press(/^Switch · /);
    await waitFor(() =>
      expect(app.airwaves.requests.slice(asked)).toContain('POST /routes/plan'),
    );
    await press('Stop');
    release();
    await switching;
    await screen.findByText('Trip stopped');
    expect(opened).toHaveLength(1);

    await press('Undo');
    await screen.findByText(SOME_FREE);
    await untilUpToDate();
    expect(nextHalt(app).stationId).toBe(stopStationId);
  });

  test('a toll-free plan says so before the navigation app opens', async () => {
    await launch();
    await startTrip(app, { vehicle: EV, avoidTolls: true });
    openScreen('GuidanceWatch', { handsOff: true });
    await screen.findByText('Navigate with');
    expect(screen.getAllByText(/choose its toll-free route/)[0]).toBeVisible();
    expect(opened).toEqual([]);
    await press(/^Naver Map/);
    await waitFor(() => expect(opened).toHaveLength(1));
  });
});

describe('at a stop', () => {
  const LEAVING = 'Battery when you leave';

  async function leaveWith(pct) {
    await fill({ [LEAVING]: String(pct) });
    await press('Continue trip');
  }

  test('the level to leave with is filled in, also after a restart, and another is checked first', async () => {
    const { stop, leaveLevelPct, furtherStops } = await launchSmallEv();
    const level = Math.ceil(leaveLevelPct);
    phone.setAppState('background');
    phone.moveTo(stop);
    await waitFor(() =>
      expect(shownTitles()).toEqual([`Charge to ${level}% at ${stop.name}`]),
    );
    phone.setAppState('active');
    await app.relaunch();
    await press(/^Guidance Watch: .*Continue trip$/);
    expect(await screen.findByLabelText(LEAVING)).toHaveDisplayValue(
      String(level),
    );

    await leaveWith(0);
    await screen.findByText(/is in reach on 0%. Leave with more/);
    await leaveWith(40);
    await screen.findByText(/with 40%, the stops have changed/);
    expect(opened).toHaveLength(1);

    // A busy next stop that the driver keeps raises no alert, and the charger just used is no alternative.
    const [{ stopStationId: stationId, stop: next }] = furtherStops;
    await app.control('fill-station', { stationId });
    await leaveWith(level);
    await screen.findByText(`${next.name} is not free`, { exact: false });
    await press('Keep the earlier plan');
    expect((await placesInLink(2))[0]).toBe(next.name);
    await screen.findAllByTestId('replacement');
    for (const { toStopKm } of choicesOf())
      expect(toStopKm).toBeGreaterThan(0.3);
    expect(tripOf(app).troubles.full).toBeNull();
    expect(tripOf(app).levels).toEqual({ charge: level });
  });

  test('offline, the trip goes on along its legs, and too little for the last is said to be so', async () => {
    const { furtherStops } = await launchSmallEv();
    await goOffline();
    for (const { stop } of furtherStops) {
      phone.moveTo(nextHalt(app).place);
      await press('Continue trip');
      await waitFor(() => expect(nextHalt(app).place).toEqual(stop));
    }
    phone.moveTo(nextHalt(app).place);
    await leaveWith(5);
    await screen.findByText(`${BUSAN} is out of reach on 5%`, { exact: false });
    await press('Leave anyway');
    await screen.findByText('Out of reach');

    app.setAirplaneMode(false);
    await screen.findAllByTestId('replacement');
  });

  test('a full station keeps its time and its alternatives offline, and refreshes online', async () => {
    const { stationId, stop } = await launchAndStart();
    await fillStation(stationId);
    await untilHistoryHas(app, 1);
    const seenAt = formatTime(tripOf(app).chargers.at);
    await goOffline();
    pass(5 * MINUTE_MS);
    phone.moveTo(stop);
    await screen.findByText(`Last seen at ${seenAt}: None free`);
    expect(screen.getAllByTestId('replacement')).toHaveLength(3);
    expect(screen.getByText(/may be out of date/)).toBeVisible();
    expect(screen.queryAllByText(/free now/)).toHaveLength(0);

    app.setAirplaneMode(false);
    await screen.findByText('None free');
    expect(screen.getByLabelText(LEAVING)).toHaveDisplayValue('');
    await expectGone(/may be out of date/);
    await app.control('free-station', { stationId });
    pass();
    await screen.findByText(/^Charge to \d+%$/);
    expect(screen.queryAllByTestId('replacement')).toHaveLength(0);

    await app.control('fill-station', { stationId });
    pass();
    await screen.findByText(/If that was not you/);
    await screen.findAllByTestId('replacement');
    const [choice] = choicesOf();
    await press(choice.stop.name);
    expect((await placesInLink(2))[0]).toBe(choice.stop.name);
    expect(shownTitles()).toHaveLength(1);
  });

  test('a driver who has driven on is asked for the level now, and it holds from there', async () => {
    const { stop } = await launchSmallEv();
    phone.moveTo(stop);
    await screen.findByText(/^Charge to \d+%$/);
    driveAlong(20, 1);
    await press('Continue trip');
    await screen.findByText('Not watching');
    await fill({ 'Battery now': '79' });
    await press('Continue trip');
    await screen.findByText(/^(Battery about|Go this way)/);
    if (tripOf(app).phase !== 'driving') await press('Go this way');
    await screen.findByText('Battery about 79%');
    expect(
      straightKm(tripOf(app).legs[0].road[0], phone.position),
    ).toBeLessThan(0.3);
  });

  test('a fuel trip gives TMAP one leg at a time, across a restart, to its end', async () => {
    opened = installApps('tmap');
    await launch({ vehicles: [FUEL_CAR], settings: { navigationApp: 'tmap' } });
    const { stop } = suggestedIn(await planTrip(app));
    await doubleTap('Start');
    expect(await placesInLink(1)).toEqual([stop.name]);

    await app.relaunch();
    await press(/^Guidance Watch: .*Fuel stop ahead$/);
    phone.moveTo(stop);
    await screen.findByText(/^Fill to \d+%$/);
    await press('Continue trip');
    expect(await placesInLink(2)).toEqual([BUSAN]);
    await screen.findByText('No more stops');
    expect(phone.positionListeners.size).toBe(0);
    await press('I have arrived');
    await screen.findByText('That was the whole trip.');
  });
});

test('a trip that version 1.1.0 saved goes on, from whatever moment', async () => {
  await launch({ vehicles: [SMALL_EV] });
  const { stop, furtherStops, position } = released.driving.current;
  const laterMs = Date.now() - Date.parse(released.writtenAt);
  async function reopenOn(moment, at) {
    await app.close();
    app.setAirplaneMode(true);
    phone.position = at;
    const db = await openDatabase('evfuel.sqlite');
    await db.execute('INSERT OR REPLACE INTO saved_slices VALUES (?, ?)', [
      'watch',
      JSON.stringify(released[moment]).replace(
        /(?<=At":)1\d{12}/g,
        time => Number(time) + laterMs,
      ),
    ]);
    await app.open();
    openScreen('GuidanceWatch');
  }
  const places = [stop, ...furtherStops.map(further => further.stop)].map(
    ({ name }) => name,
  );

  await reopenOn('stopped', SEOUL);
  await screen.findByText('No trip is under way');
  await reopenOn('expired', position);
  await screen.findByText('Not watching');
  expect(goalNames(app)).toEqual([...places, BUSAN]);
  await reopenOn('waiting', stop);
  await screen.findByText('You have arrived · Stop 1 of 3');
  expect(goalNames(app)).toEqual([...places, BUSAN]);

  await reopenOn('driving', position);
  await screen.findByText('Battery about 39%');
  expect(goalNames(app)).toEqual([...places, BUSAN]);
  app.setAirplaneMode(false);
  await untilUpToDate();
  await press('Open navigation');
  const linked = await placesInLink(1);
  expect([linked[0], linked.at(-1)]).toEqual([stop.name, BUSAN]);
});

describe('the end of a watch', () => {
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

  async function expectCarLeftAlone() {
    await waitFor(() => expect(tray.service).toBeNull());
    expect(tripOf(app)?.position ?? null).toBeNull();
    expect(phone.positionListeners.size).toBe(0);
  }

  test('by Stop, after which a full station raises nothing and no place is kept', async () => {
    const { stationId } = await startInBackground();
    await press('Stop');
    await screen.findByText('Trip stopped');
    await expectCarLeftAlone();
    await app.control('fill-station', { stationId });
    const asked = app.airwaves.requests.length;
    await app.relaunch();
    expect(JSON.stringify(app.store.getState().watch)).not.toContain('lat');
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
    expect(tripOf(app).phase).toBe('driving');
    phone.moveTo(north(stop, 0.19));
    await screen.findByText(/^You have arrived/);
    await expectCarLeftAlone();
  });

  test('after 3 hours, which the driver hears of and can start again', async () => {
    const { stationId, stop } = await startInBackground();
    phone.setAppState('background');
    pass(3 * HOUR_MS - MINUTE_MS);
    expect(tripOf(app).phase).toBe('driving');
    pass();
    await screen.findByText('Not watching');
    await expectCarLeftAlone();
    expect(shownTitles()).toEqual([`${stop.name} is no longer watched`]);

    await fill({ 'Battery now': '45' });
    await press('Continue trip');
    await screen.findByText('Battery about 45%');
    expect(nextHalt(app).stationId).toBe(stationId);
  });

  test('when the 3 hours passed while the app was closed', async () => {
    await startInBackground();
    await app.close();
    Date.now = () => now() + 3 * HOUR_MS;
    await app.open();
    expect(tripOf(app).phase).toBe('unwatched');
    await expectCarLeftAlone();
  });

  test('when a plug-in hybrid with no charger in reach switches to fuel', async () => {
    await launch({ vehicles: [PHEV] });
    await planTrip(app, { level: 1 });
    await startHybridOnCharge();
    await fillStation(nextHalt(app).stationId);
    while (choicesOf()[0].stopKind === 'charge') {
      for (const { stopStationId } of choicesOf())
        await app.control('fill-station', { stationId: stopStationId });
      await app.store.dispatch(findOffers());
    }
    const [{ stop }] = choicesOf();
    await press(stop.name);
    await screen.findByText('Fuel stop ahead');
    expect((await placesInLink(2))[0]).toBe(stop.name);
  });

  test('when its vehicle is deleted, and not another', async () => {
    await startInBackground({ vehicles: [FUEL_CAR, EV] });
    app.store.dispatch(vehicleDeleted(FUEL_CAR.id));
    expect(tripOf(app).phase).toBe('driving');
    app.store.dispatch(vehicleDeleted(EV.id));
    await screen.findByText('Its vehicle was deleted.');
    await expectCarLeftAlone();
  });
});

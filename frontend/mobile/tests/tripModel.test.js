import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { countChargers, MINUTE_MS } from '#rules';
import * as client from '@/api/client';
import {
  considerGoingOn,
  skipStop,
  switchToChoice,
  switchToNearest,
} from '@/services/guidance/decisions';
import {
  forecastAtHalt,
  forecastAtRefill,
  forecastOf,
} from '@/services/guidance/forecastRules';
import { handOffOf } from '@/services/guidance/handOffRules';
import { isStation } from '@/services/guidance/legRules';
import { mainKindOf } from '@/services/guidance/levelRules';
import { firstStationOf, requestFor } from '@/services/guidance/requests';
import { areOffersCurrent, statusOf } from '@/services/guidance/statusRules';
import {
  endsLeft,
  isOutOfDate,
  troubleOf,
  wantsOffers,
} from '@/services/guidance/tripRules';
import { locate } from '@/services/locating';
import { openApp } from '@/services/runtime';
import {
  levelsCorrected,
  timePassed,
  tripContinued,
} from '@/store/slices/watchSlice';
import { FUEL_CAR, phone, SEOUL, setUpApp } from './support/harness';
import {
  nextHalt,
  positionOn,
  SMALL_EV,
  startTrip,
  tripOf,
} from './support/trips';

// Random drives through the real store, HTTP and planner, with no screens. Beside the app runs the truth:
// where the car is, what it has left by the planner's own reckoning, and when the network was last there.
// TRIP_DRIVES=50 runs more of them.

const app = setUpApp();

const STEPS = 40;
const DRIVES = Number(process.env.TRIP_DRIVES ?? 1);

// The planner may reckon a short drive along other roads than the trip took.
const SLACK_PCT = 3;

const WEEKEND = {
  via: [{ name: '강릉', lat: 37.7519, lng: 128.8761, stayMin: 1440 }],
  destination: { name: '집', ...SEOUL },
};
const TRIPS = {
  'a small EV to Busan': { vehicle: SMALL_EV },
  'a small EV to Gangneung and back': { vehicle: SMALL_EV, ...WEEKEND },
  'a small tank to Busan': {
    vehicle: { ...FUEL_CAR, tankL: 20, kmPerL: 10 },
    rangePct: 100,
    filters: {},
  },
};

const realNow = Date.now;
let truth;
let pendingCalls;

beforeEach(() => {
  const { request } = client;
  pendingCalls = 0;
  jest.spyOn(client, 'request').mockImplementation((...call) => {
    pendingCalls += 1;
    return request(...call).finally(() => (pendingCalls -= 1));
  });
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => realNow() + (truth?.waitedMs ?? 0));
});
afterEach(() => {
  truth = null;
  client.request.mockRestore();
  Date.now.mockRestore();
});

const dispatch = action => app.store.dispatch(action);

async function untilQuiet() {
  let quietTurns = 0;
  await waitFor(
    () => {
      quietTurns = pendingCalls ? 0 : quietTurns + 1;
      expect(quietTurns).toBeGreaterThan(2);
    },
    { interval: 2 },
  );
}

async function open() {
  app.store = await openApp();
  await dispatch(locate());
}

const ask = (...call) => truth.observer.call(...call);

/** The points that the car really needs from `origin` to `destination`; Infinity if a full one would not do. */
async function trueNeedPct(origin, destination, via = []) {
  const { vehicle, rangePct } = truth;
  const { options } = await ask('POST', '/routes/plan', {
    ...{ origin, via, destination, vehicle, rangePct },
    ...{ levelPct: 100, reservePct: 0 },
  });
  const [option] = options;
  return option && !option.stop ? 100 - option.destinationLevelPct : Infinity;
}

/** Only a start has a heading, and so a carriageway. A move is therefore measured by what it leaves of the way to `place`. */
async function driveTo(position, place, fixes = []) {
  const usePct =
    (await trueNeedPct(phone.position, place)) -
    (position.heading === undefined ? 0 : await trueNeedPct(position, place));
  if (!(Math.abs(usePct) < truth.pct)) return;
  truth.pct -= usePct;
  for (const fix of [...fixes, position]) phone.moveTo(fix);
  // A tank's last leg is not followed, so the driver opens the app.
  if (phone.positionListeners.size === 0) await dispatch(locate());
}

const tell = pct => dispatch(levelsCorrected({ [truth.kind]: pct }));

const isDriving = () => tripOf(app).phase === 'driving';

/** Each takes a random share from 0 to 1, and does nothing where it makes no sense. */
const EVENTS = {
  async drive(share) {
    const { legs, atKm, troubles } = tripOf(app);
    const [leg] = legs;
    if (!isDriving() || troubles.passed) return;
    const km = atKm + 15 + 80 * share;
    const { place } = leg.goal;
    const isOnTheWay = leg.isPlanned && km < leg.km - 1;
    const fixes = [];
    for (
      let at = atKm + 5;
      leg.isPlanned && at < Math.min(km, leg.km - 1);
      at += 5
    )
      fixes.push(positionOn(leg, at));
    await driveTo(isOnTheWay ? positionOn(leg, km) : place, place, fixes);
  },
  async missStop() {
    const { legs, atKm } = tripOf(app);
    const [leg, next] = legs;
    const canMiss = isStation(leg.goal) && leg.isPlanned && next.isPlanned;
    if (!isDriving() || !canMiss || next.km < 15 || troubleOf(tripOf(app)))
      return;
    if (atKm < leg.km - 10)
      await driveTo(positionOn(leg, leg.km - 10), leg.goal.place);
    await driveTo(positionOn(next, 12), next.goal.place);
  },
  correct(share) {
    truth.pct = Math.floor(truth.pct * (1 - share / 4));
    if (share < 0.3) tell(99);
    tell(truth.pct);
  },
  async fillStation() {
    const { kind, stationId } = nextHalt(app);
    if (kind !== 'charge') return;
    await app.control('fill-station', { stationId });
    dispatch(timePassed());
  },
  async cutOrMend() {
    truth.isCut = !truth.isCut;
    truth.cutAt = Date.now();
    app.setAirplaneMode(truth.isCut);
    await waitFor(() =>
      expect(app.store.getState().connectivity.offline).toBe(truth.isCut),
    );
  },
  async restart() {
    const { legs, levels } = tripOf(app);
    await app.store.close();
    const { getState } = await openApp();
    expect(getState().watch.trip).toMatchObject(
      JSON.parse(JSON.stringify({ legs, levels })),
    );
    await open();
  },
  wait() {
    // The backend's clock is not moved, and its statuses last for 30 minutes.
    if (truth.waitedMs < 15 * MINUTE_MS) truth.waitedMs += 3 * MINUTE_MS;
    dispatch(timePassed());
  },
  /** The driver takes a way on that the screen offers. */
  async decide(share) {
    const trip = tripOf(app);
    const [choice] = trip.offers?.choices ?? [];
    const [nearest] = trip.offers?.nearest ?? [];
    if (choice && share < 0.7) return dispatch(switchToChoice(choice));
    if (nearest && share < 0.7) return dispatch(switchToNearest(nearest));
    if (isDriving()) return trip.troubles.passed && dispatch(skipStop());

    const shownPct = forecastAtHalt(trip).leaving[truth.kind];
    const leftWith = isStation(nextHalt(app))
      ? shownPct - (share > 0.8) * 25
      : 0;
    truth.pct = Math.floor(Math.max(truth.pct, leftWith));
    const found = await dispatch(considerGoingOn({ [truth.kind]: truth.pct }));
    const { departure, plan } = found;
    dispatch(tripContinued({ departure, plan: share > 0.2 ? plan : null }));
    expect(tripOf(app).phase).toBe('driving');
  },
};

const MIX = [
  ...Object.keys(EVENTS),
  ...['drive', 'drive', 'drive', 'decide', 'decide', 'decide', 'cutOrMend'],
];

async function expectNoFalseComfort(trip) {
  expect(trip.levels[truth.kind]).toBeLessThan(truth.pct + SLACK_PCT);
  const { goal, isRough } = forecastAtRefill(trip);
  const { passed, outOfReach } = trip.troubles;
  if (trip.phase !== 'driving' || isRough || passed || outOfReach) return;
  const before = trip.legs.findIndex(leg => leg.goal === goal);
  const via = trip.legs.slice(0, before).map(leg => leg.goal.place);
  expect(await trueNeedPct(phone.position, goal.place, via)).toBeLessThan(
    truth.pct + SLACK_PCT,
  );
}

function expectNothingPassedOffAsNew(watch) {
  if (!truth.isCut) return;
  const { chargers, offers } = watch.trip;
  for (const reading of [chargers, offers])
    expect(reading?.at ?? 0).toBeLessThanOrEqual(truth.cutAt);
  if (Date.now() - truth.cutAt < 3 * MINUTE_MS) return;
  expect(['free', 'full', 'waiting']).not.toContain(
    statusOf(watch, Date.now()),
  );
  expect(Boolean(offers) && areOffersCurrent(watch, Date.now())).toBe(false);
}

function expectAWayOn(trip) {
  expect(endsLeft(trip).at(-1).place).toMatchObject(truth.destination);
  const { stops, destination } = handOffOf(trip);
  expect([...stops, destination]).toContain(trip.legs[0].goal.place);
  for (const { km, arrival } of forecastOf(trip))
    expect(km + arrival[truth.kind]).toBeGreaterThanOrEqual(0);
}

/** Online, the app holds what the backend would say now, whatever happened while it could not ask. */
async function expectAsIfOnline(watch, wasOutOfDate) {
  const { trip } = watch;
  const halt = nextHalt(app);
  if (halt.kind === 'charge') {
    const { chargers } = await ask(
      'GET',
      `/stations/${halt.stationId}/chargers`,
    );
    expect(trip.chargers.counts).toEqual(
      countChargers(chargers, halt.need, Date.now()),
    );
  }
  if (wantsOffers(trip)) {
    expect(areOffersCurrent(watch, Date.now())).toBe(true);
    const { choices, nearest, directPct } = trip.offers;
    expect(choices.length + nearest.length > 0 || directPct !== null).toBe(
      true,
    );
  }
  if (trip.troubles.passed) return;
  expect(trip.plannedRevision).toBe(trip.revision);
  const pickedId = firstStationOf(trip)?.stationId;
  if (!wasOutOfDate || !pickedId || trip.phase !== 'driving') return;
  const { options } = await ask('POST', '/routes/plan', {
    ...requestFor(trip),
    pick: { recommended: pickedId },
  });
  if (options[0]?.stopStationId !== pickedId || !isStation(halt)) return;
  expect(trip.legs.every(leg => leg.isPlanned)).toBe(true);
  expect(trip.legs.map(({ goal }) => goal.stationId).filter(Boolean)).toEqual(
    [options[0], ...options[0].furtherStops].map(stop => stop.stopStationId),
  );
}

const drives = Object.keys(TRIPS).flatMap((name, index) =>
  Array.from({ length: DRIVES }, (_, round) => [name, 3 * round + index]),
);

test.each(drives)('%s stays true, with seed %i', async (name, seed) => {
  const { vehicle, rangePct = 80 } = TRIPS[name];
  const kind = mainKindOf(vehicle);
  const observer = await app.newGuest();
  truth = { vehicle, rangePct, kind, observer, pct: 60, waitedMs: 0 };
  phone.locationGranted = true;
  await open();
  await startTrip(app, TRIPS[name]);
  truth.destination = endsLeft(tripOf(app)).at(-1).place;
  await untilQuiet();

  const steps = fc.sample(fc.tuple(fc.constantFrom(...MIX), fc.nat(99)), {
    seed,
    numRuns: STEPS,
    unbiased: true,
  });
  const story = [];
  for (const [event, hundredths] of steps) {
    const wasOutOfDate = truth.isCut && isOutOfDate(tripOf(app));
    story.push(`${event} ${hundredths}`);
    try {
      await EVENTS[event](hundredths / 100);
      await untilQuiet();
      const { watch } = app.store.getState();
      if (!watch.trip) break;
      await expectNoFalseComfort(watch.trip);
      expectNothingPassedOffAsNew(watch);
      expectAWayOn(watch.trip);
      if (!truth.isCut) await expectAsIfOnline(watch, wasOutOfDate);
    } catch (error) {
      error.message = `After ${story.join(', ')}\n${error.message}`;
      throw error;
    }
  }
  expect([null, 'arrived']).toContain(app.store.getState().watch.endedBy);
});

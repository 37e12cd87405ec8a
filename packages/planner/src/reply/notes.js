import { areHolidaysKnown, isTollFreeDay } from '../holidays.js';

/** A plan says so when more than this share of its fuel's stations has no position. */
const MOST_UNPLACED_SHARE = 0.2;
/** It says what cuts a battery's range: speed from this share of the range, and a climb from these points of the battery. */
const WORTH_SAYING_PCT = { speed: 10, climb: 4 };

const NO_STOP = 'Not enough range for any station on this route';

export const messageFor = ({ reason, unreachableVia: via }) => {
  const end = via
    ? `via point ${via.index + 1}${via.name ? ` (${via.name})` : ''}`
    : 'the destination';
  return (
    {
      noRoad: `No road joins the start and ${end}`,
      originOffRoad: 'The start is too far from any road',
      destinationOffRoad: 'The destination is too far from any road',
      viaOffRoad: `No road comes near enough to ${end}`,
    }[reason] ?? NO_STOP
  );
};

function coverageNote({ coverage: { placed, unplaced } = {}, request, car }) {
  const total = placed + unplaced;
  const { fuelType } = request.vehicle;
  return (
    !car.isElectric &&
    unplaced > MOST_UNPLACED_SHARE * total && {
      code: 'lowCoverage',
      message: `Only ${placed} of the ${total} stations that sell ${fuelType} have a known position, so a cheaper one may be missing`,
      fuelType,
      placed,
      total,
    }
  );
}

/** What speed and height take from a battery on the suggested trip. */
function rangeNotes({ car, world, cruiseKmh }, { route, parts }) {
  if (!car.isElectric) return [];
  const pct = Math.round(
    100 - 100 / (route.pctPerM * car.mainStore.metresPerPct),
  );
  const climbM = Math.round(
    Math.max(...parts.map(({ leg }) => leg.to.heightM - leg.from.heightM)),
  );
  const climbPct = Math.round(car.usedPct(0, 0, climbM));
  return [
    pct >= WORTH_SAYING_PCT.speed && {
      code: 'speedCutsRange',
      message: `At ${cruiseKmh} km/h the battery gives ${pct}% less range`,
      cruiseKmh,
      pct,
    },
    climbPct >= WORTH_SAYING_PCT.climb && {
      code: 'climbCutsRange',
      message: `A climb of ${climbM} m takes ${climbPct}% of the battery`,
      climbM,
      pct: climbPct,
    },
    !world.heights && {
      code: 'noHeights',
      message: 'No heights are imported, so the roads are taken as flat',
    },
  ];
}

const stopsOf = option => [option, ...option.furtherStops];

const paysDespiteAvoiding = ({ kind, tollWon }, { request }) =>
  request.avoidTolls && kind === 'recommended' && tollWon > 0;

const knowsTollFreeRoads = ({ world }) =>
  world.graph.weightings.includes('tollFree');

/** Notes about options, each naming the `kinds` that it is true of. `applies` gets the Option, the Trip and the Itinerary. */
const OPTION_NOTES = [
  {
    code: 'slowFallback',
    message: 'No fast charger is eligible for a stop, so a slow one is used',
    applies: (option, { request }) =>
      request.filters?.speed === 'fast' &&
      [...stopsOf(option), option.hybrid?.charge].some(
        stop => stop?.chargerSpeed === 'slow',
      ),
  },
  {
    code: 'pickNotEligible',
    message:
      'The station that you picked is not eligible, so the best one is shown',
    applies: (option, { request }) =>
      request.pick?.[option.kind] && !option.picked,
  },
  {
    code: 'needsOtherStop',
    message:
      'The trip cannot be finished from this stop, but it can from one of the alternatives',
    applies: option => !option.canFinish && !option.gap,
  },
  {
    code: 'belowReserve',
    message:
      'No trip keeps the reserve, so a leg may use up to 90% of the range',
    applies: option => !option.keepsReserve,
  },
  {
    code: 'belowArriveLevel',
    message: 'No trip arrives with the level that you asked for',
    applies: ({ canFinish }, { request, car }, { levels }) =>
      canFinish && car.rangePct(levels) < request.arrivePct - 0.05,
  },
  {
    code: 'noBackup',
    message: 'A charging stop has no other site within reach',
    applies: option =>
      !option.hybrid &&
      stopsOf(option).some(stop => stop.stopKind === 'charge' && !stop.backup),
  },
  {
    code: 'tollsUnavoidable',
    message: 'No road was found that is free of tolls all the way',
    applies: (option, trip) =>
      paysDespiteAvoiding(option, trip) && knowsTollFreeRoads(trip),
  },
  {
    code: 'roadsOutdated',
    message: 'Tolls cannot be avoided until the roads are imported again',
    applies: (option, trip) =>
      paysDespiteAvoiding(option, trip) && !knowsTollFreeRoads(trip),
  },
  {
    code: 'tollFreeHoliday',
    message: 'Expressways are free of tolls around 설날 and 추석',
    applies: (_option, _trip, { parts }) =>
      parts.some(
        ({ leg, leaveAt, arriveAt }) =>
          leg.drive.expresswayM > 0 && [leaveAt, arriveAt].some(isTollFreeDay),
      ),
  },
  {
    code: 'hiPassAssumed',
    message:
      'The toll has the discount for electric cars, which takes a registered Hi-Pass unit',
    applies: ({ tollWon, expresswayKm }, _trip, { route }) =>
      tollWon > 0 && expresswayKm > 0 && route.sections[0].tolls.needsHiPass,
  },
  {
    code: 'holidaysUnknown',
    message:
      'The public holidays of this date are not known yet, so it is taken as an ordinary day',
    applies: (_option, _trip, { time }) => !areHolidaysKnown(time),
  },
];

const HIGHWAY_TOO_SLOW = {
  code: 'highwayTooSlow',
  message:
    'The expressway would take much longer, so highway-first uses the fastest roads',
};

/** `itineraries` are those of `options`, by kind. */
export function notesFor(
  trip,
  { highwayTooSlow, options, itineraries, suggested },
) {
  const aboutOptions = OPTION_NOTES.map(({ applies, ...note }) => {
    const kinds = options
      .filter(option => applies(option, trip, itineraries[option.kind]))
      .map(({ kind }) => kind);
    return kinds.length > 0 && { ...note, kinds };
  });
  return [
    coverageNote(trip),
    highwayTooSlow && HIGHWAY_TOO_SLOW,
    ...aboutOptions,
    ...(suggested ? rangeNotes(trip, itineraries[suggested]) : []),
  ].filter(Boolean);
}

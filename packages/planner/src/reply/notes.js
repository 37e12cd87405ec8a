/** A plan says so when more than this share of its fuel's stations has no position. */
const MOST_UNPLACED_SHARE = 0.2;

const NO_STOP = 'Not enough range for any station on this route';

const NO_ROAD_MESSAGES = {
  noRoad: 'No road joins the start and the destination',
  originOffRoad: 'The start is too far from any road',
  destinationOffRoad: 'The destination is too far from any road',
};

export const messageFor = reason => NO_ROAD_MESSAGES[reason] ?? NO_STOP;

function coverageNote({ markets, request }) {
  const { placed, unplaced } = markets.fuel?.[0].coverage ?? {};
  const total = placed + unplaced;
  const { fuelType } = request.vehicle;
  return (
    unplaced > MOST_UNPLACED_SHARE * total && {
      code: 'lowCoverage',
      message: `Only ${placed} of the ${total} stations that sell ${fuelType} have a known position, so a cheaper one may be missing`,
      fuelType,
      placed,
      total,
    }
  );
}

const stopsOf = option => [option, ...option.furtherStops];

const usesSlowCharger = option =>
  [...stopsOf(option), option.hybrid?.charge].some(
    stop => stop?.chargerSpeed === 'slow',
  );

/** Notes about options, each naming the `kinds` that it is true of. */
const OPTION_NOTES = [
  {
    code: 'slowFallback',
    message: 'No fast charger is eligible for a stop, so a slow one is used',
    applies: (option, { filters }) =>
      filters?.speed === 'fast' && usesSlowCharger(option),
  },
  {
    code: 'pickNotEligible',
    message:
      'The station that you picked is not eligible, so the best one is shown',
    applies: (option, { pick }) => pick?.[option.kind] && !option.picked,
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
    applies: ({ canFinish, levels }, { arrivePct }) => {
      const { pct, fuelPct = pct } = levels.at(-1);
      return canFinish && fuelPct < arrivePct - 0.05;
    },
  },
  {
    code: 'noBackup',
    message: 'A charging stop has no other site within reach',
    applies: option =>
      !option.hybrid &&
      stopsOf(option).some(stop => stop.stopKind === 'charge' && !stop.backup),
  },
];

const HIGHWAY_TOO_SLOW = {
  code: 'highwayTooSlow',
  message:
    'The expressway would take much longer, so highway-first uses the recommended roads',
};

export function notesFor(trip, { highwayTooSlow }, options) {
  const aboutOptions = OPTION_NOTES.map(({ applies, ...note }) => {
    const kinds = options
      .filter(option => applies(option, trip.request))
      .map(option => option.kind);
    return kinds.length > 0 && { ...note, kinds };
  });
  return [
    coverageNote(trip),
    highwayTooSlow && HIGHWAY_TOO_SLOW,
    ...aboutOptions,
  ].filter(Boolean);
}

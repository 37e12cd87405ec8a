import {
  amountOf,
  clock,
  joined,
  km,
  listed,
  minutes,
  percent,
  stops,
  table,
  unitPrice,
  won,
} from './format.js';

const OPTION_TITLES = { recommended: 'Recommended', highway: 'Highway-first' };

const REASONS = {
  range: 'it is out of range',
  detour: 'its detour eats the saving',
  closed: 'it is closed on arrival',
  maxAddedMin: 'it adds too much time',
  leavesHighway: 'it is off the expressway',
  slower: 'it takes much longer',
  reserve: 'the car would get there too low',
  wholeTrip: 'the whole trip would be worse',
  picked: 'you picked another',
};

const NO_STOP_REASONS = {
  range: 'Every usable station is out of range',
  connector: 'No charger in range has your connector',
  allBusy: 'The chargers in range are all busy',
  stale: 'The prices or statuses in range are out of date',
  closed: 'The stations in range are closed on arrival',
  filters: 'No station in range passes the filters',
  maxAddedMin: 'Every station in range adds too much time',
  noStations: 'No usable station is known along the route',
  full: 'It is full',
};

const STATES = { allBusy: 'all busy', stale: 'out of date', closed: 'closed' };
const TAGS = {
  restArea: 'rest area',
  bestValue: 'best value',
};

const added = stop =>
  joined([
    `+${km(stop.detourKm)}`,
    `+${minutes(stop.addedMin + stop.waitMin + (stop.chargeMin ?? 0))}`,
    stop.extraTollWon > 0 && `+${won(stop.extraTollWon)} toll`,
  ]);
const wholeTrip = trip =>
  trip.canFinish
    ? `${won(trip.tripWon)}, ${minutes(trip.tripMin)}, ${stops(trip.stopCount)}`
    : 'cannot be finished';
const ofStop = cell => option => option.stop && cell(option);

const SUMMARY = {
  Stop: option => option.stop?.name ?? 'none is needed',
  Id: option => option.stopStationId,
  Buys: ofStop(
    ({ buyAmount, stopKind, unitPriceWon }) =>
      `${amountOf(buyAmount, stopKind)}, ${unitPrice(unitPriceWon, stopKind)}`,
  ),
  Cost: ofStop(({ chosenBy, costWon, buyWon }) =>
    won(chosenBy === 'cost' ? costWon : buyWon),
  ),
  Adds: ofStop(added),
  'Whole trip': wholeTrip,
  'Of which tolls': option => won(option.tollWon),
  'Direct route': option =>
    `${km(option.directKm)}, ${minutes(option.directMin)}`,
  Expressway: option => km(option.expresswayKm),
};

function summary(options) {
  const rows = Object.entries(SUMMARY).map(([label, cell]) => [
    label,
    ...options.map(cell),
  ]);
  const heading = ['', ...options.map(option => OPTION_TITLES[option.kind])];
  return table([heading, ...rows.filter(row => row.slice(1).some(Boolean))]);
}

function hybridLines({ fuel, charge, better, fuelRequired, missing }) {
  const rows = [fuel, charge]
    .filter(Boolean)
    .map(side => [
      side.stopKind,
      side.stop.name,
      won(side.costWon),
      side.wonPerKm !== null && `${won(side.wonPerKm)}/km`,
      side.stopKind === better && 'better',
    ]);
  return [
    ...listed('Fuel or charge', rows),
    fuelRequired && '  The trip cannot be finished without fuel.',
    missing && `  No ${missing.kind} stop. ${NO_STOP_REASONS[missing.reason]}.`,
  ];
}

const charging = ({ chargeMin, chargerKw, waitMin, backup }) =>
  joined([
    `${minutes(chargeMin)}${chargerKw ? ` at ${chargerKw} kW` : ''}`,
    waitMin >= 1 && `about ${minutes(waitMin)} waiting`,
    backup ? `backup ${backup.stop.name} (${km(backup.km)})` : 'no backup',
  ]);

const stopRow = visit => [
  clock(visit.arriveAt),
  km(visit.atKm ?? visit.toStopKm),
  visit.stop.name,
  `${percent(visit.arriveLevelPct)} to ${percent(visit.leaveLevelPct)}`,
  `${amountOf(visit.buyAmount, visit.stopKind)}, ${won(visit.buyWon)}`,
  joined([
    visit.stopKind === 'charge' && charging(visit),
    visit.hoursUnknown && 'hours unknown',
    visit.stop.approximate && 'approximate position',
  ]),
];

function viaRow({
  name,
  atKm,
  arriveAt,
  leaveAt,
  stayMin,
  arriveLevelPct,
  leaveLevelPct,
}) {
  const isFilled = leaveLevelPct > arriveLevelPct;
  return [
    clock(arriveAt),
    km(atKm),
    name,
    `${percent(arriveLevelPct)}${isFilled ? ` to ${percent(leaveLevelPct)}` : ''}`,
    isFilled && 'not in the cost',
    stayMin > 0 && `stay ${minutes(stayMin)}, until ${clock(leaveAt)}`,
  ];
}

function timeline(option) {
  const visits = option.stop ? [option, ...option.furtherStops] : [];
  const arrival = [
    option.canFinish && clock(option.destinationAt),
    km(option.totalKm),
    'Destination',
    percent(option.canFinish ? option.destinationLevelPct : null),
    '',
    '',
  ];
  const rows = [...option.via.map(viaRow), arrival].flatMap((end, section) => [
    ...visits.filter(visit => visit.section === section).map(stopRow),
    end,
  ]);
  return table(rows, '  ');
}

function details(option) {
  const { lowerPriceLost: lost, gap, saving, stopKind } = option;
  const alternatives = option.alternatives.map(stop => [
    stop.stop.name,
    stop.stopStationId,
    won(option.chosenBy === 'cost' ? stop.costWon : stop.buyWon),
    added(stop),
    `trip ${wholeTrip(stop)}`,
    stop.tags.map(tag => TAGS[tag] ?? tag).join(', '),
  ]);
  return [
    OPTION_TITLES[option.kind],
    option.roads.length > 0 && `  By ${option.roads.join(', ')}`,
    ...timeline(option),
    gap &&
      `  No usable station can be reached between ${km(gap.fromKm)} and ${km(gap.toKm)}.`,
    option.stop &&
      option.noStopNeeded &&
      '  The stop is for your target; the car would arrive without it.',
    option.leavesHighway && '  The stop is off the expressway.',
    saving &&
      `  It costs ${won(Math.abs(saving.won))} ${saving.won < 0 ? 'more' : 'less'} than ${saving.name}, the cheapest on the way.`,
    lost &&
      `  ${lost.name} asks ${unitPrice(lost.unitPriceWon, stopKind)}, but ${REASONS[lost.reason]}.`,
    ...(option.hybrid ? hybridLines(option.hybrid) : []),
    ...listed('Alternatives', alternatives),
  ];
}

function noStop({ message, reason, nearest }) {
  const rows = nearest.map(station => [
    station.name,
    station.id,
    station.roadKm === null
      ? `${km(station.straightKm)} in a straight line`
      : `${km(station.roadKm)} by road`,
    unitPrice(station.unitPriceWon, station.kind),
    joined([
      STATES[station.state],
      station.inReach === false && 'out of reach',
    ]),
  ]);
  const why = (reason !== 'range' && NO_STOP_REASONS[reason]) || message;
  return [`${why}.`, ...listed('Nearest stations', rows)];
}

function suggestion({ options, suggested, sameOptions }) {
  if (sameOptions) return 'The two options are the same.';
  if (options.length < 2) return null;
  const [best, other] =
    options[0].kind === suggested ? options : options.toReversed();
  const dearerWon = best.comparedWon - other.comparedWon;
  const slowerMin = best.tripMin - other.tripMin;
  return joined([
    `Suggested: ${OPTION_TITLES[suggested]}`,
    best.comparedWon !== null &&
      other.comparedWon !== null &&
      `${won(Math.abs(dearerWon))} ${dearerWon > 0 ? 'dearer' : 'cheaper'} on equal arrival levels`,
    `${minutes(Math.abs(slowerMin))} ${slowerMin > 0 ? 'slower' : 'quicker'}.`,
  ]);
}

function remarks(plan) {
  const { options, omitted, notes, rangePct, homeWonPerKm } = plan;
  const planned = options.length > 0;
  return [
    suggestion(plan),
    ...(planned ? omitted : []).map(
      ({ kind, reason }) =>
        `${OPTION_TITLES[kind]} has no stop. ${NO_STOP_REASONS[reason]}.`,
    ),
    rangePct !== 100 && `Range is taken as ${rangePct}% of the usual.`,
    homeWonPerKm !== undefined &&
      `Charging at home costs ${won(homeWonPerKm)}/km.`,
    ...notes.map(note => `${note.message}.`),
    options.some(({ chosenBy }) => chosenBy === 'cost') &&
      'Cost is the purchase plus what the detour burns.',
    planned && 'Tolls are estimates, and live traffic is not counted.',
  ];
}

export const placeName = ({ name, region }) =>
  region ? `${name} (${region})` : name;

/** A plan for a terminal. */
export function planText(plan, places) {
  const { options, levelPct, targetPct } = plan;
  const filling =
    targetPct === null
      ? `from ${levelPct}%, buying only what the trip needs`
      : `filling from ${levelPct}% to ${targetPct}%`;
  return [
    [`${places.map(placeName).join(' to ')}, ${filling}`],
    ...(options.length > 0
      ? [
          summary(options),
          ...options.slice(0, plan.sameOptions ? 1 : 2).map(details),
        ]
      : [noStop(plan)]),
    remarks(plan),
  ]
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

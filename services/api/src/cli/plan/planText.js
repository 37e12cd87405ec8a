import stringWidth from 'string-width';

const OPTION_TITLES = { recommended: 'Recommended', highway: 'Highway-first' };
const UNITS = { fuel: 'L', charge: 'kWh' };

const REASONS = {
  range: 'it is out of range',
  detour: 'its detour eats the saving',
  closed: 'it is closed on arrival',
  maxAddedMin: 'it adds too much time',
  leavesHighway: 'it is off the expressway',
  picked: 'you picked another',
};

const NO_STOP_REASONS = {
  range: 'every usable station is out of range',
  connector: 'no charger in range has your connector',
  allBusy: 'the chargers in range are all busy',
  stale: 'the prices or statuses in range are out of date',
  closed: 'the stations in range are closed on arrival',
  filters: 'no station in range passes the filters',
  maxAddedMin: 'every station in range adds too much time',
  noStations: 'no usable station is known along the route',
};

const TAGS = { restArea: 'rest area', fewerStops: 'fewer stops' };

const figure = (value, digits = 0) =>
  value.toLocaleString('en-US', { maximumFractionDigits: digits });
const won = value =>
  value === null ? 'price unknown' : `${figure(value, 1)} won`;
const km = value => `${figure(value, 1)} km`;
const minutes = value => `${figure(value)} min`;
const percent = value => (value === null ? 'not reached' : `${figure(value)}%`);
const unitPrice = (value, kind) =>
  value === null ? won(value) : `${won(value)}/${UNITS[kind]}`;
const amountOf = ({ amount }, kind) => `${figure(amount, 1)} ${UNITS[kind]}`;
const added = stop => `+${km(stop.detourKm)}, +${minutes(stop.addedMin)}`;
const charging = stop =>
  stop.chargeMin !== undefined && `about ${minutes(stop.chargeMin)} charging`;

/** Columns are padded by display width, since a Hangul syllable takes two. */
function table(rows, indent = '') {
  const cells = rows.map(row =>
    row.map(cell => (cell || '').replace(/\p{Cc}/gu, ' ')),
  );
  const widths = cells[0].map((_, column) =>
    Math.max(...cells.map(row => stringWidth(row[column]))),
  );
  const padded = (cell, column) =>
    cell + ' '.repeat(widths[column] - stringWidth(cell));
  return cells.map(row => indent + row.map(padded).join('  ').trimEnd());
}

const SUMMARY = {
  Stop: option => option.stop.name,
  Id: option => option.stopStationId,
  Cost: option => won(option.costWon),
  Buys: option =>
    `${amountOf(option, option.stopKind)}, ${unitPrice(option.unitPriceWon, option.stopKind)}`,
  Detour: added,
  'Stop after': option =>
    `${km(option.toStopKm)}, ${minutes(option.toStopMin)}`,
  Charging: option =>
    charging(option) && `${charging(option)}, ${option.freeChargers} free`,
  'Level at stop': option =>
    `${percent(option.arriveLevelPct)} to ${percent(option.leaveLevelPct)}`,
  'Level at end': option => percent(option.destinationLevelPct),
  'Direct route': option =>
    `${km(option.directKm)}, ${minutes(option.directMin)}`,
  'With stops': option =>
    `${km(option.totalKm)}, ${minutes(option.totalMin + option.totalChargeMin)}`,
  Expressway: option => km(option.expresswayKm),
  Saving: option =>
    option.savingWon !== null &&
    `${won(option.savingWon)} on the median of ${option.eligibleCount}`,
};

function summary(options) {
  const rows = Object.entries(SUMMARY).map(([label, cell]) => [
    label,
    ...options.map(cell),
  ]);
  const heading = ['', ...options.map(option => OPTION_TITLES[option.kind])];
  return table([heading, ...rows.filter(row => row.slice(1).some(Boolean))]);
}

const listed = (title, rows) =>
  rows.length > 0 ? [`  ${title}:`, ...table(rows, '    ')] : [];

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
    missing && `  No ${missing.kind} stop: ${NO_STOP_REASONS[missing.reason]}.`,
  ];
}

function details(option) {
  const { lowerPriceLost: lost, gap, stopKind, toTarget } = option;
  const furtherStops = option.furtherStops.map(stop => [
    `at ${km(stop.atKm)}`,
    stop.stop.name,
    amountOf(stop, stop.stopKind),
    won(stop.costWon),
    charging(stop),
  ]);
  const alternatives = option.alternatives.map(stop => [
    stop.stop.name,
    stop.stopStationId,
    won(stop.costWon),
    added(stop),
    charging(stop),
    stop.tags.map(tag => TAGS[tag] ?? tag).join(', '),
  ]);
  return [
    OPTION_TITLES[option.kind],
    option.noStopNeeded && '  No stop is needed to arrive.',
    option.kind === 'highway' &&
      option.staysOnHighway &&
      '  The stop is on your own carriageway.',
    option.leavesHighway && '  The stop is off the expressway.',
    option.hoursUnknown && '  The opening hours are unknown.',
    `  Reaching the target there takes ${amountOf(toTarget, stopKind)}: ${won(toTarget.costWon)}.`,
    lost &&
      `  ${lost.name} asks ${unitPrice(lost.unitPriceWon, stopKind)}, but ${REASONS[lost.reason]}.`,
    ...(option.hybrid ? hybridLines(option.hybrid) : []),
    ...listed('Further stops', furtherStops),
    gap &&
      `  No usable station can be reached between ${km(gap.fromKm)} and ${km(gap.toKm)}.`,
    ...listed('Alternatives', alternatives),
  ];
}

function noStop({ message, reason, nearest }) {
  const rows = nearest.map(station => [
    station.name,
    station.id,
    `${km(station.straightKm)} in a straight line`,
    unitPrice(station.unitPriceWon, station.kind),
  ]);
  const why = NO_STOP_REASONS[reason];
  return [
    why ? `${message}: ${why}.` : `${message}.`,
    ...listed('Nearest stations', rows),
  ];
}

function remarks({ options, omitted, sameOptions, notes }) {
  const planned = options.length > 0;
  return [
    sameOptions && 'The two options are the same.',
    ...(planned ? omitted : []).map(
      ({ kind, reason }) =>
        `${OPTION_TITLES[kind]} has no stop: ${NO_STOP_REASONS[reason]}.`,
    ),
    ...notes.map(note => `${note.message}.`),
    planned &&
      'Cost is the purchase plus what the detour burns. Tolls and live traffic are not counted.',
  ];
}

const placeName = ({ name, region }) => (region ? `${name} (${region})` : name);

/** A plan for a terminal. */
export function planText(plan, from, to) {
  const { options, levelPct, targetPct } = plan;
  return [
    [
      `${placeName(from)} to ${placeName(to)}, filling from ${levelPct}% to ${targetPct}%`,
    ],
    ...(options.length > 0
      ? [summary(options), ...options.map(details)]
      : [noStop(plan)]),
    remarks(plan),
  ]
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

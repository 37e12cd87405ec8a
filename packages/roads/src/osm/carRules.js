import {
  AISLE,
  ENDS_ONLY,
  EXPRESSWAY,
  FREE_AGAINST,
  FREE_ALONG,
  IMPLIED_FLOW,
  LANES_SHIFT,
  LINK,
  MOST_LANES,
  MOTORWAY,
  OFF_GROUND,
  ROAD_CLASSES,
  TOLL_FREE,
  TOLLED,
  TWO_WAY,
} from '../layout.js';

/** highway=* -> road class, and the usual km/h in open country. */
const HIGHWAYS = new Map([
  ['motorway', ['motorway', 95]],
  ['motorway_link', ['motorway', 50]],
  ['trunk', ['trunk', 70]],
  ['trunk_link', ['trunk', 40]],
  ['primary', ['primary', 50]],
  ['primary_link', ['primary', 35]],
  ['secondary', ['secondary', 42]],
  ['secondary_link', ['secondary', 30]],
  ['tertiary', ['tertiary', 35]],
  ['tertiary_link', ['tertiary', 25]],
  ['unclassified', ['minor', 24]],
  ['residential', ['minor', 22]],
  ['road', ['minor', 20]],
  ['living_street', ['minor', 10]],
  ['service', ['service', 15]],
]);

/** Traffic averages this share of the posted limit; less where there are junctions to wait at. */
const SHARE_OF_LIMIT = { motorway: 0.95, trunk: 0.875 };
const SHARE_OF_LIMIT_ELSEWHERE = 0.75;
/** A high limit does not make a lane fast: it raises the usual speed by at most this factor. */
const MOST_OVER_USUAL = 1.25;
const UNPAVED_KMH = 20;

const KMH_PER_UNIT = { mph: 1.609344, knots: 1.852 };
const ZONE_KMH = new Map([
  ['walk', 6],
  ['living_street', 20],
  ['urban', 50],
  ['rural', 80],
  ['trunk', 90],
  ['motorway', 110],
  ['none', 130],
]);

/** From the most specific to the most general; the first one present decides. */
const ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const DIRECTED_ACCESS_KEYS = ['forward', 'backward'].map(direction =>
  ACCESS_KEYS.map(key => `${key}:${direction}`),
);
const CAR_MODES = ACCESS_KEYS.slice(0, -1);

export const OPEN = 0;
export const PRIVATE = 1;
export const CLOSED = 2;
const ACCESS = new Map([
  ...['yes', 'permissive', 'designated', 'public', 'official'].map(value => [
    value,
    OPEN,
  ]),
  ...[
    'destination',
    'private',
    'customers',
    'delivery',
    'residents',
    'permit',
  ].map(value => [value, PRIVATE]),
  ...[
    'no',
    'agricultural',
    'forestry',
    'emergency',
    'military',
    'psv',
    'bus',
    'taxi',
  ].map(value => [value, CLOSED]),
]);

const SOLID_BARRIERS = new Set([
  'block',
  'bollard',
  'bus_trap',
  'chain',
  'cycle_barrier',
  'debris',
  'fence',
  'full-height_turnstile',
  'guard_rail',
  'jersey_barrier',
  'kissing_gate',
  'log',
  'motorcycle_barrier',
  'planter',
  'stile',
  'sump_buster',
  'turnstile',
  'wall',
  'yes',
]);
const AISLES = new Set(['parking_aisle', 'driveway', 'drive-through']);
const UNPAVED = new Set([
  'unpaved',
  'gravel',
  'dirt',
  'earth',
  'ground',
  'grass',
  'sand',
  'mud',
]);

const isSet = value => value !== undefined && value !== 'no';
const listed = value => value.split(';').map(item => item.trim());

/** OPEN, PRIVATE or CLOSED to a car, or undefined where the tags do not say. */
function carAccess(tags, keys = ACCESS_KEYS) {
  for (const key of keys) {
    const value = tags[key];
    if (value === undefined) continue;
    const levels = listed(value)
      .map(item => ACCESS.get(item))
      .filter(level => level !== undefined);
    if (levels.length > 0) return Math.min(...levels);
  }
  return undefined;
}

/** km/h from a maxspeed value such as `60`, `60 km/h`, `40 mph`, `KR:urban`, `DE:zone30` or `80;100`; else undefined. */
export function speedLimitKmh(value = '') {
  const limits = value
    .toLowerCase()
    .split(/[;|]/)
    .map(item => {
      const [, figure, unit] =
        /(\d+(?:\.\d+)?)\s*(mph|knots)?/.exec(item) ?? [];
      return figure
        ? figure * (KMH_PER_UNIT[unit] ?? 1)
        : ZONE_KMH.get(item.split(':').at(-1).trim());
    })
    .filter(kmh => kmh >= 1);
  return limits.length > 0 ? Math.min(...limits) : undefined;
}

function drivingKmh(tags, roadClass, usualKmh, direction) {
  const limit = speedLimitKmh(tags[`maxspeed:${direction}`] ?? tags.maxspeed);
  const share = SHARE_OF_LIMIT[roadClass] ?? SHARE_OF_LIMIT_ELSEWHERE;
  const kmh = limit
    ? Math.min(limit * share, usualKmh * MOST_OVER_USUAL)
    : usualKmh;
  return UNPAVED.has(tags.surface) ? Math.min(kmh, UNPAVED_KMH) : kmh;
}

/** Whether a car may drive [along, against] the order of the way's nodes. */
function allowedDirections(tags) {
  const oneway =
    tags['oneway:motorcar'] ??
    tags['oneway:motor_vehicle'] ??
    tags['oneway:vehicle'] ??
    tags.oneway;
  if (['yes', 'true', '1'].includes(oneway)) return [true, false];
  if (['-1', 'reverse'].includes(oneway)) return [false, true];
  // Which way a reversible road runs depends on the hour.
  if (oneway === 'reversible') return [false, false];
  if (['no', 'false', '0', 'alternating'].includes(oneway)) return [true, true];
  const implied =
    tags.highway === 'motorway' ||
    ['roundabout', 'circular'].includes(tags.junction);
  return [true, !implied];
}

/** Whether each direction is tolled, [along, against] the way's nodes; undefined where the tags do not say. */
function tolledDirections(tags) {
  const [both, forward, backward] = ['', ':forward', ':backward']
    .map(suffix => tags[`toll:motorcar${suffix}`] ?? tags[`toll${suffix}`])
    .map(value => (value ? value !== 'no' : undefined));
  // To name one direction as tolled is to say that the other is free.
  const unnamed = both ?? (forward || backward ? false : undefined);
  return [forward ?? unnamed, backward ?? unnamed];
}

/** `tolled` has an entry for each direction that may be driven, the direction of a one-way first. */
function tollFlags(tolled) {
  if (tolled.every(each => each === false)) return TOLL_FREE;
  return (
    (tolled.includes(true) ? TOLLED : 0) |
    (tolled[0] === false ? FREE_ALONG : 0) |
    (tolled[1] === false ? FREE_AGAINST : 0)
  );
}

function laneFlags(tags) {
  const lanes = Math.min(Number.parseInt(tags.lanes, 10), MOST_LANES);
  return lanes > 0 ? lanes << LANES_SHIFT : 0;
}

/**
 * What a way is to a car: `{ flags, reversed, forwardKmh, backwardKmh }`, or null if it is no road for one.
 * `reversed` means one-way against its nodes; forward is then the direction of travel.
 */
export function carRoad(tags) {
  const highway = HIGHWAYS.get(tags.highway);
  if (
    !highway ||
    tags.area === 'yes' ||
    tags.impassable === 'yes' ||
    tags.smoothness === 'impassable'
  )
    return null;
  const access =
    carAccess(tags) ?? (tags.service === 'emergency_access' ? CLOSED : OPEN);
  const [along, against] = allowedDirections(tags).map(
    (allowed, direction) =>
      allowed &&
      (carAccess(tags, DIRECTED_ACCESS_KEYS[direction]) ?? access) !== CLOSED,
  );
  if (!along && !against) return null;

  const [roadClass, usualKmh] = highway;
  let flags = ROAD_CLASSES.indexOf(roadClass);
  if (flags === MOTORWAY) flags |= EXPRESSWAY;
  if (tags.highway.endsWith('_link')) flags |= LINK;
  if (along && against) flags |= TWO_WAY;
  if (tags.highway === 'motorway' && !tags.oneway) flags |= IMPLIED_FLOW;
  if (isSet(tags.bridge) || isSet(tags.tunnel)) flags |= OFF_GROUND;
  if (access === PRIVATE) flags |= ENDS_ONLY;
  if (AISLES.has(tags.service)) flags |= AISLE;
  const tolled = tolledDirections(tags).filter((_, direction) =>
    direction ? against : along,
  );
  return {
    flags: flags | tollFlags(tolled) | laneFlags(tags),
    reversed: !along,
    forwardKmh: drivingKmh(
      tags,
      roadClass,
      usualKmh,
      along ? 'forward' : 'backward',
    ),
    backwardKmh: drivingKmh(tags, roadClass, usualKmh, 'backward'),
  };
}

/** OPEN, PRIVATE or CLOSED: whether a car can pass a node. */
export function nodePassage(tags) {
  if (!isSet(tags.barrier)) return OPEN;
  const access = carAccess(tags);
  if (access !== undefined) return access;
  if (tags.locked === 'yes') return PRIVATE;
  return SOLID_BARRIERS.has(tags.barrier) && tags.bollard !== 'rising'
    ? CLOSED
    : OPEN;
}

export const isTollBooth = tags =>
  tags.barrier === 'toll_booth' || tags.highway === 'toll_gantry';

/** 'no' or 'only' for a turn restriction that binds cars at all hours; else undefined. */
export function restrictionKind(tags) {
  if (!tags.type?.startsWith('restriction')) return undefined;
  if (listed(tags.except ?? '').some(mode => CAR_MODES.includes(mode)))
    return undefined;
  const forCars = CAR_MODES.map(mode => tags[`restriction:${mode}`]).find(
    Boolean,
  );
  const typedFor = tags.type.split(':')[1];
  const value =
    forCars ??
    (!typedFor || CAR_MODES.includes(typedFor) ? tags.restriction : undefined);
  // A ban on turning at a red light leaves the turn itself legal.
  return value?.endsWith('_on_red')
    ? undefined
    : /^(no|only)_/.exec(value ?? '')?.[1];
}

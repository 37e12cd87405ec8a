import { straightKm } from '#rules';

// A level groups the kinds that sources use for one thing. `reachKm` is how far apart two sources
// may put the same place: an area's middle can lie far from its town centre.
const PROVINCE = { name: 'province', reachKm: 150 };
const CITY = { name: 'city', reachKm: 35 };
const BOROUGH = { name: 'borough', reachKm: 8 };
const TOWN = { name: 'town', reachKm: 8 };
const ROAD = { name: 'road', reachKm: 30 };
const SPOT = { name: 'spot', reachKm: 1.5 };

/** Importance, 0 to 100, is how likely a driver is to mean a place of that kind. */
const KINDS = [
  [100, CITY, 'metropolis'],
  [84, CITY, 'city'],
  [80, PROVINCE, 'province'],
  [74, CITY, 'county'],
  [68, BOROUGH, 'borough district'],
  [58, SPOT, 'station airport'],
  [54, SPOT, 'university'],
  [52, TOWN, 'town'],
  [46, SPOT, 'theme_park'],
  [44, TOWN, 'suburb neighbourhood quarter'],
  [42, SPOT, 'island stadium department_store mall attraction castle zoo'],
  [42, SPOT, 'landmark'],
  [40, SPOT, 'halt bus_station aquarium water_park townhall college restArea'],
  [38, SPOT, 'interchange'],
  [36, SPOT, 'museum ferry_terminal marketplace golf_course toll_booth'],
  [32, ROAD, 'road'],
  [30, SPOT, 'apartments hotel school camp_site shop'],
  [26, SPOT, 'park hospital'],
  [22, TOWN, 'village hamlet'],
  [20, SPOT, 'fuel charge parking'],
];
const BY_KIND = new Map(
  KINDS.flatMap(([importance, level, kinds]) =>
    kinds.split(' ').map(kind => [kind, { importance, level }]),
  ),
);
const OTHER_KIND = { importance: 30, level: SPOT };

const AREA_SUFFIX = /(?<=..)(특별자치[시도]|특별시|광역시|[시군구읍면동리도])$/;

const AREA_KINDS = {
  시: 'city',
  군: 'county',
  구: 'borough',
  읍: 'town',
  면: 'town',
  리: 'village',
};

export const PLACE_KINDS = [...BY_KIND.keys()];

export const importanceOf = ({ kind }) =>
  (BY_KIND.get(kind) ?? OTHER_KIND).importance;

export const levelOf = ({ kind }) => (BY_KIND.get(kind) ?? OTHER_KIND).level;

export const isArea = place => ![SPOT, ROAD].includes(levelOf(place));

export const isRailStation = ({ kind }) =>
  kind === 'station' || kind === 'halt';

/** The name less the syllables that say what it is: 부산 of 부산광역시, 순천 of 순천역. */
export function stemOf(place) {
  if (isRailStation(place)) return place.name.replace(/역$/, '');
  return isArea(place) ? place.name.replace(AREA_SUFFIX, '') : place.name;
}

/** The kind of an administrative area, from its suffix. */
export function areaKind(name, hasParent) {
  if (/(특별|광역|특별자치)시$/.test(name)) return 'metropolis';
  if (!hasParent && name.endsWith('도')) return 'province';
  return AREA_KINDS[name.at(-1)] ?? 'neighbourhood';
}

export const isWithinReach = (one, other) =>
  straightKm(one, other) < levelOf(one).reachKm;

/** Whether two results would read as one place: sources overlap, and repeat themselves. */
export const isSamePlace = (one, other) =>
  one.name === other.name &&
  levelOf(one) === levelOf(other) &&
  isWithinReach(one, other);

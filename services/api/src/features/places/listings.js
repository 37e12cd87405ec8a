import { romanize } from 'es-hangul';
import Flatbush from 'flatbush';
import { straightKm } from '#rules';
import {
  importanceOf,
  isArea,
  isRailStation,
  isWithinReach,
  levelOf,
  stemOf,
} from './placeKinds.js';

const ROMANIZED_FROM_IMPORTANCE = 58;
const REGION_REACH_DEGREES = 0.27; // 30 km
const RELISTED_WITHIN_KM = 2;
const BUSTLE_CELLS_PER_DEGREE = 5;

/** Mends what maps get wrong: rail stations often lack 역, and a 구 is sometimes tagged a county. */
function tidied(place) {
  if (isRailStation(place) && /^[가-힣\d·]+(?<!역)$/.test(place.name)) {
    return { ...place, name: `${place.name}역` };
  }
  return place.kind === 'county' && place.name.endsWith('구')
    ? { ...place, kind: 'borough' }
    : place;
}

function nearestFinder(places) {
  if (places.length === 0) return () => undefined;
  const eastScale = Math.cos((places[0].lat * Math.PI) / 180);
  const index = new Flatbush(places.length);
  for (const { lat, lng } of places) index.add(lng * eastScale, lat);
  index.finish();
  return ({ lat, lng }) =>
    places[index.neighbors(lng * eastScale, lat, 1, REGION_REACH_DEGREES)[0]];
}

/** Names a position's region after a nearby town whose region is known, or else a nearby city. */
function regionFinder(areas) {
  const atLevel = name => areas.filter(area => levelOf(area).name === name);
  const townNear = nearestFinder(
    atLevel('town').filter(({ region }) => region),
  );
  const cityNear = nearestFinder(atLevel('city'));
  return place => townNear(place)?.region ?? cityNear(place)?.name ?? '';
}

function regionOf(place, regionAt) {
  if (place.region != null) return place.region;
  const level = levelOf(place).name;
  if (level === 'province') return '';
  if (level !== 'city') return regionAt(place);
  const [province] = regionAt(place).split(' ');
  return province.startsWith(stemOf(place)) ? '' : province;
}

/**
 * An administrative list gives an area's official name and region, but its middle may be a
 * mountain. A map gives its town centre. Where both list an area, it gets the best of each.
 */
function mergeAreas(areas) {
  const official = new Map();
  const namesakesOf = area => {
    const key = `${levelOf(area).name} ${stemOf(area)}`;
    if (!official.has(key)) official.set(key, []);
    return official.get(key);
  };
  // Lists keep an area under its province's former name too; the present names are the longer ones.
  const listed = areas
    .filter(({ region }) => region != null)
    .sort((one, other) => other.region.length - one.region.length);
  for (const area of listed) {
    const namesakes = namesakesOf(area);
    if (
      !namesakes.some(
        other =>
          other.name === area.name &&
          straightKm(other, area) < RELISTED_WITHIN_KM,
      )
    )
      namesakes.push({ ...area });
  }
  const mappedOnly = areas.filter(area => {
    if (area.region != null) return false;
    const twins = namesakesOf(area).filter(other => isWithinReach(area, other));
    const [nearest] = twins.sort(
      (one, other) => straightKm(one, area) - straightKm(other, area),
    );
    if (nearest) Object.assign(nearest, { lat: area.lat, lng: area.lng });
    return !nearest;
  });
  return [...official.values()].flat().concat(mappedOnly);
}

/** Of two namesakes of one kind, the one among more named places is more likely meant. */
function bustleMeter(places) {
  const cell = degrees => Math.round(degrees * BUSTLE_CELLS_PER_DEGREE);
  const cellOf = ({ lat, lng }) =>
    cell(lat) * 360 * BUSTLE_CELLS_PER_DEGREE + cell(lng);
  const counts = new Map();
  for (const place of places)
    counts.set(cellOf(place), (counts.get(cellOf(place)) ?? 0) + 1);
  return place => Math.log10(counts.get(cellOf(place)));
}

function inLatinLetters(listing) {
  const stem = romanize(listing.stem);
  const suffix = isRailStation(listing.place)
    ? 'station'
    : romanize(listing.place.name.slice(listing.stem.length));
  return { ...listing, spelling: stem + suffix, stem };
}

/** What to index for named places and roads. Major places can be typed in Latin letters too. */
export function* placeListings(given) {
  const places = given.map(tidied);
  const areas = mergeAreas(places.filter(isArea));
  const regionAt = regionFinder(areas);
  const bustleAt = bustleMeter(places);
  for (const listed of areas.concat(places.filter(place => !isArea(place)))) {
    const { name, kind, lat, lng } = listed;
    const place = { name, kind, lat, lng, region: regionOf(listed, regionAt) };
    const listing = {
      place,
      importance: importanceOf(place) + bustleAt(place),
      stem: stemOf(place),
    };
    yield listing;
    if (
      importanceOf(place) >= ROMANIZED_FROM_IMPORTANCE &&
      /^[가-힣]+$/.test(name)
    )
      yield inLatinLetters(listing);
  }
}

/** What to index for fuel or charging stations, which are found by address too. */
export function* stationListings(stations) {
  for (const { name, kind, lat, lng, address } of stations) {
    const place = { name, kind, lat, lng, region: address ?? '' };
    yield { place, importance: importanceOf(place), foundByAddress: true };
  }
}

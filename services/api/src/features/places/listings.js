import { romanize } from 'es-hangul';
import { straightKm, withoutCompanyMarks } from '#rules';
import { nearestFinder } from './nearest.js';
import {
  importanceOf,
  isArea,
  isRailStation,
  isWithinReach,
  levelOf,
  stemOf,
} from './placeKinds.js';

const ROMANIZED_FROM_IMPORTANCE = 58;
const RELISTED_WITHIN_KM = 2;
const BUSTLE_CELLS_PER_DEGREE = 5;

/** What drivers call an interchange and a toll gate. In Korea a gate stands at its interchange, and shares its name. */
const INTERCHANGE_WORDS = ['IC', '나들목', '인터체인지'];
const GATE_WORDS = ['요금소', '톨게이트', 'TG', '영업소'];
const JUNCTION_WORDS = ['JC', 'JCT', '분기점'];
const EXIT_WORDS = [JUNCTION_WORDS, INTERCHANGE_WORDS, GATE_WORDS];
const EXIT_NAME = new RegExp(`^(.*?) ?(${EXIT_WORDS.flat().join('|')})?$`, 'i');

const isExit = ({ kind }) => kind === 'toll_booth' || kind === 'interchange';

/** The words that may follow an exit's stem, its own first. */
function exitWords(kind, word = '') {
  if (kind === 'toll_booth') return [...GATE_WORDS, ...INTERCHANGE_WORDS];
  return JUNCTION_WORDS.includes(word.toUpperCase())
    ? JUNCTION_WORDS
    : INTERCHANGE_WORDS;
}

/** Mends what maps get wrong: rail stations often lack 역, a 구 may be tagged a county, and a city's 동 a village. */
export function tidied(place) {
  const { name, kind } = place;
  if (isRailStation(place) && /^[가-힣\d·]+(?<!역)$/.test(name))
    return { ...place, name: `${name}역` };
  if (kind === 'county' && name.endsWith('구'))
    return { ...place, kind: 'borough' };
  if (kind === 'village' && /^\D.*[동가]$/.test(name))
    return { ...place, kind: 'neighbourhood' };
  return place;
}

function* exitListings(listing) {
  const [, stem, word] =
    EXIT_NAME.exec(listing.place.name.replace(/\s*\(.*/, '')) ?? [];
  if (!stem) return;
  const words = exitWords(listing.place.kind, word);
  const place = { ...listing.place, name: stem + words[0] };
  for (const ending of words)
    yield { place, importance: listing.importance, spelling: stem + ending };
}

/** Names a position's region after a nearby town whose region is known, or else a nearby city. */
export function regionFinder(areas) {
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
export function mergeAreas(areas) {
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
    // 낭산리 is a village of 낭산면, and not that town under another name.
    if (
      /..리$/.test(area.name) &&
      namesakesOf(area).every(({ name }) => name !== area.name)
    )
      return true;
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
export function* placeListings({ places, mergedAreas: areas, regionAt }) {
  const bustleAt = bustleMeter(places);
  for (const listed of areas.concat(places.filter(place => !isArea(place)))) {
    const { name, kind, lat, lng } = listed;
    const place = { name, kind, lat, lng, region: regionOf(listed, regionAt) };
    const listing = {
      place,
      importance: importanceOf(place) + bustleAt(place),
      stem: stemOf(place),
    };
    if (isExit(place)) yield* exitListings(listing);
    else yield listing;
    for (const spelling of listed.spellings ?? [])
      yield { ...listing, spelling };
    if (
      importanceOf(place) >= ROMANIZED_FROM_IMPORTANCE &&
      /^[가-힣]+$/.test(name)
    )
      yield inLatinLetters(listing);
  }
}

/** What to index for fuel or charging stations, which are found by address too. */
export function* stationListings(stations) {
  for (const { name, kind, lat, lng, address, approximate } of stations) {
    const place = { name, kind, lat, lng, region: address ?? '' };
    if (approximate) place.accuracy = 'estimated';
    yield {
      place,
      importance: importanceOf(place),
      spelling: withoutCompanyMarks(name),
      foundByAddress: true,
    };
  }
}

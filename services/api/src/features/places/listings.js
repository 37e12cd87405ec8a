import { romanize } from 'es-hangul';
import { provinceCalled, straightKm } from '#rules';
import { nearestFinder } from './nearest.js';
import {
  importanceOf,
  isArea,
  isRailStation,
  isWithinReach,
  levelOf,
  stemOf,
} from './placeKinds.js';

const ROMANIZED_FROM = importanceOf({ kind: 'station' });
const RELISTED_KM = 2;
const BUSTLE_CELLS_PER_DEGREE = 5;
/** What drivers leave out of a name: 서울대(학교)병원, 인천(국제)공항, 한빛초(등학교), and a hospital's owner. */
const UNSAID =
  /(?<=대|중)학교|(?<=초|고)등학교|국제(?=공항)|^.*(재단|법인)(?=.{3})/g;

/** What drivers call each kind of exit, its own word first. In Korea a gate stands at its interchange, and shares its name. */
const INTERCHANGE = ['IC', '나들목', '인터체인지'];
const GATE = ['요금소', '톨게이트', 'TG', '영업소', ...INTERCHANGE];
const JUNCTION = ['JC', 'JCT', '분기점'];
const EXIT_WORD = new RegExp(` ?(${[...GATE, ...JUNCTION].join('|')})$`, 'i');
const STATION = /^([가-힣] [가-힣]|[가-힣\d·.-]+?)역? ?(\(.*\))?역?$/;

function asExit(place) {
  const name = place.name.replace(/\s*\(.*/, '');
  const own = /(JCT?|분기점)$/i.test(name) ? JUNCTION : INTERCHANGE;
  const words = place.kind === 'toll_booth' ? GATE : own;
  const stem = name.replace(EXIT_WORD, '');
  const [first, ...spellings] = words.map(word => stem + word);
  return stem ? { ...place, name: first, spellings } : [];
}

/** Mends what sources get wrong: rail stations often lack 역 or name their line, a 구 may be tagged a county, and a city's 동 a village. */
export function tidied(place) {
  const { name, kind } = place;
  if (kind === 'toll_booth' || kind === 'interchange') return asExit(place);
  const station = isRailStation(place) && STATION.exec(name)?.[1];
  if (station) return { ...place, name: `${station.replace(' ', '')}역` };
  if (kind === 'county' && name.endsWith('구'))
    return { ...place, kind: 'borough' };
  if (kind === 'village' && /^\D.*[동가]$/.test(name))
    return { ...place, kind: 'neighbourhood' };
  return place;
}

/** A position's region is that of a nearby town whose region is known, or else a nearby city. Borders are not known, so it is in any of three towns. */
export function regionFinder(areas) {
  const atLevel = name => areas.filter(area => levelOf(area).name === name);
  const towns = atLevel('town').filter(({ region }) => region);
  const townsNear = nearestFinder(towns, 3);
  const cityNear = nearestFinder(atLevel('city'));
  const regionAt = (place, [town] = townsNear(place)) =>
    town?.region ?? cityNear(place)[0]?.name ?? '';
  return { townsNear, regionAt };
}

function regionOf(place, around) {
  const level = levelOf(place).name;
  if (level === 'province') return '';
  const [province] = around.split(' ');
  if (level !== 'city') return around;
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
    const isRelisted = other =>
      other.name === area.name && straightKm(other, area) < RELISTED_KM;
    if (!namesakesOf(area).some(isRelisted))
      namesakesOf(area).push({ ...area });
  }
  const mappedOnly = areas.filter(area => {
    if (area.region != null) return false;
    // 낭산리 is a village of 낭산면, and not that town under another name.
    const isListed = namesakesOf(area).some(({ name }) => name === area.name);
    if (/..리$/.test(area.name) && !isListed) return true;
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

/** A name as drivers shorten it, and a major place's in Latin letters. */
function* otherNames(place) {
  const { name, kind, spellings = [] } = place;
  yield* spellings;
  yield kind === 'province' ? provinceCalled(name) : name.replace(UNSAID, '');
  if (importanceOf(place) >= ROMANIZED_FROM && /^[가-힣]+$/.test(name))
    yield romanize(stemOf(place));
}

/** What to index for named places and roads. A spot is found by its neighbourhood too. */
export function* placeListings(
  places,
  areas,
  { regionAt, townsNear },
  isWanted,
) {
  const bustleAt = bustleMeter(places);
  const spots = places.filter(place => !isArea(place));
  for (const listed of areas.concat(spots)) {
    if (!isWanted(listed)) continue;
    const { name, kind, lat, lng } = listed;
    const towns = townsNear(listed);
    const region = listed.region ?? regionOf(listed, regionAt(listed, towns));
    const place = { name, kind, lat, lng, region };
    const importance = importanceOf(place) + bustleAt(place);
    const around = isArea(place) ? [] : towns.map(town => town.name);
    const within = [region, ...around].join(' ');
    yield { place, importance, within, spelling: name, stem: stemOf(place) };
    for (const spelling of otherNames(listed))
      if (spelling && spelling !== name)
        yield { place, importance, within, spelling };
  }
}

/** What to index for fuel or charging stations, which are found by address too. */
export function* stationListings(stations) {
  for (const { name, kind, lat, lng, address, approximate } of stations) {
    const place = { name, kind, lat, lng, region: address ?? '' };
    if (approximate) place.accuracy = 'estimated';
    yield { place, importance: importanceOf(place), spelling: name };
  }
}

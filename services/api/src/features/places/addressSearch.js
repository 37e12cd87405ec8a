import { parseAddress, straightKm } from '#rules';
import { flatMapAt } from './addresses/flatMap.js';
import { streetOf } from './addresses/knownAddresses.js';
import { CONFIDENT, streetsFor } from './addresses/Locator.js';

/** A road that suits the named area less than this is a namesake elsewhere. */
const LEAST_AREA_FIT = 0.002;
/** An estimate this close to a known address is for the same one. */
const SAME_ROAD_KM = 5;

function liesIn(areas, area, position) {
  const map = flatMapAt(position.lat);
  return [area.district, area.local].every(
    level =>
      !level || areas.membership(level, map, [])(map.toPoint(position)) > 0.05,
  );
}

/** The region is that of the nearest town in the district that was typed, since a town across the border may be nearer. */
function regionOf(position, { district }, { regionAt, townsNear }) {
  const isIn = town =>
    district?.centres.some(({ region }) => region === town.region);
  return townsNear(position).find(isIn)?.region ?? regionAt(position);
}

/** Each is `{ lat, lng, accuracy }`. */
function onRoads(address, known, locator, near) {
  const found = locator.locate(address, known, near);
  const bestFit = Math.max(...found.map(({ areaFit }) => areaFit));
  return found
    .filter(({ areaFit }) => areaFit > Math.max(LEAST_AREA_FIT, bestFit / 10))
    .map(({ same, evidence, confidenceOnRoad, lat, lng }) => {
      const vague = evidence === 'sibling' ? 'area' : 'road';
      const estimated = confidenceOnRoad > CONFIDENT ? 'estimated' : vague;
      return { lat, lng, accuracy: same ? 'exact' : estimated };
    });
}

function positionsOf(address, area, { areas, locator, knownOn }, near) {
  const street = streetOf(address);
  const known = knownOn(streetsFor(address));
  const located = address.road ? onRoads(address, known, locator, near) : [];
  // An address that is known needs no road. Imported ones come first.
  const exact = known
    .filter(same => same.street === street && same.number === address.number)
    .filter(same => liesIn(areas, area, same))
    .map(({ lat, lng }) => ({ lat, lng, accuracy: 'exact' }));
  const isOther = guess =>
    exact.every(same => straightKm(same, guess) > SAME_ROAD_KM);
  const all = [...exact, ...located.filter(isOther)];
  return near && !area.box
    ? all.sort((one, other) => straightKm(near, one) - straightKm(near, other))
    : all;
}

/** Whether a result is the road that was typed, misspelt or run together with its city's name. */
const isMeant = ({ kind, name, match }, typed) =>
  kind === 'road' &&
  (match === 'corrected' ? name.length === typed.length : typed.endsWith(name));

/** A 동 that a list divides is put at the map's point for it, or else at the middle of its parts. */
function centreOf({ centres }) {
  const mapped = centres.findLast(({ region }) => region == null);
  const parts = mapped
    ? [mapped]
    : centres.filter(part => straightKm(part, centres[0]) < 5);
  const mean = axis =>
    parts.reduce((sum, part) => sum + part[axis], 0) / parts.length;
  const [{ kind }] = parts;
  return { kind, lat: mean('lat'), lng: mean('lng'), accuracy: 'area' };
}

/**
 * Destinations for an address that `parseAddress` has read, each with its `accuracy` and `match`. `knownOn(streets)` gives the
 * known addresses there, and `namesLike(text)` what a search by name finds.
 */
export function searchAddress(address, sources, near, namesLike) {
  const { areas } = sources;
  const area = areas.find(address.areas);
  const placeAt = (name, { kind = 'address', accuracy, ...at }, match) => {
    const [lat, lng] = [at.lat, at.lng].map(axis => Number(axis.toFixed(6)));
    const place = { name, kind, lat, lng, region: regionOf(at, area, sources) };
    return {
      ...place,
      accuracy,
      match: accuracy === 'area' ? 'partial' : match,
    };
  };
  const placesOf = (meant, match) =>
    positionsOf(meant, areas.find(meant.areas), sources, near).map(position =>
      placeAt(`${streetOf(meant)} ${meant.number}`, position, match),
    );

  const isAreaDropped = address.areas.length > 0 && !area.box;
  const places = placesOf(address, isAreaDropped ? 'partial' : 'whole');
  if (places.length > 0) return places;

  const roads = (address.road ? namesLike(address.road) : []).filter(
    road => isMeant(road, address.road) && liesIn(areas, area, road),
  );
  if (roads.length > 0) {
    const [{ name, region, match }] = roads;
    const around =
      (!area.box && parseAddress(`${region} ${name} 1`)) || address;
    const meant = { ...address, road: name, areas: around.areas };
    const found = name === address.road ? [] : placesOf(meant, match);
    if (found.length > 0) return found;
    return roads.map(road => ({ ...road, accuracy: 'road', match: 'partial' }));
  }
  // With no district, a 동 could be any of its namesakes, which the search by name lists.
  if (!area.local || !area.district) return [];
  return [placeAt(area.local.name, centreOf(area.local))];
}

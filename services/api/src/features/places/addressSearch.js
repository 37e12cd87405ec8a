import { parseAddress, straightKm } from '#rules';
import { flatMapAt } from './addresses/flatMap.js';
import { mainNumberOf, streetOf } from './addresses/knownAddresses.js';
import { CONFIDENT, streetsFor } from './addresses/Locator.js';
import { levelOf } from './placeKinds.js';
import { fits, mistypedSlot, slotsOf } from './typedPattern.js';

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
function regionOf(position, { district }, { regionAt }) {
  const towns =
    district?.centres.filter(
      centre => centre.region && levelOf(centre).name === 'town',
    ) ?? [];
  const kmTo = town => straightKm(town, position);
  const nearest = towns.reduce(
    (best, town) => (kmTo(town) < kmTo(best) ? town : best),
    towns[0],
  );
  return nearest?.region ?? regionAt(position);
}

const rounded = ({ lat, lng }) => ({
  lat: Number(lat.toFixed(6)),
  lng: Number(lng.toFixed(6)),
});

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

async function positionsOf(address, area, { gazetteer, knownOn }, near) {
  const street = streetOf(address);
  const known = await knownOn(
    address.road
      ? streetsFor(address)
      : [{ street, number: mainNumberOf(address) }],
  );
  const located = address.road
    ? onRoads(address, known, gazetteer.locator, near)
    : [];
  // An address that is known needs no road. Imported ones come first.
  const exact = known
    .filter(same => same.street === street && same.number === address.number)
    .filter(same => liesIn(gazetteer.areas, area, same))
    .map(({ lat, lng }) => ({ lat, lng, accuracy: 'exact' }));
  const all = [
    ...exact,
    ...located.filter(guess =>
      exact.every(same => straightKm(same, guess) > SAME_ROAD_KM),
    ),
  ];
  return near && !area.box
    ? all.sort((one, other) => straightKm(near, one) - straightKm(near, other))
    : all;
}

/** Whether the text ends with a road's name, but for one letter. */
function isMeant({ kind, name }, typed) {
  const slots = slotsOf(typed).slice(-name.length);
  const wrong = [...slots.entries()].filter(
    ([at, slot]) => !fits(slot, name.charCodeAt(at)),
  );
  const isSlip = ([at, slot]) =>
    mistypedSlot(slot)?.only.has(name.charCodeAt(at));
  return (
    kind === 'road' &&
    slots.length === name.length &&
    wrong.length <= 1 &&
    wrong.every(isSlip)
  );
}

/** A 동 that a list divides is put at the map's point for it, or else at the middle of its parts. */
function centreOf({ centres }) {
  const mapped = centres.findLast(({ region }) => region == null);
  const parts = mapped
    ? [mapped]
    : centres.filter(part => straightKm(part, centres[0]) < 5);
  const mean = axis =>
    parts.reduce((sum, part) => sum + part[axis], 0) / parts.length;
  return { kind: parts[0].kind, lat: mean('lat'), lng: mean('lng') };
}

/**
 * Destinations for an address that `parseAddress` has read, each with its `accuracy`. `knownOn(streets)` gives the
 * known addresses there, and `namesLike(text)` what a search by name finds.
 */
export async function searchAddress(address, sources, near) {
  const { gazetteer, namesLike } = sources;
  const area = gazetteer.areas.find(address.areas);
  const placeAt = (name, { kind = 'address', accuracy, ...position }) => ({
    name,
    kind,
    ...rounded(position),
    region: regionOf(position, area, gazetteer),
    accuracy,
  });
  const placesOf = async (meant, within) =>
    (await positionsOf(meant, within, sources, near)).map(position =>
      placeAt(`${streetOf(meant)} ${meant.number}`, position),
    );

  const places = await placesOf(address, area);
  if (places.length > 0) return places;

  const roads = (address.road ? namesLike(address.road) : []).filter(
    road => isMeant(road, address.road) && liesIn(gazetteer.areas, area, road),
  );
  // The road's name was misspelt, or run together with its city's.
  if (roads.length > 0 && roads[0].name !== address.road) {
    const [{ name, region }] = roads;
    const { areas } = area.box
      ? address
      : (parseAddress(`${region} ${name} 1`) ?? address);
    const meant = await placesOf(
      { ...address, road: name, areas },
      gazetteer.areas.find(areas),
    );
    if (meant.length > 0) return meant;
  }
  if (roads.length > 0)
    return roads.map(road => ({ ...road, accuracy: 'road' }));
  // With no district, a 동 could be any of its namesakes, which the search by name lists.
  if (!area.local || !area.district) return [];
  return [
    placeAt(area.local.name, { ...centreOf(area.local), accuracy: 'area' }),
  ];
}

import { parseAddress, parsePosition, straightKm } from '#rules';
import { searchAddress } from './addressSearch.js';
import { addAsTyped, hasWholeName, loosened } from './nameSearch.js';
import { otherSpellings } from './otherSpellings.js';
import { isSamePlace } from './placeKinds.js';
import { Ranking } from './Ranking.js';

const MAX_RESULTS = 10;

function find(sources, text, near) {
  const { index, indexes, regionAt, koreanFor } = sources;
  const point = parsePosition(text);
  const region = point && regionAt(point);
  if (point)
    return [{ name: text, kind: 'point', ...point, region, match: 'whole' }];

  const typed = addAsTyped(new Ranking(indexes, MAX_RESULTS, near), text);
  // 종로 6 is an address, though something in 종로구 is called 6.
  if (hasWholeName(typed) && !/ [\d-]+$/.test(text)) return typed.places;

  const spellings = otherSpellings(text, koreanFor);
  const address = [text, ...spellings].map(parseAddress).find(Boolean);
  const among = new Ranking([index], 3 * MAX_RESULTS, near);
  const namesLike = name => loosened(addAsTyped(among, name), name);
  const found = address ? searchAddress(address, sources, near, namesLike) : [];
  if (found.length > 0) return [...found, ...typed.places];
  return loosened(typed, text, spellings);
}

/** The best places for a text, whole matches first. With a position `near`, each has its `distanceKm`. */
export function findPlaces(sources, text, near) {
  const found = find(sources, text, near);
  const places = found
    .sort((one, other) => (other.match === 'whole') - (one.match === 'whole'))
    .filter(place => found.find(other => isSamePlace(other, place)) === place)
    .slice(0, MAX_RESULTS);
  const kmTo = place => near && Math.round(straightKm(near, place) * 10) / 10;
  return places.map(place => ({ ...place, distanceKm: kmTo(place) }));
}

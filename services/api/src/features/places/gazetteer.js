import { setImmediate as nextTurn } from 'node:timers/promises';
import { namedPlaces } from '#roads';
import { Areas } from './addresses/areas.js';
import { Locator } from './addresses/Locator.js';
import { mergeAreas, placeListings, regionFinder, tidied } from './listings.js';
import { koreanFinder } from './otherSpellings.js';
import { buildPlaceIndex } from './placeIndex.js';
import { isArea } from './placeKinds.js';
import { readPlaces } from './repository.js';
import { readRestAreas, restAreaPlace } from './restAreas.js';
import { areasOfStations } from './stationAreas.js';

/** The imported places. They are asked for together, so that no import gets between them. */
export async function readLists(db) {
  const [places, restAreas, gates] = await Promise.all([
    readPlaces(db),
    readRestAreas(db),
    db.selectFrom('tollGates').select(['name', 'lat', 'lng']).execute(),
  ]);
  const booths = gates.map(gate => ({ ...gate, kind: 'toll_booth' }));
  return places.concat(restAreas.map(restAreaPlace), booths);
}

const inTurn = work => nextTurn().then(work);

/** Every named place, from the lists and the road graph. `indexOf(isWanted)` indexes some of them. */
export async function gatherPlaces(listed, graph, fuelStations, signal) {
  const mapped = await inTurn(() => (graph ? namedPlaces(graph) : []));
  const places = await inTurn(() => listed.concat(mapped).flatMap(tidied));
  // With no list of areas, 부산 would find a bridge called 부산교.
  const lacksAreas = !places.some(isArea);
  if (lacksAreas) places.push(...areasOfStations(fuelStations));

  const merged = await inTurn(() => mergeAreas(places.filter(isArea)));
  const regions = regionFinder(merged);
  const indexOf = isWanted =>
    buildPlaceIndex(placeListings(places, merged, regions, isWanted), signal);
  return { places, lacksAreas, regions, indexOf };
}

/** The index of all that was gathered, and what turns addresses and positions into each other. */
export async function buildGazetteer(
  { places, lacksAreas, regions, indexOf },
  graph,
) {
  const areas = await inTurn(() => new Areas(places.filter(isArea)));
  const koreanFor = await inTurn(() => koreanFinder(places));
  const index = await indexOf(() => true);
  const locator = new Locator(graph, areas);
  return { index, lacksAreas, areas, koreanFor, locator, ...regions };
}

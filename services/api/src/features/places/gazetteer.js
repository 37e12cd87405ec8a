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

/** Every named place, from the lists and the road graph, and what turns addresses and positions into each other. */
export async function buildGazetteer(listed, graph, fuelStations, signal) {
  const inTurn = work => nextTurn().then(work);
  const mapped = await inTurn(() => (graph ? namedPlaces(graph) : []));
  const places = await inTurn(() => listed.concat(mapped).flatMap(tidied));
  // With no list of areas, 부산 would find a bridge called 부산교.
  const lacksAreas = !places.some(isArea);
  if (lacksAreas) places.push(...areasOfStations(fuelStations));

  const given = places.filter(isArea);
  const areas = await inTurn(() => new Areas(given));
  const mergedAreas = await inTurn(() => mergeAreas(given));
  const koreanFor = await inTurn(() => koreanFinder(places));
  const regions = regionFinder(mergedAreas);
  const listings = placeListings(places, mergedAreas, regions);
  const index = await buildPlaceIndex(listings, signal);
  const locator = new Locator(graph, areas);
  return { index, lacksAreas, areas, koreanFor, locator, ...regions };
}

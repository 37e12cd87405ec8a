import { setImmediate as nextTurn } from 'node:timers/promises';
import { namedPlaces } from '#roads';
import { Areas } from './addresses/areas.js';
import { Locator } from './addresses/Locator.js';
import { mergeAreas, regionFinder, tidied } from './listings.js';
import { isArea } from './placeKinds.js';
import { readPlaces, readTollGates } from './repository.js';
import { readRestAreas, restAreaPlace } from './restAreas.js';
import { areasOfStations } from './stationAreas.js';

/** Every named place, from imports and the road graph, and what turns addresses and positions into each other. */
export async function loadGazetteer(db, graph, fuelStations) {
  const lists = [
    await readPlaces(db),
    (await readRestAreas(db)).map(restAreaPlace),
    (await readTollGates(db)).map(gate => ({ ...gate, kind: 'toll_booth' })),
    graph ? await nextTurn().then(() => namedPlaces(graph)) : [],
  ];
  await nextTurn();
  const places = lists.flat().map(tidied);
  // With no list of areas, 부산 would find a bridge called 부산교.
  const lacksAreas = !places.some(isArea);
  if (lacksAreas) places.push(...areasOfStations(fuelStations));

  const given = places.filter(isArea);
  const areas = await nextTurn().then(() => new Areas(given));
  const merged = await nextTurn().then(() => mergeAreas(given));
  return {
    places,
    lacksAreas,
    areas,
    mergedAreas: merged,
    regionAt: regionFinder(merged),
    locator: new Locator(graph, areas),
  };
}

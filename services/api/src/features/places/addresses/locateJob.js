// Runs in the reader process: thousands of addresses take seconds.
import { namedPlaces, readGraph } from '#roads';
import { addToList } from '../lists.js';
import { Areas } from './areas.js';
import { fileAddress } from './knownAddresses.js';
import { confidentPosition, Locator, streetsFor } from './Locator.js';

/** `places` and `sites` come as JSON text, which the server need not read. */
export async function job({ graphFile, addresses, places, sites, imported }) {
  const graph = await readGraph(graphFile);
  const locator = new Locator(
    graph,
    new Areas([...JSON.parse(places), ...namedPlaces(graph)]),
  );
  const byStreet = new Map();
  for (const known of imported) addToList(byStreet, known.street, known);
  for (const site of JSON.parse(sites)) fileAddress(byStreet, site);

  // In this order, each road is read from the graph once.
  const byRoad = addresses.toSorted((one, other) =>
    one.road < other.road ? -1 : 1,
  );
  const positions = byRoad.flatMap(address => {
    const known = streetsFor(address).flatMap(
      ({ street }) => byStreet.get(street) ?? [],
    );
    return confidentPosition(address, locator.locate(address, known));
  });
  return { positions };
}

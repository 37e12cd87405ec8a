import { attachStations, carryOver, packFuelStations } from '#planner';
import { fuelStation, straightRoad } from './support/scenario.js';

const { graph, km } = straightRoad(100);

test('a new packing attaches only the stations that are new, moved or now in a rest area', async () => {
  const stations = ['same', 'repriced', 'moved', 'restArea'].map((id, at) =>
    fuelStation(id, km(10 * at), 1600),
  );
  const earlier = await packFuelStations(stations);
  attachStations(graph, earlier.columns);

  const [same, repriced, moved, restArea] = stations;
  const later = await packFuelStations([
    fuelStation('new', km(5), 1600),
    same,
    { ...repriced, prices: { gasoline: 1500 } },
    { ...moved, ...km(21) },
    { ...restArea, isHighway: true },
  ]);
  await carryOver(later, earlier);

  const spotOf = ({ columns, indexById }, id) =>
    columns.spot[indexById.get(id)];
  const waiting = [...later.indexById.keys()].filter(id =>
    Number.isNaN(spotOf(later, id)),
  );
  expect(waiting.sort()).toEqual(['moved', 'new', 'restArea']);
  expect(spotOf(later, 'repriced')).toBe(spotOf(earlier, 'repriced'));
});

test('packing many stations lets the event loop run', async () => {
  const stations = Array.from({ length: 5000 }, (_, at) =>
    fuelStation(`S${at}`, km(at / 50), 1600),
  );
  let [turns, packed] = [0, false];
  const turn = () => packed || (turns++, setImmediate(turn));
  setImmediate(turn);
  await packFuelStations(stations);
  packed = true;
  expect(turns).toBeGreaterThan(10);
});

import { readHeights } from '#api/features/heights/index.js';
import { openMirror } from '#api/features/stations/index.js';
import { readTolls } from '#api/features/tolls/index.js';
import { openStore } from '#api/platform/store.js';

/** The stations, fees, tolls and heights of a DATA_DIR that no server holds, as the planner's `buildWorld` takes them. */
export async function readStations(settings) {
  const store = await openStore(settings);
  const mirror = openMirror(store);
  const [tolls, heights] = await mirror.ready
    .then(() => Promise.all([readTolls(store.db), readHeights(store.db)]))
    .finally(store.close);
  const { fuel, charge, fees } = mirror;
  return {
    fuel: fuel.stations,
    unplaced: fuel.unplaced,
    charge: charge.stations,
    rates: fees.rates,
    tolls,
    heights,
  };
}

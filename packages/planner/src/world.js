import { groupRates } from '#rules';
import {
  attachStations,
  packChargeStations,
  packFuelStations,
} from './stations/packStations.js';
import { StationTable } from './stations/StationTable.js';
import { TollNetwork } from './tolls/TollNetwork.js';

/** All that `planTrip` needs, packed and attached on the calling thread. */
export async function buildWorld(
  graph,
  query,
  { fuel = [], unplaced, charge = [], rates = [], tolls, heights = null },
) {
  const open = ({ columns }) => {
    attachStations(graph, columns);
    return new StationTable(columns);
  };
  return {
    graph,
    query,
    heights,
    fuel: open(await packFuelStations(fuel, unplaced)),
    charge: open(await packChargeStations(charge)),
    ratesByOperator: groupRates(rates),
    tolls: new TollNetwork(graph, tolls),
  };
}

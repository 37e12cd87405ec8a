import {
  attachStations,
  packChargeStations,
  packFuelStations,
} from './stations/packStations.js';
import { StationTable } from './stations/StationTable.js';

/** FeeRates by operator. */
export function groupRates(rates) {
  const byOperator = new Map(rates.map(rate => [rate.operator, []]));
  for (const rate of rates) byOperator.get(rate.operator).push(rate);
  return byOperator;
}

/** All that `planTrip` needs, packed and attached on the calling thread. */
export async function buildWorld(
  graph,
  query,
  { fuel = [], unplaced, charge = [], rates = [] },
) {
  const open = ({ columns }) => {
    attachStations(graph, columns);
    return new StationTable(columns);
  };
  return {
    graph,
    query,
    fuel: open(await packFuelStations(fuel, unplaced)),
    charge: open(await packChargeStations(charge)),
    ratesByOperator: groupRates(rates),
  };
}

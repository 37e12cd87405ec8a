export { planTrip, tripCandidates } from './planTrip.js';
export {
  attachStations,
  confirmStatuses,
  detached,
  keepSpots,
  packChargeStations,
  packFuelStations,
  writeStatuses,
} from './stations/packStations.js';
export { StationTable } from './stations/StationTable.js';
export { readSharedJson, sharedJson } from './stations/columns.js';
export { buildWorld } from './world.js';
export { groupRates } from '#rules';

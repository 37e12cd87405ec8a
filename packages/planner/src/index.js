export { planTrip } from './planTrip.js';
export {
  attachStations,
  carryOver,
  confirmStatuses,
  detached,
  packChargeStations,
  packFuelStations,
  writeCongestion,
  writeStatuses,
} from './stations/packStations.js';
export { StationTable } from './stations/StationTable.js';
export { readSharedJson, sharedJson } from './stations/columns.js';
export {
  BUILT_IN_TOLL_RATES,
  BUILT_IN_TOLL_SECTIONS,
} from './tolls/builtIn.js';
export { matchTolls } from './tolls/matchTolls.js';
export { SectionTolls } from './tolls/SectionTolls.js';
export { TollNetwork } from './tolls/TollNetwork.js';
export { buildWorld } from './world.js';
export { groupRates } from '#rules';

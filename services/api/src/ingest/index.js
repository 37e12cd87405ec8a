// Every write to public data, whether from a file, a feed or the console. Each function takes a
// transaction, and records its change in it.
export { confirmChargers, saveChargerStatuses } from './chargerStatuses.js';
export { sampleCongestion } from './chargerUsage.js';
export { saveChargers } from './chargers.js';
export { deleteFee, saveFees } from './fees.js';
export { saveFuelPositions } from './fuelPositions.js';
export { saveFuelPrices } from './fuelPrices.js';
export { saveFuelStations } from './fuelStations.js';
export { deleteRecall, saveRecalls } from './recalls.js';
export { saveSanctions, settleSanction } from './sanctions.js';
export { saveModelSubsidies, saveSubsidyStatuses } from './subsidies.js';
export { savePlaces } from './places.js';

import { feeRateSchema, roamingNameSchema } from '#rules';
import {
  listFees,
  listOperators,
  listRoamingNames,
  removeFee,
  saveFee,
  saveRoamingName,
} from './consoleTable.js';
import { importFees } from './importer.js';
import { feeRoutes } from './routes.js';

export { readFeeBook } from './feeBook.js';
export { ratesInForce } from './feeTable.js';
export { saveFees } from './repository.js';
export { saveRoamingTable } from './roamingRepository.js';

export const feesFeature = {
  routes: [feeRoutes],
  importKinds: {
    fees: {
      reader: new URL('reader.js', import.meta.url),
      save: importFees,
    },
  },
  consoleTables: {
    fees: {
      list: listFees,
      schema: feeRateSchema,
      save: saveFee,
      remove: removeFee,
    },
    'charger-operators': { list: listOperators },
    'roaming-names': {
      list: listRoamingNames,
      schema: roamingNameSchema,
      save: saveRoamingName,
    },
  },
};

import { feeRateSchema } from '#rules';
import { listFees, removeFee, saveFee } from './consoleTable.js';
import { importFees } from './importer.js';
import { feeRoutes } from './routes.js';

export { ratesInForce } from './feeTable.js';
export { readFeeRates, saveFees } from './repository.js';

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
  },
};

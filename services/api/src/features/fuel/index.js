import { sql } from 'kysely';
import { sanctionStationsSchema, stationPositionSchema } from '#rules';
import { openPriceTargets, priceAlerts } from './alerts.js';
import { placeStations } from './estimates.js';
import { PRUNE_PRICE_FILES } from './fileChecks.js';
import { importPositions } from './positionImporter.js';
import { listFuelStations, placeStation } from './positionTable.js';
import { importFuel } from './priceImporter.js';
import { rewindHistory } from './prices.js';
import { importSanctions } from './sanctionImporter.js';
import { reloadFuel } from './sanctions.js';
import { listSanctions, saveSanctionStations } from './sanctionTable.js';

export { unplacedExport } from './coverage.js';
export { saveFuelPositions } from './positions.js';
export { saveFuelPrices } from './prices.js';
export { reloadFuel, saveSanctions, settleSanction } from './sanctions.js';
export { NEEDS_SETTLING } from './sanctionTable.js';
export { saveFuelStations } from './stations.js';

export const fuelFeature = {
  parts: { priceTargets: openPriceTargets },
  importKinds: {
    fuel: {
      reader: new URL('priceReader.js', import.meta.url),
      save: importFuel,
      lists: {
        fuel: { en: 'gasoline and diesel', ko: '휘발유·경유' },
        lpg: 'LPG',
      },
      rewind: rewindHistory,
    },
    'fuel-positions': {
      reader: new URL('positionReader.js', import.meta.url),
      save: importPositions,
    },
    sanctions: {
      reader: new URL('sanctionReader.js', import.meta.url),
      save: importSanctions,
      feedIsWholeList: true,
    },
  },
  afterImport: [placeStations],
  alertTypes: priceAlerts,
  consoleTables: {
    sanctions: {
      list: listSanctions,
      schema: sanctionStationsSchema,
      save: saveSanctionStations,
    },
    'fuel-stations': {
      list: listFuelStations,
      schema: stationPositionSchema,
      save: placeStation,
    },
  },
  pruning: [
    PRUNE_PRICE_FILES,
    sql`DELETE FROM reached_targets r WHERE NOT EXISTS (SELECT FROM favorites WHERE target_id = r.target_id)`,
  ],
  chores: [
    // A sanction ends with its last day, and no import says so.
    { at: '1 0 * * *', run: ({ changes }) => changes.commit(reloadFuel) },
  ],
};

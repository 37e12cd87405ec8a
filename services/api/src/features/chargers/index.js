import { CHARGER_SYNC } from '#rules';
import { chargerAlerts } from './alerts.js';
import { importChargers } from './importer.js';
import { runChargerSync } from './sync/chargerSync.js';
import { callsToday } from './sync/syncPlan.js';
import { syncSettings } from './sync/syncSettings.js';

export { saveChargers } from './repository.js';
export { confirmChargers, saveChargerStatuses } from './statuses.js';
export { sampleCongestion } from './usage.js';

export const chargersFeature = {
  importKinds: {
    chargers: {
      reader: new URL('reader.js', import.meta.url),
      save: importChargers,
    },
  },
  syncs: {
    [CHARGER_SYNC]: {
      run: runChargerSync,
      settingsFrom: syncSettings,
      callsToday,
    },
  },
  alertTypes: chargerAlerts,
};

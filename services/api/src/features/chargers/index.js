import { CHARGER_SYNC, STATUS_LIFETIME_MS } from '#rules';
import { chargerAlerts } from './alerts.js';
import { importChargers } from './importer.js';
import { runChargerSync } from './sync/chargerSync.js';
import { callsToday } from './sync/syncPlan.js';
import { syncSettings } from './sync/syncSettings.js';

export { saveChargers } from './repository.js';
export { confirmChargers, saveChargerStatuses } from './statuses.js';
export { orListedAt } from './statusTime.js';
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
      // A full list can take longer than a file does.
      lateAfterMs: STATUS_LIFETIME_MS,
    },
  },
  alertTypes: chargerAlerts,
};

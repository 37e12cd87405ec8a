import { openSessions } from './services/sessions.js';
import { openPlanning } from './planning/planning.js';
import { openFeeds } from './feeds/scheduler.js';
import { openReaders } from './importers/readerProcess.js';
import { openStore } from './store.js';
import { openPlaceSearch } from './search/placeSearch.js';
import { openModelCatalog } from './services/modelCatalog.js';
import { openMirror } from './mirror/mirror.js';
import { startHousekeeping } from './services/housekeeping.js';
import { openRecalls } from './services/recalls.js';

/**
 * Each is `open(service)`, in this order, and becomes `service[name]`. A feature may have `close()`,
 * and `whyNotReady()`, whose text makes /health answer 503.
 */
const FEATURES = {
  sessions: openSessions,
  mirror: openMirror,
  planning: openPlanning,
  places: openPlaceSearch,
  models: openModelCatalog,
  recalls: openRecalls,
  housekeeping: startHousekeeping,
  readers: openReaders,
  feeds: openFeeds,
};

/** Everything behind the HTTP app. `features` are opened after the service's own. */
export async function openService(settings, { features } = {}) {
  const store = await openStore(settings);
  const opened = [];
  const service = {
    ...store,
    whyNotReady: () =>
      opened.map(feature => feature.whyNotReady?.()).find(Boolean),
    async close() {
      await store.changes.close();
      for (const feature of opened.splice(0).reverse()) await feature.close?.();
      await store.close();
    },
  };

  try {
    for (const [name, open] of Object.entries({ ...FEATURES, ...features })) {
      service[name] = await open(service);
      opened.push(service[name]);
    }
    await store.changes.start();
  } catch (error) {
    await service.close();
    throw error;
  }
  return service;
}

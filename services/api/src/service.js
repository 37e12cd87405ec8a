import { DECLARED, FEATURE_PARTS } from './features/index.js';
import { openFeeds } from './importing/feeds/scheduler.js';
import { openReaders } from './importing/readerProcess.js';
import { startHousekeeping } from './platform/housekeeping.js';
import { openStore } from './platform/store.js';

/** The features' parts come first, so that these find them open. */
const PARTS = {
  ...FEATURE_PARTS,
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
    ...DECLARED,
    whyNotReady: () =>
      opened.map(feature => feature.whyNotReady?.()).find(Boolean),
    async close() {
      await store.changes.close();
      for (const feature of opened.splice(0).reverse()) await feature.close?.();
      await store.close();
    },
  };

  try {
    for (const [name, open] of Object.entries({ ...PARTS, ...features })) {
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

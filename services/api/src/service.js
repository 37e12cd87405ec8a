import { DECLARED, FEATURE_PARTS } from './features/index.js';
import { openFeeds } from './importing/feeds/scheduler.js';
import { openReaders } from './importing/readerProcess.js';
import { startHousekeeping } from './platform/housekeeping.js';
import { openStore } from './platform/store.js';

/** These start once the features' parts are ready. */
const OWN_PARTS = {
  housekeeping: startHousekeeping,
  readers: openReaders,
  feeds: openFeeds,
};

/**
 * Everything behind the HTTP app. `features` are opened after the service's own parts; `only` names
 * the few parts that a command needs. The service takes over a `store` that is already open.
 * With `returnsEarly`, the features' parts may still be loading: `service.ready` tells when they are done, or have failed and closed.
 */
export async function openService(settings, options = {}) {
  const { features, only } = options;
  const store = options.store ?? (await openStore(settings));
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

  async function openParts(parts) {
    const loading = [];
    for (const [name, open] of Object.entries(parts)) {
      if (only && !only.includes(name)) continue;
      service[name] = await open(service);
      opened.push(service[name]);
      // A failure is thrown below.
      service[name].ready?.catch(() => {});
      loading.push(service[name].ready);
    }
    return loading;
  }

  async function closeAfter(error) {
    await service.close();
    throw error;
  }

  async function finish(loading) {
    await Promise.all(loading);
    await Promise.all(await openParts({ ...OWN_PARTS, ...features }));
    await store.changes.start();
  }

  const loading = await openParts(FEATURE_PARTS).catch(closeAfter);
  service.ready = finish(loading).catch(closeAfter);
  if (!options.returnsEarly) await service.ready;
  return service;
}

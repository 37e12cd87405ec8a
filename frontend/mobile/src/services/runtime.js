import { appOpened } from '@/store/lifecycle';
import { saveState } from '@/store/persistence';
import { openStore } from '@/store/store';
import { FEATURES } from './features';

let opening = null;

async function start() {
  const locks = {};
  const closer = new AbortController();
  const store = await openStore({ keyring: {}, locks, closing: closer.signal });
  const stops = FEATURES.map(feature => feature.start?.(store));
  store.dispatch(appOpened());
  return {
    ...store,
    async close() {
      // Work that waits for its turn is dropped, and work under way ends before the store does.
      closer.abort();
      for (const stop of stops) await stop?.();
      await Promise.all(Object.values(locks).map(lock => lock.waitForUnlock()));
      await store.close();
      opening = null;
    },
  };
}

/** The one running app, shared by the screens and by headless tasks: the store, `listen` and `close`. */
export function openApp() {
  opening ??= start().catch(error => {
    opening = null;
    throw error;
  });
  return opening;
}

/** Gives each feature its turn in a background fetch. One that fails does not hold up the rest. */
export async function runBackgroundWork() {
  const app = await openApp();
  for (const feature of FEATURES)
    await Promise.allSettled([feature.background?.(app)]);
  await app.dispatch(saveState());
}

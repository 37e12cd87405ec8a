import { openStore } from '../platform/store.js';

/** `openService`, with the features' code loading while the database starts. Each takes half a second. */
export async function startService(settings, options) {
  const [store, { openService }] = await Promise.all([
    openStore(settings),
    import('../service.js'),
  ]);
  return openService(settings, { ...options, store });
}

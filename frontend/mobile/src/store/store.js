import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { openDatabase } from '@/device/database';
import { i18n } from '@/i18n';
import { queries } from '@/services/queries';
import { migrate } from './migrations';
import { openSavedState, saveState } from './persistence';
import { SLICES } from './slices';
import { toastShown } from './slices/toastSlice';

function saveEveryChange(store) {
  let failing = false;
  return store.subscribe(() =>
    store.dispatch(saveState()).then(
      () => {
        failing = false;
      },
      () => {
        // The toast is a change too, so it is shown once until a write succeeds.
        if (failing) return;
        failing = true;
        store.dispatch(toastShown(i18n.t('common.saveFailed')));
      },
    ),
  );
}

/** Opens the saved data and builds the store on it. A thunk's third argument is `{ db, save, … }`. */
export async function openStore(extra) {
  const db = await openDatabase('evfuel.sqlite');
  await migrate(db);
  const { state, save } = await openSavedState(db, SLICES);
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: combineSlices(queries, ...SLICES.map(({ slice }) => slice)),
    preloadedState: state,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { ...extra, db, save } },
        // Both checks walk every cached station on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(queries.middleware),
  });
  const stopSaving = saveEveryChange(store);

  async function close() {
    listeners.clearListeners();
    stopSaving();
    store.dispatch(queries.util.resetApiState());
    await store.dispatch(saveState());
  }
  return { ...store, listen: listeners.startListening, close };
}

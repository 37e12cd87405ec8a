import { Mutex } from 'async-mutex';
import { settingsStorage } from '@/device/settingsStorage';

/** The two places where a slice can live. Each writes several slices as one transaction. */
const storagesOn = db => ({
  settings: {
    read: names => settingsStorage.getMany(names),
    write: texts => settingsStorage.setMany(texts),
  },
  database: {
    async read() {
      const { rows } = await db.execute('SELECT name, json FROM saved_slices');
      return Object.fromEntries(rows.map(({ name, json }) => [name, json]));
    },
    write: texts =>
      db.executeBatch([
        [
          'INSERT OR REPLACE INTO saved_slices VALUES (?, ?)',
          Object.entries(texts),
        ],
      ]),
  },
});

const serialize = (state, unsaved = []) =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(state).filter(([key]) => !unsaved.includes(key)),
    ),
  );

/** Reads the saved slices. Gives their `state`, and `save(getState)`, which writes those that changed. */
export async function openSavedState(db, entries) {
  const storages = Object.entries(storagesOn(db)).map(([name, storage]) => ({
    ...storage,
    entries: entries.filter(({ savedIn }) => savedIn === name),
  }));
  const state = {};
  const onDisk = {};
  for (const storage of storages) {
    const texts = await storage.read(
      storage.entries.map(({ slice }) => slice.name),
    );
    for (const { slice } of storage.entries) {
      const text = texts[slice.name];
      state[slice.name] = {
        ...slice.getInitialState(),
        ...(text && JSON.parse(text)),
      };
      onDisk[slice.name] = text;
    }
  }

  const written = { ...state };
  async function writeChanges(current) {
    for (const storage of storages) {
      const texts = {};
      for (const {
        slice: { name },
        unsaved,
      } of storage.entries) {
        if (current[name] === written[name]) continue;
        const text = serialize(current[name], unsaved);
        if (text !== onDisk[name]) texts[name] = text;
      }
      if (Object.keys(texts).length > 0) await storage.write(texts);
      Object.assign(onDisk, texts);
      for (const {
        slice: { name },
      } of storage.entries)
        written[name] = current[name];
    }
  }

  // Writes run in order, and each takes the state as it is by its turn.
  const writing = new Mutex();
  const save = getState => writing.runExclusive(() => writeChanges(getState()));
  return { state, save };
}

/** Resolves once the present state is on disk, and rejects if it cannot be written. */
export const saveState =
  () =>
  (_dispatch, getState, { save }) =>
    save(getState);

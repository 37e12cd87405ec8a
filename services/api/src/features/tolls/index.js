import { TOLL_CONSOLE_TABLES } from './consoleTables.js';
import { importTolls } from './importer.js';

export { TOLL_EXPORTS } from './exports.js';
export { readTolls, saveTolls } from './repository.js';

export const tollsFeature = {
  importKinds: {
    tolls: {
      reader: new URL('reader.js', import.meta.url),
      save: importTolls,
    },
  },
  consoleTables: TOLL_CONSOLE_TABLES,
};

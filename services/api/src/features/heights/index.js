import { importHeights } from './importer.js';

export { readHeights, saveHeightTiles } from './repository.js';

export const heightsFeature = {
  importKinds: {
    heights: {
      reader: new URL('reader.js', import.meta.url),
      save: importHeights,
    },
  },
};

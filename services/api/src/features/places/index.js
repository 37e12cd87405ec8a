import { importAddresses } from './addresses/repository.js';
import { openPlaceSearch } from './placeSearch.js';
import { importPlaces } from './repository.js';
import { importRestAreas } from './restAreas.js';
import { placeRoutes } from './routes.js';

export { locateAll } from './addresses/locateAll.js';
export { savePlaces } from './repository.js';
export { readRestAreas, restAreaOf } from './restAreas.js';

const readerAt = path => new URL(path, import.meta.url);

export const placesFeature = {
  parts: { places: openPlaceSearch },
  routes: [placeRoutes],
  importKinds: {
    places: { reader: readerAt('reader.js'), save: importPlaces },
    addresses: {
      reader: readerAt('addresses/reader.js'),
      save: importAddresses,
    },
    'rest-areas': {
      reader: readerAt('restAreaReader.js'),
      save: importRestAreas,
    },
  },
};

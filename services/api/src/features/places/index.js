import { importAddresses } from './addresses/repository.js';
import { openPlaceSearch } from './placeSearch.js';
import { importPlaces } from './repository.js';
import { importRestAreas } from './restAreas.js';
import { placeRoutes } from './routes.js';

export { locateAll } from './addresses/locateAll.js';
export { savePlaces } from './repository.js';
export { readRestAreas, restAreaOf } from './restAreas.js';

export const placesFeature = {
  parts: { places: openPlaceSearch },
  routes: [placeRoutes],
  importKinds: {
    places: {
      reader: new URL('reader.js', import.meta.url),
      save: importPlaces,
    },
    addresses: {
      reader: new URL('addresses/reader.js', import.meta.url),
      save: importAddresses,
    },
    'rest-areas': {
      reader: new URL('restAreaReader.js', import.meta.url),
      save: importRestAreas,
    },
  },
};

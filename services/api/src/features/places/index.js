import { openPlaceSearch } from './placeSearch.js';
import { importPlaces } from './repository.js';
import { placeRoutes } from './routes.js';

export { savePlaces } from './repository.js';

export const placesFeature = {
  parts: { places: openPlaceSearch },
  routes: [placeRoutes],
  importKinds: {
    places: {
      reader: new URL('reader.js', import.meta.url),
      save: importPlaces,
    },
  },
};

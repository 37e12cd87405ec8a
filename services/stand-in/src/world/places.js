import { nearestTo } from './geometry.js';
import { LANDMARKS } from './landmarks.js';
import { TOWNS } from './towns.js';

const KIND_BY_SIZE = {
  capital: 'metropolis',
  metropolis: 'metropolis',
  city: 'city',
  county: 'county',
};

export const samplePlaces = () => [
  ...TOWNS.map(({ name, size, province, lat, lng }) => ({
    name,
    kind: /[읍면]$/.test(name) ? 'town' : KIND_BY_SIZE[size],
    region: name === province ? '' : province,
    lat,
    lng,
  })),
  ...LANDMARKS.map(landmark => ({
    ...landmark,
    region: nearestTo(landmark, TOWNS).province,
  })),
];

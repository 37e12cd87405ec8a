import { fileURLToPath } from 'node:url';
import { asciiMap } from './asciiMap.js';

/** `format1Map` as the last release with graph format 1 wrote it. Never write it again. */
export const FORMAT_1_FILE = fileURLToPath(
  new URL('format1.graph', import.meta.url),
);

/** 40 km of expressway from a to d, with the street TU off its exit b and its entrance c. */
export const format1Map = () =>
  asciiMap(
    `
    A a                  b c                  d Z
                          T
                          U`,
    {
      Aa: 'primary',
      abcd: { highway: 'motorway', name: '달빛고속도로' },
      dZ: 'primary',
      bT: { highway: 'motorway_link', oneway: 'yes' },
      Tc: { highway: 'motorway_link', oneway: 'yes' },
      TU: 'secondary',
    },
    { cellMetres: 1000 },
  );

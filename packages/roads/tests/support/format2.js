import { fileURLToPath } from 'node:url';
import { asciiMap } from './asciiMap.js';

/** `format2Map` as the last release with graph format 2 wrote it. Never write it again. */
export const FORMAT_2_FILE = fileURLToPath(
  new URL('format2.graph', import.meta.url),
);

/** An expressway from a to d beside a free road, and a block to go round for want of a left turn at x. */
export const format2Map = () =>
  asciiMap(
    `
       a                    d
    A  b                    c
                          w x e
                            n p`,
    {
      Ab: 'primary',
      ba: 'motorway_link',
      ad: { highway: 'motorway', name: '달빛고속도로' },
      dc: 'motorway_link',
      bc: { highway: 'primary', name: '별빛로' },
      cx: 'primary',
      xw: 'primary',
      xe: 'primary',
      xn: 'primary',
      npe: 'primary',
    },
    {
      cellMetres: 500,
      restrictions: [
        { from: 'cx', via: 'x', to: 'xe', restriction: 'no_left_turn' },
      ],
    },
  );

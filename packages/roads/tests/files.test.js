import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  addressesOn,
  GRAPH_VERSION,
  importPbf,
  linesOfRoad,
  namedPlaces,
  openGraph,
  readGraph,
  WEIGHTINGS,
  writeGraph,
} from '#roads';
import { asciiMap } from './support/asciiMap.js';
import { driverOn } from './support/driving.js';
import { FORMAT_1_FILE, format1Map } from './support/format1.js';
import { FORMAT_2_FILE, format2Map } from './support/format2.js';
import { toPbf } from './support/pbfWriter.js';

const map = asciiMap(
  `
  a  b  c
     d  e  f`,
  {
    ab: { highway: 'primary', name: '달빛로' },
    bc: 'primary',
    bd: 'primary',
    ced: 'primary',
    ef: 'primary',
  },
  {
    nodes: { f: { barrier: 'bollard' } },
    restrictions: [
      { from: 'ab', via: 'b', to: 'bd', restriction: 'no_right_turn' },
    ],
  },
);
const bytesOf = graph => Buffer.from(new Uint8Array(graph.buffer));

let folder;
beforeEach(async () => (folder = await mkdtemp(join(tmpdir(), 'roads-'))));
afterEach(() => rm(folder, { recursive: true }));

async function fileOf(bytes) {
  const file = join(folder, 'given');
  await writeFile(file, bytes);
  return file;
}
const changed = (bytes, at, value = bytes[at] ^ 0x55) =>
  Buffer.from(bytes).fill(value, at, at + 1);
const refusal = (code, message) => ({
  name: 'RoadFileError',
  code,
  message: expect.stringContaining(message),
});

describe('a road extract', () => {
  const pbf = toPbf(map.osm);

  test('gives the same graph as its data in memory, and reports each stage', async () => {
    const stages = new Map();
    const graph = await importPbf(await fileOf(pbf), {
      onProgress: (stage, share) => stages.set(stage, share),
    });
    expect(bytesOf(graph).equals(bytesOf(map.graph))).toBe(true);
    expect(Object.fromEntries(stages)).toEqual({
      ways: 1,
      nodes: 1,
      junctions: 1,
      shortcuts: 1,
    });
  });

  test.each([
    ['empty', Buffer.alloc(0), 'wrongFile', 'not an OpenStreetMap extract'],
    [
      'XML',
      Buffer.from('<?xml version="1.0"?><osm></osm>'),
      'wrongFile',
      'PBF',
    ],
    ['cut off', pbf.subarray(0, -20), 'cutOff', 'cut off'],
    ['cut off in its header', pbf.subarray(0, 16), 'cutOff', 'cut off'],
    ['damaged', changed(pbf, pbf.length - 20), 'corrupt', 'damaged'],
    [
      'followed by rubbish',
      Buffer.concat([pbf, Buffer.alloc(99, 0xff)]),
      'corrupt',
      'damaged',
    ],
    ['without roads', toPbf({ ...map.osm, ways: [] }), 'noRoads', 'no road'],
    ['without nodes', toPbf({ ...map.osm, nodes: [] }), 'noRoads', 'no road'],
  ])('that is %s is refused', async (_, bytes, code, message) => {
    await expect(importPbf(await fileOf(bytes))).rejects.toMatchObject(
      refusal(code, message),
    );
  });
});

describe('a graph file', () => {
  const bytes = bytesOf(map.graph);

  test('is read back into shared memory, where another thread could open it', async () => {
    const file = join(folder, 'new', 'roads.graph');
    await writeGraph(file, map.graph);
    const { buffer } = await readGraph(file);
    expect(buffer[Symbol.toStringTag]).toBe('SharedArrayBuffer');
    expect(
      driverOn({ ...map, graph: openGraph(buffer) }).passes('a', 'd'),
    ).toBe('abced');
  });

  test.each([
    ['empty', Buffer.alloc(0), 'cutOff', 'only 0 bytes'],
    ['something else', toPbf(map.osm), 'wrongFile', 'not a road graph'],
    [
      'cut off',
      bytes.subarray(0, -64),
      'cutOff',
      `${bytes.length - 64} of ${bytes.length} bytes`,
    ],
    ['too long', Buffer.concat([bytes, bytes]), 'corrupt', 'longer'],
    ['older', changed(bytes, 8, 0), 'version', 'an older format'],
    [
      'newer',
      changed(bytes, 8, GRAPH_VERSION + 1),
      'version',
      'a newer format',
    ],
  ])('that is %s is refused', async (_, given, code, message) => {
    await expect(readGraph(await fileOf(given))).rejects.toMatchObject(
      refusal(code, message),
    );
  });

  test('of format 1 opens and routes, with its places and no streets', async () => {
    const graph = await readGraph(FORMAT_1_FILE);
    expect(bytesOf(graph).readUInt32LE(8)).toBe(1);
    expect(driverOn({ ...format1Map(), graph }).passes('A', 'Z')).toBe(
      'AabcdZ',
    );
    expect(namedPlaces(graph)[0].name).toBe('달빛고속도로');
    expect(linesOfRoad(graph, '달빛고속도로')).toEqual([]);
    expect(addressesOn(graph, '달빛고속도로')).toEqual([]);
  });

  test.each([
    [1, FORMAT_1_FILE, format1Map, 'AZ', 'AabcdZ'],
    [2, FORMAT_2_FILE, format2Map, 'Ae', 'Abadcxnpe'],
  ])(
    'of format %i answers under every weighting, and says which are its own',
    async (version, file, drawMap, ends, way) => {
      const graph = await readGraph(file);
      expect(bytesOf(graph).readUInt32LE(8)).toBe(version);
      expect(graph.weightings).toEqual(['fastest', 'expressway']);
      const drawn = drawMap();
      expect(drawn.graph.weightings).toEqual(WEIGHTINGS);
      for (const weighting of WEIGHTINGS)
        expect(driverOn({ ...drawn, graph }, weighting).passes(...ends)).toBe(
          way,
        );
    },
  );

  test('is refused whichever byte has changed', async () => {
    for (let at = 0; at < bytes.length; at += at < 32 ? 1 : 61) {
      await expect(readGraph(await fileOf(changed(bytes, at)))).rejects.toThrow(
        'Import the roads again',
      );
    }
  });

  test('that is missing, or a folder, is named as such', async () => {
    await expect(readGraph(join(folder, 'none'))).rejects.toMatchObject(
      refusal('missing', 'does not exist'),
    );
    await expect(readGraph(folder)).rejects.toMatchObject(
      refusal('wrongFile', 'not a file'),
    );
  });

  test('that cannot be put in place leaves no draft behind', async () => {
    await mkdir(join(folder, 'taken'));
    await expect(
      writeGraph(join(folder, 'taken'), map.graph),
    ).rejects.toThrow();
    expect(await readdir(folder)).toEqual(['taken']);
  });
});

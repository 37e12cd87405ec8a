// The real tiles under the national roads. The bounds are model-written, from what is commonly said of these roads.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { read } from '#api/features/heights/reader.js';
import { emptyReport } from '#api/importing/report.js';
import {
  attachEnd,
  createQuery,
  heightAt,
  packHeights,
  profileOf,
  readGraph,
} from '#roads';

const FOLDER = join(process.env.REAL_DATA_DIR, 'heights');
const PLACES = {
  서울: [37.5663, 126.9779],
  원주: [37.342, 127.92],
  강릉: [37.7521, 128.8759],
  양양: [38.075, 128.619],
  단양: [36.985, 128.365],
  영주: [36.806, 128.624],
  송도: [37.383, 126.656],
  인천공항: [37.4492, 126.451],
};

let graph, query, heights;
beforeAll(async () => {
  graph = await readGraph(process.env.REAL_GRAPH_FILE);
  query = createQuery(graph);
  const files = readdirSync(FOLDER).map(name => ({
    name,
    path: join(FOLDER, name),
  }));
  const { tiles } = await read(files, {
    report: emptyReport('heights'),
    progress() {},
  });
  heights = packHeights(tiles);
});

function drive(from, to) {
  const ends = [from, to].map(name =>
    attachEnd(graph, { lat: PLACES[name][0], lng: PLACES[name][1] }),
  );
  const route = query.route('expressway', ...ends);
  const { lat, lng } = route.path;
  return {
    route,
    ...profileOf(graph, heights, route),
    groundTopM: Math.max(
      ...lat.map((_, at) => heightAt(heights, lat[at], lng[at])),
    ),
  };
}

test.each([
  ['대관령', '원주', '강릉', 720, 850],
  ['the 죽령 tunnel', '단양', '영주', 350, 480],
  ['the tunnels to 양양', '서울', '양양', 450, 620],
])(
  'through %s the road tops out well below the ground',
  (_, from, to, least, most) => {
    for (const { heightM, groundTopM } of [drive(from, to), drive(to, from)]) {
      expect(Math.max(...heightM)).toBeGreaterThan(least);
      expect(Math.max(...heightM)).toBeLessThan(most);
      expect(groundTopM - Math.max(...heightM)).toBeGreaterThan(100);
    }
  },
);

test('a long bridge stays near the sea, and the distances add up to the route', () => {
  const { route, metres, expresswayMetres, heightM } = drive(
    '송도',
    '인천공항',
  );
  expect(Math.max(...heightM)).toBeLessThan(50);
  expect(metres.at(-1)).toBe(route.metres);
  expect(
    Math.abs(expresswayMetres.at(-1) - route.expresswayMetres),
  ).toBeLessThan(5);
});

// The real gates and fares, through the real import, on the national roads.
import { readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { readTolls } from '#api/features/tolls/index.js';
import { runImport } from '#api/importing/runImport.js';
import { TollNetwork } from '#planner';
import { attachEnd, createQuery, describeSpot } from '#roads';
import { priceDrive } from '../../../../packages/planner/tests/support/sectionTolls.js';
import { startTestService } from '../support/testService.js';

const FOLDER = join(process.env.REAL_DATA_DIR, 'tolls');
const WEEKDAY = Date.parse('2026-11-04T12:00+09:00');
const TOLERANCE = 0.15;

/** No car stops at the main-line gate 서울, and its fare includes the road beyond, so these trips run to 양재. */
const BEYOND_GATE = { 서울: { lat: 37.463, lng: 127.04 } };

const PLACES = {
  강남: [37.4979, 127.0276],
  서울: [37.5663, 126.9779],
  잠실: [37.513, 127.1],
  부산: [35.1798, 129.075],
  대전: [36.3504, 127.3848],
  대구: [35.8714, 128.6014],
  광주: [35.1601, 126.8515],
  목포: [34.8118, 126.3922],
  전주: [35.824, 127.148],
  인천공항: [37.4492, 126.451],
  일산: [37.658, 126.77],
  의정부: [37.738, 127.034],
  거제: [34.88, 128.621],
  여의도: [37.5219, 126.9245],
  제주: [33.4996, 126.5312],
  서귀포: [33.2541, 126.5601],
};

let api, graph, query, tolls, network, report;
beforeAll(async () => {
  api = await startTestService({
    prepare: ({ graphFile }) =>
      symlinkSync(process.env.REAL_GRAPH_FILE, graphFile),
  });
  const files = ['gates.csv', 'private-fares-2026-10.csv'].map(name => ({
    name,
    path: join(FOLDER, name),
  }));
  report = await runImport(api.service, 'tolls', files);
  ({ graph } = api.service.planning);
  query = createQuery(graph);
  tolls = await readTolls(api.service.db);
  network = new TollNetwork(graph, tolls);
});
afterAll(() => api.close());

const tollWon = (weighting, originSpot, destinationSpot, on = network) =>
  priceDrive({ query, tolls: on }, [originSpot, destinationSpot], {
    departAt: WEEKDAY,
    weighting,
  }).tollWon;

/** The lanes of the expressway around a gate, in each direction. Its listed position is beside them. */
function lanesAt({ lat, lng }) {
  const steps = [-0.001, 0, 0.001];
  return steps
    .flatMap(north =>
      steps.flatMap(east =>
        [0, 90, 180, 270].map(heading =>
          attachEnd(graph, { lat: lat + north, lng: lng + east, heading }),
        ),
      ),
    )
    .filter(spot => describeSpot(graph, spot).onExpressway);
}

function gateToGate(from, to) {
  const ends = lanesAt(to);
  const [quickest] = lanesAt(from)
    .flatMap(start =>
      Array.from(
        query.from('expressway', start, ends).weight,
        (weight, at) => ({ start, end: ends[at], weight }),
      ),
    )
    .sort((one, other) => one.weight - other.weight);
  return [quickest.start, quickest.end];
}

test('every gate and fare is read, and those that fit no road are named', () => {
  console.log(report.notes.join('\n'));
  expect(report).toMatchObject({
    counts: { gates: 483, fares: 52 },
    skipped: [],
  });
  const notes = report.notes.join(' ');
  // Opened after the road file was made; and a namesake of a tunnel in Busan that the file lacks.
  expect(notes).toMatch(/서부내륙고속도로.*천마터널/);
  expect(notes).not.toMatch(/천안논산|대구부산|인천공항|거가대로|일산대교/);
});

test('the published fares whose gates are in the data hold to 15%, with or without the import', () => {
  const gateNamed = name =>
    BEYOND_GATE[name] ?? tolls.gates.find(gate => gate.name === name);
  const bare = new TollNetwork(graph);
  const results = parse(readFileSync(join(FOLDER, 'published-fares.csv')), {
    columns: true,
  })
    .filter(({ from, to }) => gateNamed(from) && gateNamed(to))
    .map(({ from, to, class1_won: won }) => {
      const ends = gateToGate(gateNamed(from), gateNamed(to));
      const [imported, roadsAlone] = [network, bare].map(on =>
        tollWon('expressway', ...ends, on),
      );
      return { from, to, published: Number(won), imported, roadsAlone };
    });
  console.log(results.map(result => JSON.stringify(result)).join('\n'));
  expect(results).toHaveLength(3);
  for (const { published, imported, roadsAlone } of results) {
    expect(Math.abs(imported / published - 1)).toBeLessThanOrEqual(TOLERANCE);
    expect(Math.abs(roadsAlone / published - 1)).toBeLessThanOrEqual(TOLERANCE);
  }
});

// The bounds are model-written: what a driver would accept for the usual routes, not published fares.
test.each([
  ['서울', '부산', 17_000, 25_000],
  ['강남', '대전', 7000, 9500],
  ['서울', '대구', 12_000, 17_000],
  ['서울', '광주', 13_000, 19_000],
  ['서울', '목포', 15_000, 19_000],
  ['서울', '전주', 9500, 15_000],
  ['부산', '대구', 4500, 7000],
  ['부산', '광주', 11_000, 14_000],
  ['서울', '인천공항', 3200, 3200],
  ['부산', '거제', 10_000, 13_000],
  ['일산', '의정부', 1500, 3200],
  ['여의도', '잠실', 0, 0],
  ['제주', '서귀포', 0, 0],
])('%s to %s and back each cost from %i to %i won', (from, to, least, most) => {
  const ends = [from, to].map(name =>
    attachEnd(graph, { lat: PLACES[name][0], lng: PLACES[name][1] }),
  );
  for (const won of [
    tollWon('fastest', ...ends),
    tollWon('fastest', ...ends.reverse()),
  ]) {
    expect(won).toBeGreaterThanOrEqual(least);
    expect(won).toBeLessThanOrEqual(most);
  }
});

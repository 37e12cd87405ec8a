import { copyFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { straightKm } from '#rules';
import { runImport } from '#api/importing/runImport.js';
import { startTestService } from '../support/testService.js';

const { REAL_DATA_DIR, REAL_GRAPH_FILE } = process.env;
let api;
let driver;

const importFolder = (kind, folder) =>
  runImport(
    api.service,
    kind,
    readdirSync(join(REAL_DATA_DIR, folder)).map(name => ({
      name,
      path: join(REAL_DATA_DIR, folder, name),
    })),
  );

beforeAll(async () => {
  api = await startTestService({
    prepare: ({ graphFile }) => copyFileSync(REAL_GRAPH_FILE, graphFile),
  });
  driver = await api.guest();
  const { files } = await importFolder('places', 'places');
  expect(files.map(({ rows }) => rows)).toEqual([5139, 50496]);
  await importFolder('recalls', 'recalls');
});
afterAll(() => api.close());

test.each([
  ['서울', 37.5663, 126.9779],
  ['ㅂㅅ', 35.1798, 129.075],
  ['대전시', 36.3504, 127.3848],
  ['강릉', 37.7521, 128.8759],
  ['daegu', 35.8714, 128.6014],
  ['광주', 35.1601, 126.8515],
  ['목ㅍ', 34.8118, 126.3922],
  ['순천역', 34.9458, 127.5031],
  ['인천공항', 37.46, 126.44],
  ['경남 고성', 34.973, 128.322],
  ['테헤란로', 37.504, 127.049],
])('%s is found where it is', async (q, lat, lng) => {
  const [place] = (await driver.get('/places', { q })).body.places;
  expect(straightKm(place, { lat, lng })).toBeLessThan(3);
});

test('the five spellings of the Ioniq 5 are one model, and the Ioniq 6 another', async () => {
  const names = async modelName =>
    (await driver.get('/recalls', { modelName })).body.matchedNames;
  const [five, six] = [
    await names('ioniq 5'),
    await names('더 뉴 아이오닉6 AWD 롱레인지'),
  ];
  expect(five).toHaveLength(5);
  expect(five.filter(name => !name.startsWith('아이오닉5'))).toEqual([]);
  expect(six.length).toBeGreaterThan(0);
  expect(six.filter(name => !name.startsWith('아이오닉6'))).toEqual([]);
});

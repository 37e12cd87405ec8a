import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createRecallMatcher } from '#api/features/recalls/matcher.js';
import { readListedModels } from '#api/features/recalls/queries.js';
import { runImport } from '#api/importing/runImport.js';
import { startTestService } from '../support/testService.js';

const { REAL_DATA_DIR } = process.env;

/** Companies that have each sold the same brand. */
const SAME_CARS = [
  ['한불모터스', '스텔란티스'],
  ['에프엠케이', '스텔란티스'],
  ['한국지엠', '지엠아시아'],
  ['기흥인터내셔널', '브리타니아오토'],
  ['기흥인터내셔널', '모토로싸'],
  ['벤츠', '다임러트럭'],
  ['씨엑스씨', '이베코그룹'],
  ['오토젠', '락락모터스'],
];

function setUpRecalls(firstFolder) {
  const api = {};
  api.importFolder = folder =>
    runImport(
      api.service,
      'recalls',
      readdirSync(join(REAL_DATA_DIR, folder)).map(name => ({
        name,
        path: join(REAL_DATA_DIR, folder, name),
      })),
    );
  api.recallsOf = async car =>
    (await api.driver.get('/recalls', car)).body.recalls;
  api.ids = async () =>
    (
      await api.service.db
        .selectFrom('recalls')
        .select('id')
        .orderBy('id')
        .execute()
    ).map(({ id }) => id);
  beforeAll(async () => {
    Object.assign(api, await startTestService());
    api.driver = await api.guest();
    await api.importFolder(firstFolder);
  });
  afterAll(() => api.close());
  return api;
}

describe('the 2025 list', () => {
  const api = setUpRecalls('recalls');

  test("every name finds itself, and none draws another maker's recall", async () => {
    const listed = await readListedModels(api.service.db);
    const match = createRecallMatcher(listed);
    const names = new Set(listed.map(({ modelName }) => modelName));
    const faults = [...names].flatMap(name => {
      const own = listed
        .filter(({ modelName }) => modelName === name)
        .map(({ maker }) => maker);
      const allowed = [
        ...own,
        ...SAME_CARS.filter(pair =>
          pair.some(maker => own.includes(maker)),
        ).flat(),
      ];
      const matches = match(name);
      if (!matches.some(({ modelName }) => modelName === name))
        return `${name} misses itself`;
      return matches
        .filter(({ maker }) => !allowed.includes(maker))
        .map(({ maker, modelName }) => `${name} draws ${maker}'s ${modelName}`);
    });
    expect(names.size).toBeGreaterThan(4500);
    expect(faults).toEqual([]);
  });

  test.each([
    ['E 300 4MATIC', '벤츠', /E ?300/],
    ['포터', '현대자동차', /^포터/],
    ['그랑 콜레오스', '르노코리아', /^KOLEOS/],
    ['그랜드 체로키', '스텔란티스', /그랜드 ?체로키/],
    ['C40', '볼보', /^C40/],
  ])('%s gets only its own', async (modelName, maker, listedAs) => {
    const recalls = await api.recallsOf({ modelName });
    expect([...new Set(recalls.map(recall => recall.maker))]).toEqual([maker]);
    for (const period of recalls.flatMap(({ periods }) => periods))
      expect(period.modelName).toMatch(listedAs);
  });

  test('a 2023 쏘나타 is led by its own generation, and keeps the rest', async () => {
    const recalls = await api.recallsOf({
      modelName: '쏘나타',
      year: 2023,
      powertrain: 'ICE',
      fuelType: 'gasoline',
    });
    const leading = recalls.filter(({ mayApply }) => mayApply);
    expect(recalls).toHaveLength(25);
    expect(recalls[0].mayApply).toBe(true);
    for (const { periods } of leading)
      expect(periods.map(({ modelName }) => modelName).join()).toMatch(/DN8/);
  });

  test('the battery recalls of the 코나 apply to the electric one only', async () => {
    const batteryRecalls = async powertrain =>
      (
        await api.recallsOf({ modelName: '코나', year: 2020, powertrain })
      ).filter(
        ({ mayApply, defect }) => mayApply && /고전압 ?배터리/.test(defect),
      );
    expect(await batteryRecalls('ICE')).toEqual([]);
    expect(await batteryRecalls('EV')).not.toEqual([]);
  });

  test('a gasoline E 300 has none that is for the plug-in or the diesel alone', async () => {
    const recalls = await api.recallsOf({
      modelName: 'E 300 4MATIC',
      year: 2020,
      powertrain: 'ICE',
      fuelType: 'gasoline',
    });
    const leading = recalls.filter(({ mayApply }) => mayApply);
    expect(leading).toHaveLength(5);
    for (const { periods } of leading)
      expect(
        periods.some(({ modelName }) => !/300 ?[de]\b/i.test(modelName)),
      ).toBe(true);
  });

  test.each([
    ['코나', 2021, 'gasoline', /디젤|코나N/],
    ['포터', 2023, 'diesel', /LPG|LPDi/],
  ])(
    'a %s of %d on %s has those of other versions last',
    async (modelName, year, fuelType, other) => {
      const doubts = (
        await api.recallsOf({ modelName, year, powertrain: 'ICE', fuelType })
      )
        .filter(({ mayApply }) => mayApply)
        .map(({ defect, periods }) =>
          other.test(defect + periods[0].modelName),
        );
      expect(new Set(doubts)).toEqual(new Set([false, true]));
      expect(doubts).toEqual(doubts.toSorted());
    },
  );

  test.each([
    ['LF쏘나타', '쏘나타'],
    ['DN8 쏘나타', '쏘나타'],
    ['IG그랜저', '그랜저'],
    ['카니발하이리무진', '카니발'],
  ])('%s is a %s', async (typed, family) => {
    const recalls = await api.recallsOf({ modelName: typed });
    expect(recalls).not.toEqual([]);
    expect(recalls).toEqual(await api.recallsOf({ modelName: family }));
  });

  test('the 2023 file beside it adds no recall and changes no id', async () => {
    const before = await api.ids();
    const { counts } = await api.importFolder('recalls-2023');
    expect(counts).toEqual({ recalls: 290, 'new recalls': 0 });
    expect(await api.ids()).toEqual(before);
  });
});

describe('the 2023 list', () => {
  const api = setUpRecalls('recalls-2023');

  test('keeps its ids when the 2025 file follows', async () => {
    const before = await api.ids();
    await api.importFolder('recalls');
    const after = await api.ids();
    expect(after).toHaveLength(3323);
    expect(after).toEqual(expect.arrayContaining(before));
  });
});

import { koreanDate } from '#rules';
import { saveRecalls } from '#api/features/recalls/index.js';
import { saveModelSubsidies } from '#api/features/subsidies/index.js';
import { runImport } from '#api/importing/runImport.js';
import { setUpApi } from './support/describedApi.js';
import { setUpFiles } from './support/importing.js';

const api = setUpApi();
const files = setUpFiles();
let driver;
beforeAll(async () => {
  driver = await api.guest();
});

/** Publishes a recall for each name or `[name, defect]`, with that as its id. */
const publish = (maker, ...listed) =>
  api.write(
    saveRecalls,
    listed.map(each => {
      const [modelName, defect = '볼트가 풀릴 가능성'] = [each].flat();
      return {
        id: [each].flat().join(': '),
        maker,
        defect,
        publishedAt: koreanDate(Date.now()),
        periods: [{ modelName }],
      };
    }),
  );

const car = (modelName, powertrain, fuelType) => ({
  modelName,
  powertrain,
  ...(fuelType && { fuelType }),
  year: 2020,
});

async function ownerOf(...models) {
  const owner = await api.guest();
  await owner.put('/subscriptions', { subsidyRegions: [], models });
  owner.alerts = async () =>
    (await owner.get('/alerts', { after: 0 })).body.alerts;
  owner.alerted = async () =>
    (await owner.alerts()).map(({ targetId }) => targetId);
  return owner;
}

const applyingTo = async asked =>
  (await driver.get('/recalls', asked)).body.recalls
    .filter(({ mayApply }) => mayApply)
    .map(({ id }) => id);

describe('recalls', () => {
  test.each([
    [
      '벤츠',
      car('E 300 4MATIC', 'ICE', 'gasoline'),
      'E300',
      ['E 300 e 4MATIC', 'E 300 D'],
    ],
    ['벤츠', car('S클래스', 'ICE', 'diesel'), 'S350dL', ['S 580 e', 'S 400 h']],
    [
      '비엠더블유',
      car('BMW X5', 'ICE', 'diesel'),
      'X5 xDrive30d',
      ['X5 xDrive45e', 'X5 xDrive40i', 'X5 3.0si'],
    ],
    [
      '비엠더블유',
      car('미니 쿠퍼', 'ICE', 'gasoline'),
      'MINI Cooper S',
      ['MINI Cooper SD', 'MINI Cooper SE'],
    ],
    [
      '토요타',
      car('렉서스 RX', 'HEV', 'gasoline'),
      '렉서스 RX450h',
      ['렉서스 RX450h+'],
    ],
    [
      '폭스바겐그룹',
      car('A6', 'ICE', 'gasoline'),
      'A6 45 TFSI',
      ['A6 e-tron', 'A6 55 TFSI e qu.'],
    ],
    [
      '재규어랜드로버',
      car('레인지로버', 'ICE', 'diesel'),
      '레인지로버 SDV8',
      ['레인지로버 P400e', '레인지로버 P530'],
    ],
    [
      '볼보',
      car('XC60', 'ICE', 'gasoline'),
      'XC60(D70)',
      ['XC60T8 AWD', 'XC60 D5(18년식)'],
    ],
    ['포르쉐', car('마칸', 'ICE', 'gasoline'), '마칸 GTS', ['마칸 4S']],
  ])(
    '%s marks the drive in its badge: %j',
    async (maker, mine, own, others) => {
      const owner = await ownerOf(mine);
      await publish(maker, own, ...others);
      expect(await applyingTo(mine)).toEqual([own]);
      expect(await owner.alerted()).toEqual([own]);
      expect((await owner.get('/recalls', mine)).body.recalls).toHaveLength(
        others.length + 1,
      );
    },
  );

  test('text about another fuel, or a rare version, puts a recall last and still alerts', async () => {
    const mine = car('코나', 'ICE', 'gasoline');
    const owner = await ownerOf(mine);
    await publish(
      '현대자동차',
      ['코나(OS)', '디젤 1.6 엔진'],
      '코나N (OS N)',
      ['코나(SX2)', '디젤 및 가솔린 엔진'],
      '코나(SX2) EV',
    );
    const [diesel, both, n] = [
      '코나(OS): 디젤 1.6 엔진',
      '코나(SX2): 디젤 및 가솔린 엔진',
      '코나N (OS N)',
    ];
    expect(await applyingTo(mine)).toEqual([both, diesel, n]);
    expect(await owner.alerted()).toHaveLength(3);
    expect(await applyingTo({ ...mine, modelName: '코나 N' })).toEqual([
      both,
      n,
      diesel,
    ]);
    expect((await applyingTo(car('코나', 'EV')))[0]).toBe('코나(SX2) EV');
  });

  test('a generation’s code before the name, or a trim joined to it, hides no model', async () => {
    await publish('현대자동차', '쏘나타(LF)', '그랜저(IG)', '아이오닉(AE)');
    await publish('기아', '카니발(KA4)', 'K5(DL3)', '레이(TAM)');
    const expected = {
      LF쏘나타: ['쏘나타(LF)'],
      'DN8 쏘나타': ['쏘나타(LF)'],
      '더 뉴 IG그랜저': ['그랜저(IG)'],
      카니발하이리무진: ['카니발(KA4)'],
      '기아 DL3 K5': ['K5(DL3)'],
      레이스: [],
      아이오닉7: [],
    };
    for (const [modelName, names] of Object.entries(expected))
      expect([
        modelName,
        (await driver.get('/recalls', { modelName })).body.matchedNames,
      ]).toEqual([modelName, names]);
  });

  test('an ended guest’s unread alerts reach the next session once, for its own cars only', async () => {
    const [kept, sold] = ['모닝', '베뉴'].map(name =>
      car(name, 'ICE', 'gasoline'),
    );
    const guest = await ownerOf(kept, sold);
    await publish('기아', '모닝(TA)');
    const [read] = await guest.alerts();
    await publish('기아', '모닝(JA)');
    await publish('현대자동차', '베뉴(QX)');

    const next = await ownerOf(kept);
    const missed = { guestId: guest.user.id, after: read.id };
    await next.post('/recalls/missed', missed);
    await next.post('/recalls/missed', missed);
    expect(await next.alerted()).toEqual(['모닝(JA)']);
    expect(
      (await next.post('/recalls/missed', { ...missed, guestId: 'x' })).status,
    ).toBe(400);

    await guest.post('/auth/account', {
      email: 'own@example.com',
      password: 'an account',
    });
    const stranger = await ownerOf(kept);
    await stranger.post('/recalls/missed', missed);
    expect(await stranger.alerted()).toEqual([]);
  });
});

describe('models', () => {
  const found = async (q, more) =>
    (await driver.get('/models', { q, ...more })).body.models;
  const chargingOf = async asked =>
    (await driver.get('/models/charging', asked)).body;
  const importModels = text =>
    runImport(api.service, 'models', [files.write(text)]);

  beforeAll(async () => {
    await api.write(
      saveModelSubsidies,
      ['Model Y 가상형', '처음 보는 차'].map(modelName => ({
        regionCode: '1100',
        regionName: '서울특별시',
        modelName,
        maker: '',
        year: 2026,
        nationalWon: 1,
        localWon: 1,
      })),
    );
    await publish('기아', 'EV9(MV)', '쏘울(PS)', '쏘울 하이브리드');
    await importModels(
      '모델명,배터리용량,상온주행거리\n쏘울 EV 가상형,64,380\n',
    );
  });

  test('a listed EV with no figures is still electric, and charges like its family', async () => {
    const [[unknown], [tesla], [recalled]] = await Promise.all(
      ['처음', '모델 Y', 'EV9'].map(q => found(q)),
    );
    expect(unknown.figures).toEqual({ powertrain: 'EV' });
    expect(tesla.figures).toMatchObject({
      powertrain: 'EV',
      connectors: ['acSlow', 'nacs'],
    });
    expect(recalled).toMatchObject({
      figures: { powertrain: 'EV', maxDcKw: 213, fastChargeMin: 23 },
      sources: { maxDcKw: 'typical', fastChargeMin: 'typical' },
    });
  });

  test('the chosen powertrain leads among equal names', async () => {
    const first = async powertrain =>
      (await found('쏘울', { powertrain }))[0].modelName;
    expect(await Promise.all(['ICE', 'HEV', 'EV'].map(first))).toEqual([
      '쏘울(PS)',
      '쏘울 하이브리드',
      '쏘울 EV 가상형',
    ]);
  });

  test.each([
    ['Ioniq 5', 83.6, 2025, 257, 18, 'published'],
    ['아이오닉5 롱레인지', 77.4, 2023, 234, 15, 'published'],
    ['아이오닉5', 63, 2025, 175, 18, 'typical'],
    ['코나 일렉트릭', 64.8, 2024, 100, 36, 'published'],
    ['코나 일렉트릭', 64, 2020, 75, 45, 'typical'],
    ['테슬라 모델Y', 62.1, 2025, 173, 26, 'published'],
    ['레이 EV', 35.2, 2024, 45, 40, 'typical'],
    ['EV6', 120, 2027, 257, 18, 'typical'],
  ])(
    '%s of %d kWh, %d',
    async (modelName, batteryKWh, year, maxDcKw, fastChargeMin, source) => {
      expect(await chargingOf({ modelName, batteryKWh, year })).toEqual({
        figures: { maxDcKw, fastChargeMin },
        sources: { maxDcKw: source, fastChargeMin: source },
      });
    },
  );

  test('an import overrules the built-in table, for a family’s battery or for one model', async () => {
    await importModels(
      'maker,model,usable_kwh,peak_kw,minutes_10_to_80\nkia,EV3 Long Range,78,135,27\npolestar,5 Dual,106,350,22\n',
    );
    await importModels(
      '모델명,배터리용량,최대충전출력,급속충전시간\nEV3 가상형,81.4,128,31\n',
    );
    const minutesOf = async (modelName, batteryKWh) =>
      (await chargingOf({ modelName, batteryKWh })).figures.fastChargeMin;
    expect([
      await minutesOf('EV3', 81.4),
      await minutesOf('EV3', 58.3),
      await minutesOf('폴스타 5', 112),
      await minutesOf('우리 집 차', 60),
    ]).toEqual([27, 30, 22, undefined]);
    const official = {
      figures: { maxDcKw: 128, fastChargeMin: 31 },
      sources: { maxDcKw: 'official', fastChargeMin: 'official' },
    };
    expect(await found('EV3')).toMatchObject([official]);
    expect(await chargingOf({ modelCode: 'EV3 가상형' })).toEqual(official);
  });
});

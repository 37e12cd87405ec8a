import fc from 'fast-check';
import { sql } from 'kysely';
import { ALERT_TYPES, DAY_MS, koreanDate } from '#rules';
import { saveFuelPrices } from '#api/features/fuel/index.js';
import { publishInboxItem } from '#api/features/inbox/repository.js';
import { deleteRecall, saveRecalls } from '#api/features/recalls/index.js';
import {
  saveModelSubsidies,
  saveSubsidyStatuses,
} from '#api/features/subsidies/index.js';
import { tidyUp } from '#api/platform/housekeeping.js';
import { setUpApi } from './support/describedApi.js';
import { charger } from './support/smallWorld.js';
import { connectSocket } from './support/socketClient.js';

const api = setUpApi({ settings: { callsPerMinute: 100_000 } });

/** A driver whose `news()` gives the alerts since it was last called. */
async function driverWith({
  favorites = [],
  subsidyRegions = [],
  models = [],
  connectors,
}) {
  const driver = await api.guest();
  let { cursor } = (await driver.get('/alerts')).body;
  await driver.put('/favorites', { favorites });
  await driver.put('/subscriptions', { subsidyRegions, models, connectors });
  driver.news = async () => {
    const { body } = await driver.get('/alerts', { after: cursor });
    cursor = body.cursor;
    return body.more ? [...body.alerts, ...(await driver.news())] : body.alerts;
  };
  return driver;
}

let stations = 0;
async function watchedFuel(favorite) {
  const stationId = `F${++stations}`;
  await api.addFuel([
    { id: stationId, prices: { gasoline: 1620, diesel: 1500 } },
  ]);
  const driver = await driverWith({
    favorites: [{ kind: 'fuel', stationId, ...favorite }],
  });
  const move = gasoline => api.setPrices(stationId, { gasoline });
  const typesAfter = async won => (
    await move(won),
    (await driver.news()).map(({ type }) => type)
  );
  return { stationId, driver, move, typesAfter };
}

async function watchedCharge(chargers, notifyFreeSlot = true) {
  const stationId = `C${++stations}`;
  await api.addCharge([{ id: stationId, chargers }]);
  const driver = await driverWith({
    favorites: [{ kind: 'charge', stationId, notifyFreeSlot }],
  });
  return {
    stationId,
    driver,
    set: statuses => api.setStatuses(stationId, statuses),
  };
}

async function expectTrueUntilUnwanted({ driver, stationId }, kind, figures) {
  const [{ id, stillTrue, current }] = await driver.news();
  expect([stillTrue, current]).toEqual([true, figures]);
  await driver.put('/favorites', { favorites: [{ kind, stationId }] });
  const { body } = await driver.get('/alerts/outdated', { ids: id });
  expect(body.ids).toEqual([id]);
}

test('every type that the backend raises is declared by a feature', () => {
  const raised = Object.keys(ALERT_TYPES).filter(
    type => !ALERT_TYPES[type].raisedByApp,
  );
  expect(Object.keys(api.service.alertTypes).sort()).toEqual(raised.sort());
});

describe('prices', () => {
  test('a target that is met when it is set alerts at once, and a rise never reaches it', async () => {
    const { driver, typesAfter } = await watchedFuel({ targetPrice: 1630 });
    expect(await driver.news()).toMatchObject([
      {
        type: 'targetPrice',
        stillTrue: true,
        data: { toWon: 1620, targetWon: 1630 },
      },
    ]);
    await driver.put('/favorites', { favorites: [] });
    expect(await typesAfter(1628)).toEqual(['priceChange']);
    // As an earlier version left it: met, but armed.
    await api.service.db.deleteFrom('reachedTargets').execute();
    expect(await typesAfter(1629)).toEqual(['priceChange']);
    expect(await typesAfter(1610)).toEqual(['targetPrice']);
  });

  test('a reached target is read with the price of now, and ends with the target', async () => {
    const watched = await watchedFuel({ targetPrice: 1600 });
    for (const won of [1550, 1598]) await watched.move(won);
    await expectTrueUntilUnwanted(watched, 'fuel', { toWon: 1598 });
  });

  test('a driver can ask which of their own alerts no longer hold', async () => {
    const [mine, theirs] = [await watchedFuel(), await watchedFuel()];
    for (const { move } of [mine, theirs])
      for (const won of [1610, 1600]) await move(won);
    const alerts = [
      ...(await mine.driver.news()),
      ...(await theirs.driver.news()),
    ];
    const ask = ids => mine.driver.get('/alerts/outdated', { ids });
    expect((await ask(alerts.map(({ id }) => id).join())).body).toEqual({
      ids: [alerts[0].id],
    });
    expect((await ask('1,x')).status).toBe(400);
  });

  test('a target alerts once, and again only after the price has been above it', async () => {
    const { stationId, driver, move, typesAfter } = await watchedFuel({
      targetPrice: 1600,
    });
    await move(1590);
    expect(await driver.news()).toMatchObject([
      {
        type: 'targetPrice',
        targetId: stationId,
        stillTrue: true,
        data: {
          stationName: `${stationId} 주유소`,
          fromWon: 1620,
          toWon: 1590,
          targetWon: 1600,
        },
      },
    ]);
    await move(1580);
    expect(await driver.news()).toMatchObject([
      { type: 'priceChange', data: { underTarget: true } },
    ]);
    expect(await typesAfter(1600)).toEqual(['priceChange']);
    expect(await typesAfter(1601)).toEqual(['priceChange']);
    expect(await typesAfter(1600)).toEqual(['targetPrice']);
  });

  test('saving a favorite again leaves its target spent; a new target is armed', async () => {
    const { stationId, driver, typesAfter } = await watchedFuel({
      targetPrice: 1600,
    });
    const save = fields =>
      driver.put('/favorites', {
        favorites: [{ kind: 'fuel', stationId, ...fields }],
      });
    await typesAfter(1590);
    await save({ targetPrice: 1600, nickname: '단골' });
    expect(await typesAfter(1580)).toEqual(['priceChange']);
    await save({ targetPrice: 1570 });
    expect(await typesAfter(1560)).toEqual(['targetPrice']);
  });

  test('the same price, another fuel, past days and a withdrawn fuel alert nobody', async () => {
    const { stationId, driver, move } = await watchedFuel({
      targetPrice: 1600,
    });
    await api.setPrices(stationId, { gasoline: 1620, diesel: 1400 });
    await api.write(saveFuelPrices, [
      { stationId, prices: { gasoline: 1000 }, at: Date.now() - DAY_MS },
    ]);
    await move(0);
    expect(await driver.news()).toEqual([]);
  });

  test('a closed app gets every alert, and only what still holds is marked true', async () => {
    const { driver, move } = await watchedFuel({ targetPrice: 1600 });
    for (const won of [1590, 1610, 1590, 1610]) await move(won);
    expect(
      (await driver.news()).map(({ type, stillTrue }) => [type, stillTrue]),
    ).toEqual([
      ['targetPrice', false],
      ['priceChange', false],
      ['targetPrice', false],
      ['priceChange', true],
    ]);
  });

  test('any run of prices gives one alert for each move, a target on each crossing', async () => {
    const run = fc.array(fc.constantFrom(1590, 1600, 1601, 1620), {
      minLength: 6,
      maxLength: 10,
    });
    await fc.assert(
      fc.asyncProperty(run, async prices => {
        const { driver, move } = await watchedFuel({ targetPrice: 1600 });
        for (const won of prices) await move(won);
        const expected = prices.flatMap((won, index) => {
          const before = prices[index - 1] ?? 1620;
          if (won === before) return [];
          return won <= 1600 && before > 1600 ? 'targetPrice' : 'priceChange';
        });
        expect((await driver.news()).map(({ type }) => type)).toEqual(expected);
      }),
      { seed: 7, numRuns: 6 },
    );
  });
});

describe('free slots', () => {
  const busy = id => charger(id, 'charging');

  test('only the first charger to free up alerts', async () => {
    const { driver, set } = await watchedCharge([
      busy('A'),
      busy('B'),
      busy('C'),
    ]);
    await set({ A: 'available', B: 'available' });
    expect(await driver.news()).toMatchObject([
      { type: 'freeSlot', stillTrue: true, data: { available: 2 } },
    ]);
    await set({ A: 'available', C: 'available' });
    await set({ A: 'charging', B: 'charging' });
    await set({ A: 'available', C: 'charging' });
    expect(await driver.news()).toEqual([]);
  });

  test('a slot that is taken again before the app looks is no longer true', async () => {
    const { driver, set } = await watchedCharge([busy('A')]);
    await set({ A: 'available' });
    await set({ A: 'charging' });
    expect(await driver.news()).toMatchObject([
      { type: 'freeSlot', stillTrue: false },
    ]);
  });

  test('a slot is read with the count of now, and ends with its switch', async () => {
    const busy = ['01', '02'].map(id => charger(id, 'charging'));
    const watched = await watchedCharge(busy);
    await watched.set({ '01': 'available', '02': 'available' });
    await watched.set({ '02': 'charging' });
    await expectTrueUntilUnwanted(watched, 'charge', { available: 1 });
  });

  test('a restricted charger neither alerts nor hides a public one', async () => {
    const { driver, set } = await watchedCharge([
      busy('A'),
      { ...busy('R'), restricted: true },
    ]);
    await set({ R: 'available' });
    expect(await driver.news()).toEqual([]);
    await set({ A: 'available' });
    expect(await driver.news()).toMatchObject([{ data: { available: 1 } }]);
  });

  test("only a charger that fits counts, for each of an account's phones", async () => {
    const { driver, set } = await watchedCharge([
      busy('DC'),
      charger('AC', 'charging', { kw: 7, connectors: ['acSlow'] }),
    ]);
    const credentials = { email: 'plugs@example.com', password: 'two phones' };
    await driver.post('/auth/account', credentials);
    const second = await api.guest(credentials);
    const { cursor } = (await second.get('/alerts')).body;
    for (const [phone, connectors] of [
      [driver, ['acSlow']],
      [second, ['dcCombo', 'acSlow']],
    ])
      await phone.put('/subscriptions', {
        subsidyRegions: [],
        models: [],
        connectors,
      });

    await set({ DC: 'available' });
    expect(await driver.news()).toEqual([]);
    await set({ AC: 'available' });
    const [alert, ...more] = await driver.news();
    expect([alert, ...more]).toMatchObject([
      { stillTrue: true, data: { available: 1 } },
    ]);
    await set({ AC: 'charging' });
    expect(
      (await driver.get('/alerts/outdated', { ids: alert.id })).body.ids,
    ).toEqual([alert.id]);
    expect(
      (await second.get('/alerts', { after: cursor })).body.alerts,
    ).toMatchObject([{ stillTrue: true }]);
  });

  test('with the switch off there is no alert', async () => {
    const { driver, set } = await watchedCharge([busy('A')], false);
    await set({ A: 'available' });
    expect(await driver.news()).toEqual([]);
  });
});

describe('news', () => {
  test('a region alerts its subscribers when it reopens', async () => {
    const amount = {
      modelName: '가상 EV',
      maker: '가상',
      year: 2026,
      nationalWon: 1,
      localWon: 1,
    };
    await api.write(saveModelSubsidies, [
      { ...amount, regionCode: '1100', regionName: '서울특별시' },
    ]);
    const set = (status, remaining) =>
      api.write(saveSubsidyStatuses, [
        { regionCode: '1100', status, remaining },
      ]);
    await set('open', 5);
    const [seoul, busan] = [
      await driverWith({ subsidyRegions: ['1100'] }),
      await driverWith({ subsidyRegions: ['2600'] }),
    ];
    await set('closed', 0);
    await set('reallocated', 0);
    await set('reallocated', 300);
    await set('reallocated', 290);
    expect(await seoul.news()).toMatchObject([
      {
        type: 'subsidy',
        targetId: '1100',
        stillTrue: true,
        data: { remaining: 300 },
        current: { remaining: 290 },
      },
    ]);
    for (const status of ['closed', 'open', 'closed']) await set(status, 7);
    expect(await seoul.news()).toMatchObject([
      { stillTrue: false, data: { status: 'open' } },
    ]);
    expect(await busan.news()).toEqual([]);
  });

  const recall = (id, maker, periods) => ({
    id,
    maker,
    title: id,
    defect: id,
    publishedAt: koreanDate(Date.now()),
    periods: periods.map(period =>
      period.modelName ? period : { modelName: period },
    ),
  });
  const heardBy = async driver =>
    (await driver.news()).map(({ targetId, data, stillTrue }) => [
      targetId,
      data.modelName,
      stillTrue,
    ]);

  test('a recall alerts once for each car, also when its model is added later', async () => {
    const save = (id, ...names) =>
      api.write(saveRecalls, [recall(id, '현대', names)]);
    await save('before', '아이오닉5 (NE)');
    const owner = await driverWith({
      models: [
        { modelName: 'Ioniq 5' },
        { modelName: '둘째 차', modelCode: '투싼(NX4)' },
      ],
    });
    const other = await driverWith({ models: [{ modelName: '아이오닉6' }] });
    await save('before', '아이오닉5 (NE)', '아이오닉5NE)');
    expect(await owner.news()).toEqual([]);

    await save('both', '아이오닉5 (NE)', '아이오닉5NE)', '투싼');
    await save('grown', '아이오닉5');
    await save('grown', '아이오닉5', '투싼');
    await save('mistaken', '아이오닉5');
    await api.write(deleteRecall, 'mistaken');
    expect(await heardBy(owner)).toEqual([
      ['both', 'Ioniq 5', true],
      ['both', '둘째 차', true],
      ['grown', 'Ioniq 5', true],
      ['grown', '둘째 차', true],
      ['mistaken', 'Ioniq 5', false],
    ]);
    expect(await other.news()).toEqual([]);
  });

  test("another maker's recall is not a car's, whatever letters their names share", async () => {
    await api.write(saveRecalls, [recall('own', '벤츠', ['C200'])]);
    const owner = await driverWith({ models: [{ modelName: 'C 200 4MATIC' }] });
    await api.write(saveRecalls, [
      recall('alike', '스텔란티스', ['크라이슬러 C200']),
      recall('bus', '가상버스', ['C 200']),
      recall('respelled', '메르세데스벤츠코리아(주)', ['C 200 Coupe']),
    ]);
    expect(await heardBy(owner)).toEqual([['respelled', 'C 200 4MATIC', true]]);
    const { body } = await owner.get('/recalls', { modelName: 'C 200 4MATIC' });
    expect(body.recalls.map(({ id }) => id)).toEqual(['own', 'respelled']);
  });

  test("only the recalls for a car's year and powertrain lead and alert", async () => {
    const car = {
      modelName: '코나',
      year: 2023,
      powertrain: 'ICE',
      fuelType: 'premium',
    };
    const owner = await driverWith({ models: [car] });
    const built = (productionFrom, productionTo) => ({
      modelName: '코나(OS)',
      productionFrom,
      productionTo,
    });
    const applying = {
      ahead: built('2021-05-01', '2022-02-01'),
      gasoline: '코나 가솔린',
      reversed: built('2024-01-01', '2019-01-01'),
      undated: built('1900-01-01', '1900-01-01'),
    };
    const folded = {
      battery: '코나 전기차',
      diesel: '코나 디젤',
      earlier: built('2019-01-01', '2021-12-31'),
      hybrid: '코나(OS) HEV',
      later: built('2024-01-01'),
    };
    await api.write(
      saveRecalls,
      Object.entries({ ...folded, ...applying }).map(([id, period]) =>
        recall(id, '현대자동차', [period]),
      ),
    );
    expect((await heardBy(owner)).map(([id]) => id)).toEqual(
      Object.keys(applying),
    );
    const { recalls } = (await owner.get('/recalls', car)).body;
    expect(recalls.map(({ id, mayApply }) => [id, mayApply])).toEqual([
      ...Object.keys(applying).map(id => [id, true]),
      ...Object.keys(folded).map(id => [id, false]),
    ]);
  });

  test("an account hears of each phone's cars until that phone signs out", async () => {
    const credentials = { email: 'two@example.com', password: 'two phones' };
    const first = await driverWith({ models: [{ modelName: '레이' }] });
    await first.post('/auth/account', credentials);
    const second = await api.guest(credentials);
    await second.put('/subscriptions', {
      subsidyRegions: [],
      models: [{ modelName: '니로' }],
    });
    const recallBoth = defect =>
      api.write(
        saveRecalls,
        ['레이', '니로'].map(modelName => ({
          maker: '기아',
          defect: defect + modelName,
          publishedAt: koreanDate(Date.now()),
          periods: [{ modelName }],
        })),
      );

    await recallBoth('제동');
    expect(await first.news()).toHaveLength(2);
    await second.delete('/auth/session');
    await recallBoth('조향');
    expect(await first.news()).toMatchObject([{ data: { modelName: '레이' } }]);
  });

  test('an inbox item alerts everyone once, and an edit or a back-dated item nobody', async () => {
    const driver = await driverWith({});
    const item = { id: 'hello', kind: 'notice', title: '안내', body: '' };
    for (const fields of [
      {},
      { title: '고침' },
      { id: 'old', publishedAt: '2026-01-01T00:00:00Z' },
    ])
      await api.write(publishInboxItem, { ...item, ...fields });
    expect(await driver.news()).toMatchObject([
      { type: 'inbox', targetId: 'hello', data: { title: '고침' } },
    ]);
  });
});

describe('the cursor', () => {
  test('drivers who read at once each get their own alerts, from their own cursor', async () => {
    const watched = [];
    for (const won of [1601, 1602, 1603, 1604]) {
      const { driver, move } = await watchedFuel();
      await move(won);
      watched.push(driver);
    }
    const { cursor } = (await watched[0].get('/alerts')).body;
    const replies = await Promise.all(
      [0, cursor].flatMap(after =>
        watched.map(driver => driver.get('/alerts', { after })),
      ),
    );
    expect(
      replies.map(({ body }) =>
        body.alerts.flatMap(({ type, data }) =>
          type === 'priceChange' ? data.toWon : [],
        ),
      ),
    ).toEqual([[1601], [1602], [1603], [1604], [], [], [], []]);
  });

  test('a reader loses none and gets none twice while slow and fast writers overlap', async () => {
    const driver = await driverWith({});
    const ids = Array.from({ length: 130 }, (_, index) => `item${index}`);
    let isWriting = true;
    const writeEvery = async (step, offset) => {
      for (const id of ids.filter((_, index) => index % step === offset))
        await api.service.db.transaction().execute(async trx => {
          await publishInboxItem(trx, {
            id,
            kind: 'notice',
            title: id,
            body: '',
          });
          await sql`SELECT pg_sleep(${offset * 0.003})`.execute(trx);
        });
    };
    const writers = Promise.all(
      [0, 1, 2, 3].map(offset => writeEvery(4, offset)),
    ).finally(() => (isWriting = false));
    const sleeper = await driverWith({});
    const seen = [];
    while (isWriting) seen.push(...(await driver.news()));
    await writers;
    seen.push(...(await driver.news()));

    expect(seen.map(({ targetId }) => targetId).sort()).toEqual(ids.toSorted());
    const { body } = await sleeper.get('/alerts', { after: seen[0].id });
    expect(body).toMatchObject({ more: true, cursor: seen[100].id });
  });

  test('pruning removes the old and keeps the feed and cursors working', async () => {
    const { db } = api.service;
    const { driver, move, typesAfter } = await watchedFuel({
      targetPrice: 1600,
    });
    await typesAfter(1590);
    for (const table of ['alerts', 'changes'])
      await db
        .updateTable(table)
        .set({ createdAt: sql`now() - interval '31 days'` })
        .execute();
    await tidyUp(api.service);
    expect((await driver.get('/alerts', { after: 0 })).body.alerts).toEqual([]);
    expect(await db.selectFrom('changes').select('id').execute()).toHaveLength(
      1,
    );
    await move(1580);
    expect(await driver.news()).toMatchObject([
      { type: 'priceChange', stillTrue: true },
    ]);
  });
});

describe('sockets', () => {
  test("a station's topic carries its chargers until it is left", async () => {
    const [one, other] = [
      await watchedCharge([charger('A')], false),
      await watchedCharge([charger('A')], false),
    ];
    const client = await connectSocket(one.driver);
    for (const { stationId } of [one, other])
      expect(await client.subscribe(`station:${stationId}`)).toEqual({
        ok: true,
      });

    await one.set({ A: 'charging' });
    const { chargers } = (
      await one.driver.get(`/stations/${one.stationId}/chargers`)
    ).body;
    expect(await client.nextMessage()).toMatchObject({
      topic: `station:${one.stationId}`,
      data: { chargers },
    });
    await client.socket.emitWithAck('unsubscribe', `station:${one.stationId}`);
    await one.set({ A: 'available' });
    await other.set({ A: 'maintenance' });
    expect((await client.nextMessage()).data).toMatchObject({
      stationId: other.stationId,
      chargers: [{ status: 'maintenance' }],
    });
  });

  test("the alerts topic tells of the user's own alerts and of inbox items, not of others'", async () => {
    const [mine, theirs] = [await watchedFuel(), await watchedFuel()];
    const client = await connectSocket(mine.driver);
    await client.subscribe('alerts');
    await theirs.move(1500);
    await mine.move(1500);
    await api.write(publishInboxItem, {
      kind: 'event',
      title: '행사',
      body: '',
    });
    const hints = [await client.nextMessage(), await client.nextMessage()];
    expect(hints).toEqual(
      (await mine.driver.news()).map(({ id }) => ({
        topic: 'alerts',
        data: { cursor: id },
      })),
    );
  });

  test('a socket needs a live session and a real topic', async () => {
    await expect(
      connectSocket({ url: api.url, token: 'made up' }),
    ).rejects.toMatchObject({ data: { code: 'signInRequired' } });
    const [driver, other] = [await api.guest(), await api.guest()];
    const client = await connectSocket(driver);
    for (const topic of [
      `alerts:${other.user.id}`,
      'station:gone',
      { not: 'text' },
    ])
      expect((await client.subscribe(topic)).ok).toBe(false);
    await driver.delete('/auth/session');
    expect(await client.dropped).toBe('io server disconnect');
  });

  test('topics and connections are limited', async () => {
    const ids = Array.from({ length: 51 }, (_, index) => `many${index}`);
    await api.addCharge(ids.map(id => ({ id })));
    const driver = await api.guest();
    const client = await connectSocket(driver);
    const acks = await Promise.all(
      ids.map(id => client.subscribe(`station:${id}`)),
    );
    expect(acks.map(({ ok }) => ok)).toEqual([...Array(50).fill(true), false]);
    for (let open = 1; open < 20; open++) await connectSocket(driver);
    await expect(connectSocket(driver)).rejects.toMatchObject({
      data: { code: 'tooManyRequests' },
    });
  });
});

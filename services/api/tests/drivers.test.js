import fc from 'fast-check';
import { sql } from 'kysely';
import { pruneAccounts } from '#api/features/accounts/pruning.js';
import { publishInboxItem } from '#api/features/inbox/repository.js';
import { saveRecalls } from '#api/features/recalls/index.js';
import {
  saveModelSubsidies,
  saveSubsidyStatuses,
} from '#api/features/subsidies/index.js';
import { setUpApi } from './support/describedApi.js';

const api = setUpApi();
const fuel = (stationId, more) => ({ kind: 'fuel', stationId, ...more });
const stationIds = ({ body }) =>
  body.favorites.map(({ stationId }) => stationId);
const account = name => ({
  email: `${name}@example.com`,
  password: '비밀 번호 1234',
});

beforeAll(async () => {
  await api.addFuel([{ id: 'F1' }, { id: 'LPG', prices: { lpg: 990 } }]);
  await api.addCharge([{ id: 'C1' }]);
});

/** The tables that hold a row of this user's. */
async function tablesHolding({ id }) {
  const { db } = api.service;
  const { rows } = await sql`
    SELECT table_name FROM information_schema.columns WHERE column_name = 'user_id' AND table_schema = 'public' ORDER BY 1`.execute(
    db,
  );
  const holding = [];
  for (const [table, column] of [
    ['users', 'id'],
    ...rows.map(row => [row.tableName, 'userId']),
  ])
    if (
      await db
        .selectFrom(table)
        .select(column)
        .where(column, '=', id)
        .executeTakeFirst()
    )
      holding.push(table);
  return holding;
}

describe('accounts', () => {
  test('a guest becomes an account with their favorites, and signs in elsewhere', async () => {
    const guest = await api.guest();
    expect(guest.user.email).toBeNull();
    await guest.put('/favorites', { favorites: [fuel('F1')] });
    const created = await guest.post('/auth/account', account(' Keeper'));
    expect(created.body.user).toEqual({
      id: guest.user.id,
      email: 'keeper@example.com',
    });

    const otherPhone = await api.guest(account('KEEPER'));
    expect(stationIds(await otherPhone.get('/favorites'))).toEqual(['F1']);
    expect((await guest.post('/auth/account', account('keeper'))).status).toBe(
      200,
    );
    expect(
      (await guest.post('/auth/account', account('second'))).body.error.code,
    ).toBe('hasAccount');

    await guest.delete('/auth/session');
    const headers = { Authorization: `Bearer ${created.body.token}` };
    expect((await guest.get('/favorites')).status).toBe(401);
    expect((await guest.call('GET', '/favorites', { headers })).status).toBe(
      401,
    );
    expect(stationIds(await otherPhone.get('/favorites'))).toEqual(['F1']);
  });

  test('signing in deletes the guest but keeps their reports, and never deletes an account', async () => {
    const [owner, guest] = [await api.guest(), await api.guest()];
    await owner.post('/auth/account', account('mover'));
    await guest.put('/favorites', { favorites: [fuel('F1')] });
    await guest.post('/reports', {
      id: 'kept',
      stationId: 'F1',
      type: 'other',
      text: '',
    });
    const signIn = ({ token }, more) =>
      api.anonymous.post('/auth/session', {
        ...account('mover'),
        guestToken: token,
        ...more,
      });

    await signIn(guest, { password: 'a wrong password' });
    expect(await tablesHolding(guest.user)).toContain('favorites');
    for (const phone of [guest, guest, owner])
      expect((await signIn(phone)).status).toBe(200);
    expect(await tablesHolding(guest.user)).toEqual([]);
    expect(await tablesHolding(owner.user)).toEqual(['users', 'reports']);
    expect((await owner.get('/auth/session')).body.user.email).toBe(
      'mover@example.com',
    );
  });

  test('of two guests who race for one email, one gets it', async () => {
    const guests = [await api.guest(), await api.guest()];
    const replies = await Promise.all(
      guests.map(guest => guest.post('/auth/account', account('race'))),
    );
    expect(replies.map(({ body }) => body.error?.code).sort()).toEqual([
      'emailTaken',
      undefined,
    ]);
  });

  test('a wrong password and an unknown email read alike, and guessing is stopped', async () => {
    await (await api.guest()).post('/auth/account', account('guessed'));
    const guess = name =>
      api.anonymous.post('/auth/session', {
        ...account(name),
        password: 'not the one',
      });
    const [unknown, ...wrong] = await Promise.all([
      guess('nobody'),
      ...Array.from({ length: 10 }, () => guess('guessed')),
    ]);
    for (const { status, body } of wrong)
      expect([status, body]).toEqual([401, unknown.body]);
    expect((await guess(' GUESSED')).status).toBe(429);
    expect((await guess('nobody')).status).toBe(401);
  });

  test.each([
    [{ email: 'a@example.com' }, 'password'],
    [{ email: 'nonsense', password: 'long enough' }, 'email'],
    [{ email: 'a@example.com', password: 'short' }, 'password'],
  ])('%j never gives a session', async (body, field) => {
    expect(await api.anonymous.post('/auth/session', body)).toMatchObject({
      status: 400,
      body: { error: { field } },
    });
  });

  test.each([
    ['deleting an account', '/auth/account', account('leaver')],
    ['signing a guest out', '/auth/session', undefined],
  ])('%s leaves none of its data or sessions', async (_, path, credentials) => {
    const driver = await api.guest();
    if (credentials) await driver.post('/auth/account', credentials);
    const otherPhone = credentials ? await api.guest(credentials) : driver;
    await driver.put('/favorites', { favorites: [fuel('F1')], editId: 'one' });
    await driver.put('/subscriptions', {
      subsidyRegions: ['1100'],
      models: [{ modelName: '레이' }],
    });
    await driver.post('/reports', { stationId: 'F1', type: 'closed' });
    await api.setPrices('F1', { gasoline: credentials ? 1601 : 1602 });
    expect(await tablesHolding(driver.user)).toHaveLength(8);

    expect((await driver.delete(path)).status).toBe(204);
    expect(await tablesHolding(driver.user)).toEqual([]);
    expect((await otherPhone.get('/favorites')).status).toBe(401);
  });
});

describe('pruning', () => {
  const subscribe = driver =>
    driver.put('/subscriptions', { subsidyRegions: ['1100'], models: [] });

  async function yearsPass() {
    const { db, sessions } = api.service;
    await sessions.saveSeen();
    await sql`UPDATE users SET seen_at = seen_at - interval '2 years'`.execute(
      db,
    );
    await sql`UPDATE revocations SET kept_until = kept_until - interval '2 years'`.execute(
      db,
    );
  }

  test('only an idle guest with no favorite or report is forgotten, and their token stays good', async () => {
    const drivers = await Promise.all([1, 2, 3, 4, 5].map(() => api.guest()));
    const [idle, listening, keeping, reporting, member] = drivers;
    await Promise.all(drivers.map(subscribe));
    await keeping.put('/favorites', { favorites: [fuel('LPG')] });
    await reporting.post('/reports', { stationId: 'F1', type: 'closed' });
    await member.post('/auth/account', account('idle'));
    await yearsPass();
    await listening.get('/alerts');
    await pruneAccounts(api.service);

    expect(await tablesHolding(idle.user)).toEqual([]);
    for (const { user } of [listening, keeping, reporting, member])
      expect(await tablesHolding(user)).toContain('subsidy_subscriptions');
    expect((await subscribe(idle)).status).toBe(200);
  });

  test("a guest's revocation goes, and an account's sessions stay ended under one", async () => {
    const isListed = async id =>
      (
        await sql`SELECT FROM revocations WHERE id = ${id}`.execute(
          api.service.db,
        )
      ).rows.length > 0;
    const [guest, lostPhone] = [await api.guest(), await api.guest()];
    await lostPhone.post('/auth/account', account('careful'));
    const phone = await api.guest(account('careful'));
    const { sessionId } = api.service.sessions.check(lostPhone.token);
    for (const driver of [guest, lostPhone])
      await driver.delete('/auth/session');
    await pruneAccounts(api.service);
    expect(await isListed(guest.user.id)).toBe(true);

    await yearsPass();
    await pruneAccounts(api.service);
    expect(await isListed(guest.user.id)).toBe(false);
    expect((await lostPhone.get('/favorites')).status).toBe(401);

    await phone.delete('/auth/account');
    await api.guest().then(other => other.delete('/auth/session'));
    await yearsPass();
    await pruneAccounts(api.service);
    expect(await isListed(sessionId)).toBe(false);
    for (const driver of [phone, lostPhone])
      expect((await driver.get('/favorites')).status).toBe(401);
  });
});

describe('favorites', () => {
  test('an edit names only what it changes, and keeps the order', async () => {
    const driver = await api.guest();
    await driver.put('/favorites', {
      favorites: [
        fuel('F1'),
        fuel('LPG'),
        { kind: 'charge', stationId: 'C1', notifyFreeSlot: true },
      ],
    });
    const nickname = `집 앞'); --<b>`;
    const { body } = await driver.put('/favorites', {
      favorites: [fuel('F1', { nickname, targetPrice: '1,600' })],
      removed: ['C1'],
    });
    expect(body.favorites).toMatchObject([
      { stationId: 'F1', nickname, targetPrice: 1600, fuelType: 'gasoline' },
      { stationId: 'LPG', nickname: null, targetPrice: null, fuelType: 'lpg' },
    ]);
    expect((await driver.put('/favorites', body)).body).toEqual(body);
  });

  test('a change sets only its own fields, and defaults fill only blanks', async () => {
    const driver = await api.guest();
    const change = async (defaults, changes) =>
      (
        await driver.patch('/favorites', {
          defaults: fuel('F1', defaults),
          changes,
        })
      ).body.favorites;
    await change({ fuelType: 'diesel' }, { nickname: '집' });
    const target = { fuelType: 'gasoline', targetPrice: 1500 };
    expect(await change({ fuelType: 'lpg' })).toMatchObject([
      { fuelType: 'diesel' },
    ]);
    expect(await change({ nickname: '회사', ...target })).toMatchObject([
      { nickname: '집', ...target },
    ]);
    expect(
      await change({ fuelType: 'lpg', targetPrice: 900 }, { nickname: null }),
    ).toMatchObject([{ nickname: null, ...target }]);
    expect(
      await change({}, { targetPrice: null, stationId: 'LPG' }),
    ).toMatchObject([
      { stationId: 'F1', fuelType: 'gasoline', targetPrice: null },
    ]);
    expect((await driver.patch('/favorites', { changes: {} })).status).toBe(
      400,
    );
  });

  test('a station that never existed is refused, and a delisted one can be kept, edited and carried over', async () => {
    const driver = await api.guest();
    const charge = stationId => ({ kind: 'charge', stationId });
    await api.addCharge([{ id: 'C1' }, { id: 'closing' }]);
    await driver.put('/favorites', { favorites: [charge('closing')] });
    await api.addCharge([{ id: 'C1' }], { operators: ['ME'], replace: true });
    expect((await driver.get('/stations/closing')).status).toBe(404);

    for (const refused of [
      await driver.put('/favorites', {
        favorites: [fuel('F1'), fuel('never')],
        removed: ['closing'],
      }),
      await driver.patch('/favorites', { defaults: fuel('never') }),
      await driver.patch('/favorites', { defaults: charge('F1') }),
    ])
      expect([refused.status, refused.body.error.code]).toEqual([
        404,
        'stationNotFound',
      ]);
    expect(stationIds(await driver.get('/favorites'))).toEqual(['closing']);

    for (const user of [driver, await api.guest()])
      expect(
        (
          await user.patch('/favorites', {
            defaults: charge('closing'),
            changes: { nickname: '옛' },
          })
        ).body.favorites,
      ).toMatchObject([{ stationId: 'closing', nickname: '옛' }]);
  });

  test('a repeated edit does not undo a later one', async () => {
    const driver = await api.guest();
    const add = { favorites: [fuel('F1')], editId: 'add' };
    await driver.put('/favorites', add);
    await driver.put('/favorites', {
      favorites: [],
      removed: ['F1'],
      editId: 'remove',
    });
    expect(stationIds(await driver.put('/favorites', add))).toEqual([]);
  });

  test('the limit holds under concurrent edits, and a refused edit changes nothing', async () => {
    const driver = await api.guest();
    const many = prefix => ({
      favorites: Array.from({ length: 150 }, (_, index) =>
        fuel(prefix + index),
      ),
    });
    await api.addFuel(
      [...many('a').favorites, ...many('b').favorites].map(({ stationId }) => ({
        id: stationId,
      })),
    );
    const replies = await Promise.all(
      ['a', 'b'].map(prefix => driver.put('/favorites', many(prefix))),
    );
    expect(replies.map(({ body }) => body.error?.code).sort()).toEqual([
      'tooManyFavorites',
      undefined,
    ]);
    expect(stationIds(await driver.get('/favorites'))).toHaveLength(150);
  });
});

describe('reports', () => {
  test('a report is kept once, however often it is sent', async () => {
    const driver = await api.guest();
    const report = {
      id: 'r1',
      stationId: 'F1',
      type: 'wrongPrice',
      text: '가'.repeat(500),
      createdAt: '2026-03-01T09:00:00Z',
    };
    const replies = await Promise.all(
      [1, 2, 3].map(() => driver.post('/reports', report)),
    );
    expect(replies.map(({ status, body }) => [status, body.id])).toEqual(
      Array(3).fill([201, 'r1']),
    );
    const rows = await api.service.db
      .selectFrom('reports')
      .selectAll()
      .where('userId', '=', driver.user.id)
      .execute();
    expect(rows.map(row => [row.text, row.createdAt.toISOString()])).toEqual([
      [report.text, '2026-03-01T09:00:00.000Z'],
    ]);
  });

  test('resends use none of the hourly limit, and are answered once it is reached', async () => {
    const driver = await api.guest();
    const send = async id =>
      (await driver.post('/reports', { id, stationId: 'F1', type: 'other' }))
        .status;
    const statuses = [];
    for (const id of [0, 0, ...Array(101).keys(), 0])
      statuses.push(await send(`r${id}`));
    expect(statuses).toEqual([...Array(102).fill(201), 429, 201]);
  });

  test.each([
    [{ text: 'x'.repeat(501) }, 400],
    [{ text: 'a\0b' }, 400],
    [{ text: 'half an emoji \ud83d' }, 201],
    [{ createdAt: '0000-01-01T00:00:00Z' }, 201],
    [{ type: 'praise' }, 400],
    [{ stationId: 'gone' }, 404],
  ])('case %# gets the right status', async (fields, status) => {
    const reply = await (
      await api.guest()
    ).post('/reports', { stationId: 'F1', type: 'other', ...fields });
    expect(reply.status).toBe(status);
  });
});

describe('news', () => {
  let driver;
  beforeAll(async () => {
    driver = await api.guest();
  });

  test('subsidies add up by model and region, and an unpublished status is null', async () => {
    const amount = {
      modelName: '가상 EV',
      maker: '가상',
      year: 2026,
      nationalWon: 5_700_000,
    };
    await api.write(saveModelSubsidies, [
      {
        ...amount,
        regionCode: '1100',
        regionName: '서울특별시',
        localWon: 1_710_000,
      },
      {
        ...amount,
        regionCode: '2600',
        regionName: '부산광역시',
        localWon: 2_000_000,
      },
    ]);
    await api.write(saveSubsidyStatuses, [
      { regionCode: '1100', status: 'closed', remaining: 12 },
    ]);

    const { body } = await driver.get('/subsidies');
    expect(body.regions).toMatchObject([
      { status: 'closed', remaining: 12 },
      { status: null, remaining: null },
    ]);
    const { modelCode } = body.models[0];
    const totals = async query =>
      (await driver.get('/subsidies', query)).body.amounts.map(
        ({ totalWon }) => totalWon,
      );
    expect(await totals({ modelCode })).toEqual([7_410_000, 7_700_000]);
    expect(await totals({ modelCode, regionCode: '2600' })).toEqual([
      7_700_000,
    ]);
  });

  test("recalls follow the model's spellings, with only its own production periods", async () => {
    const period = modelName => ({
      modelName,
      productionFrom: '2021-01-01',
      productionTo: null,
    });
    const recall = (id, publishedAt, ...names) => ({
      id,
      maker: '현대',
      defect: id,
      publishedAt,
      periods: names.map(period),
    });
    await api.write(saveRecalls, [
      recall('both', '2024-03-01', '아이오닉5 (NE)', '아이오닉6'),
      recall('five', '2025-03-01', '아이오닉 5'),
      recall('six', '2025-04-01', '아이오닉6'),
    ]);
    expect(
      (await driver.get('/recalls', { modelName: 'Ioniq 5' })).body.recalls,
    ).toMatchObject([
      { id: 'five' },
      { id: 'both', periods: [period('아이오닉5 (NE)')] },
    ]);
    expect(
      (await driver.get('/recalls', { modelCode: '아이오닉6' })).body.recalls,
    ).toHaveLength(2);
    expect(
      (await driver.get('/recalls', { modelName: '내 차' })).body.matched,
    ).toBe(false);
    expect((await driver.get('/recalls')).status).toBe(400);
  });

  test('the inbox is newest first, without what has expired; an edit keeps its date, and no flood hides a coupon', async () => {
    const publish = item =>
      api.write(publishInboxItem, {
        kind: 'notice',
        title: item.id,
        body: '',
        ...item,
      });
    await publish({ id: 'old', publishedAt: '2026-01-01T00:00:00Z' });
    await publish({ id: 'over', expiresAt: '2026-01-01T00:00:00Z' });
    await publish({
      id: 'coupon',
      kind: 'coupon',
      barcode: '8801234',
      popup: true,
    });
    await publish({ id: 'old', title: 'edited' });
    expect((await driver.get('/inbox')).body.items).toMatchObject([
      { id: 'coupon', barcode: '8801234', popup: true },
      { title: 'edited', receivedAt: '2026-01-01T00:00:00.000Z' },
    ]);

    await api.write(async trx => {
      for (let number = 0; number < 100; number++)
        await publishInboxItem(trx, {
          kind: 'notice',
          title: 'Newer',
          body: '',
          publishedAt: new Date(Date.now() + 1000),
        });
    });
    const { items } = (await driver.get('/inbox')).body;
    expect(items.slice(99)).toMatchObject([
      { title: 'Newer' },
      { id: 'coupon' },
    ]);
  });
});

test('no text in any field is a server error', async () => {
  const awkward = fc.constantFrom(
    '\0',
    '\ud83d',
    '\\ud83d',
    '\\',
    "'",
    '"',
    '{',
    '%',
    ',',
    ' ',
    '1e400',
    '__proto__',
    '레이',
    'F1',
  );
  const text = fc.array(awkward, { maxLength: 3 }).map(parts => parts.join(''));
  await fc.assert(
    fc.asyncProperty(text, async given => {
      const driver = await api.guest();
      const replies = await Promise.all([
        driver.put('/favorites', {
          favorites: [fuel(given, { id: given, nickname: given })],
          removed: [given],
          editId: given,
        }),
        driver.patch('/favorites', {
          defaults: fuel('F1', { id: given }),
          changes: { nickname: given },
        }),
        driver.put('/subscriptions', {
          subsidyRegions: [given],
          models: [{ modelCode: given, modelName: given }],
        }),
        driver.post('/reports', {
          id: given,
          stationId: 'F1',
          type: 'other',
          text: given,
          appVersion: given,
        }),
        driver.get('/subsidies', { modelCode: given, regionCode: given }),
        driver.get('/recalls', { modelName: given }),
        driver.get('/alerts', { after: given }),
        driver.get('/stations', { ids: given }),
        driver.get('/prices/F1', { range: given }),
      ]);
      expect(replies.map(({ status }) => status)).not.toContain(500);
    }),
    { seed: 8, numRuns: 30, examples: [['\ud83d'], ['\\ud83d'], ['\0']] },
  );
});

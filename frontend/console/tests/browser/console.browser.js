import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { setOperatorPassword } from '../../../../services/api/src/features/operator/operators.js';
import { saveModelSubsidies } from '../../../../services/api/src/features/subsidies/index.js';
import { httpClient } from '../../../../services/api/tests/support/httpClient.js';
import { startTestService } from '../../../../services/api/tests/support/testService.js';
import { launchChromium } from '../../../tests/support/chromium.js';
import { en } from '../../src/i18n/en.js';
import { ko } from '../../src/i18n/ko.js';

const CONSOLE = fileURLToPath(new URL('../..', import.meta.url));
const VITE = path.join(CONSOLE, '../../node_modules/vite/bin/vite.js');
const PASSWORD = 'a long enough password';
const PRICES = `고유번호,지역,상호,주소,상표,셀프여부,고급휘발유,휘발유,경유,실내등유
A0000001,경기 이천시,가람주유소,경기 이천시 가람로 1,자가상표,셀프,0,1610,1500,0
A0000002,경기 이천시,가람주유소,경기 이천시 가람로 200,자가상표,일반,0,1620,1510,0`;

let api;
let driver;
let browser;
let page;
let agrees = true;
const questions = [];
const faults = [];

const button = (name, within = page) =>
  within.getByRole('button', { name, exact: true });
const field = label =>
  page.getByRole('dialog').last().getByLabel(label, { exact: true });
const row = text => page.getByRole('row').filter({ hasText: text });
const open = name =>
  page.getByRole('navigation').getByRole('link', { name }).click();
const see = text => page.getByText(text).first().waitFor();
const read = async (call, query) => (await driver.get(call, query)).body;
const csv = text => ({
  name: '자료.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

async function signIn(password) {
  await page.getByLabel('Operator name').fill('kim');
  await page.getByLabel('Password').fill(password);
  await button('Sign in').click();
}

async function submit(name) {
  await button(name, page.getByRole('dialog')).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

const controlsOffScreen = () =>
  page.locator('nav a, main a, main button').evaluateAll(
    (controls, width) =>
      controls
        .filter(control => {
          const { left, right } = control.getBoundingClientRect();
          return left < 0 || right > width;
        })
        .map(control => control.textContent),
    page.viewportSize().width,
  );

beforeAll(async () => {
  await promisify(execFile)(process.execPath, [VITE, 'build'], {
    cwd: CONSOLE,
    env: { ...process.env, NODE_ENV: 'production' },
  });
  api = await startTestService();
  await setOperatorPassword(api.service.db, 'kim', PASSWORD);
  driver = await api.guest();
  browser = await launchChromium();
  page = await browser.newPage({ locale: 'en-US' });
  page.setDefaultTimeout(60_000);
  page.on('pageerror', ({ message }) => faults.push(message));
  page.on('dialog', question => {
    questions.push(question.message());
    return agrees ? question.accept() : question.dismiss();
  });
});

afterAll(async () => {
  await browser?.close();
  await api?.close();
});

test('an operator signs in, and only with the right password', async () => {
  await page.goto(`${api.url}/console/reports`);
  await signIn('admin');
  await see('The name or the password is wrong.');
  await signIn(PASSWORD);
  await see('No report is waiting.');
  await page.reload();
  expect(await page.getByRole('heading', { level: 1 }).textContent()).toBe(
    'Reports',
  );
});

test('an upload needs its time, and then reports what it took', async () => {
  await open('Data');
  await button('Upload', row('Fuel prices')).click();
  await field('Files').setInputFiles(csv(PRICES));
  await button('Import').click();
  await page
    .getByRole('alert')
    .getByText('does not say when it was published')
    .waitFor();
  await field('The files were published just now').check();
  await button('Import').click();
  await see('Imported: Fuel prices');
  await submit('Close');
  expect((await read('/stations/A0000001')).prices.gasoline).toBe(1610);
});

test('unplaced stations are exported, filled in and imported', async () => {
  await open('Positions');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button('Export unplaced').click(),
  ]);
  const exported = await readFile(await download.path(), 'utf8');
  await button('Import positions').click();
  await field('Files').setInputFiles(
    csv(exported.replaceAll(',,,,', ',37.27,127.43,,')),
  );
  await button('Import').click();
  await see('Imported: Station positions');
  await submit('Close');
  await see('Every station has a given position.');
  expect((await read('/stations/A0000002')).lat).toBe(37.27);
});

test('a sanction that fits two stations is settled on one', async () => {
  await open('Data');
  await button('Upload', row('Sanctions')).click();
  await field('Files').setInputFiles(
    csv(
      'name,address,ends_on\n가람주유소,경기 이천시,\n옛주유소,경기 이천시 가람로 200,2024-07-04',
    ),
  );
  await button('Import').click();
  await see('Imported: Sanctions');
  await submit('Close');

  await open('Sanctions');
  await button('Settle', row('Fits 2 stations')).click();
  await page.getByLabel('가람로 200').uncheck();
  await submit('Save');
  const { stations } = await read('/stations', { ids: 'A0000001,A0000002' });
  expect(stations.map(station => station.sanctionListed)).toEqual([
    true,
    false,
  ]);
  await page.getByLabel('Show matched, settled and ended').check();
  expect(await row('옛주유소').textContent()).toMatch(/2024-07-04Ended$/);
});

test('a coupon is published, and survives a bad barcode and an ended session', async () => {
  await open('Inbox');
  await button('New item').click();
  await field('Kind').selectOption('coupon');
  await field('Title').fill('세차 반값');
  await field('Text').fill('이번 주만');
  await field('Last day').fill('2099-12-31');
  await field('Also show it as a popup when the app opens').check();
  await field('Barcode').fill('쿠폰');
  await button('Publish').click();
  await see('Must be up to 24 digits');

  await field('Barcode').fill('8801234567890');
  await setOperatorPassword(api.service.db, 'kim', PASSWORD);
  await button('Publish').click();
  await see('Your session has ended');
  await signIn(PASSWORD);
  await page.getByText('Your session has ended').waitFor({ state: 'detached' });
  await submit('Publish');

  await row('8801234567890').waitFor();
  expect((await read('/inbox')).items).toMatchObject([
    {
      kind: 'coupon',
      title: '세차 반값',
      barcode: '8801234567890',
      popup: true,
      expiresAt: '2099-12-31T14:59:59.000Z',
    },
  ]);
});

test('31 February is refused, and Back asks before it discards the form', async () => {
  await button('New item').click();
  await field('Title').fill('점검');
  await field('Text').fill('오늘 밤');
  await field('Last day').pressSequentially('02312099');
  await button('Publish').click();
  await see('Must be a date');
  expect((await read('/inbox')).items).toHaveLength(1);

  agrees = false;
  await Promise.all([
    page.waitForEvent('dialog'),
    page.evaluate('history.back()'),
  ]);
  expect(questions.at(-1)).toBe('Discard what you typed?');
  expect(await field('Title').inputValue()).toBe('점검');
  agrees = true;
  await page.evaluate('history.back()');
  await page.getByRole('heading', { name: 'Sanctions' }).waitFor();
});

test('Publish after a lost reply sends one notice, and a save over an unseen edit asks first', async () => {
  const titles = async () =>
    (await read('/inbox')).items.map(({ title }) => title);
  await open('Inbox');
  await button('New item').click();
  await field('Title').fill('점검');
  await field('Text').fill('오늘 밤');
  await page.route(
    '**/operator/inbox',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await button('Publish').click();
  await see('The server did not answer');
  await submit('Publish');
  expect(await titles()).toEqual(['점검', '세차 반값']);

  await button('Edit', row('점검')).click();
  const { token } = (
    await api.anonymous.post('/operator/session', {
      name: 'kim',
      password: PASSWORD,
    })
  ).body;
  const [{ id, kind, body }] = (await read('/inbox')).items;
  await httpClient(api.url, token).put(`/operator/inbox/${id}`, {
    kind,
    body,
    title: '다른 제목',
  });
  await field('Title').fill('긴급 점검');
  await button('Save').click();
  await see('kim changed this after you loaded it');
  expect(await titles()).toContain('다른 제목');
  await submit('Save');
  expect(await titles()).toContain('긴급 점검');
});

test('a slip is reported, and reaches drivers only once it is confirmed', async () => {
  const price = async () => (await read('/stations/A0000001')).prices.gasoline;
  await open('Data');
  await button('Upload', row('Fuel prices')).click();
  await field('Files').setInputFiles(csv(PRICES.replace('1610', '999')));
  await field('The files were published just now').check();
  await button('Import').click();
  await see('gasoline at 999 won (was 1,610)');
  await submit('Close');
  expect(await price()).toBe(1610);
  await open('Held back');
  await button('Confirm').click();
  await see('Nothing is held back.');
  expect(await price()).toBe(999);
});

test('a report that holds HTML shows as text, and is resolved', async () => {
  const text = '<b>가격</b> <img src="x" alt="그림"> &amp;';
  await driver.post('/reports', {
    id: 'r1',
    stationId: 'A0000001',
    type: 'wrongPrice',
    text,
  });
  await open('Reports');
  await button('Resolve', row(text)).click();
  expect(await page.getByRole('dialog').textContent()).toContain(text);
  expect(await page.locator('main b, main img').count()).toBe(0);
  const note = `Price corrected. ${'The owner was called. '.repeat(20)}`.trim();
  await field('Note').fill(note);
  await submit('Mark resolved');
  await see('No report is waiting.');
  await page.getByLabel('Show resolved ones too').check();
  expect(
    await page
      .getByText(`kim: ${note}`)
      .evaluate(shown => shown.scrollHeight - shown.clientHeight),
  ).toBe(0);
});

test('a fee is edited, and a recall is published and deleted', async () => {
  await open('Charging fees');
  await button('Edit', row('393.1').first()).click();
  await field('Won per kWh').fill('39.9');
  await button('Save').click();
  await see('39.9 is outside the usual 100 to 1,000');
  await field('This is right all the same').check();
  await submit('Save');
  await button('Edit', row('39.9')).click();
  await field('Won per kWh').fill('399.9');
  await submit('Save');
  expect((await read('/fees')).rates).toContainEqual(
    expect.objectContaining({
      wonPerKWh: 399.9,
      minKw: 200,
      maxKw: null,
      speed: null,
    }),
  );

  await open('Recalls');
  await button('New recall').click();
  for (const label of ['Maker', 'Title', 'Defect', 'Model'])
    await field(label).fill('가람 EV');
  await submit('Publish');
  expect(
    (await read('/recalls', { modelName: '가람 EV' })).recalls,
  ).toHaveLength(1);
  await button('Delete', row('가람 EV')).click();
  await see('There are no recalls.');
});

test("a feed's last error shows beside it, until it is stopped", async () => {
  await open('Data');
  await button('Feed', row('Recalls')).click();
  await field('Sources').fill(
    path.join(api.service.settings.dataDir, 'missing.csv'),
  );
  await submit('Save');
  await api.service.feeds.runDue();
  await row('Recalls').getByText('Failed').waitFor();
  expect(await row('Recalls').textContent()).toMatch(
    /Failed.*missing\.csv.*Every 60 min/,
  );
  await page.setViewportSize({ width: 1024, height: 740 });
  expect(await controlsOffScreen()).toEqual([]);
  await button('Stop', row('Recalls')).click();
  await row('Recalls').getByText('By upload').waitFor();
});

test('a failed call shows its reason and no rows, and can be tried again', async () => {
  await page.route('**/operator/subsidies*', route => route.abort());
  await open('Subsidies');
  await see('The server did not answer');
  expect(await page.getByRole('row').count()).toBe(0);
  await page.unroute('**/operator/subsidies*');
  await button('Try again').click();
  await see('There are no regions yet.');
});

test('a subsidy region that is Unknown stays so when its units are edited', async () => {
  const amount = {
    regionCode: '4150',
    regionName: '이천시',
    modelName: '가람 EV',
    maker: '가람',
    year: 2026,
    nationalWon: 1,
    localWon: 1,
  };
  await api.service.changes.commit(trx =>
    saveModelSubsidies(trx, [amount], { asOf: new Date() }),
  );
  await page.reload();
  await button('Edit', row('이천시')).click();
  await page.getByRole('dialog').locator('[name=remaining]').fill('12');
  await submit('Save');
  expect((await read('/subsidies')).regions).toMatchObject([
    { status: null, remaining: 12 },
  ]);
});

test.each([1024, 360])(
  'at %d px, every link and button is within the screen',
  async width => {
    await page.setViewportSize({ width, height: 740 });
    for (const link of await page
      .getByRole('navigation')
      .getByRole('link')
      .all()) {
      await link.click();
      await page.getByText('Loading…').first().waitFor({ state: 'detached' });
      expect(await controlsOffScreen()).toEqual([]);
    }
  },
);

test('it speaks Korean too, and signs out', async () => {
  const keysOf = wording =>
    Object.entries(wording).flatMap(([group, texts]) =>
      Object.keys(texts).map(key => `${group}.${key}`),
    );
  expect(keysOf(ko)).toEqual(keysOf(en));
  await button('한국어').click();
  await button('로그아웃').click();
  await page.getByLabel('운영자 이름').waitFor();
  expect(faults).toEqual([]);
});

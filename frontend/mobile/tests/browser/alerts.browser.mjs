import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { EV, setUpJourneys } from './support/journey.mjs';

// Left alone, the reader would download its WebAssembly.
const wasmFile = createRequire(import.meta.url).resolve(
  'zxing-wasm/reader/zxing_reader.wasm',
);
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmFile) } });

const journeys = setUpJourneys();

const MODEL = '달토끼 EV 롱레인지';
const VEHICLE = { ...EV, modelName: MODEL };

const WORDS = {
  en: {
    more: 'More',
    back: 'Back',
    inbox: 'Inbox',
    subsidy: 'Subsidy',
    recalls: 'Recalls',
    center: 'Notification Center',
    settings: 'Alerts Settings',
    chooseModel: 'Choose a model',
    total: '= Total',
    notify: 'Notify on reopen',
    reopened: 'EV subsidy reopened',
    reallocated: 'Additional allocation',
    unchecked: 'Unchecked',
    affected: 'Affected',
    vibrate: 'Vibrate',
    neverAgain: 'Don’t show again',
  },
  ko: {
    more: '더보기',
    back: '뒤로',
    inbox: '소식함',
    subsidy: '보조금',
    recalls: '리콜',
    center: '알림 센터',
    settings: '알림 설정',
    chooseModel: '차종을 고르면',
    total: '= 합계',
    notify: '접수 재개 시 알림',
    reopened: '보조금 접수 재개',
    reallocated: '추가 배정',
    unchecked: '미확인',
    affected: '대상',
    vibrate: '진동',
    neverAgain: '다시 보지 않기',
  },
};

const button = (page, name) =>
  page.getByRole('button', { name: new RegExp(name) });

async function openMore(page, language) {
  await page.getByLabel(WORDS[language].more, { exact: true }).click();
  return row => button(page, `^${row}`).click();
}

describe.each([
  ['light', 'en'],
  ['dark', 'ko'],
])('in %s and %s', (scheme, language) => {
  const words = WORDS[language];

  test('each coupon’s barcode decodes from a screenshot of the whole screen', async () => {
    await journeys.control('inbox', {
      kind: 'coupon',
      title: 'Long code',
      body: 'Text',
      barcode: 'WASH-a7Kq-x9Z-pt',
    });
    const { page, shot } = await journeys.openPhone({
      scheme,
      language,
      vehicle: VEHICLE,
      pixelRatio: 2,
    });
    const open = await openMore(page, language);
    await open(words.inbox);
    await button(page, 'Long code').waitFor();
    await shot('inbox');

    for (const [title, value] of [
      ['세차 2,000원 할인', '990012345678'],
      ['Long code', 'WASH-a7Kq-x9Z-pt'],
    ]) {
      await button(page, title).click();
      await page
        .getByRole('img', { name: value })
        .locator('path[d^="M"]')
        .waitFor();
      await shot(`coupon-${value.length}`);
      const found = await readBarcodes(new Uint8Array(await page.screenshot()));
      expect(found.map(({ text }) => text)).toEqual([value]);
      await button(page, words.back).click();
    }
  });

  test('a driver follows a region, hears that it reopened, and records a recall', async () => {
    await journeys.control('subsidy', {
      regionCode: '1100',
      status: 'closed',
      remaining: 1358,
    });
    await journeys.control('inbox', {
      kind: 'event',
      title: '[샘플 Sample] 충전 포인트 두 배',
      body: '이번 주말까지 진행합니다.',
      popup: true,
    });
    const { page, shot } = await journeys.openPhone({
      scheme,
      language,
      vehicle: VEHICLE,
    });
    await button(page, words.neverAgain).waitFor();
    await shot('popup');
    await button(page, words.neverAgain).click();

    const open = await openMore(page, language);
    await open(words.subsidy);
    await button(page, '^서울특별시').waitFor();
    await shot('subsidy-first');
    await button(page, '^서울특별시').click();
    await button(page, words.chooseModel).click();
    await shot('subsidy-models');
    await button(page, MODEL).click();
    await page.getByText(words.total).waitFor();
    const subscribed = page.waitForResponse(reply =>
      reply.request().postData()?.includes('"1100"'),
    );
    await page.getByRole('switch', { name: words.notify }).click();
    await subscribed;
    await shot('subsidy');
    await button(page, words.back).click();

    await journeys.control('subsidy', {
      regionCode: '1100',
      status: 'reallocated',
      remaining: 2400,
    });
    await journeys.control('recall', { modelName: MODEL });
    await button(page, `^${words.center}.*2`).waitFor();
    await shot('more');
    await open(words.center);
    await shot('center');
    await button(page, words.reopened).click();
    await button(page, `^서울특별시.*${words.reallocated}.*2,400`).waitFor();
    await button(page, words.back).click();

    await button(page, MODEL).click();
    await button(page, `: ${words.unchecked}$`).first().click();
    await button(page, `: ${words.affected}$`).waitFor();
    await shot('recalls');
    await button(page, words.back).click();
    await button(page, words.back).click();

    await open(words.settings);
    await page.getByRole('radio', { name: words.vibrate }).click();
    await shot('alert-settings');

    await page.reload();
    await openMore(page, language);
    await open(words.recalls);
    await button(page, `: ${words.unchecked}$`).first().waitFor();
    expect(await button(page, `: ${words.affected}$`).count()).toBe(1);
  });
});

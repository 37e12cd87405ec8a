import {
  EV,
  FUEL_CAR,
  saveVehicle,
  setUpJourneys,
} from './support/journey.mjs';

const journeys = setUpJourneys();

// Each control's name in English and in Korean.
const NAMES = {
  save: ['Save', '저장'],
  back: ['Back', '뒤로'],
  home: ['Home', '홈'],
  favorites: ['Favorites', '즐겨찾기'],
  more: ['More', '더보기'],
  settings: ['Settings', '설정'],
  filters: ['Filters', '필터'],
  showStations: ['Show stations', '결과 보기'],
  switcher: ['Vehicle: ', '차량: '],
  addVehicle: ['Add vehicle', '차량 추가'],
  year: ['1 year', '1년'],
  target: ['Target-price alert', '목표가 알림'],
  freeSlot: ['Free-slot alert', '빈자리 알림'],
  report: ['Report', '신고'],
  sendReport: ['Send report', '신고 보내기'],
  card: ['Charging card', '충전 카드'],
  ministryCard: ['Ministry card', '환경부 카드'],
  account: ['Account', '계정'],
  createAccount: ['Create account', '계정 만들기'],
};

function driverOf({ page }, language) {
  const controls = page
    .locator(':is(button, a, [role]):not([aria-hidden=true] *)')
    .filter({ visible: true });
  const control = name => {
    const start = new RegExp(`^${NAMES[name][language === 'en' ? 0 : 1]}`);
    return controls
      .and(page.getByLabel(start).or(page.getByRole('button', { name: start })))
      .last();
  };
  const stations = page.getByTestId(/^station-/).filter({ visible: true });
  return {
    stations,
    tap: name => control(name).click(),
    type: (name, text) => page.getByTestId(`field-${name}`).fill(text),
    see: text =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    scrollTo: testId =>
      page.getByTestId(testId).last().scrollIntoViewIfNeeded(),
  };
}

test.each([
  ['light', 'en'],
  ['dark', 'ko'],
])(
  'from a fresh install through every everyday screen, %s, %s',
  async (scheme, language) => {
    const phone = await journeys.openPhone({ scheme, language });
    const { page, shot } = phone;
    const { stations, tap, type, see, scrollTo } = driverOf(phone, language);

    await page.getByTestId('allow-location').waitFor();
    await shot('01-location');
    await page.getByTestId('allow-location').click();
    await page.getByTestId('allow-notifications').waitFor();
    await shot('02-notifications');
    await page.getByTestId('allow-notifications').click();
    await type('tankL', '10');
    await type('modelName', '흥부');
    await tap('save');
    await see(/20.*150/);
    await see('흥부 세단');
    await shot('03-vehicle-refused');
    await saveVehicle(page, FUEL_CAR);

    await stations.first().waitFor();
    await shot('04-home-fuel');
    await tap('favorites');
    await shot('05-favorites-empty');
    await tap('home');
    await tap('filters');
    await shot('06-filters-fuel');
    await tap('showStations');
    await stations.nth(1).click();
    await tap('target');
    await type('nickname', '회사 앞');
    await type('targetPrice', '1,600');
    await shot('07-favorite-form');
    await tap('save');
    await see('회사 앞');
    await shot('08-fuel-detail');
    await tap('year');
    await scrollTo('amenity-store');
    await shot('09-fuel-trend');
    await tap('report');
    await type('text', '<b>1,700</b>');
    await shot('10-report');
    await tap('sendReport');
    await see(/Report sent|신고를 보냈어요/);
    await tap('back');

    await tap('switcher');
    await shot('11-switcher');
    await page.getByRole('menuitem').last().click();
    await page.getByTestId('choice-EV').click();
    await shot('12-vehicle-ev');
    await saveVehicle(page, EV);
    await see(/charging stations|충전소 \d+곳/);
    await shot('13-home-chargers');
    await tap('filters');
    await shot('14-filters-chargers');
    await tap('showStations');
    await stations.first().click();
    await tap('freeSlot');
    await page.getByTestId('charger').first().scrollIntoViewIfNeeded();
    await shot('15-charger-detail');
    await scrollTo('dwell');
    await shot('16-charger-fees');
    await tap('back');

    await tap('more');
    await tap('settings');
    await tap('card');
    await shot('17-card');
    await tap('ministryCard');
    await shot('18-settings');
    await tap('account');
    await type('email', `${language}@example.com`);
    await type('password', 'a long password');
    await shot('19-account');
    await tap('createAccount');
    await see(`${language}@example.com`);
    await tap('account');
    await phone.doubleTap(
      page.getByRole('button', { name: /^(Sign out|로그아웃)$/ }),
    );
    await see(/^(Sign out|로그아웃할까요)\?$/);
    await shot('19-sign-out');

    await page.reload();
    await tap('favorites');
    await see(/\/L$/);
    await shot('20-favorites');
    expect(
      await stations
        .filter({ hasText: /회사 앞|Free-slot alert on|빈자리 알림 켜짐/ })
        .count(),
    ).toBe(2);

    await phone.context.setOffline(true);
    await tap('home');
    await see(/as of \d\d:\d\d|\d\d:\d\d 기준/);
    await shot('21-home-offline');
    phone.excuseErrors(/ERR_INTERNET_DISCONNECTED/);
  },
);

test('with no position, a small phone picks a region, pans the map and opens a marker', async () => {
  const phone = await journeys.openPhone({
    position: null,
    viewport: { width: 320, height: 568 },
  });
  const { page, shot } = phone;
  const { stations, tap, see } = driverOf(phone, 'en');
  await phone.doubleTap(page.getByTestId('skip-location'));
  await shot('30-region');
  await page.getByRole('button', { name: 'Busan' }).click();
  await page.getByTestId('skip-notifications').click();
  await tap('back');
  await stations.first().waitFor();
  await see('Busan');
  await shot('31-home-region');

  const map = await page.getByLabel('Map of nearby stations').boundingBox();
  await page.mouse.move(map.x + 10, map.y + 75);
  await page.mouse.down();
  await page.mouse.move(map.x + 110, map.y + 75, { steps: 5 });
  await page.waitForTimeout(200);
  await page.mouse.up();
  await shot('32-home-panned');
  await page.getByRole('button', { name: 'Search this area' }).click();
  await see('Map area');

  await page.getByRole('button', { name: /^\d+ stations Gasoline/ }).click();
  await shot('33-home-list');
  await stations.first().click();
  await see('Price per litre');
  await shot('34-fuel-detail');
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    320,
  );
});

test('a second tab says that the first must be closed, and then opens on the same data', async () => {
  const { page, context } = await journeys.openPhone({ vehicle: EV });
  const second = await context.newPage();
  await second.goto(page.url());
  await second.getByText('The preview is open in another tab.').waitFor();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  expect(await second.getByLabel(/^Vehicle: /).innerText()).toContain(
    EV.nickname,
  );
});

import { EV, FUEL_CAR, PHEV, setUpJourneys } from './support/journey.mjs';

const journeys = setUpJourneys();

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Does `act`, and gives the plan that it made the backend send. */
async function planAfter(page, act) {
  const [reply] = await Promise.all([
    page.waitForResponse('**/routes/plan'),
    act(),
  ]);
  return reply.json();
}

async function planToBusan(page, levelPct) {
  await page.getByLabel('Route Plan').click();
  await page.getByRole('button', { name: /^To:/ }).click();
  await page.getByPlaceholder('Place or address').fill('부산');
  await page.getByRole('button', { name: /^부산광역시/ }).click();
  await page.getByLabel('Level now').fill(String(levelPct));
  return planAfter(page, () => button(page, 'Find the cheapest stop').click());
}

/** Both options, the sentence and Start fit a 390 × 844 phone, with room for its status and home bars. */
async function expectAnswerInView(page, { options }) {
  const PHONE_BARS = 47 + 34;
  for (const { kind, costWon, stop } of options) {
    const text = await page.getByTestId(`option-${kind}`).innerText();
    expect(text).toContain(stop.name);
    expect(text).toContain(`₩${costWon.toLocaleString('en')}`);
    expect(text).toMatch(/Detour\s+\+[\d.]+ km\s+Added time\s+\+\d+ min/);
  }
  const sentence = await page.getByTestId('difference').boundingBox();
  const start = await page
    .getByRole('button', { name: /Start$/ })
    .boundingBox();
  expect(sentence.y + sentence.height + PHONE_BARS).toBeLessThan(start.y);
  expect(start.y + start.height).toBeLessThanOrEqual(844);
}

test('a fuel car compares two options, and picks another stop on the chart', async () => {
  const { page, shot } = await journeys.openPhone({ vehicle: FUEL_CAR });
  const plan = await planToBusan(page, 20);
  await expectAnswerInView(page, plan);
  const map = page.getByRole('group', {
    name: 'Map of the routes and their stops',
  });
  await map.getByText('© OpenStreetMap contributors').waitFor();
  await map.getByText('강릉시').waitFor();
  await shot('route-plan');

  await map.getByRole('button', { name: /^Highway-first stop/ }).click();
  expect(
    await page.getByTestId('option-highway').getAttribute('aria-checked'),
  ).toBe('true');
  await page.getByTestId('option-recommended').click();

  const chart = page.getByRole('img', { name: /^Chart of unit price/ });
  await chart.scrollIntoViewIfNeeded();
  await shot('route-plan-chart');
  const { x, y, width, height } = await chart
    .getByText('2', { exact: true })
    .last()
    .boundingBox();
  const picked = await planAfter(page, () =>
    page.mouse.click(x + width / 2, y + height / 2),
  );
  const [second] = plan.options[0].alternatives;
  expect(picked.options[0].stopStationId).toBe(second.stopStationId);
  await page
    .getByTestId('option-recommended')
    .getByText(second.stop.name)
    .waitFor();

  await page.getByRole('button', { name: /Start$/ }).click();
  await page.getByText('No navigation app found').waitFor();
});

test('a plug-in hybrid weighs fuel against charge, and can take either', async () => {
  const { page } = await journeys.openPhone({ vehicle: PHEV, scheme: 'dark' });
  const plan = await planToBusan(page, 20);
  await expectAnswerInView(page, plan);
  const { hybrid } = plan.options[0];
  expect(
    await page.getByTestId(`hybrid-${hybrid.better}`).innerText(),
  ).toContain('Better');

  await page.getByTestId('hybrid-charge').click();
  await page
    .getByTestId('option-recommended')
    .getByText(hybrid.charge.stop.name)
    .waitFor();
});

test('an EV is alerted when its charger fills, switches, and arrives after a reload', async () => {
  const { page, moveTo, shot } = await journeys.openPhone({ vehicle: EV });
  const plan = await planToBusan(page, 30);
  await expectAnswerInView(page, plan);
  await page.getByRole('button', { name: /Start$/ }).click();
  await button(page, 'Close').click();
  await page
    .getByText(/^\d+ of \d+ free$/)
    .last()
    .waitFor();

  const [option] = plan.options;
  const { options } = await planAfter(page, () =>
    journeys.control('fill-station', { stationId: option.stopStationId }),
  );
  const alternatives = page.getByTestId('replacement');
  await alternatives.first().waitFor();
  expect(await alternatives.count()).toBe(3);
  await shot('route-plan-watch');
  await alternatives.nth(1).click();
  await button(page, 'Close').click();

  const { stop } = options[0].cheapest[1];
  await page.reload();
  await page
    .getByRole('button', { name: `Guidance Watch: ${stop.name}` })
    .click();
  await button(page, 'Open navigation').waitFor();
  await moveTo(stop);
  await page.getByText('You have arrived').waitFor();
});

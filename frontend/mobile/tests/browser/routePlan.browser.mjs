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

const won = figure => `₩${figure.toLocaleString('en')}`;

const isChosen = async (page, kind) =>
  (await page.getByTestId(`option-${kind}`).getAttribute('aria-checked')) ===
  'true';

async function searchFor(page, name) {
  await page.getByPlaceholder('Place or address').fill(name);
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

/** Fills the form for noon on the 20th of a `month` of next year, since range and tolls go by the date. */
async function fillTripToBusan(page, levelPct, month = '05') {
  await page.getByLabel('Route Plan').click();
  await page.getByRole('button', { name: /^To:/ }).click();
  await searchFor(page, '부산광역시');
  await page.getByRole('button', { name: /^Departure and margins/ }).click();
  await page.getByRole('radio', { name: 'Later' }).click();
  await page
    .getByLabel('Departure time')
    .fill(`${new Date().getFullYear() + 1}-${month}-20T12:00`);
  await button(page, 'Done').click();
  await page.getByLabel('Level now').fill(String(levelPct));
}

const submit = page => planAfter(page, () => button(page, /^Find the/).click());

async function planToBusan(page, levelPct) {
  await fillTripToBusan(page, levelPct);
  return submit(page);
}

/** Every card and Start fit a 390 × 844 phone, with room for its status and home bars. */
async function expectAnswerInView(page, { options, sameOptions, suggested }) {
  const PHONE_BARS = 47 + 34;
  const shown = options.filter(
    ({ kind }) => !sameOptions || kind === suggested,
  );
  for (const {
    kind,
    tripWon,
    buyWon,
    stop,
    addedMin,
    waitMin,
    chargeMin = 0,
  } of shown) {
    const text = await page.getByTestId(`option-${kind}`).innerText();
    expect(text).toContain(stop.name);
    expect(text).toContain(won(tripWon));
    expect(text).toContain(won(buyWon));
    const [, hours = 0, minutes = 0] = text.match(
      /Detour\s+\+[\d.]+ km\s+Added time\s+\+(?:(\d+) h ?)?(?:(\d+) min)?\s+Est. cost\s+₩/,
    );
    expect(60 * hours + Number(minutes)).toBe(
      Math.round(addedMin + waitMin + chargeMin),
    );
  }
  const cards = page.getByTestId(/^(option|hybrid)-/);
  const lowest = await cards.last().boundingBox();
  const start = await page
    .getByRole('button', { name: /Start$/ })
    .boundingBox();
  expect(lowest.y + lowest.height + PHONE_BARS).toBeLessThan(start.y);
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
  await shot('route-plan');

  expect(await isChosen(page, 'highway')).toBe(true);
  await map.getByRole('button', { name: /^Recommended stop/ }).click();
  expect(await isChosen(page, 'recommended')).toBe(true);

  const chart = page.getByRole('img', { name: /^Chart of unit price/ });
  expect(await chart.count()).toBe(0);
  await button(page, /^Why this stop/).click();
  await chart.scrollIntoViewIfNeeded();
  await shot('route-plan-chart');
  const { x, y, width, height } = await chart
    .getByText('2', { exact: true })
    .last()
    .boundingBox();
  const picked = await planAfter(page, () =>
    page.mouse.click(x + width / 2, y + height / 2),
  );
  const [second] = plan.options[0].alternatives.toSorted(
    (a, b) => a.comparedWon - b.comparedWon,
  );
  expect(picked.options[0].stopStationId).toBe(second.stopStationId);
  await page
    .getByTestId('option-recommended')
    .getByText(second.stop.name)
    .waitFor();

  await page.getByRole('button', { name: /Start$/ }).click();
  await page.getByText('No navigation app found').waitFor();
});

test('the cheapest stop loses to the toll for leaving the expressway', async () => {
  const { page } = await journeys.openPhone({ vehicle: FUEL_CAR });
  const [inTown] = (await planToBusan(page, 20)).options;
  // Still the cheapest stop, but by less than the toll.
  await journeys.control('fuel-price', {
    stationId: inTown.stopStationId,
    fuelType: 'gasoline',
    won: inTown.unitPriceWon + 15,
  });
  await page.getByLabel('Back', { exact: true }).click();
  const plan = await submit(page);
  const [cheapest, restArea] = plan.options;
  expect(cheapest.stopStationId).toBe(inTown.stopStationId);
  expect(cheapest.costWon).toBeLessThan(restArea.costWon);

  await expectAnswerInView(page, plan);
  expect(await isChosen(page, 'highway')).toBe(true);
  expect(await page.getByTestId('difference').innerText()).toMatch(
    /^Counting the extra toll.*Highway-first is about ₩\d+ cheaper and \d+ min quicker/,
  );
  expect(await page.getByTestId('option-recommended').innerText()).toContain(
    `toll\u00a0+${won(cheapest.extraTollWon)}`,
  );

  await page.getByTestId('option-recommended').click();
  await expectAnswerInView(page, plan);
  await button(page, /^Why this stop/).click();
  await page.getByText(/^With the extra toll, costs ₩\d+ more than/).waitFor();
  await page.getByTestId('better-stop').click();
  await page
    .getByTestId('option-recommended')
    .getByText(restArea.stop.name)
    .waitFor();
});

test('a full EV gets every stop of a winter trip', async () => {
  const { page, shot } = await journeys.openPhone({
    vehicle: { ...EV, batteryKWh: 52 },
  });
  await fillTripToBusan(page, 100, '01');
  await page.getByText('Winter range 80%').waitFor();
  const plan = await submit(page);
  expect(plan).toMatchObject({ targetPct: null, rangePct: 80 });
  await expectAnswerInView(page, plan);

  const option = plan.options.find(({ kind }) => kind === plan.suggested);
  const stops = [option, ...option.furtherStops];
  expect(stops.length).toBeGreaterThan(1);
  expect(await page.getByTestId('start-summary').innerText()).toContain(
    `${won(option.tripWon)} whole\u00a0trip\n${stops.length}\u00a0stops`,
  );
  const visits = await page.getByTestId('visit').allInnerTexts();
  expect(visits).toHaveLength(stops.length);
  for (const [at, { stop, buyWon, backup }] of stops.entries()) {
    for (const fact of [stop.name, won(buyWon), backup.stop.name])
      expect(visits[at]).toContain(fact);
    await page.getByRole('button', { name: ` stop: ${stop.name}` }).waitFor();
  }
  await page
    .getByRole('heading', { name: 'The trip' })
    .evaluate(heading => heading.scrollIntoView());
  await shot('route-plan-timeline');
});

test('a plug-in hybrid weighs fuel against charge, and can take either', async () => {
  const { page } = await journeys.openPhone({ vehicle: PHEV, scheme: 'dark' });
  const plan = await planToBusan(page, 20);
  await expectAnswerInView(page, plan);
  await page.getByTestId('option-recommended').click();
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

test('vias are dragged into order, and a return trip shows them on the map and the timeline', async () => {
  const { page, shot } = await journeys.openPhone({ vehicle: EV });
  await fillTripToBusan(page, 70);
  for (const name of ['대구광역시', '대전광역시']) {
    await button(page, /Add a via$/).click();
    await searchFor(page, name);
  }
  const handles = page.getByTestId('drag-handle');
  await handles.nth(1).dragTo(handles.first());
  await button(page, 'Via A: 대전광역시').waitFor();
  await page.getByRole('switch', { name: 'Return trip' }).click();
  await shot('route-plan-form');

  const plan = await submit(page);
  await expectAnswerInView(page, plan);
  const names = ['대전광역시', '대구광역시', '부산광역시'];
  expect(await page.getByTestId('via').allInnerTexts()).toEqual(
    names.map(name => expect.stringContaining(name)),
  );
  const map = page.getByRole('group', { name: /^Map of the routes/ });
  for (const [at, name] of names.entries())
    expect(await button(map, name).innerText()).toBe('ABC'[at]);
});

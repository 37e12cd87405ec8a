import polyline from '@googlemaps/polyline-codec';
import { EV, setUpJourneys } from './support/journey.mjs';

const journeys = setUpJourneys();

const DEPARTURE = new Date('2026-01-20T09:00:00+09:00');
const SMALL_EV = { ...EV, batteryKWh: 40, kmPerKWh: 5 };

const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) => page.getByText(text).last().waitFor();

/** Puts the phone, and every plan that it asks for, on a January morning. */
async function setDate(page) {
  await page.clock.setSystemTime(DEPARTURE);
  await page.route('**/routes/plan', route =>
    route.continue({
      postData: { ...route.request().postDataJSON(), departAt: DEPARTURE },
    }),
  );
  await page.reload();
}

/** Does `act`, and gives the plan that it made the backend send. */
async function planAfter(page, act) {
  const [reply] = await Promise.all([
    page.waitForResponse('**/routes/plan'),
    act(),
  ]);
  return reply.json();
}

/** The browser has no navigation app, so each hand-off ends in a dialog that names the first stop. */
async function expectHandOff(page, { name }) {
  await button(page, 'Close').waitFor();
  await shown(page, name);
  await button(page, 'Close').click();
}

/** A point of an option's route about halfway to its stop, on a trip that runs south. */
function halfwayTo({ path, stop }) {
  const points = polyline.decode(path).map(([lat, lng]) => ({ lat, lng }));
  return points.find(({ lat }) => lat < (points[0].lat + stop.lat) / 2);
}

async function levelShown(page, pattern) {
  const text = await page.getByText(pattern).innerText();
  return Number(text.match(/(\d+)%/)[1]);
}

test('a winter trip of three stops is followed to its end, with one switch', async () => {
  const { page, moveTo, shot } = await journeys.openPhone({
    vehicle: SMALL_EV,
  });
  await setDate(page);
  await page.getByLabel('Route Plan').click();
  await page.getByRole('button', { name: /^To:/ }).click();
  await page.getByPlaceholder('Place or address').fill('부산');
  await page.getByRole('button', { name: /^부산광역시/ }).click();
  await page.getByLabel('Level now').fill('60');
  const plan = await planAfter(page, () =>
    button(page, 'Find the cheapest stop').click(),
  );
  const optionIn = ({ options }) =>
    options.find(({ kind }) => kind === plan.suggested);
  let option = optionIn(plan);
  expect([plan.rangePct, option.stopCount]).toEqual([80, 3]);
  await page.getByTestId(`option-${option.kind}`).click();
  await page.getByRole('button', { name: /Start$/ }).click();

  let stops;

  async function chargeAt(number) {
    const [{ stop, arriveLevelPct, leaveLevelPct }, next] = stops;
    await shown(page, `Stop ${number} of 3`);
    await moveTo(stop);
    await shown(page, `You have arrived · Stop ${number} of 3`);
    const arrivedPct = await levelShown(page, /^Arrived with about/);
    expect(Math.abs(arrivedPct - arriveLevelPct)).toBeLessThan(2);
    expect(await page.getByLabel('Battery when you leave').inputValue()).toBe(
      String(Math.ceil(leaveLevelPct)),
    );
    await shot(`winter-arrived-${number}`);
    if (next)
      await journeys.control('free-station', { stationId: next.stopStationId });
    const onward = await planAfter(page, () =>
      button(page, 'Continue trip').click(),
    );
    option = optionIn(onward);
    expect(onward.rangePct).toBe(80);
    await expectHandOff(page, next?.stop ?? { name: '부산광역시' });
    stops = stops.slice(1);
  }

  await expectHandOff(page, option.stop);
  await shown(page, '80% of normal efficiency');
  await shot('winter-watching');

  // Halfway to the first stop, it fills.
  await moveTo(halfwayTo(option));
  await page.getByText('Battery about 60%').waitFor({ state: 'detached' });
  const fullId = option.stopStationId;
  await journeys.control('fill-station', { stationId: fullId });
  await shown(page, 'None free');
  await page.getByTestId('replacement').first().waitFor();
  await shot('winter-full');
  option = optionIn(
    await planAfter(page, () =>
      page.getByTestId('replacement').first().click(),
    ),
  );
  stops = [option, ...option.furtherStops];
  expect(option.stopStationId).not.toBe(fullId);
  await expectHandOff(page, option.stop);
  expect(await page.getByTestId('step').count()).toBe(4);

  await page.reload();
  await page
    .getByRole('button', { name: `Guidance Watch: ${option.stop.name}` })
    .click();
  for (const number of [1, 2, 3]) await chargeAt(number);
  await shown(page, 'No more stops');
  await button(page, 'Open navigation').click();
  await expectHandOff(page, { name: '부산광역시' });
  expect(option.destinationLevelPct).toBeGreaterThanOrEqual(9.5);
});

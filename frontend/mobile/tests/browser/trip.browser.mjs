import polyline from '@googlemaps/polyline-codec';
import { SEOUL } from '../support/samples.mjs';
import { EV, setUpJourneys } from './support/journey.mjs';

const journeys = setUpJourneys();

const DEPARTURE = new Date('2026-01-20T09:00:00+09:00');
const NEXT_DAY = new Date('2026-01-21T11:00:00+09:00');
const SMALL_EV = { ...EV, batteryKWh: 40, kmPerKWh: 5 };

const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) => page.getByText(text).last().waitFor();
const leavingField = page => page.getByLabel('Battery when you leave');

/** Puts the phone, and every plan that it asks for, at `departAt`, and restarts the app. */
async function restartAt(page, departAt) {
  await page.clock.setSystemTime(departAt);
  await page.route('**/routes/plan', route =>
    route.continue({
      postData: { ...route.request().postDataJSON(), departAt },
    }),
  );
  await page.reload();
}

async function openForm(page, { query, name, level }) {
  await restartAt(page, DEPARTURE);
  await page.getByLabel('Route Plan').click();
  await page.getByRole('button', { name: /^To:/ }).click();
  await page.getByPlaceholder('Place or address').fill(query);
  await page.getByRole('button', { name }).first().click();
  await page.getByLabel('Level now').fill(String(level));
}

/** Does `act`, and gives the option of `kind`, or the suggested one, in the plan that the backend then sent. */
async function optionAfter(page, act, kind) {
  const [reply] = await Promise.all([
    page.waitForResponse('**/routes/plan'),
    act(),
  ]);
  const { options, suggested } = await reply.json();
  return options.find(option => option.kind === (kind ?? suggested));
}

const submit = page =>
  optionAfter(page, () => button(page, /^Find the /).click());

/** The browser has no navigation app, so each hand-off ends in a dialog that names the next place. */
async function expectHandOff(page, { name }) {
  await page.getByTestId('place-to-enter').getByText(name).first().waitFor();
  await button(page, 'Close').click();
}

async function levelShown(page, pattern) {
  const text = await page.getByText(pattern).innerText();
  return Number(text.match(/(\d+)%/)[1]);
}

/** Drives to an option's first stop, charges as told, and gives the option that the trip goes on with. */
async function chargeAndGoOn({ page, moveTo, shot }, option) {
  const { stop, arriveLevelPct, leaveLevelPct, furtherStops } = option;
  await moveTo(stop);
  await shown(page, /^You have arrived/);
  const arrivedPct = await levelShown(page, /on arrival$/);
  expect(Math.abs(arrivedPct - arriveLevelPct)).toBeLessThan(2);
  expect(await leavingField(page).inputValue()).toBe(
    String(Math.ceil(leaveLevelPct)),
  );
  await shot('trip-charging');
  for (const { stopStationId } of furtherStops)
    await journeys.control('free-station', { stationId: stopStationId });
  return optionAfter(
    page,
    () => button(page, 'Continue trip').click(),
    option.kind,
  );
}

test('a winter trip of several stops is followed to its end, with one switch', async () => {
  const phone = await journeys.openPhone({ vehicle: SMALL_EV });
  const { page, moveTo, shot, doubleTap } = phone;
  const busan = { name: '부산광역시', lat: 35.1798, lng: 129.075 };
  await openForm(page, { query: '부산', name: /^부산광역시/, level: 60 });
  let option = await submit(page);
  expect(option.stopCount).toBeGreaterThan(1);
  await doubleTap(page.getByRole('button', { name: /Start$/ }));
  await expectHandOff(page, option.stop);
  await shown(page, '80% of normal efficiency');
  await shot('trip-watching');

  // Halfway to the first stop, it fills.
  const points = polyline.decode(option.path);
  const [lat, lng] = points.find(
    ([south]) => south < (SEOUL.lat + option.stop.lat) / 2,
  );
  await moveTo({ lat, lng });
  await page.getByText('Battery about 60%').waitFor({ state: 'detached' });
  const fullId = option.stopStationId;
  await journeys.control('fill-station', { stationId: fullId });
  await page.getByTestId('replacement').first().waitFor();
  await shot('trip-full');
  option = await optionAfter(
    page,
    () => doubleTap(button(page, /^Switch · /)),
    option.kind,
  );
  expect(option.stopStationId).not.toBe(fullId);
  await expectHandOff(page, option.stop);
  expect(await page.getByTestId('step').count()).toBe(option.stopCount + 1);

  await page.reload();
  await button(page, /^Guidance Watch: /).click();
  while (option.stop) {
    option = await chargeAndGoOn(phone, option);
    await expectHandOff(page, option.stop ?? busan);
  }
  await shown(page, 'No more stops');
  expect(await levelShown(page, /^Arrive with about/)).toBeGreaterThanOrEqual(
    10,
  );
  await moveTo(busan);
  await shown(page, 'That was the whole trip.');
});

test('a weekend in Gangneung waits through the night, and goes home from the level entered', async () => {
  const phone = await journeys.openPhone({ vehicle: EV });
  const { page, moveTo, shot } = phone;
  await openForm(page, { query: '강릉', name: /^강릉시/, level: 80 });
  await page.getByRole('switch', { name: 'Return trip' }).click();
  await button(page, /^Stay at 강릉/).click();
  await page.getByRole('radio', { name: '1 night' }).click();
  await button(page, 'Done').click();
  let option = await submit(page);
  const [gangneung] = option.via;
  expect(gangneung.stayMin).toBeGreaterThan(8 * 60);
  await page.getByRole('button', { name: /Start$/ }).click();

  while (option.stop && option.section === 0) {
    await expectHandOff(page, option.stop);
    option = await chargeAndGoOn(phone, option);
  }
  await expectHandOff(page, gangneung);
  await shot('weekend-out');
  await moveTo(gangneung);
  await shown(page, 'Your stay');
  const arrivedPct = await levelShown(page, /on arrival$/);
  expect(Math.abs(arrivedPct - option.via[0].arriveLevelPct)).toBeLessThan(3);

  await restartAt(page, NEXT_DAY);
  await button(page, /^Guidance Watch: 강릉/).click();
  expect(await leavingField(page).inputValue()).toBe('');
  await shot('weekend-staying');
  // The pension turned out to have a socket.
  const leftPct = arrivedPct + 15;
  await leavingField(page).fill(String(leftPct));
  option = await optionAfter(
    page,
    () => button(page, 'Continue trip').click(),
    option.kind,
  );
  expect([option.levels[0].pct, option.via]).toEqual([leftPct, []]);
  const [accept, close] = ['Go this way', 'Close'].map(name =>
    button(page, name),
  );
  await accept.or(close).waitFor();
  if (await accept.isVisible()) await accept.click();

  while (option.stop) {
    await expectHandOff(page, option.stop);
    option = await chargeAndGoOn(phone, option);
  }
  await expectHandOff(page, { name: 'Start point' });
  await moveTo(SEOUL);
  await shown(page, 'That was the whole trip.');
});

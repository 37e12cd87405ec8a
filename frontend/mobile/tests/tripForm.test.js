import { screen, within } from '@testing-library/react-native';
import { formatPct } from '@/services/planning/wording';
import { fill, press } from './support/gestures';
import { EV, setUpApp } from './support/harness';
import {
  BUSAN,
  choosePlace,
  fillTrip,
  leaveInMay,
  openRoutePlan,
  resultOf,
  searchFor,
  submitTrip,
  suggestedIn,
  untilPlanned,
} from './support/planning';

const app = setUpApp();

const GANGNEUNG = '강릉시';
const SUWON = '수원시';

const namesIn = ({ via = [], destination }) =>
  [...via, destination].map(({ name }) => name);

async function addVia(name) {
  await press('Add a via');
  await searchFor(name);
}

test('a return trip with a via and a night is planned, shown, and planned again after a restart in one tap', async () => {
  await app.launch({ vehicles: [EV] });
  leaveInMay(app);
  await fillTrip({ to: SUWON, level: 60 });
  await addVia(GANGNEUNG);
  await addVia(BUSAN);
  await press(`Remove ${BUSAN} from the trip`);
  await press(`Stay at ${GANGNEUNG}`);
  await press('1 night');
  await press('I can charge here');
  await press('100%');
  await press('Go later');
  await press('Return trip');
  const { via } = suggestedIn(await submitTrip(app));

  const { request } = resultOf(app);
  expect(namesIn(request)).toEqual([SUWON, GANGNEUNG, 'Start point']);
  expect(request.destination.lat).toBe(request.origin.lat);
  expect(screen.getByText(`${GANGNEUNG} and back`)).toBeVisible();
  const night = within(screen.getAllByTestId('via')[1]);
  expect(
    night.getByText(`Battery ${formatPct(via[1].arriveLevelPct)} → 100%`),
  ).toBeVisible();
  expect(night.getByText(/^Stay 1 night · Leave May 21/)).toBeVisible();
  expect(night.getByText(/not in the trip’s cost/)).toBeVisible();

  await app.relaunch();
  await openRoutePlan();
  await press(`Plan again: ${SUWON} → ${GANGNEUNG} and back`);
  await screen.findByText('Planned on 60%, your level last time.');
  expect(resultOf(app).request).toMatchObject({
    via: request.via,
    levelPct: 60,
    targetPct: 80,
  });
  await press('Change');
  expect(await screen.findByLabelText('Level now')).toHaveDisplayValue('60');
  expect(screen.getByRole('switch', { name: 'Return trip' })).toBeChecked();
});

test('a saved home, the usual speed and Avoid tolls outlive a restart, and a change that fails leaves the form as it was', async () => {
  await app.launch();
  await openRoutePlan();
  await press('Save your home');
  await searchFor(SUWON);
  await press('Avoid tolls');
  await press(/^Departure and margins/);
  await press('120');
  await app.relaunch();

  await openRoutePlan();
  await press('Go home');
  await fill({ 'Level now': '20' });
  const plan = await submitTrip(app);
  expect(plan).toMatchObject({
    destination: { name: SUWON },
    avoidTolls: true,
    cruiseKmh: 120,
  });

  await app.control('fail', { path: '/routes/plan', status: 429, times: 1 });
  await press('Quickest');
  await screen.findByText(/^The plan was not changed/);
  await press('Avoid tolls');
  await untilPlanned(app);
  await press('Back');
  expect(await screen.findByRole('radio', { name: 'Balanced' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Avoid tolls' })).not.toBeChecked();

  await press(/^To:/);
  await press('Change your home');
  await press(`Remove ${SUWON}`);
  expect(await screen.findByLabelText('Save your home')).toBeOnTheScreen();
});

test('an island is named as a via and as a destination, a typed target under the level is an error, and the ends can be swapped', async () => {
  await app.launch();
  await fillTrip({ level: 60, target: 50 });
  await addVia('서귀포시');
  await choosePlace('From', SUWON);
  await press('Swap the start and the destination');
  await press('Find the cheapest stop');
  await screen.findByText('Must be above the current level and at most 100');
  await press('Plan only what the trip needs');

  await screen.findByText(/^(No road leads to 서귀포시|서귀포시 is too far)/);
  const { request } = resultOf(app);
  expect([request.origin.name, ...namesIn(request)]).toEqual([
    BUSAN,
    '서귀포시',
    SUWON,
  ]);
  expect(request.targetPct).toBeUndefined();

  await press('Change the trip');
  await press(`Remove ${SUWON} from the trip`);
  await submitTrip(app);
  expect(
    await screen.findByText('No road joins the start and the destination'),
  ).toBeVisible();
});

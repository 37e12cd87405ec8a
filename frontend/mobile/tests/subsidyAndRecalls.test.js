import { screen } from '@testing-library/react-native';
import { vehicleDeleted } from '@/store/slices/vehiclesSlice';
import { formatWon } from '@/utils/format';
import {
  openFromMore,
  SEOUL_REGION,
  untilHistoryHas,
  untilBackendKnows,
} from './support/alerting';
import { tray } from './support/fakes/notifee';
import { fill, press } from './support/gestures';
import { EV, FUEL_CAR, setUpApp } from './support/harness';

const app = setUpApp();

const MODEL = '달토끼 EV 롱레인지';
const LISTED_EV = { ...EV, modelName: MODEL, modelCode: MODEL };

const regionRows = () =>
  screen
    .getAllByRole('button', { name: /left/ })
    .map(row => row.props.accessibilityLabel);

test('a model’s subsidy is national plus local, and the 161 regions can be ranked and searched', async () => {
  const { regions, amounts } = await app.get('/subsidies', {
    modelCode: MODEL,
  });
  const inSeoul = amounts.find(
    ({ regionCode }) => regionCode === SEOUL_REGION.regionCode,
  );
  await app.launch();
  await openFromMore('Subsidy');
  await screen.findByText('Compare 161 regions');

  await press(/^서울특별시/);
  await press(/^Choose a model/);
  await fill({ 'Search models': '롱 달토끼ev' });
  await press(new RegExp(`^${MODEL}`));
  await screen.findByText('= Total');
  for (const won of [
    inSeoul.nationalWon,
    inSeoul.localWon,
    inSeoul.nationalWon + inSeoul.localWon,
  ])
    expect(screen.getAllByText(formatWon(won))).not.toEqual([]);

  await press('Highest total');
  expect(regionRows()[0]).toContain(
    formatWon(Math.max(...amounts.map(({ totalWon }) => totalWon))),
  );
  await press('Most left');
  expect(regionRows()[0]).toContain(
    `${Math.max(...regions.map(({ remaining }) => remaining)).toLocaleString('en')} left`,
  );

  await fill({ 'Search regions': '부산' });
  await press(/^부산광역시/);
  await screen.findByRole('button', { name: 'Make this my region' });

  app.setAirplaneMode(true);
  await app.relaunch();
  await openFromMore('Subsidy');
  expect(
    await screen.findByRole('heading', { name: '서울특별시' }),
  ).toBeOnTheScreen();
  expect(await screen.findByText('= Total')).toBeOnTheScreen();
  expect(screen.getByText(/Offline · as of/)).toBeOnTheScreen();
});

test('each vehicle has its own recalls and records, and an unmatched name says so', async () => {
  const { recalls } = await app.get('/recalls', { modelCode: MODEL });
  const [{ title, defect, periods }] = recalls;
  const twin = { ...LISTED_EV, id: 'twin', nickname: 'Twin' };
  await app.launch({ vehicles: [FUEL_CAR, twin, LISTED_EV] });
  await openFromMore('Recalls');

  await press(`${title}: Unchecked`);
  for (const text of [
    defect,
    periods[0].productionFrom,
    periods[0].productionTo,
    /repairs are free/,
  ])
    expect(screen.getAllByText(text)).not.toEqual([]);
  await press('Twin');
  await screen.findByRole('button', { name: `${title}: Unchecked` });

  await press('Family car');
  await screen.findByText('“Sonata” is not in the recall list');
  expect(screen.getByText(/could not be checked/)).toBeOnTheScreen();

  const records = () => app.store.getState().recallRecords.byVehicle;
  expect(records()).toEqual({
    [LISTED_EV.id]: { [recalls[0].id]: 'affected' },
  });
  app.store.dispatch(vehicleDeleted(LISTED_EV.id));
  await app.relaunch();
  expect(records()).toEqual({});
});

test('a recall’s alert opens the vehicle that it names, though another is active', async () => {
  await app.launch({ vehicles: [LISTED_EV, FUEL_CAR] });
  await untilBackendKnows(app);
  await app.control('recall', { modelName: MODEL });
  await untilHistoryHas(app, 1);

  tray.tap(tray.shown[0]);
  expect(await screen.findByText(/^From your alert/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: LISTED_EV.nickname })).toBeChecked();
});

test('recalls that fail to load never read as none', async () => {
  await app.launch({ vehicles: [LISTED_EV] });
  await app.control('fail', { path: '/recalls', status: 400 });
  await openFromMore('Recalls');
  await press('Try again');
  expect(
    await screen.findAllByRole('button', { name: /: Unchecked$/ }),
  ).toHaveLength(2);
});

test('an inbox item can be removed for good, and a coupon opens offline', async () => {
  await app.launch();
  await openFromMore('Inbox');
  await press(/Notice · Received \w+ \d+, \d{4}$/);
  await press('Remove from inbox');
  await press('Delete');

  app.setAirplaneMode(true);
  await app.relaunch();
  await openFromMore('Inbox');
  await screen.findByText(/^Event · Received/);
  expect(screen.queryByText(/^Notice · Received/)).toBeNull();
  await press(/Coupon · Received/);
  expect(
    await screen.findByLabelText('Barcode 990012345678'),
  ).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { carOf } from '@/services/announcements';
import { cacheReply } from '@/services/replyCache';
import { recallMarked } from '@/store/slices/recallRecordsSlice';
import { vehicleDeleted, vehicleSaved } from '@/store/slices/vehiclesSlice';
import { formatWon } from '@/utils/format';
import {
  openFromMore,
  SEOUL_REGION,
  shownTitles,
  untilHistoryHas,
  untilBackendKnows,
} from './support/alerting';
import { tray } from './support/fakes/notifee';
import { expectGone, fill, press } from './support/gestures';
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
  // Only the backend's search knows that "electric" is 전기.
  await fill({ 'Search models': '해태 electric' });
  await expectGone(MODEL);
  await screen.findByText('해태 SUV 전기');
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

test('a recall for other years or powertrains is folded away and does not alert', async () => {
  const kona = { ...FUEL_CAR, modelName: '코나', year: LISTED_EV.year };
  const oldKona = { ...kona, id: 'old', nickname: 'Old', year: 2012 };
  await app.launch({ vehicles: [oldKona, kona] });
  await untilBackendKnows(app);
  const battery = await app.control('recall', {
    modelName: '코나 전기차',
    title: 'Battery',
  });
  const brakes = await app.control('recall', {
    modelName: '코나(OS)',
    title: 'Brakes',
  });
  await untilHistoryHas(app, 1);
  expect(shownTitles()).toEqual(['Recall for Family car (코나)']);

  await openFromMore('Recalls');
  await screen.findByText(brakes.title);
  expect(screen.queryByText(battery.title)).toBeNull();
  await press('Other years and powertrains (1)');
  await press(`${battery.title}: Mark as not affected`);
  await screen.findByRole('button', { name: `${battery.title}: Not affected` });

  await press('Old');
  await screen.findByText('No listed recall is for this year and powertrain.');
  expect(screen.getByText('Other years and powertrains (2)')).toBeOnTheScreen();
});

test('a repair does not pass to another model, and comes back if the model was only respelled', async () => {
  const { recalls } = await app.get('/recalls', { modelCode: MODEL });
  const { title } = recalls.at(-1);
  await app.launch({ vehicles: [LISTED_EV] });
  await openFromMore('Recalls');
  await press(`${title}: Unchecked`);
  await press(`${title}: Affected`);
  app.store.dispatch(vehicleSaved({ ...LISTED_EV, nickname: 'Renamed' }));
  await screen.findByRole('button', { name: `${title}: Repaired` });

  app.store.dispatch(vehicleSaved({ ...EV, modelName: '해태 SUV 전기' }));
  await screen.findByRole('button', { name: `${title}: Unchecked` });
  await app.relaunch();
  await openFromMore('Recalls');
  await screen.findByText(new RegExp(`while this vehicle was “${MODEL}”`));
  await press('Restore');
  expect(
    await screen.findByRole('button', { name: `${title}: Repaired` }),
  ).toBeOnTheScreen();
});

test('a repair outlives marks made under another model', async () => {
  const { title } = (
    await app.get('/recalls', { modelCode: MODEL })
  ).recalls.at(-1);
  await app.launch({ vehicles: [LISTED_EV] });
  await openFromMore('Recalls');
  await press(`${title}: Unchecked`);
  await press(`${title}: Affected`);
  app.store.dispatch(vehicleSaved({ ...EV, modelName: '해태 SUV 전기' }));
  await press(`${title}: Unchecked`);
  app.store.dispatch(vehicleSaved(LISTED_EV));
  await screen.findByRole('button', { name: `${title}: Repaired` });
  await press('Restore');
  await expectGone('Restore');
  expect(
    screen.getByRole('button', { name: `${title}: Repaired` }),
  ).toBeOnTheScreen();
});

test('an alert names and opens only its own car, and its recall still opens once that car is edited or gone', async () => {
  const hybrid = {
    ...FUEL_CAR,
    modelName: '니로',
    powertrain: 'HEV',
    year: EV.year,
  };
  const electric = { ...EV, modelName: '니로' };
  await app.launch({ vehicles: [hybrid, electric] });
  await untilBackendKnows(app);
  const { title } = await app.control('recall', { modelName: '니로 EV' });
  await untilHistoryHas(app, 1);
  expect(shownTitles()).toEqual(['Recall for Commuter (니로)']);
  const [notification] = tray.shown;
  tray.tap(notification);
  expect(await screen.findByRole('radio', { name: EV.nickname })).toBeChecked();

  for (const change of [
    vehicleSaved({ ...electric, year: 2019 }),
    vehicleDeleted(EV.id),
  ]) {
    await press('Back');
    app.store.dispatch(change);
    await openFromMore('Notification Center');
    await press(/Recall for 니로/);
    await screen.findByText(/has been edited or deleted/);
    await screen.findByText(title);
    expect(screen.queryByText('Unchecked')).toBeNull();
    await press('My vehicles');
    await screen.findByText(`니로 · ${hybrid.year}`);
    await press('Back');
  }
});

test('an alert whose recall the list lacks says so', async () => {
  await app.launch({ vehicles: [LISTED_EV] });
  tray.tap({
    id: '9',
    data: { id: '9', type: 'recall', targetId: 'withdrawn' },
  });
  expect(await screen.findByText(/is not in this list/)).toBeOnTheScreen();
});

test('a recall published while a guest’s session had ended alerts the next one', async () => {
  await app.launch({ vehicles: [LISTED_EV] });
  await untilBackendKnows(app);
  await app.close();
  await app.control('revoke-sessions');
  await app.control('recall', { modelName: MODEL });
  await app.open();
  await press('Continue as a guest');
  await untilHistoryHas(app, 1);
  expect(shownTitles()).toEqual([`Recall for Commuter (${MODEL})`]);
});

test('a status recorded for a recall that was listed twice stays with the one that is left', async () => {
  const [recall] = (await app.get('/recalls', { modelCode: MODEL })).recalls;
  await app.launch({ vehicles: [LISTED_EV] });
  app.setAirplaneMode(true);
  app.store.dispatch(
    recallMarked({
      vehicleId: LISTED_EV.id,
      recallId: 'twin',
      status: 'repaired',
    }),
  );
  await app.store.dispatch((_dispatch, _getState, { db }) =>
    cacheReply(db, `recalls(${JSON.stringify(carOf(LISTED_EV))})`, {
      recalls: [{ ...recall, formerIds: ['twin'] }],
    }),
  );
  await openFromMore('Recalls');
  expect(
    await screen.findByRole('button', { name: `${recall.title}: Repaired` }),
  ).toBeOnTheScreen();
});

test('a model picked from the list that has no recalls is told so', async () => {
  const name = '도토리 EV';
  await app.launch({ vehicles: [{ ...EV, modelName: name, modelCode: name }] });
  await openFromMore('Recalls');
  await screen.findByText('No recall is listed for this model');
  expect(screen.queryByText(/Pick the model/)).toBeNull();
});

test('a region with an allocation but no units left can be followed, and alerts when it gets more', async () => {
  const allocate = remaining =>
    app.control('subsidy', {
      regionCode: SEOUL_REGION.regionCode,
      status: 'reallocated',
      remaining,
    });
  await allocate(0);
  await app.launch();
  await openFromMore('Subsidy');
  await press(/^서울특별시/);
  await press('Notify on reopen');
  await untilBackendKnows(app);

  await app.control('fail', { path: '/subscriptions', status: 400 });
  app.store.dispatch(vehicleSaved(EV));
  await waitFor(() =>
    expect(screen.getAllByText(/could not be set up/)).toHaveLength(2),
  );
  await press('Try again');
  await expectGone('Try again');

  await allocate(300);
  await untilHistoryHas(app, 1);
  expect(tray.shown).toMatchObject([
    { body: 'Additional allocation · 300 left' },
  ]);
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

import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  fetchInBackground,
  openFromMore,
  SEOUL_REGION,
  setGasoline,
  shownTitles,
  untilBackendKnows,
  untilHistoryHas,
} from '../support/alerting';
import { display, USUAL_BRIGHTNESS } from '../support/fakes/brightness';
import { tray } from '../support/fakes/notifee';
import { fill, openStation, press } from '../support/gestures';
import { EV, phone, SEOUL, setUpApp } from '../support/harness';

const app = setUpApp();

async function setTargetOf1600() {
  const { stations } = await app.get('/stations/fuel', {
    ...SEOUL,
    radius: 3,
    fuelType: 'gasoline',
  });
  const station = stations.find(({ prices }) => prices.gasoline);
  // Cheap enough to lead Home's list.
  await setGasoline(app, station.id, 1610);
  await app.launch();
  await openStation(station.id);
  await press(/^Target-price alert/);
  await fill({ 'Target price (₩ per litre)': '1,600' });
  await press('Save');
  await screen.findByText('Gasoline at ₩1,600 or less');
  await untilBackendKnows(app);
  return station;
}

async function watchClosedRegion() {
  await app.control('subsidy', { ...SEOUL_REGION, status: 'closed' });
  await app.launch({ vehicles: [EV] });
  await openFromMore('Subsidy');
  await press(/^서울특별시 · Closed/);
  await press('Notify on reopen');
  await untilBackendKnows(app);
}

const reallocate = () =>
  app.control('subsidy', {
    ...SEOUL_REGION,
    status: 'reallocated',
    remaining: 1200,
  });

const REOPENED = {
  title: 'EV subsidy reopened in 서울특별시',
  body: 'Additional allocation · 1,200 left',
};

async function markRepairedAndRestart(title) {
  for (const status of ['Unchecked', 'Affected'])
    await press(`${title}: ${status}`);
  await screen.findByRole('button', { name: `${title}: Repaired` });
  await app.relaunch();
  await openFromMore('Recalls');
  return screen.findByRole('button', { name: `${title}: Repaired` });
}

test('check 7: a drop to the target price alerts once, and a further drop does not', async () => {
  const { id, name } = await setTargetOf1600();

  await setGasoline(app, id, 1590);
  await untilHistoryHas(app, 1);
  expect(tray.shown).toMatchObject([
    {
      title: `Target price reached at ${name}`,
      body: 'Gasoline ₩1,590 ▼₩20 · Your target is ₩1,600',
    },
  ]);

  await setGasoline(app, id, 1580);
  await untilHistoryHas(app, 2);
  expect(tray.shown).toHaveLength(1);
});

test('check 7: the same while the app is closed', async () => {
  const { id, name } = await setTargetOf1600();
  await app.close();

  await setGasoline(app, id, 1590);
  await fetchInBackground(app);
  expect(shownTitles()).toEqual([`Target price reached at ${name}`]);

  await setGasoline(app, id, 1580);
  await fetchInBackground(app);
  await app.open();
  await untilHistoryHas(app, 2);
  expect(tray.shown).toHaveLength(1);
});

test('check 9: a closed region with notify on alerts when it is reallocated', async () => {
  await watchClosedRegion();

  await reallocate();
  await untilHistoryHas(app, 1);
  expect(tray.shown).toMatchObject([REOPENED]);
  expect(
    await screen.findByRole('button', {
      name: /^서울특별시 · Additional allocation/,
    }),
  ).toBeOnTheScreen();
});

test('check 9: the same while the app is closed, and a tap starts the app on that region', async () => {
  await watchClosedRegion();
  await app.close();

  await reallocate();
  await fetchInBackground(app);
  expect(tray.shown).toMatchObject([REOPENED]);

  tray.tap(tray.shown[0]);
  await app.open();
  expect(
    await screen.findByRole('heading', { name: '서울특별시' }),
  ).toBeOnTheScreen();
});

test('check 10: a recall for a registered model alerts, and Repaired outlasts a restart', async () => {
  await app.launch({ vehicles: [EV] });
  await untilBackendKnows(app);

  await app.control('recall', { modelName: '아이오닉6 (CE)' });
  const { title } = await app.control('recall', {
    modelName: '아이오닉5 (NE)',
    title: '충전 제어 오류',
  });
  await untilHistoryHas(app, 1);
  expect(tray.shown).toMatchObject([
    {
      title: 'Recall for Commuter (Ioniq 5)',
      body: `${title} · Recall repairs are free.`,
    },
  ]);

  tray.tap(tray.shown[0]);
  expect(await markRepairedAndRestart(title)).toBeOnTheScreen();
});

test('check 10: the same while the app is closed', async () => {
  await app.launch({ vehicles: [EV] });
  await untilBackendKnows(app);
  await app.close();

  const { title } = await app.control('recall', {
    modelName: '아이오닉5 (NE)',
  });
  await fetchInBackground(app);
  expect(shownTitles()).toEqual(['Recall for Commuter (Ioniq 5)']);

  tray.tap(tray.shown[0]);
  await app.open();
  expect(await markRepairedAndRestart(title)).toBeOnTheScreen();
  expect(tray.shown).toHaveLength(1);
});

test('check 11: a coupon raises the brightness, and going back or leaving the app restores it', async () => {
  const expectBrightness = level =>
    waitFor(() => expect(display.brightness).toBe(level));
  await app.launch();
  await openFromMore('Inbox');

  await press(/Coupon · Received/);
  await screen.findByLabelText('Barcode 990012345678');
  await expectBrightness(1);

  phone.setAppState('background');
  await expectBrightness(USUAL_BRIGHTNESS);
  phone.setAppState('active');
  await expectBrightness(1);

  await press('Back');
  await expectBrightness(USUAL_BRIGHTNESS);
});

test('check 12: a popup dismissed with “Don’t show again” stays away after a relaunch', async () => {
  await app.control('inbox', {
    kind: 'notice',
    title: 'Older',
    body: 'Maintenance tonight',
    popup: true,
  });
  await app.control('inbox', {
    kind: 'event',
    title: 'Newer',
    body: 'Double points',
    popup: true,
  });
  await app.launch();

  await screen.findByText('Double points');
  // The second tap of a double tap lands on the next popup.
  for (const timeStamp of [1000, 1150])
    await fireEventAsync.press(screen.getByText('Don’t show again'), {
      timeStamp,
    });
  await screen.findByText('Maintenance tonight');
  await press('Close');
  expect(screen.queryByText('Maintenance tonight')).toBeNull();

  // The newer one would come first. The one that was only closed comes back.
  await app.relaunch();
  await screen.findByText('Maintenance tonight');
  expect(screen.queryByText('Double points')).toBeNull();
});

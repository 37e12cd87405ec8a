import { screen } from '@testing-library/react-native';
import { expectGone, fill, openStation, press } from '../support/gestures';
import { setUpApp } from '../support/harness';
import { fuelStationsByPrice } from '../support/nearby';

const app = setUpApp();

test('check 1: after a fresh install and adding an EV, Home shows chargers and the vehicle is in the switcher', async () => {
  await app.launch({ fresh: true });
  await press('Allow location');
  await press('Not now');
  await press('Electric');
  await fill({
    Nickname: 'Moon rabbit',
    Model: 'Ioniq 5',
    Year: '2024',
    'Battery (kWh)': '77',
    'Efficiency (km/kWh)': '5',
  });
  await press('Save');

  expect(await screen.findByText(/^\d+ charging stations/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Chargers' })).toBeChecked();
  expect(screen.getAllByTestId(/^station-SC/).length).toBeGreaterThan(0);
  expect(screen.queryAllByTestId(/^station-SF/)).toEqual([]);

  await press('Vehicle: Moon rabbit. Switch');
  expect(
    await screen.findByRole('menuitem', {
      name: 'Moon rabbit',
      selected: true,
    }),
  ).toBeTruthy();
  expect(app.store.getState().vehicles.all).toMatchObject([
    { powertrain: 'EV', batteryKWh: 77, kmPerKWh: 5 },
  ]);
});

test('check 2: a tank of 10 L blocks the save with a range message', async () => {
  await app.launch({ vehicles: [] });
  await press('Add vehicle');
  await fill({
    Nickname: 'Tiny',
    Model: 'Morning',
    Year: '2020',
    'Tank (L)': '10',
    'Economy (km/L)': '15',
  });
  await press('Save');

  expect(
    await screen.findByText('Must be a number from 20 to 150'),
  ).toBeOnTheScreen();
  expect(app.store.getState().vehicles.all).toEqual([]);
});

test('check 8: in airplane mode the cached map is dated, Route Plan is disabled, and a report goes after reconnecting', async () => {
  const [cheapest] = await fuelStationsByPrice(app);
  await app.launch();
  await screen.findByTestId(`station-${cheapest.id}`);

  app.setAirplaneMode(true);
  await app.relaunch();
  expect(
    await screen.findByText(/^Offline · as of .*\d\d:\d\d$/),
  ).toBeOnTheScreen();
  expect(
    (await screen.findAllByLabelText(/stations here$|₩/)).length,
  ).toBeGreaterThan(0);

  await press('Route Plan');
  expect(
    await screen.findByRole('button', { name: 'Find the cheapest stop' }),
  ).toBeDisabled();

  await press('Home');
  await openStation(cheapest.id);
  await press('Report');
  await fill({ 'Details (optional)': 'The sign says 1,700' });
  await press('Send report');
  expect(
    await screen.findByText('Your report is waiting to be sent.'),
  ).toBeOnTheScreen();
  expect(await app.reports()).toEqual([]);

  app.setAirplaneMode(false);
  await expectGone('Your report is waiting to be sent.');
  expect(await app.reports()).toMatchObject([
    {
      stationId: cheapest.id,
      type: 'wrongPrice',
      text: 'The sign says 1,700',
      appVersion: '1.2.3',
    },
  ]);
});

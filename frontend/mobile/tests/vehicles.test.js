import { screen } from '@testing-library/react-native';
import { expectGone, fill, press } from './support/gestures';
import { EV, FUEL_CAR, setUpApp } from './support/harness';

const app = setUpApp();

const savedVehicles = () => app.store.getState().vehicles.all;

async function edit({ nickname }) {
  await press('More');
  await press('Settings');
  await press(new RegExp(`^${nickname}, `));
}

test('each figure outside its range, or unclear, gets a message at its field', async () => {
  await app.launch({ vehicles: [] });
  await press('Add vehicle');
  await press('Plug-in hybrid');
  await press('AC slow');
  await fill({
    Year: '2020.5',
    'Tank (L)': '1,500',
    'Economy (km/L)': '1 2',
    'Battery (kWh)': '9.9',
    'Efficiency (km/kWh)': '5km',
  });
  await press('Save');

  const messages = (await screen.findAllByRole('alert')).map(
    alert => alert.props.children,
  );
  expect(messages).toEqual([
    'Required',
    'Required',
    'Must be a whole number',
    'Must be a number from 20 to 150',
    'Must be a number from 3 to 40',
    'Must be a number from 10 to 200',
    'Must be a number from 2 to 10',
    'Choose at least one',
  ]);
  expect(savedVehicles()).toEqual([]);
});

test('typed numbers mean what the driver meant, a listed model keeps its code, and both outlive a restart', async () => {
  const {
    models: [listed],
  } = await app.get('/models', { q: '달토끼' });
  await app.launch({ vehicles: [] });
  await press('Add vehicle');
  await press('Plug-in hybrid');
  await fill({
    Nickname: ' Mine ',
    Year: '2024',
    'Tank (L)': '４５',
    'Economy (km/L)': '12,5',
    'Battery (kWh)': ' 77 ',
    'Efficiency (km/kWh)': '5.',
    Model: '달토끼',
  });
  await press(listed.modelName);
  await press('Save');
  await screen.findByLabelText('Vehicle: Mine. Switch');

  await app.relaunch();
  expect(savedVehicles()).toMatchObject([
    {
      nickname: 'Mine',
      tankL: 45,
      kmPerL: 12.5,
      batteryKWh: 77,
      kmPerKWh: 5,
      modelCode: listed.modelCode,
      isActive: true,
    },
  ]);
});

test('an edit drops what no longer applies: a retyped model’s code, and the old powertrain’s figures', async () => {
  await app.launch({ vehicles: [{ ...FUEL_CAR, modelCode: 'listed' }] });
  await edit(FUEL_CAR);
  await press('Electric');
  await fill({
    Model: 'Home-built',
    'Battery (kWh)': '60',
    'Efficiency (km/kWh)': '6',
  });
  await press('Save');
  await screen.findByText(/charging stations/);

  await app.relaunch();
  const { createdAt, ...vehicle } = savedVehicles()[0];
  expect(vehicle).toEqual({
    id: FUEL_CAR.id,
    nickname: FUEL_CAR.nickname,
    year: FUEL_CAR.year,
    isActive: true,
    powertrain: 'EV',
    modelName: 'Home-built',
    batteryKWh: 60,
    kmPerKWh: 6,
    connectors: ['dcCombo', 'acSlow'],
  });
});

test('leaving the form with unsaved text asks first', async () => {
  await app.launch({ vehicles: [] });
  await press('Add vehicle');
  await fill({ Nickname: 'Half typed' });
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Half typed');

  await press('Back');
  await press('Discard');
  await expectGone('Powertrain');
});

test('Home follows the switcher, and deleting the active vehicle asks and then activates another', async () => {
  await app.launch({ vehicles: [EV, FUEL_CAR] });
  await screen.findByText(/^\d+ stations/);
  await press(`Vehicle: ${FUEL_CAR.nickname}. Switch`);
  await press(EV.nickname);
  await screen.findByText(/^\d+ charging stations/);

  await edit(EV);
  await press('Delete vehicle');
  await press('Cancel');
  expect(savedVehicles()).toHaveLength(2);
  await press('Delete vehicle');
  await press('Delete');
  await press('Back');
  await press('Home');
  await screen.findByText(/^\d+ stations/);
  expect(savedVehicles()).toMatchObject([{ id: FUEL_CAR.id, isActive: true }]);
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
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
  await fill({ Model: '달토끼' });
  await press(listed.modelName);
  expect(screen.getByRole('radio', { name: 'Electric' })).toBeChecked();
  await press('Plug-in hybrid');
  await fill({
    Nickname: ' Mine ',
    Year: '2024',
    'Tank (L)': '４５',
    'Economy (km/L)': '12,5',
    'Battery (kWh)': ' 77 ',
    'Efficiency (km/kWh)': '5.',
  });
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

const valueOf = label => screen.getByLabelText(label).props.value;

test('a class fills the form in one tap, and what the driver then types is no longer typical', async () => {
  await app.launch({ vehicles: [] });
  await press('Add vehicle');
  await press('800 V EV');
  expect(screen.getAllByText('Typical for the class')).toHaveLength(4);
  await press('Light car');
  await fill({ 'Economy (km/L)': '11', Model: 'Tiny', Year: '2099' });
  expect(screen.getAllByText('Typical for the class')).toHaveLength(1);
  await press('Save');
  await screen.findByText(/^Must be a number from 1970 to 20[2-8]/);

  await fill({ Year: '2020' });
  const saves = [];
  const stop = app.store.subscribe(() => saves.push(savedVehicles()));
  const save = screen.getByText('Save');
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  await screen.findByLabelText('Vehicle: Light car. Switch');
  stop();
  expect(new Set(saves.filter(all => all.length)).size).toBe(1);
  const [saved] = savedVehicles();
  expect(saved).toMatchObject({
    powertrain: 'ICE',
    tankL: 35,
    kmPerL: 11,
    isLightCar: true,
  });
  expect(saved.sources).toEqual({ tankL: 'typical' });
});

test('a listed model fills in its official figures, asks before replacing a typed one, and takes the rest from a class', async () => {
  await app.launch({ vehicles: [] });
  await press('Add vehicle');
  await press('Electric');
  await fill({
    Nickname: 'Mine',
    Year: '2024',
    'Battery (kWh)': '70',
    Model: '해태',
  });
  await press('해태 SUV 전기');
  expect(['Battery (kWh)', 'Efficiency (km/kWh)'].map(valueOf)).toEqual([
    '70',
    '4.9',
  ]);
  await press('Use official');
  await press('800 V EV');
  expect(screen.getAllByText(/official figure/i)).toHaveLength(3);
  await press('Save');
  await screen.findByLabelText('Vehicle: Mine. Switch');

  await app.relaunch();
  expect(savedVehicles()).toMatchObject([
    {
      batteryKWh: 82.5,
      kmPerKWh: 4.9,
      coldRangePct: 74,
      maxDcKw: 230,
      connectors: ['dcCombo', 'acSlow'],
      sources: { batteryKWh: 'official', maxDcKw: 'typical' },
    },
  ]);
});

test('a class keeps the fuel and the light-car tolls that the driver chose', async () => {
  await app.launch({ vehicles: [] });
  await press('Add vehicle');
  await press('Diesel');
  await press('Light-car tolls');
  await press('SUV');
  await fill({ Model: 'Boxy', Year: '2020' });
  await press('Save');
  await screen.findByLabelText('Vehicle: SUV. Switch');
  expect(savedVehicles()).toMatchObject([
    { fuelType: 'diesel', isLightCar: true, tankL: 65 },
  ]);
});

test('suggestions follow the powertrain, and a Tesla brings its charging figures, NACS and one question', async () => {
  for (const modelName of ['코나 EV', '코나(OS)', 'Model 3'])
    await app.control('recall', { modelName });
  await app.launch({ vehicles: [] });
  await press('Add vehicle');
  await fill({ Model: '코나' });
  const suggested = () =>
    screen.getAllByText(/^코나/).map(({ props }) => props.children);
  await waitFor(() => expect(suggested()).toEqual(['코나(OS)', '코나 EV']));
  await press('Electric');
  await waitFor(() => expect(suggested()).toEqual(['코나 EV', '코나(OS)']));

  await fill({ Model: '모델3' });
  await press('Model 3');
  await press('No adapter');
  expect(['10 to 80% (min)', 'Fast limit (kW)'].map(valueOf)).toEqual([
    '30',
    '169',
  ]);
  const plugs = () =>
    screen
      .getAllByRole('checkbox', { checked: true })
      .map(({ props }) => props.accessibilityLabel);
  expect(plugs()).toEqual(['AC slow', 'NACS']);

  await fill({ Model: '코나' });
  await press('코나 EV');
  expect(plugs()).toEqual(['DC combo', 'AC slow']);
  await fill({ Model: '모델3' });
  await press('Model 3');
  await press('I have it');
  await press('400 V EV');
  await fill({ Year: '2024', 'Battery (kWh)': '79' });
  await press('Save');
  // The battery tells the Long Range from the first guess.
  await waitFor(() =>
    expect(savedVehicles()).toMatchObject([
      {
        connectors: ['dcCombo', 'acSlow', 'nacs'],
        maxDcKw: 250,
        fastChargeMin: 31,
      },
    ]),
  );
});

test('a saved EV gets its model’s charging figures, over a class’s but never over its driver’s', async () => {
  const { maxDcKw, fastChargeMin, ...bare } = EV;
  await app.launch({
    vehicles: [
      { ...bare, id: 'unknown', modelName: 'Home-built' },
      { ...bare, id: 'typed', maxDcKw: 120 },
      { ...bare, maxDcKw: 100, sources: { maxDcKw: 'typical' } },
    ],
  });
  await waitFor(() => expect(savedVehicles()[2].maxDcKw).toBe(234));
  app.setAirplaneMode(true);
  await app.relaunch();
  expect(
    savedVehicles().map(each => [each.maxDcKw, each.fastChargeMin]),
  ).toEqual([
    [undefined, undefined],
    [120, 15],
    [234, 15],
  ]);
  await edit({ nickname: EV.nickname });
  expect(await screen.findAllByText('Published for the model')).toHaveLength(2);
});

test('an edit drops what no longer applies: a retyped model’s code, and the old powertrain’s figures', async () => {
  await app.launch({
    vehicles: [
      { ...FUEL_CAR, modelCode: 'listed', sources: { kmPerL: 'official' } },
    ],
  });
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

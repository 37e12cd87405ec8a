import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '#rules';
import { REGIONS } from '@/config/regions';
import { refreshQueries } from '@/services/queries';
import { filtersChosen } from '@/store/slices/nearbySlice';
import { settingsChanged } from '@/store/slices/settingsSlice';
import { formatWon } from '@/utils/format';
import { setGasoline } from './support/alerting';
import {
  doubleTap,
  expectGone,
  fill,
  listedStationIds,
  openStation,
  press,
} from './support/gestures';
import { EV, FUEL_CAR, phone, PHEV, SEOUL, setUpApp } from './support/harness';
import { chargeStationsByPrice, fuelStationsByPrice } from './support/nearby';

const app = setUpApp();

const BUSAN = REGIONS.find(({ englishName }) => englishName === 'Busan');
const BUSAN_CENTRE = { lat: BUSAN.lat, lng: BUSAN.lng };
// The list mounts this many rows before it is scrolled.
const FIRST_ROWS = 10;

async function expectListed(stations) {
  const expected = stations.slice(0, FIRST_ROWS).map(({ id }) => id);
  expect(expected).not.toEqual([]);
  await waitFor(() =>
    expect(listedStationIds().slice(0, FIRST_ROWS)).toEqual(expected),
  );
}

const panTo = async ({ lat, lng }, span) => {
  const map = screen.getByTestId('map');
  await fireEventAsync(map, 'panDrag');
  await fireEventAsync(map, 'regionChangeComplete', {
    latitude: lat,
    longitude: lng,
    latitudeDelta: span,
    longitudeDelta: span,
  });
};

test('the price order hides stations with no price for the fuel, and the distance order shows them', async () => {
  const { stations: all } = await app.get('/stations/fuel', {
    ...SEOUL,
    radius: 5,
  });
  const selling = await fuelStationsByPrice(app, { fuelType: 'premium' });
  expect(selling.length).toBeLessThan(all.length);

  await app.launch({ vehicles: [{ ...FUEL_CAR, fuelType: 'premium' }] });
  await expectListed(selling);
  expect(
    screen.getByText(new RegExp(`^${selling.length} stations`)),
  ).toBeOnTheScreen();

  await press('Distance');
  await expectListed(all.sort((a, b) => a.distanceKm - b.distanceKm));
  expect(screen.getAllByText('No price').length).toBeGreaterThan(0);
});

test('the fuel filters narrow the list, outlive a restart and can be reset', async () => {
  await app.launch();
  await press('Filters');
  for (const choice of [
    'Diesel',
    '20 km',
    'Self-service',
    'Car wash',
    'Convenience store',
    'SK Energy',
    'GS Caltex',
  ])
    await press(choice);
  await press('Show stations');
  const filtered = await fuelStationsByPrice(app, {
    fuelType: 'diesel',
    radius: 20,
    self: true,
    carWash: true,
    store: true,
    brands: 'sk,gs',
  });
  await expectListed(filtered);

  await app.relaunch();
  await expectListed(filtered);
  await press('Filters 6');
  await press('Reset');
  await press('Show stations');
  await expectListed(await fuelStationsByPrice(app));
});

test('the charger filters start from the vehicle’s connectors, and each reaches the backend', async () => {
  const { operators } = await app.get('/fees');
  const ministry = operators.find(({ id }) => id === 'ME');
  await app.launch({ vehicles: [EV] });
  await expectListed(await chargeStationsByPrice(app));

  await press('Filters');
  for (const choice of [
    'Available only',
    'AC slow',
    'Fast',
    '20 km',
    ministry.name,
  ])
    await press(choice);
  await press('Show stations');
  await expectListed(
    await chargeStationsByPrice(app, {
      availableOnly: true,
      connectors: 'dcCombo',
      speed: 'fast',
      radius: 20,
      operators: 'ME',
    }),
  );

  await press('Filters 5');
  for (const choice of [
    'Highway rest areas only',
    'Paid parking',
    'Apartments',
  ])
    await press(choice);
  await press('Show stations');
  expect(await screen.findByText('No station matches here')).toBeOnTheScreen();
  expect(
    app.airwaves.requests.findLast(line => line.includes('/stations/charge')),
  ).toMatch(/highway=true&parkingFee=paid&stationTypes=residential/);
});

test('with location denied, the picked region is searched and there is no order by distance', async () => {
  phone.grantsLocation = false;
  await app.launch({ fresh: true });
  await press('Allow location');
  await doubleTap('Busan');
  await press('Not now');
  await press('Back');

  await expectListed(await fuelStationsByPrice(app, BUSAN_CENTRE));
  expect(screen.queryByLabelText('Distance')).toBeNull();
  expect(screen.queryByLabelText('My position')).toBeNull();

  await press('Busan');
  await doubleTap('Seoul');
  await expectListed(await fuelStationsByPrice(app));

  await panTo(BUSAN, 0.1);
  await press('Search this area');
  await screen.findByText(/Map area$/);
  await press('Seoul');
  await screen.findByText('Busan');
  await press('Seoul');
  await expectGone(/Map area$/);
  await expectListed(await fuelStationsByPrice(app));
});

test('Refresh follows the car, another fuel starts from the top of the list, and Home leads to a destination', async () => {
  await app.launch();
  await expectListed(await fuelStationsByPrice(app));
  phone.moveTo(BUSAN_CENTRE);
  await press('Refresh');
  await expectListed(await fuelStationsByPrice(app, BUSAN_CENTRE));

  // A list that is mounted anew is at its top. The second time, the reply is already in memory.
  for (const fuel of ['Diesel', 'Gasoline']) {
    const scrolled = await screen.findByTestId('nearby-list');
    await press(/^Filters/);
    await press(fuel);
    await press('Show stations');
    expect((await screen.findByTestId('nearby-list')) === scrolled).toBe(false);
  }

  await press('Where to?');
  await fill({ 'Place or address': '강릉' });
  await fireEventAsync.press((await screen.findAllByLabelText(/^강릉/))[0]);
  expect(await screen.findByLabelText(/^To: 강릉/)).toBeOnTheScreen();
});

test('a station with no position and the trend’s pin have the latest price, also offline', async () => {
  const [first, second] = await fuelStationsByPrice(app);
  for (const { id } of [first, second])
    await app.control('lose-position', { stationId: id });
  const unplacedIds = () =>
    listedStationIds().filter(id => [first.id, second.id].includes(id));
  await app.launch();
  await openStation(second.id);
  await screen.findByLabelText(/^Price chart/);

  await setGasoline(app, second.id, 1001);
  // As the screen's own poll does.
  app.store.dispatch(refreshQueries('station'));
  await screen.findByLabelText(/^Price chart. Today ₩1,001/);
  await press('Back');
  expect(screen.getByTestId(`station-${second.id}`)).toHaveTextContent(
    /₩1,001/,
  );

  app.setAirplaneMode(true);
  await app.relaunch();
  expect(await screen.findByTestId(`station-${second.id}`)).toHaveTextContent(
    /₩1,001/,
  );
  expect(unplacedIds()).toHaveLength(2);
});

test('a charger’s row has its kW, and doubts a card only at other operators; offline it has saved fees and ages', async () => {
  // S4 has no known price.
  const card = { type: 'member', operator: 'S4' };
  const [own] = await chargeStationsByPrice(app, { operators: 'S4' });
  const mixed = (await chargeStationsByPrice(app)).find(
    ({ speeds, wonPerKWh }) => speeds.length > 1 && wonPerKWh,
  );
  const fast = (await chargeStationsByPrice(app, { speed: 'fast' })).find(
    ({ id }) => id === mixed.id,
  );
  const rowOf = ({ id }) => screen.findByTestId(`station-${id}`);
  const choose = filters =>
    app.store.dispatch(filtersChosen({ kind: 'charge', filters }));
  await app.launch({ vehicles: [EV], settings: { card } });
  choose({ operators: ['S4'] });
  expect(await rowOf(own)).toHaveTextContent(
    new RegExp(`${own.maxKw} kW.*No price`),
  );

  app.store.dispatch(settingsChanged({ card: null }));
  const only = { operators: [mixed.operator] };
  choose(only);
  expect(await rowOf(mixed)).toHaveTextContent(
    new RegExp(`Fast/Slow up to ${fast.maxKw} kW`),
  );
  await openStation(mixed.id);
  await screen.findAllByTestId('fee-row');
  await press('Back');
  app.setAirplaneMode(true);
  choose({ ...only, speed: 'fast' });
  await waitFor(async () =>
    expect(await rowOf(mixed)).toHaveTextContent(
      new RegExp(`Fast ${fast.maxKw} kW.*${formatWon(fast.wonPerKWh, 1)}`),
    ),
  );

  choose({ ...only, availableOnly: true });
  await screen.findAllByText(/^[1-9]\d* of \d+ free/);
  phone.setClockAhead(31 * MINUTE_MS);
  await app.relaunch();
  await screen.findByText('No station matches here');
});

test('a position abroad asks for a region, which can be searched for by name', async () => {
  const {
    places: [place],
  } = await app.get('/places', { q: '강릉' });
  await app.launch({ position: { lat: 52.52, lng: 13.4 } });
  await press('Pick a region');
  await fireEventAsync.changeText(
    await screen.findByPlaceholderText('Search for a town or place'),
    '강릉',
  );
  // Namesakes follow the most important place.
  await fireEventAsync.press((await screen.findAllByText(place.name))[0]);
  await expectListed(
    await fuelStationsByPrice(app, { lat: place.lat, lng: place.lng }),
  );
});

test('a cluster opens into markers that open Station Detail, and a panned map offers a search there', async () => {
  const dearest = (await fuelStationsByPrice(app)).at(-1);
  await app.launch();
  await expectListed(await fuelStationsByPrice(app));
  await panTo(SEOUL, 5);
  const markerLabel = new RegExp(`^${dearest.name} · `);
  expect(screen.queryByLabelText(markerLabel)).toBeNull();
  const [whole] = screen.getAllByLabelText(/stations here$/);
  await fireEventAsync.press(whole);
  expect(screen.getAllByLabelText(/stations here$|₩/).length).toBeGreaterThan(
    2,
  );

  await panTo(dearest, 0.002);
  await press(markerLabel);
  expect(
    await screen.findByRole('heading', { name: dearest.name }),
  ).toBeOnTheScreen();
  await press('Back');

  await panTo(BUSAN, 0.1);
  await press('Search this area');
  const [cheapestThere] = await fuelStationsByPrice(app, BUSAN_CENTRE);
  // Distances are still from the driver.
  expect(
    await screen.findByTestId(`station-${cheapestThere.id}`),
  ).toHaveTextContent(/3\d\d km/);
  await press('Back to my position');
  await expectListed(await fuelStationsByPrice(app));
});

test('stations at one spot are listed from their cluster, and each can be opened', async () => {
  const [first, second] = await fuelStationsByPrice(app);
  await app.launch();
  await screen.findByTestId(`station-${first.id}`);
  // The sample world has no such pair, so one station is moved onto another in the phone's table.
  app.setAirplaneMode(true);
  await app.store.dispatch((_dispatch, _getState, { db }) =>
    db.execute(
      "UPDATE sightings SET json = json_set(json, '$.lat', ?, '$.lng', ?) WHERE id = ?",
      [first.lat, first.lng, second.id],
    ),
  );
  await app.relaunch();
  await screen.findByTestId(`station-${first.id}`);

  await panTo(first, 0.001);
  await press('2 stations here');
  expect(listedStationIds()).toEqual([first.id, second.id]);
  await openStation(second.id);
  expect(screen.getByRole('heading', { name: second.name })).toBeOnTheScreen();
  await press('Back');
  await press('Show all');
  expect(listedStationIds().length).toBeGreaterThan(2);
});

test('a station has one latest state on Home and in Detail, online and offline', async () => {
  const stations = await fuelStationsByPrice(app);
  const [first, second, third, fourth] = stations;
  const rowOf = ({ id }) => screen.getByTestId(`station-${id}`);
  await app.launch();
  await expectListed(stations);

  await setGasoline(app, third.id, 1001);
  await openStation(third.id);
  await screen.findAllByText('₩1,001');
  await press('Back');
  expect(listedStationIds()[0]).toBe(third.id);
  expect(rowOf(third)).toHaveTextContent(/₩1,001/);

  await openStation(fourth.id);
  for (const fuelType of Object.keys(fourth.prices))
    await app.control('fuel-price', { stationId: fourth.id, fuelType, won: 0 });
  await app.control('fail', { path: `/stations/${fourth.id}`, status: 429 });
  phone.setAppState('background');
  phone.setAppState('active');
  await screen.findByText(/^Could not refresh/);
  // The first is the banner's; the price trend may have its own.
  await fireEventAsync.press(screen.getAllByText('Try again')[0]);
  await screen.findByText('This station is no longer listed');
  expect(screen.queryByText('Navigate')).toBeNull();
  await press('Find a station');
  expect(listedStationIds()).not.toContain(fourth.id);

  await setGasoline(app, third.id, 1003);
  await press('Refresh');
  await waitFor(() => expect(rowOf(third)).toHaveTextContent(/₩1,003/));
  await setGasoline(app, second.id, 1002);
  await openStation(second.id);
  await screen.findAllByText('₩1,002');

  app.setAirplaneMode(true);
  await app.relaunch();
  await expectListed([second, third, first, ...stations.slice(4)]);
  await openStation(third.id);
  expect(screen.getByTestId('price-gasoline')).toHaveTextContent(/₩1,003/);
});

test('offline, a filter neither hides what was saved nor fails, and a detail is no older than its row', async () => {
  const [fuel, charge, slow] = [
    await fuelStationsByPrice(app),
    await chargeStationsByPrice(app),
    await chargeStationsByPrice(app, { speed: 'slow' }),
  ];
  const [{ id: stationId, counts }] = charge;
  await app.control('free-station', { stationId });
  await app.launch({ vehicles: [EV] });
  await openStation(stationId);
  await screen.findByText(`Chargers · ${counts.total} of ${counts.total} free`);
  await press('Back');
  await app.control('fill-station', { stationId });
  await press('Refresh');
  await waitFor(() =>
    expect(screen.getByTestId(`station-${stationId}`)).toHaveTextContent(
      /0 of \d+ free/,
    ),
  );
  await press('Fuel');
  await expectListed(fuel);
  await press('Filters');
  await press('SK Energy');
  await press('Show stations');
  await expectListed(fuel.filter(({ brand }) => brand === 'sk'));

  app.setAirplaneMode(true);
  await app.relaunch();
  await press('Filters 1');
  await press('Reset');
  await press('Show stations');
  await screen.findByText(new RegExp(`^${fuel.length} stations`));
  expect(screen.getByText(/There may be more/)).toBeOnTheScreen();

  await press('Chargers');
  await openStation(stationId);
  await screen.findByText(`Chargers · 0 of ${counts.total} free`);
  expect(screen.queryByText('Available')).toBeNull();
  await press('Back');

  await press('Filters');
  await press('Slow');
  await press('Show stations');
  expect(slow.length).toBeLessThan(charge.length);
  await screen.findByText(new RegExp(`^${slow.length} charging stations`));
  // A price that covers fast chargers too is not passed off as that of the slow ones.
  for (const id of listedStationIds()) {
    const { wonPerKWh } = slow.find(station => station.id === id);
    expect(screen.getByTestId(`station-${id}`)).toHaveTextContent(
      new RegExp(
        `${wonPerKWh ? formatWon(wonPerKWh, 1) : 'No price'}|needs a connection`,
      ),
    );
  }
});

test('Home’s choices outlast an edit of another car, and start afresh for the next one', async () => {
  await app.launch({ vehicles: [PHEV, EV] });
  await press('Filters');
  await press('Fast');
  await doubleTap('Show stations');
  await press('Fuel');
  await press('Filters');
  await press('Diesel');
  await press('Show stations');

  await press('More');
  await press('Settings');
  await press(new RegExp(`^${PHEV.nickname}, `));
  await fill({ Nickname: 'Second' });
  await press('Save');
  await expectGone('Save');
  await press('Home');
  await screen.findByText(/Diesel · Within/);

  await press(`Vehicle: ${EV.nickname}. Switch`);
  await press('Second');
  await press('Chargers');
  await expectListed(
    await chargeStationsByPrice(app, { connectors: 'acSlow' }),
  );
});

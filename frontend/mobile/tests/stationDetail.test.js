import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { feeRateFor, koreanDate, koreanHour, MINUTE_MS } from '#rules';
import { openScreen } from '@/navigation/openScreen';
import { formatWon } from '@/utils/format';
import { tray } from './support/fakes/notifee';
import { expectGone, fill, openStation, press } from './support/gestures';
import { EV, phone, setUpApp } from './support/harness';
import { chargeStationsByPrice, fuelStationsByPrice } from './support/nearby';

const app = setUpApp();

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

const show = stationId =>
  act(async () => openScreen('StationDetail', { stationId }));

async function stationOf(operators) {
  const [{ id }] = await chargeStationsByPrice(app, { operators, radius: 20 });
  return app.get(`/stations/${id}`);
}

test('a fuel station shows each fuel against the previous day, its trend, its badge and the way there', async () => {
  const station = (await fuelStationsByPrice(app)).find(
    ({ prices }) => prices.diesel && !prices.lpg,
  );
  const { id: stationId, prevPrices } = station;
  await app.control('fuel-price', {
    stationId,
    fuelType: 'gasoline',
    won: prevPrices.gasoline - 30,
  });
  await app.control('fuel-price', {
    stationId,
    fuelType: 'diesel',
    won: prevPrices.diesel + 12,
  });
  await app.control('sanction', { stationId });
  await app.launch({ settings: { navigationApp: 'kakao' } });
  await openStation(stationId);

  const today = formatWon(prevPrices.gasoline - 30);
  expect(screen.getByTestId('price-gasoline')).toHaveTextContent(
    `Gasoline▼₩30${today}`,
  );
  expect(screen.getByTestId('price-diesel')).toHaveTextContent(/▲₩12/);
  expect(screen.getByTestId('price-lpg')).toHaveTextContent('LPGNot sold');
  expect(screen.getByTestId('amenity-carWash')).toHaveTextContent(
    station.hasCarWash ? /Yes$/ : /No$|Unknown$/,
  );
  expect(screen.getByText('Sanction listed')).toBeOnTheScreen();

  await screen.findByLabelText(new RegExp(`^Price chart. Today ${today}`));
  await press('1 year');
  const year = (
    await app.get(`/prices/${stationId}`, { range: '1y' })
  ).series.gasoline.map(({ won }) => won);
  await screen.findByLabelText(
    `Price chart. Today ${today}. Lowest ${formatWon(Math.min(...year))}, highest ${formatWon(Math.max(...year))}.`,
  );

  Linking.canOpenURL.mockResolvedValue(true);
  await press('Navigate');
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenLastCalledWith(
      expect.stringMatching(/^kakaomap:/),
    ),
  );
});

test('a charging station shows its chargers as they change, and as unknown after 30 minutes', async () => {
  const { id: stationId, chargers } = await stationOf('ME');
  const total = chargers.filter(({ restricted }) => !restricted).length;
  await app.control('free-station', { stationId });
  await app.launch({ vehicles: [EV] });
  await show(stationId);
  await screen.findByText(`Chargers · ${total} of ${total} free`);

  await app.control('fill-station', { stationId });
  await screen.findByText(`Chargers · 0 of ${total} free`);
  for (const row of screen.getAllByTestId('charger'))
    expect(row).toHaveTextContent(/^(Fast|Slow).*(DC combo|AC slow).*Charging/);

  app.setAirplaneMode(true);
  await app.close();
  const realNow = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 31 * MINUTE_MS);
  await app.open();
  expect((await screen.findAllByText('Status unknown')).length).toBeGreaterThan(
    0,
  );
  await expectGone(/ free$/);
  await show(stationId);
  await screen.findByText('Chargers · Status unknown');
  for (const row of screen.getAllByTestId('charger'))
    expect(row).toHaveTextContent(/Unknown/);
});

test('a charging station shows today’s fee for each card, the hour’s congestion and the average stay', async () => {
  const station = await stationOf('S1');
  const { rates } = await app.get('/fees');
  const { speed, kw } = station.chargers.sort((a, b) => b.kw - a.kw)[0];
  const fee = cardType =>
    formatWon(
      feeRateFor(rates, {
        operator: 'S1',
        speed,
        kw,
        cardType,
        date: koreanDate(Date.now()),
      }).wonPerKWh,
      1,
    );
  await app.launch({
    vehicles: [EV],
    settings: { card: { type: 'member', operator: 'S2' } },
  });
  await show(station.id);

  const row = within((await screen.findAllByTestId('fee-row'))[0]);
  for (const [label, cardType] of [
    ['Ministry card', 'ministry'],
    ['Member', 'member'],
    ['Non-member roaming', 'roaming'],
  ])
    expect(row.getByLabelText(`${label} ${fee(cardType)}`)).toBeOnTheScreen();
  expect(
    screen.getByText(/the bold rate applies: Non-member roaming/),
  ).toBeOnTheScreen();

  const [, hour, percent] = /At (\d+):00, Now: usually (\d+)% busy/.exec(
    screen.getByLabelText(/^Use by hour/).props.accessibilityLabel,
  );
  expect([
    koreanHour(Date.now()),
    koreanHour(Date.now() - MINUTE_MS),
  ]).toContain(Number(hour));
  expect(Number(percent)).toBe(station.hourlyBusy[hour]);
  expect(screen.getAllByTestId('hour-bar')).toHaveLength(24);
  expect(screen.getByTestId('dwell')).toHaveTextContent(
    /^Average stay\d+ (min|h)/,
  );
});

test('any issuer’s card can be chosen, pays its own roaming rate, and is said to perhaps not work where it has none', async () => {
  const [priced, unpriced] = await Promise.all(['S1', 'S4'].map(stationOf));
  await app.launch({ vehicles: [EV] });
  await act(async () => openScreen('ChargingCard'));
  await fill({ 'Search cards': '까치' });
  await press('까치페이');

  await show(priced.id);
  await screen.findAllByLabelText(/^Non-member roaming ₩(420|310)\*$/);
  expect(screen.queryByText(/may not work/)).toBeNull();
  await show(unpriced.id);
  expect(await screen.findByText(/may not work/)).toBeOnTheScreen();
});

test('missing data is said to be missing: an operator with no fees, and a station that is not listed', async () => {
  const { id } = await stationOf('S4');
  await app.launch({ vehicles: [EV] });
  await show(id);
  expect(
    await screen.findByText('No fees are known for this operator.'),
  ).toBeOnTheScreen();
  await show('no-such-station');
  expect(
    await screen.findByText('This station is no longer listed'),
  ).toBeOnTheScreen();
});

test('favorites keep a nickname, a target and a free-slot alert, and say when notifications are off', async () => {
  const [fuel] = await fuelStationsByPrice(app);
  const charge = await stationOf('ME');
  tray.deny();
  await app.launch();
  await openStation(fuel.id);
  expect(await screen.findByText('Enable in settings')).toBeOnTheScreen();
  await press('Target-price alert');
  await fill({
    Nickname: 'By the office',
    'Target price (₩ per litre)': '1.600',
  });
  await press('Save');
  await screen.findByText(/^Must be a/);
  await fill({ 'Target price (₩ per litre)': '1,600' });
  await press('Save');
  await screen.findByText('Gasoline at ₩1,600 or less');
  await show(charge.id);
  await press('Free-slot alert');
  await waitFor(async () =>
    expect(
      (await app.callAsDriver('GET', '/favorites')).favorites,
    ).toMatchObject([
      {
        stationId: fuel.id,
        nickname: 'By the office',
        fuelType: 'gasoline',
        targetPrice: 1600,
      },
      { stationId: charge.id, notifyFreeSlot: true },
    ]),
  );

  await app.relaunch();
  await press('Favorites');
  await screen.findByText(/ free$|^Status unknown$/);
  expect(screen.getByTestId(`station-${fuel.id}`)).toHaveTextContent(
    new RegExp(
      `^By the office.*Alert at ₩1,600.*${formatWon(fuel.prices.gasoline)}`,
    ),
  );
  await openStation(fuel.id);
  await press('Remove from favorites');
  await press('Remove');
  await press('Back');
  await expectGone('By the office');
});

test('a favorite that cannot be written to the phone stays in its form', async () => {
  const [fuel] = await fuelStationsByPrice(app);
  await app.launch();
  await openStation(fuel.id);
  await press('Nickname');
  await fill({ Nickname: 'Kept' });
  phone.storageFull = true;
  await press('Save');
  expect(
    await screen.findByText(/^Could not save on this phone/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Kept');
});

test('a link opens its station on a cold start, with Home behind it', async () => {
  const [station] = await fuelStationsByPrice(app);
  Linking.getInitialURL.mockResolvedValueOnce(`evfuel://station/${station.id}`);
  await app.launch();
  expect(
    await screen.findByRole('heading', { name: station.name }),
  ).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText(/^\d+ stations/)).toBeOnTheScreen();
});

test('an estimated station is marked, and one with no position is listed by district; both are reached by address', async () => {
  const [estimated, unplaced] = await fuelStationsByPrice(app);
  await app.control('estimate-position', { stationId: estimated.id });
  await app.control('lose-position', { stationId: unplaced.id });
  await app.launch({ settings: { navigationApp: 'kakao' } });
  Linking.canOpenURL.mockResolvedValue(true);
  const expectLookedUp = ({ address }) =>
    waitFor(() =>
      expect(Linking.openURL).toHaveBeenLastCalledWith(
        `kakaomap://search?q=${encodeURIComponent(address)}`,
      ),
    );

  await screen.findByText(/ · not on the map \(1\)$/);
  expect(screen.getByTestId(`station-${unplaced.id}`)).toHaveTextContent(
    unplaced.address,
    { exact: false },
  );
  expect(screen.getByTestId(`station-${estimated.id}`)).toHaveTextContent(
    /Approximate position/,
  );

  await openStation(estimated.id);
  await press('Navigate');
  await press(/^Kakao Map: Look up the address/);
  await expectLookedUp(estimated);

  await show(unplaced.id);
  await screen.findByText(/^This station is not on the map/);
  await press('Navigate');
  await expectLookedUp(unplaced);
});

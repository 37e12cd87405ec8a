import {
  screen,
  fireEventAsync,
  waitFor,
  within,
} from '@testing-library/react-native';
import { vehicleRangePct } from '#rules';
import { formatWon } from '@/utils/format';
import { fill, press } from './support/gestures';
import { EV, PHEV, setUpApp } from './support/harness';
import {
  BUSAN,
  choosePlace,
  fillTrip,
  installApps,
  openRoutePlan,
  planTrip,
  resultOf,
  submitTrip,
  untilPlanned,
  watchOf,
} from './support/planning';

const app = setUpApp();

const NO_STOP = 'Not enough range for any station on this route';

const card = async kind => within(await screen.findByTestId(`option-${kind}`));

const plansAsked = () =>
  app.airwaves.requests.filter(line => line === 'POST /routes/plan');

describe('the form', () => {
  test('a returning driver gets from Home to a plan in four taps and one level entry', async () => {
    await app.launch();
    await planTrip(app, { target: 90 });
    await app.relaunch();

    const taps = jest.spyOn(fireEventAsync, 'press');
    await openRoutePlan();
    await press(`Recent destination: ${BUSAN}`);
    await press('Level now');
    await fill({ 'Level now': '35' });
    const plan = await submitTrip(app);

    expect(await screen.findByRole('button', { name: 'Start' })).toBeEnabled();
    expect(plan).toMatchObject({
      levelPct: 35,
      targetPct: 90,
      destination: { name: BUSAN },
    });
    expect(taps).toHaveBeenCalledTimes(4);
    taps.mockRestore();
  });

  test('says what is missing or out of range beside its field, and asks for no plan', async () => {
    await app.launch();
    await openRoutePlan();
    await fill({ 'Level now': '90' });
    await press('Find the cheapest stop');
    expect(await screen.findByText('Choose a destination')).toBeOnTheScreen();
    expect(
      await screen.findByText(
        'Must be above the current level and at most 100',
      ),
    ).toBeOnTheScreen();
    await fill({ 'Level now': '101' });
    expect(
      await screen.findByText('Must be a number from 0 to 100'),
    ).toBeOnTheScreen();
    expect(plansAsked()).toEqual([]);
  });

  test('a first trip from abroad says why there is no position, and goes between main cities', async () => {
    await app.launch({ position: { lat: 37.77, lng: -122.42 } });
    await openRoutePlan();
    await press(/^From:/);
    await press('Current location');
    await screen.findByText(/^No position in Korea was found/);
    await press('Seoul');
    await press(/^To:/);
    await press('Busan');
    await fill({ 'Level now': '20' });
    const { destination, options } = await submitTrip(app);
    expect(destination.name).toBe('Busan');
    expect(options[0].directKm).toBeGreaterThan(325);
  });

  test('takes any place as the start and a point on the map as the destination', async () => {
    await app.launch();
    await openRoutePlan();
    await choosePlace('From', BUSAN);
    await press(/^To:/);
    await press('Choose on the map');
    await fireEventAsync.press(await screen.findByTestId('map'), {
      nativeEvent: { coordinate: { latitude: 35.8714, longitude: 128.6014 } },
    });
    await press('Go here');
    await fill({ 'Level now': '30' });
    const { options, destination } = await submitTrip(app);
    expect(destination).toMatchObject({
      name: 'Pin at 35.871, 128.601',
      lat: 35.8714,
    });
    expect(options[0].directKm).toBeLessThan(160);
  });

  test('is disabled offline, and keeps what was typed for when the connection is back', async () => {
    await app.launch();
    await fillTrip();
    app.setAirplaneMode(true);
    await screen.findByText('Route Plan needs a connection.');
    const submit = () =>
      screen.getByRole('button', { name: 'Find the cheapest stop' });
    expect(submit()).toBeDisabled();
    app.setAirplaneMode(false);
    await waitFor(() => expect(submit()).toBeEnabled());
    expect((await submitTrip(app)).levelPct).toBe(20);
  });

  test('sends Fast by default, and the car’s own figures, card, filters and time limit', async () => {
    const vehicle = { ...EV, maxDcKw: 180, isLightCar: true, coldRangePct: 94 };
    await app.launch({
      vehicles: [vehicle],
      settings: { card: { type: 'ministry' } },
    });
    await fillTrip({ level: 40 });
    expect(screen.getByRole('radio', { name: /^Fast/ })).toBeChecked();
    await press(/^Filters and added time/);
    await press('5 min');
    await press(/rest area/i);
    await press('Done');
    const [option] = (await submitTrip(app)).options;
    expect(resultOf(app).request).toMatchObject({
      card: { type: 'ministry' },
      vehicle: { maxDcKw: 180, isLightCar: true },
      rangePct: vehicleRangePct(vehicle, Date.now()),
      maxAddedMin: 5,
      filters: { speed: 'fast', highway: true },
    });
    expect(option).toMatchObject({
      chargerSpeed: 'fast',
      stop: { isHighway: true },
    });

    await press('Any');
    await untilPlanned(app);
    expect(resultOf(app).request.filters).toEqual({ highway: true });
  });
});

describe('the result', () => {
  test('an alternative can be made the stop, and undone', async () => {
    await app.launch();
    const [best] = (await planTrip(app)).options;
    const other = best.alternatives.at(-1);
    const list = within(await screen.findByLabelText('Stops to choose from'));
    await fireEventAsync.press(list.getByText(other.stop.name));
    expect(
      await (await card('recommended')).findByText(other.stop.name),
    ).toBeVisible();
    expect(
      (await card('recommended')).getByText(formatWon(other.costWon)),
    ).toBeVisible();

    await press('Back to the suggested stop');
    expect(
      await (await card('recommended')).findByText(best.stop.name),
    ).toBeVisible();
  });

  test('a late reply never replaces a newer plan', async () => {
    await app.launch();
    await fillTrip();
    const release = app.airwaves.holdReplyTo('POST /routes/plan');
    await press('Find the cheapest stop');
    await waitFor(() => expect(plansAsked()).toHaveLength(1));
    await press('Back');
    await choosePlace('To', '강릉시');
    const newer = await submitTrip(app);

    const late = new Promise(effect =>
      app.store.listen({ type: 'plan/trip/fulfilled', effect }),
    );
    release();
    expect((await late).payload.destination.name).toBe(BUSAN);
    expect(resultOf(app).plan).toBe(newer);
    expect(
      (await card('recommended')).getByText(newer.options[0].stop.name),
    ).toBeVisible();
  });

  test('a failed plan can be tried again, and a failed pick leaves the plan as it was', async () => {
    await app.launch();
    const failOnce = () =>
      app.control('fail', { path: '/routes/plan', status: 429, times: 1 });
    await failOnce();
    await planTrip(app);
    await screen.findByText('Could not plan this trip');
    await press('Try again');
    await card('recommended');

    const { plan } = resultOf(app);
    await failOnce();
    const list = within(screen.getByLabelText('Stops to choose from'));
    await fireEventAsync.press(
      list.getByText(plan.options[0].alternatives[0].stop.name),
    );
    await screen.findByText(/^The plan was not changed/);
    expect(resultOf(app).plan).toBe(plan);
  });

  test('a trip that cannot be finished says so beside Start, and names the gap', async () => {
    await app.launch({ vehicles: [{ ...EV, batteryKWh: 30 }] });
    await planTrip(app, { level: 10, target: 12 });
    expect(
      await screen.findByText(
        'This plan does not safely reach the destination.',
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/no usable station between [\d.]+ km and [\d.]+ km/),
    ).toBeVisible();
    expect(screen.getByText('Out of reach')).toBeVisible();
  });

  test('an empty tank gets the reason and the nearest stations', async () => {
    await app.launch();
    const { nearest } = await planTrip(app, { level: 0 });
    await screen.findByText(NO_STOP);
    expect(screen.getByText(/beyond 90% of your range/)).toBeVisible();
    expect(nearest.length).toBeGreaterThan(0);
    for (const { name } of nearest)
      expect(screen.getByText(name)).toBeVisible();
  });

  test('limits that leave no stop are lifted in one tap', async () => {
    await app.launch();
    await fillTrip({ level: 5 });
    await press(/^Filters and added time/);
    await press('E1');
    await press('Done');
    await submitTrip(app);
    await screen.findByText(NO_STOP);
    await press('Plan without limits');
    expect((await card('recommended')).getByText('Detour')).toBeVisible();
  });

  test('an island has its own message', async () => {
    await app.launch();
    await planTrip(app, { to: '서귀포시' });
    expect(
      await screen.findByText('No road joins the start and the destination'),
    ).toBeVisible();
    await press('Change the trip');
    expect(await screen.findByLabelText('Level now')).toHaveDisplayValue('20');
  });

  test('a plug-in hybrid can give the battery its own level and start the charging stop', async () => {
    installApps('nmap');
    await app.launch({
      vehicles: [PHEV],
      settings: { navigationApp: 'naver' },
    });
    await fillTrip();
    await press('The battery is at another level');
    await fill({ 'Battery now': '50' });
    const [{ hybrid }] = (await submitTrip(app)).options;
    expect(hybrid.charge.amount).toBe(7);

    await fireEventAsync.press(await screen.findByTestId('hybrid-charge'));
    await (await card('recommended')).findByText(hybrid.charge.stop.name);
    await press('Start');
    await screen.findByText(/^\d+ of \d+ free$/);
    expect(watchOf(app)).toMatchObject({
      stationId: hybrid.charge.stopStationId,
      levels: { chargePct: 50, fuelPct: 20 },
    });
  });
});

describe('Start', () => {
  test('asks once for the app, and sends the chosen option’s stop as the via point', async () => {
    const opened = installApps('nmap', 'kakaomap');
    await app.launch();
    const {
      options: [recommended, highway],
      destination,
    } = await planTrip(app);
    const via = ({ stop }) => `vp=${stop.lat},${stop.lng}&`;
    await press('Start');
    await press(/^Kakao Map/);
    await fireEventAsync.press(screen.getByTestId('option-highway'));
    await press('Start');

    await waitFor(() => expect(opened).toHaveLength(2));
    expect(opened[0]).toContain(via(recommended));
    expect(opened[1]).toContain(via(highway));
    expect(opened[1]).toContain(`ep=${destination.lat},${destination.lng}`);
    expect(watchOf(app)).toBeNull();
    await app.relaunch();
    expect(app.store.getState().settings.navigationApp).toBe('kakao');
  });

  test('names the stop when the remembered app is gone and there is no other', async () => {
    const opened = installApps();
    await app.launch({ settings: { navigationApp: 'tmap' } });
    const [{ stop }] = (await planTrip(app)).options;
    await press('Start');
    expect(
      await screen.findByText('No navigation app found'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(`${stop.lat.toFixed(5)}, ${stop.lng.toFixed(5)}`),
    ).toBeOnTheScreen();
    expect(opened).toEqual([]);
  });
});

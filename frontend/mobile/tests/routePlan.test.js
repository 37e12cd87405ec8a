import Geolocation from '@react-native-community/geolocation';
import {
  screen,
  fireEvent,
  fireEventAsync,
  waitFor,
  within,
} from '@testing-library/react-native';
import { betterStopThan } from '@/services/planning/rules';
import { formatWon } from '@/utils/format';
import { fill, press } from './support/gestures';
import { EV, PHEV, setUpApp } from './support/harness';
import {
  BUSAN,
  choosePlace,
  fillTrip,
  installApps,
  leaveInMay,
  noonIn,
  openRoutePlan,
  planTrip,
  resultOf,
  submitTrip,
  untilPlanned,
} from './support/planning';
import { nextHalt, tripOf } from './support/trips';

const app = setUpApp();

const NO_STOP = 'Not enough range for any station on this route';

const card = async kind => within(await screen.findByTestId(`option-${kind}`));

const stopList = async () =>
  within(await screen.findByLabelText('Stops to choose from'));

async function pickStop({ stop }) {
  await fireEventAsync.press((await stopList()).getByText(stop.name));
  await untilPlanned(app);
}

const chooseOption = async kind =>
  fireEventAsync.press(await screen.findByTestId(`option-${kind}`));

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
    await fill({ 'Level now': '90', Target: '80' });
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

  test('a first trip from abroad shows the wait for a position and why there is none, and goes between main cities', async () => {
    await app.launch({ position: { lat: 37.77, lng: -122.42 } });
    await openRoutePlan();
    await press(/^From:/);
    let giveUp;
    jest
      .spyOn(Geolocation, 'getCurrentPosition')
      .mockImplementationOnce((_onReading, onError) => (giveUp = onError));
    fireEvent.press(await screen.findByText('Current location'));
    await screen.findByLabelText('Current location, Finding your location…');
    await waitFor(() => giveUp({ code: 3 }));
    await screen.findByText(/^No position in Korea was found/);
    await press('Seoul');
    await press(/^To:/);
    await press('Busan');
    await fill({ 'Level now': '20' });
    const { destination, options } = await submitTrip(app);
    expect(destination.name).toBe('Busan');
    expect(options[0].directKm).toBeGreaterThan(325);
  });

  test('takes any place as the start and a point on the map as the destination, rather than a guess', async () => {
    await app.launch();
    await openRoutePlan();
    await choosePlace('From', BUSAN);
    await press(/^To:/);
    await fill({ 'Place or address': BUSAN });
    await screen.findByLabelText(new RegExp(`^${BUSAN},`));
    expect(screen.queryByText(/^No exact match/)).toBeNull();
    await fill({ 'Place or address': '부샨광역시' });
    await screen.findByText(/^No exact match/);
    await screen.findByLabelText(new RegExp(`^${BUSAN},`));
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

  test('a level above the remembered target plans what the trip needs, which can be no stop', async () => {
    const opened = installApps('nmap');
    await app.launch({ vehicles: [EV], settings: { navigationApp: 'naver' } });
    leaveInMay(app);
    await fillTrip({ to: '수원시', level: 100 });
    await screen.findByText(/buying only what the trip needs$/);
    await press('Find the best stops');
    expect(
      (await card('recommended')).getByText('No stop needed'),
    ).toBeVisible();
    expect(resultOf(app).plan).toMatchObject({
      levelPct: 100,
      targetPct: null,
    });
    expect(plansAsked()).toHaveLength(1);

    await press('Start');
    await waitFor(() => expect(opened).toHaveLength(1));
    expect(decodeURIComponent(opened[0])).toMatch(/dname=수원시&/);

    await app.relaunch();
    await openRoutePlan();
    expect(await screen.findByLabelText('Target')).toHaveDisplayValue('80');
  });

  test('sends Fast by default, and the car’s own figures, card, limits, departure and margins', async () => {
    const vehicle = {
      ...EV,
      maxDcKw: 180,
      fastChargeMin: 24,
      isLightCar: true,
      coldRangePct: 74,
    };
    await app.launch({
      vehicles: [vehicle],
      settings: { card: { type: 'ministry' } },
    });
    await fillTrip({ level: 40 });
    expect(screen.getByRole('radio', { name: /^Fast/ })).toBeChecked();
    await press('Quickest');
    await press(/^Filters and added time/);
    await press('5 min');
    await press(/rest area/i);
    await press('100 kW+');
    await press('Done');
    await press(/^Departure and margins/);
    await press('Later');
    await fireEventAsync(
      await screen.findByLabelText('Departure time'),
      'change',
      {
        nativeEvent: { timestamp: noonIn(1) },
      },
    );
    await press('30%');
    await press('15%');
    await press('Done');
    // 40% of 77 kWh at 5 km/kWh, in the cold.
    await screen.findByText(/^About 114 km left/);
    expect(screen.getByText('Winter range 74%')).toBeVisible();

    const plan = await submitTrip(app);
    expect(resultOf(app).request).toMatchObject({
      card: { type: 'ministry' },
      vehicle: { maxDcKw: 180, fastChargeMin: 24, isLightCar: true },
      maxAddedMin: 5,
      arrivePct: 30,
      filters: { speed: 'fast', highway: true, minKw: 100 },
    });
    expect(plan).toMatchObject({
      prefer: 'quickest',
      reservePct: 15,
      rangePct: 74,
    });
    expect(Date.parse(plan.departAt)).toBe(noonIn(1));
    expect(plan.options[0]).toMatchObject({
      chargerSpeed: 'fast',
      stop: { isHighway: true },
    });
    expect(await screen.findByText('Winter range 74%')).toBeVisible();

    await press('Any');
    await untilPlanned(app);
    expect(resultOf(app).request.filters).toEqual({
      highway: true,
      minKw: 100,
    });
  });
});

describe('the result', () => {
  test('opens on the suggested option, and a worse pick is offered a better stop, and can be undone', async () => {
    await app.launch();
    leaveInMay(app);
    const { options, suggested } = await planTrip(app);
    expect(suggested).toBe('highway');
    expect(await screen.findByTestId('option-highway')).toBeChecked();

    const [best] = options;
    const other = best.alternatives.reduce((a, b) =>
      b.comparedWon > a.comparedWon ? b : a,
    );
    await chooseOption('recommended');
    await pickStop(other);
    expect(
      await (await card('recommended')).findByText(other.stop.name),
    ).toBeVisible();
    expect(
      (await card('recommended')).getByText(formatWon(other.costWon)),
    ).toBeVisible();

    const better = betterStopThan(resultOf(app).plan.options[0], 'balanced');
    await press(`Better value: ${better.stop.name}`);
    expect(
      await (await card('recommended')).findByText(better.stop.name),
    ).toBeVisible();

    await press('Back to the suggested stop');
    await untilPlanned(app);
    expect(resultOf(app).plan.options[0]).toMatchObject({
      stopStationId: best.stopStationId,
      picked: false,
    });
  });

  test('a trip that needs more than the target says what it really costs', async () => {
    await app.launch({ vehicles: [EV] });
    leaveInMay(app);
    const [option] = (await planTrip(app, { level: 70 })).options;
    expect(option.buyWon).toBeGreaterThan(2 * option.costWon);
    const shown = await card('recommended');
    expect(shown.getByText(formatWon(option.tripWon))).toBeVisible();
    expect(
      shown.getByText(formatWon(option.buyWon + option.detourWon)),
    ).toBeVisible();
    expect(shown.queryByText(formatWon(option.costWon))).toBeNull();
    expect(screen.getByTestId('start-summary')).toHaveTextContent(
      `${formatWon(option.tripWon)} whole trip1 stop · ${option.stop.name}`,
    );
    // The purchase, and the larger one beside it, are both what is paid at the charger.
    const visit = within(screen.getByTestId('visit'));
    expect(visit.getByText(formatWon(option.buyWon))).toBeVisible();
    expect(visit.getByText(/^To leave with 80%/)).toHaveTextContent(
      formatWon(option.toTarget.costWon),
      { exact: false },
    );
    expect(visit.getByText(/^Backup/)).toHaveTextContent(
      option.backup.stop.name,
      { exact: false },
    );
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
    expect((await late).payload.plan.destination.name).toBe(BUSAN);
    expect(resultOf(app).plan).toBe(newer);
    expect(
      (await card('recommended')).getByText(newer.options[0].stop.name),
    ).toBeVisible();
  });

  test('a failed plan can be tried again, and a failed or refused pick is explained beside Start', async () => {
    await app.launch();
    leaveInMay(app);
    const failOnce = () =>
      app.control('fail', { path: '/routes/plan', status: 429, times: 1 });
    await failOnce();
    await planTrip(app);
    await screen.findByText('Could not plan this trip');
    await press('Try again');
    await chooseOption('recommended');

    const { plan } = resultOf(app);
    await failOnce();
    await pickStop(plan.options[0].alternatives[0]);
    await screen.findByText(/^The plan was not changed/);
    expect(resultOf(app).plan).toBe(plan);

    const [gone] = plan.options[0].alternatives;
    await app.control('sanction', { stationId: gone.stopStationId });
    await pickStop(gone);
    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^That station can’t be used now/,
    );
  });

  test('a trip that cannot be finished says so beside Start, and names the gap', async () => {
    await app.launch({ vehicles: [{ ...EV, batteryKWh: 10, kmPerKWh: 2 }] });
    leaveInMay(app);
    await planTrip(app, { level: 60 });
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
    expect(screen.getAllByText('Out of reach')).toHaveLength(nearest.length);
    expect(screen.getByText(/^None of these is safely in reach/)).toBeVisible();
  });

  test('limits that leave no stop are lifted in one tap', async () => {
    await app.launch();
    await fillTrip({ level: 5 });
    await press(/^Filters and added time/);
    await press('E1');
    await press('Done');
    await submitTrip(app);
    await screen.findByText('Your filters leave no station within reach');
    expect(screen.queryByText(NO_STOP)).toBeNull();
    await press('Plan without limits');
    expect((await card('recommended')).getByText('Detour')).toBeVisible();
  });

  test('a plug-in hybrid can give the battery its own level, keeps its charger under Any, and starts it', async () => {
    installApps('nmap');
    await app.launch({
      vehicles: [{ ...PHEV, connectors: ['dcCombo', 'acSlow'] }],
      settings: { navigationApp: 'naver' },
    });
    leaveInMay(app);
    await fillTrip();
    await press('The battery is at another level');
    await fill({ 'Battery now': '100' });
    await submitTrip(app);
    await screen.findByText('Already full');

    await press('Back');
    await fill({ 'Battery now': '50' });
    const [option] = (await submitTrip(app)).options;
    expect(option).toMatchObject({
      stopKind: 'fuel',
      hybrid: { charge: { amount: 7 } },
    });
    await chooseOption('recommended');
    await fireEventAsync.press(screen.getByTestId('hybrid-charge'));
    await (
      await card('recommended')
    ).findByText(option.hybrid.charge.stop.name);
    await press('Any');
    await untilPlanned(app);
    const [{ stopKind, hybrid }] = resultOf(app).plan.options;
    expect([stopKind, resultOf(app).request.filters]).toEqual(['charge', {}]);
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled(),
    );
    await press('Start');
    await screen.findByText(/^\d+ of \d+ free$/);
    expect(nextHalt(app).stationId).toBe(hybrid.charge.stopStationId);
    expect(tripOf(app).levels).toEqual({ charge: 50, fuel: 20 });
  });
});

describe('Start', () => {
  test('asks once for the app, and sends the chosen option’s stop as the via point', async () => {
    const opened = installApps('nmap', 'kakaomap');
    await app.launch();
    leaveInMay(app);
    const {
      options: [recommended, highway],
      destination,
    } = await planTrip(app);
    const via = ({ stop }) => `=${stop.lat},${stop.lng}&`;
    await chooseOption('recommended');
    await press('Start');
    await press(/^Kakao Map/);
    await press('Back');
    await submitTrip(app);
    await chooseOption('highway');
    await press('Start');

    await waitFor(() => expect(opened).toHaveLength(2));
    expect(opened[0]).toContain(via(recommended));
    expect(opened[1]).toContain(via(highway));
    expect(opened[1]).toContain(`ep=${destination.lat},${destination.lng}`);
    await app.relaunch();
    expect(app.store.getState().settings.navigationApp).toBe('kakao');
  });

  test('names the stop when the remembered app is gone and there is no other', async () => {
    const opened = installApps();
    await app.launch({ settings: { navigationApp: 'tmap' } });
    const [{ stop }] = (await planTrip(app)).options;
    await chooseOption('recommended');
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

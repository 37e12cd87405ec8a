import {
  screen,
  fireEventAsync,
  waitFor,
  within,
} from '@testing-library/react-native';
import { formatKm, formatMinutes, formatWon } from '@/utils/format';
import { shownTitles } from '../support/alerting';
import { press } from '../support/gestures';
import { EV, PHEV, setUpApp } from '../support/harness';
import {
  installApps,
  leaveInMay,
  planTrip,
  startWatch,
  submitTrip,
  suggestedIn,
} from '../support/planning';
import { nextHalt, tripOf } from '../support/trips';

const app = setUpApp();

test('check 3: a fuel car at 20% going 200 km gets two options, each with detour, minutes and cost', async () => {
  await app.launch();
  const { options } = await planTrip(app, {
    to: '강릉시',
    level: 20,
    target: 80,
  });

  expect(options.map(({ kind }) => kind)).toEqual(['recommended', 'highway']);
  for (const option of options) {
    expect(option.directKm).toBeGreaterThan(150);
    expect(option.directKm).toBeLessThan(250);
    // 60% of 50 L, and the detour at 12 km/L.
    expect(option.costWon).toBe(
      Math.round((30 + option.detourKm / 12) * option.unitPriceWon),
    );
    const card = within(await screen.findByTestId(`option-${option.kind}`));
    expect(card.getByText(option.stop.name)).toBeVisible();
    expect(card.getByText(formatWon(option.costWon))).toBeVisible();
    expect(card.getByText(`+${formatKm(option.detourKm)}`)).toBeVisible();
    expect(card.getByText(`+${formatMinutes(option.addedMin)}`)).toBeVisible();
  }
});

test('check 4: the cheapest station on the route never appears once it is sanction-listed', async () => {
  await app.launch();
  const [{ stopStationId: stationId, stop }] = (await planTrip(app)).options;
  await app.control('fuel-price', {
    stationId,
    fuelType: 'gasoline',
    won: 1000,
  });
  await press('Back');
  expect((await submitTrip(app)).options[0]).toMatchObject({
    stopStationId: stationId,
    unitPriceWon: 1000,
  });
  expect(
    within(await screen.findByTestId('option-recommended')).getByText(
      stop.name,
    ),
  ).toBeVisible();

  await app.control('sanction', { stationId });
  await press('Back');
  const plan = await submitTrip(app);

  await screen.findByTestId('option-recommended');
  expect(plan.options).toHaveLength(2);
  expect(screen.queryByText(stop.name, { exact: false })).toBeNull();
  expect(JSON.stringify(plan)).not.toContain(stationId);
});

test('check 5: a plug-in hybrid sees fuel and charge, and the cheaper per km is tagged better', async () => {
  await app.launch({ vehicles: [PHEV] });
  leaveInMay(app);
  const { hybrid } = suggestedIn(await planTrip(app));

  const cheaper =
    hybrid.fuel.wonPerKm < hybrid.charge.wonPerKm ? 'fuel' : 'charge';
  for (const kind of ['fuel', 'charge']) {
    const side = within(await screen.findByTestId(`hybrid-${kind}`));
    expect(side.getByText(hybrid[kind].stop.name)).toBeVisible();
    expect(
      side.getByText(`${formatWon(hybrid[kind].wonPerKm, 1)}/km`),
    ).toBeVisible();
    expect(side.queryAllByText('Better')).toHaveLength(
      kind === cheaper ? 1 : 0,
    );
  }
});

test('check 6: when every target charger is taken, an alert arrives with alternatives', async () => {
  const opened = installApps('nmap');
  await app.launch({ vehicles: [EV], settings: { navigationApp: 'naver' } });
  leaveInMay(app);
  const { stopStationId: stationId, stop } = await startWatch(app);

  await app.control('fill-station', { stationId });

  // The harness waits well under the 60 s within which the alert must come.
  await waitFor(() =>
    expect(shownTitles()).toEqual([`No free charger at ${stop.name}`]),
  );
  expect(screen.getByText('None free')).toBeVisible();
  const alternatives = await screen.findAllByTestId('replacement');
  expect(alternatives).toHaveLength(3);

  const [best] = tripOf(app).offers.choices;
  expect(best.stopStationId).not.toBe(stationId);
  await fireEventAsync.press(alternatives[0]);
  await screen.findByText(/^\d+ of \d+ free$/);
  expect(nextHalt(app).stationId).toBe(best.stopStationId);
  await waitFor(() =>
    expect(opened.at(-1)).toContain(encodeURIComponent(best.stop.name)),
  );
});

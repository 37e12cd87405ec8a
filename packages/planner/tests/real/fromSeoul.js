import { signIn } from '../../../../services/api/tests/support/httpClient.js';
import {
  runCommand,
  startServerProcess,
} from '../../../../services/api/tests/support/serverProcess.js';
import {
  FUEL_CAR,
  KNOWN_TRIPS,
  SEOUL_CITY_HALL,
} from '../../../../tests/support/trips.js';
import { MAY } from './support/requests.js';
import { real } from './support/setUp.js';

describe('from Seoul City Hall', () => {
  const origin = SEOUL_CITY_HALL;
  let server;
  beforeAll(async () => {
    server = await startServerProcess(real.env);
  });
  afterAll(() => server?.stop());

  const plan = flags =>
    runCommand(real.env, 'plan', '--depart', MAY, ...flags.split(' '));
  const command = async (from, to) => {
    const flags =
      '--level 20 --target 80 --fuel gasoline --tank 50 --economy 12 --json';
    return JSON.parse(
      (await plan(`--from ${from} --to ${to} ${flags}`)).stdout,
    );
  };

  test.each(KNOWN_TRIPS)(
    'to %s, HTTP and the command give two options with real stations',
    async (name, lat, lng, km) => {
      const driver = await signIn(server.url);
      const { body } = await driver.post('/routes/plan', {
        origin,
        destination: { lat, lng },
        levelPct: 20,
        targetPct: 80,
        departAt: MAY,
        vehicle: FUEL_CAR,
      });
      expect(
        (await command(`${origin.lat},${origin.lng}`, `${lat},${lng}`)).options,
      ).toEqual(body.options);

      for (const { sample, options } of [body, await command('서울', name)]) {
        expect(sample).toBe(false);
        expect(options.map(({ kind }) => kind)).toEqual([
          'recommended',
          'highway',
        ]);
        expect(Math.abs(options[0].directKm / km - 1)).toBeLessThan(0.05);
        for (const { stopStationId, stop, unitPriceWon } of options)
          expect(
            real.stations.fuel.find(({ id }) => id === stopStationId),
          ).toMatchObject({
            name: stop.name,
            prices: { gasoline: unitPriceWon },
          });
      }
    },
  );

  const EV = '--battery 77 --efficiency 5 --connectors dcCombo';

  test('a full EV with no target gets a trip to Busan', async () => {
    const { stdout } = await plan(`--from 서울 --to 부산 --level 100 ${EV}`);
    expect(stdout).toMatch(/^Whole trip +[\d,]+ won, \d+ min, 1 stop/m);
    expect(stdout).toMatch(/Destination +10%$/m);
  });

  test('70% to 80% to Mokpo in May is one stop, which buys more than the amount', async () => {
    const { stdout } = await plan(
      `--from 서울 --to 목포 --level 70 --target 80 ${EV} --json`,
    );
    for (const { stopCount, amount, buyAmount } of JSON.parse(stdout).options) {
      expect([stopCount, amount]).toEqual([1, 7.7]);
      expect(buyAmount).toBeGreaterThan(20);
    }
  });

  test('a plan made at the 여산 rest area is as long as the rest of the trip that stops there', async () => {
    const driver = await signIn(server.url);
    const planFrom = async (start, more) =>
      (
        await driver.post('/routes/plan', {
          origin: start,
          destination: origin,
          levelPct: 50,
          targetPct: 80,
          departAt: MAY,
          vehicle: FUEL_CAR,
          ...more,
        })
      ).body.options[0];
    const restArea = real.stations.fuel.find(
      ({ name, isHighway }) => isHighway && /여산.*(상|천안|서울)/.test(name),
    );
    const whole = await planFrom(
      { lat: 35.8242, lng: 127.148 },
      { pick: { recommended: restArea.id } },
    );
    const rest = await planFrom({
      lat: restArea.lat + 0.0003,
      lng: restArea.lng,
    });
    expect(whole.picked).toBe(true);
    expect(rest.directKm).toBeCloseTo(whole.totalKm - whole.toStopKm, 0);
  });

  test('no road leads to Jeju', async () => {
    expect(await command('서울', '제주')).toMatchObject({
      options: [],
      reason: 'noRoad',
    });
  });
});

import polyline from '@googlemaps/polyline-codec';
import {
  FUEL_CAR,
  PLUG_IN_CAR,
  SEOUL_CITY_HALL,
} from '../../../../tests/support/trips.js';
import { visitsOf } from '../support/agreement.js';
import { corridorOf } from '../support/plainRules.js';
import { report } from './support/figures.js';
import { suggestedOf } from './support/judging.js';
import { IONIQ_5, MAY } from './support/requests.js';
import { real } from './support/setUp.js';

const PLACES = {
  서울: SEOUL_CITY_HALL,
  송도: { lat: 37.383, lng: 126.656 },
  분당: { lat: 37.367, lng: 127.108 },
  잠실: { lat: 37.5133, lng: 127.1001 },
  수원: { lat: 37.2636, lng: 127.0286 },
  원주: { lat: 37.342, lng: 127.92 },
  태백: { lat: 37.164, lng: 128.985 },
  강릉: { lat: 37.7521, lng: 128.8759 },
  대관령: { lat: 37.6853, lng: 128.7536 },
  대전: { lat: 36.3504, lng: 127.3848 },
  대구: { lat: 35.8714, lng: 128.6014 },
  경산: { lat: 35.825, lng: 128.741 },
  통영: { lat: 34.854, lng: 128.433 },
  목포: { lat: 34.8118, lng: 126.3922 },
  부산: { lat: 35.1798, lng: 129.075 },
};

async function plan(from, to, more) {
  const [reply] = await real.threads.run('plan', [
    {
      origin: PLACES[from],
      destination: PLACES[to],
      vehicle: IONIQ_5,
      departAt: MAY,
      ...more,
    },
  ]);
  expect(reply.options).toHaveLength(2);
  return reply;
}

const fuelTo80 = levelPct => ({ vehicle: FUEL_CAR, levelPct, targetPct: 80 });

describe('trips that a driver would know', () => {
  test.each(['balanced', 'quickest'])(
    'an Ioniq 5 from 송도 to 대구 on a January evening, %s, reaches a quick charger with 10%% or more',
    async prefer => {
      const { options } = await plan('송도', '대구', {
        levelPct: 40,
        targetPct: 80,
        departAt: '2027-01-15T19:00:00+09:00',
        prefer,
      });
      for (const stop of options.flatMap(visitsOf)) {
        expect(stop.chargerKw).toBeGreaterThanOrEqual(100);
        expect(stop.arriveLevelPct).toBeGreaterThanOrEqual(10);
      }
    },
  );

  test('from 원주 to 태백 at 23:30 on 12%, a station of unknown hours is reached with half of that', async () => {
    const { options } = await plan('원주', '태백', {
      ...fuelTo80(12),
      departAt: '2027-01-15T23:30:00+09:00',
    });
    for (const { arriveLevelPct, hoursUnknown } of options)
      expect(arriveLevelPct).toBeGreaterThanOrEqual(hoursUnknown ? 6 : 1.2);
  });

  test('an Ioniq 5 from 분당 to 목포 on 80% makes no stop for a few percent', async () => {
    const { options } = await plan('분당', '목포', {
      levelPct: 80,
      departAt: '2027-09-08T10:00:00+09:00',
    });
    for (const { stopCount, arriveLevelPct, leaveLevelPct } of options) {
      expect(stopCount).toBe(1);
      expect(leaveLevelPct - arriveLevelPct).toBeGreaterThan(9.85);
    }
  });

  test('a plug-in hybrid with AC only, from 분당 to 대전, has charge tagged better and stops for fuel', async () => {
    const reply = await plan('분당', '대전', {
      ...fuelTo80(30),
      vehicle: PLUG_IN_CAR,
    });
    expect(suggestedOf(reply)).toMatchObject({
      stopKind: 'fuel',
      hybrid: { better: 'charge' },
    });
  });

  test('서울 to 수원 on 10% needs a stop if the car is to arrive with 50%', async () => {
    const { options } = await plan('서울', '수원', {
      ...fuelTo80(10),
      arrivePct: 50,
    });
    for (const { noStopNeeded, destinationLevelPct } of options) {
      expect(noStopNeeded).toBe(false);
      expect(destinationLevelPct).toBeGreaterThanOrEqual(50);
    }
  });

  test('from 잠실 to 강릉, a station that is named as on the way lies within 5 km of the drawn route', async () => {
    let named = 0;
    for (const levelPct of [30, 45, 60])
      for (const prefer of ['cheapest', 'balanced']) {
        const request = { levelPct, targetPct: 80, prefer };
        const { options } = await plan('잠실', '강릉', request);
        for (const { saving, path } of options.filter(each => each.saving)) {
          const line = polyline.decode(path);
          const isOnTheWay = corridorOf({
            lat: line.map(([lat]) => lat),
            lng: line.map(([, lng]) => lng),
          });
          const station = real.stations.charge.find(
            ({ id }) => id === saving.stopStationId,
          );
          expect([station.name, isOnTheWay(station)]).toEqual([
            saving.name,
            true,
          ]);
          named += 1;
        }
      }
    expect(named).toBeGreaterThan(0);
  });

  test('서울 to 부산 on 설날 pays no toll, and no stop an extra one', async () => {
    const { options, notes } = await plan('서울', '부산', {
      ...fuelTo80(20),
      departAt: '2027-02-07T10:00:00+09:00',
    });
    for (const each of options.flatMap(option => [
      option,
      ...option.alternatives,
    ]))
      expect([each.tollWon, each.extraTollWon]).toEqual([0, 0]);
    expect(notes.map(({ code }) => code)).toContain('tollFreeHoliday');
  });

  test('from 경산 to 통영, Recommended is a fifth shorter and pays far less toll', async () => {
    const { options } = await plan('경산', '통영', {
      vehicle: FUEL_CAR,
      levelPct: 80,
    });
    const [recommended, highway] = options;
    expect(recommended.totalKm).toBeLessThan(0.8 * highway.totalKm);
    expect(recommended.tollWon).toBeLessThan(highway.tollWon - 3000);
    expect(recommended.roads).not.toEqual(highway.roads);
  });

  test('강릉 up to 대관령 uses much more than the way down, and both together a little more than the flat', async () => {
    const { options } = await plan('강릉', '강릉', {
      levelPct: 70,
      via: [PLACES.대관령],
    });
    const [{ via, destinationLevelPct, totalKm, expresswayKm }] = options;
    const upPct = 70 - via[0].arriveLevelPct;
    const downPct = via[0].arriveLevelPct - destinationLevelPct;
    const ratedKm = 0.9 * (totalKm - expresswayKm) + 1.0825 * expresswayKm;
    const flatPct = (100 * ratedKm) / IONIQ_5.kmPerKWh / IONIQ_5.batteryKWh;
    report('대관령', { upPct, downPct, flatPct });
    expect(upPct).toBeGreaterThan(downPct + 10);
    expect(upPct + downPct).toBeGreaterThan(flatPct + 1);
    expect(upPct + downPct).toBeLessThan(flatPct + 3);
  });

  test('서울 to 강릉 and back on 80% keeps the reserve, and buys less with a charger at the stay', async () => {
    const weekend = async leavePct =>
      suggestedOf(
        await plan('서울', '서울', {
          levelPct: 80,
          via: [{ ...PLACES.강릉, stayMin: 20 * 60, leavePct }],
        }),
      );
    const boughtOn = option =>
      visitsOf(option).reduce((sum, { buyAmount }) => sum + buyAmount, 0);
    const [without, charged] = [await weekend(), await weekend(100)];
    for (const { levels } of [without, charged])
      expect(Math.min(...levels.map(({ pct }) => pct))).toBeGreaterThanOrEqual(
        10,
      );
    expect(boughtOn(charged)).toBeLessThan(boughtOn(without));
  });
});

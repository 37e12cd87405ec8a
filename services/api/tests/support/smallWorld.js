// Invented stations around Seoul City Hall, written through the same functions as real data.
import { buildGraph, writeGraph } from '#roads';
import { KM_PER_DEGREE } from '#rules';
import {
  saveChargerStatuses,
  saveChargers,
} from '#api/features/chargers/index.js';
import {
  saveFuelPositions,
  saveFuelPrices,
  saveFuelStations,
} from '#api/features/fuel/index.js';

export const CENTRE = { lat: 37.5663, lng: 126.9779 };

export const kmNorth = km => ({
  lat: CENTRE.lat + km / KM_PER_DEGREE,
  lng: CENTRE.lng,
});

/** One road, due north from the centre for 300 km. */
export function writeNorthRoad({ graphFile }) {
  const nodes = Array.from({ length: 301 }, (_, km) => ({
    id: km + 1,
    lat: kmNorth(km).lat,
    lon: CENTRE.lng,
  }));
  const ways = [
    { id: 1, refs: nodes.map(({ id }) => id), tags: { highway: 'primary' } },
  ];
  return writeGraph(graphFile, buildGraph({ nodes, ways }));
}

export const FUEL_CAR = {
  powertrain: 'ICE',
  fuelType: 'gasoline',
  tankL: 50,
  kmPerL: 12,
};

export const tripNorth = (km, more) => ({
  origin: CENTRE,
  destination: { name: '북쪽', ...kmNorth(km) },
  levelPct: 20,
  targetPct: 80,
  // A battery's range depends on the season.
  departAt: '2026-09-02T12:00:00+09:00',
  vehicle: FUEL_CAR,
  ...more,
});

/** Runs the features' writes on a store or service, as `write(saveX, rows)`. */
const writer =
  ({ changes }) =>
  (save, rows, options) =>
    changes.commit(trx => save(trx, rows, { asOf: new Date(), ...options }));

export const charger = (id, status = 'available', more) => ({
  id,
  kw: 100,
  connectors: ['dcCombo'],
  status,
  ...more,
});

export function worldOf(store) {
  const write = writer(store);
  return {
    write,
    addFuel: stations =>
      write(async (trx, rows, options) => {
        const described = rows.map(row => ({
          name: `${row.id} 주유소`,
          brand: 'sk',
          brandName: 'SK에너지',
          address: `서울 중구 ${row.id}`,
          prices: { gasoline: 1620 },
          stationId: row.id,
          ...CENTRE,
          ...row,
        }));
        for (const save of [
          saveFuelStations,
          saveFuelPositions,
          saveFuelPrices,
        ])
          await save(trx, described, options);
      }, stations),
    addCharge: (stations, options) =>
      write(
        saveChargers,
        stations.map(station => ({
          name: `${station.id} 충전소`,
          address: `서울 중구 ${station.id}`,
          operator: 'ME',
          operatorName: '환경부',
          stationType: 'public',
          isHighway: false,
          parkingFee: 'free',
          hoursText: '24시간',
          chargers: [charger('01')],
          ...CENTRE,
          ...station,
        })),
        options,
      ),
    setPrices: (stationId, prices) =>
      write(saveFuelPrices, [{ stationId, prices }]),
    setStatuses: (stationId, statuses) =>
      write(
        saveChargerStatuses,
        Object.entries(statuses).map(([chargerId, status]) => ({
          stationId,
          chargerId,
          status,
        })),
      ),
  };
}

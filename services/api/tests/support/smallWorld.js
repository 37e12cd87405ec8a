// Invented stations around Seoul City Hall, written through the same functions as real data.
import { KM_PER_DEGREE } from '#rules';
import {
  saveChargers,
  saveChargerStatuses,
  saveFuelPositions,
  saveFuelPrices,
  saveFuelStations,
} from '#api/ingest/index.js';

export const CENTRE = { lat: 37.5663, lng: 126.9779 };

export const kmNorth = km => ({
  lat: CENTRE.lat + km / KM_PER_DEGREE,
  lng: CENTRE.lng,
});

/** Runs ingest functions on a store or service, as `write(saveX, rows)`. */
export const writer =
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

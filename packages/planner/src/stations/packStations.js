import { setImmediate as nextTurn } from 'node:timers/promises';
import { attachStop, describeSpot } from '#roads';
import { CHARGER_STATUSES, FUEL_TYPES } from '#rules';
import {
  asBuffer,
  Catalogue,
  hashOfId,
  sharedArray,
  sharedCopy,
  sharedJson,
} from './columns.js';
import {
  CELL_DEGREES,
  cellKeyAt,
  NOT_OBSERVED,
  TOP_SPEED,
} from './StationTable.js';

const STATIONS_PER_TURN = 1000;

/** Visits each item, letting the event loop run between slices. */
async function inSlices(items, visit) {
  for (let at = 0; at < items.length; at++) {
    visit(items[at], at);
    if (at % STATIONS_PER_TURN === STATIONS_PER_TURN - 1) await nextTurn();
  }
}

/** The columns that attaching fills. A spot of NaN marks a station that has not been attached to the roads yet. */
const unattached = count => ({
  spot: sharedArray(Float64Array, count).fill(NaN),
  isOnExpressway: sharedArray(Uint8Array, count),
});

const cellOf = ({ lat, lng }) => cellKeyAt(lat, lng);

const PLACES = 2 ** 22;

/** `items` by a whole-number key under 2^31, through a native sort: many times a comparator's speed. */
function sortedByKey(items, keyOf) {
  const packed = new Float64Array(items.length);
  for (let at = 0; at < items.length; at++)
    packed[at] = keyOf(items[at]) * PLACES + at;
  packed.sort();
  return items.map(
    (_, at) => items[packed[at] - Math.floor(packed[at] / PLACES) * PLACES],
  );
}

/** Along a Z-order curve, as the roads are stored, so that a sweep over stations moves steadily through memory. */
function placeInCell({ lat, lng }) {
  const row = Math.floor(((lat + 90) / CELL_DEGREES) * 64);
  const column = Math.floor(((lng + 180) / CELL_DEGREES) * 64);
  let place = 0;
  for (let bit = 5; bit >= 0; bit--)
    place = 4 * place + 2 * ((row >> bit) & 1) + ((column >> bit) & 1);
  return place;
}

const textsOf = ({ id, name, approximate, address }) => [
  id,
  name,
  (approximate && address) || '',
];

/** Station `i` has its three texts from text 3i on. */
async function packTexts(stations) {
  const textStart = sharedArray(Uint32Array, 3 * stations.length + 1);
  let at = 0;
  await inSlices(stations, station => {
    for (const text of textsOf(station)) {
      textStart[at + 1] = textStart[at] + Buffer.byteLength(text);
      at += 1;
    }
  });
  const texts = sharedArray(Uint8Array, textStart.at(-1));
  const writer = asBuffer(texts);
  await inSlices(stations, (station, index) =>
    writer.write(textsOf(station).join(''), textStart[3 * index]),
  );
  return { texts, textStart };
}

/** The columns that both kinds have, with neighbours side by side. */
async function packPlaces(unordered, traitsOf) {
  const byPlaceInCell = sortedByKey(unordered, placeInCell);
  await nextTurn();
  const stations = sortedByKey(byPlaceInCell, cellOf);
  await nextTurn();
  const column = Type => sharedArray(Type, stations.length);
  const columns = {
    lat: column(Float64Array),
    lng: column(Float64Array),
    isHighway: column(Uint8Array),
    idHash: column(Uint32Array),
    traitsNumber: column(Uint32Array),
    isApproximate: column(Uint8Array),
    ...unattached(stations.length),
  };
  const traits = new Catalogue();
  const indexById = new Map();
  const cellStarts = [];
  await inSlices(stations, (station, index) => {
    indexById.set(station.id, index);
    columns.lat[index] = station.lat;
    columns.lng[index] = station.lng;
    columns.isHighway[index] = Number(Boolean(station.isHighway));
    columns.isApproximate[index] = Number(Boolean(station.approximate));
    columns.idHash[index] = hashOfId(station.id);
    columns.traitsNumber[index] = traits.numberOf(traitsOf(station));
    if (index === 0 || cellOf(station) !== cellOf(stations[index - 1]))
      cellStarts.push(index);
  });
  Object.assign(columns, await packTexts(stations), {
    cellStart: sharedCopy(Uint32Array, [...cellStarts, stations.length]),
    cellKey: sharedCopy(
      Int32Array,
      cellStarts.map(index => cellOf(stations[index])),
    ),
    traits: sharedJson(traits.records),
  });
  return { stations, columns, indexById };
}

const fuelTraits = station => ({
  brand: station.brand,
  isSelf: station.isSelf,
  hasCarWash: station.hasCarWash,
  hasStore: station.hasStore,
  sanctionListed: station.sanctionListed,
  approximate: station.approximate,
});

/**
 * FuelStations, each with `confirmedAtMs` by fuel, as flat shared arrays: `{ columns, indexById }`.
 * Those that are `unplaced` are only counted.
 */
export async function packFuelStations(fuelStations, unplaced = []) {
  const { stations, columns, indexById } = await packPlaces(
    fuelStations,
    fuelTraits,
  );
  const priceWon = sharedArray(
    Uint32Array,
    FUEL_TYPES.length * stations.length,
  );
  const confirmedAt = sharedArray(Float64Array, priceWon.length);
  const coverage = FUEL_TYPES.map(fuelType => ({
    placed: 0,
    priceSumWon: 0,
    unplaced: unplaced.filter(({ prices }) => prices[fuelType]).length,
  }));
  await inSlices(stations, (station, index) =>
    FUEL_TYPES.forEach((fuelType, fuel) => {
      if (!station.prices[fuelType]) return;
      coverage[fuel].placed += 1;
      coverage[fuel].priceSumWon += station.prices[fuelType];
      priceWon[index * FUEL_TYPES.length + fuel] = station.prices[fuelType];
      confirmedAt[index * FUEL_TYPES.length + fuel] =
        station.confirmedAtMs[fuelType];
    }),
  );
  return {
    columns: { ...columns, priceWon, confirmedAt, coverage },
    indexById,
  };
}

const chargeTraits = station => ({
  operator: station.operator,
  operatorName: station.operatorName,
  stationType: station.stationType,
  isHighway: station.isHighway,
  parkingFee: station.parkingFee,
  hoursText: station.hoursText,
});

/** ChargeStations, with each `statusAt` in epoch ms, as flat shared arrays: `{ columns, indexById }`. */
export async function packChargeStations(chargeStations) {
  const { stations, columns, indexById } = await packPlaces(
    chargeStations,
    chargeTraits,
  );
  const chargerStart = sharedArray(Uint32Array, stations.length + 1);
  await inSlices(stations, ({ chargers }, index) => {
    chargerStart[index + 1] = chargerStart[index] + chargers.length;
  });
  const column = Type => sharedArray(Type, chargerStart.at(-1));
  Object.assign(columns, {
    chargerStart,
    topSpeed: sharedArray(Uint8Array, stations.length),
    modelNumber: column(Uint32Array),
    status: column(Uint8Array),
    statusAt: column(Float64Array),
    synced: column(Uint8Array),
    syncConfirmedAt: sharedArray(Float64Array, 1),
    busyPct: sharedArray(Uint8Array, 24 * stations.length).fill(NOT_OBSERVED),
  });

  const models = new Catalogue();
  // Chargers that share a `spec` object are of one model.
  const numberBySpec = new Map();
  function modelNumberOf({ operator }, charger) {
    const { spec = { ...charger } } = charger;
    if (!numberBySpec.has(spec)) {
      const { speed, kw, connectors, restricted } = spec;
      numberBySpec.set(
        spec,
        models.numberOf({ operator, speed, kw, connectors, restricted }),
      );
    }
    return numberBySpec.get(spec);
  }

  const table = { columns, indexById };
  await inSlices(stations, (station, index) => {
    station.chargers.forEach((charger, at) => {
      const number = modelNumberOf(station, charger);
      const { speed, restricted } = models.records[number];
      columns.modelNumber[chargerStart[index] + at] = number;
      if (!restricted)
        columns.topSpeed[index] = Math.max(
          columns.topSpeed[index],
          TOP_SPEED[speed],
        );
    });
    writeStatuses(table, station);
    if (station.hourlyBusy) writeCongestion(table, station);
  });
  columns.models = sharedJson(models.records);
  return table;
}

/** Puts a station's statuses where the next plan of every worker reads them. */
export function writeStatuses({ columns, indexById }, { id, chargers }) {
  const index = indexById.get(id);
  const start = columns.chargerStart[index];
  // A station that is new or has other chargers now comes with the next packing.
  if (columns.chargerStart[index + 1] - start !== chargers.length) return;
  chargers.forEach((charger, at) => {
    columns.status[start + at] = CHARGER_STATUSES.indexOf(charger.status);
    columns.statusAt[start + at] = charger.statusAt;
    columns.synced[start + at] = Number(Boolean(charger.synced));
  });
}

/** The same for the share of its chargers in use at each hour, which is null where never observed. */
export function writeCongestion({ columns, indexById }, { id, hourlyBusy }) {
  if (indexById.has(id))
    columns.busyPct.set(
      hourlyBusy.map(pct => pct ?? NOT_OBSERVED),
      24 * indexById.get(id),
    );
}

/** An unbroken sync vouches, at `time`, for the status of every charger that it covers. */
export function confirmStatuses({ columns }, time) {
  columns.syncConfirmedAt[0] = time;
}

/** The same stations and statuses, to be attached to another graph. */
export const detached = table => ({
  ...table,
  columns: { ...table.columns, ...unattached(table.columns.spot.length) },
});

/** Takes over from `earlier` each station's congestion, and its road attachment if it has not moved. */
export async function carryOver({ columns, indexById }, earlier) {
  await inSlices([...earlier.indexById], ([id, was]) => {
    const index = indexById.get(id);
    if (index === undefined) return;
    const unmoved = ['lat', 'lng', 'isHighway', 'isApproximate'].every(
      name => earlier.columns[name][was] === columns[name][index],
    );
    if (unmoved)
      for (const name of ['spot', 'isOnExpressway'])
        columns[name][index] = earlier.columns[name][was];
    columns.busyPct?.set(
      earlier.columns.busyPct.subarray(24 * was, 24 * was + 24),
      24 * index,
    );
  });
}

/** Attaches to `graph` those stations from `start` to `end` that have no spot yet. */
export function attachStations(
  graph,
  { lat, lng, isHighway, isApproximate, spot, isOnExpressway },
  start = 0,
  end = spot.length,
) {
  for (let index = start; index < end; index++) {
    if (!Number.isNaN(spot[index])) continue;
    spot[index] = attachStop(graph, {
      lat: lat[index],
      lng: lng[index],
      isHighway: isHighway[index] === 1,
      approximate: isApproximate[index] === 1,
    });
    isOnExpressway[index] = describeSpot(graph, spot[index])?.onExpressway
      ? 1
      : 0;
  }
}

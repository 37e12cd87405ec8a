import { setImmediate as nextTurn } from 'node:timers/promises';
import { inBatches } from '../../platform/database/bulk.js';
import { OfferTable } from './OfferTable.js';
import { readChargersConfirmedAt, readChargeStations } from './repository.js';
import { indexStations } from './stationIndex.js';

/** Half a million of these are held, so what chargers have in common is one shared `model`. */
class Charger {
  constructor(id, model, status, ownStatusAt) {
    this.id = id;
    this.model = model;
    this.status = status;
    this.ownStatusAt = ownStatusAt;
  }

  get speed() {
    return this.model.speed;
  }

  get kw() {
    return this.model.kw;
  }

  get connectors() {
    return this.model.connectors;
  }

  get restricted() {
    return this.model.restricted;
  }

  get synced() {
    return this.model.synced;
  }

  /** Epoch ms. An unbroken sync vouches for its chargers without touching each. */
  get statusAt() {
    const { synced, mirrored } = this.model;
    return Math.max(this.ownStatusAt, synced ? mirrored.confirmedAt : 0);
  }
}

/** Gives the first value made for each key, so that equal values are held once. */
function pool() {
  const values = new Map();
  return (key, make = () => key) => {
    if (!values.has(key)) values.set(key, make());
    return values.get(key);
  };
}

const CHARGER_LINE = /^((?:[^|]*\|){5})(\w+)\|(-?\d+)\|(.*)$/s;

function readModel(text) {
  const [speed, kw, connectors, restricted, synced] = text.split('|');
  return {
    speed,
    kw: kw ? Number(kw) : null,
    connectors: connectors ? connectors.split(',') : [],
    restricted: restricted === 't',
    synced: synced === 't',
  };
}

export async function loadChargeStations(db) {
  const mirrored = { confirmedAt: await readChargersConfirmedAt(db) };
  const [text, models] = [pool(), pool()];
  const operatorNames = new Map();

  function readCharger(operator, line) {
    const [, made, status, at, id] = CHARGER_LINE.exec(line);
    const model = models(made + operator, () => ({
      operator,
      ...readModel(made),
      mirrored,
    }));
    return new Charger(text(id), model, text(status), Number(at));
  }

  const stations = [];
  await readChargeStations(db, page => {
    for (const station of page) {
      const { operator } = station;
      station.kind = 'charge';
      station.chargers = station.chargers.map(line =>
        readCharger(operator, line),
      );
      operatorNames.set(operator, station.operatorName);
      stations.push(station);
    }
  });

  const index = indexStations(stations);
  const offers = new OfferTable();
  for (const batch of inBatches(index.stations)) {
    await nextTurn();
    for (const station of batch) offers.add(station);
  }
  return Object.assign(mirrored, index, { offers, operatorNames });
}

export function applyStatusMoves(charge, moves) {
  for (const { stationId, chargerId, to, statusAt } of moves) {
    const station = charge.get(stationId);
    const charger = station?.chargers.find(({ id }) => id === chargerId);
    if (!charger) continue;
    charger.status = to;
    charger.ownStatusAt = new Date(statusAt).getTime();
    charge.offers.update(station);
  }
}

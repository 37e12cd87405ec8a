import { setImmediate as nextTurn } from 'node:timers/promises';
import { effectiveStatusAt } from '#rules';
import { inBatches } from '../../platform/database/bulk.js';
import { OfferTable } from './OfferTable.js';
import { readChargersConfirmedAt, readChargeStations } from './repository.js';
import { indexStations } from './stationIndex.js';

/** Half a million of these are held, so what chargers have in common is one shared `spec`. */
class Charger {
  constructor(id, spec, status, ownStatusAt) {
    this.id = id;
    this.spec = spec;
    this.status = status;
    this.ownStatusAt = ownStatusAt;
  }

  get speed() {
    return this.spec.speed;
  }

  get kw() {
    return this.spec.kw;
  }

  get connectors() {
    return this.spec.connectors;
  }

  get restricted() {
    return this.spec.restricted;
  }

  get synced() {
    return this.spec.synced;
  }

  get statusAt() {
    const { synced, mirrored } = this.spec;
    return effectiveStatusAt(this.ownStatusAt, synced, mirrored.confirmedAt);
  }
}

/** Gives the first value made for each key, so that equal values are held once. */
function interner() {
  const values = new Map();
  return (key, make = () => key) => {
    if (!values.has(key)) values.set(key, make());
    return values.get(key);
  };
}

const CHARGER_LINE = /^((?:[^|]*\|){5})(\w+)\|(-?\d+)\|(.*)$/s;

function readSpec(text) {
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
  const [text, specs] = [interner(), interner()];
  const operatorNames = new Map();

  function readCharger(operator, line) {
    const [, made, status, at, id] = CHARGER_LINE.exec(line);
    const spec = specs(made + operator, () => ({
      operator,
      ...readSpec(made),
      mirrored,
    }));
    return new Charger(text(id), spec, text(status), Number(at));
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

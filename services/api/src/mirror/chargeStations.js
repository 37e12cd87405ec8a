import {
  readChargersConfirmedAt,
  readChargeStations,
} from '../repositories/stations.js';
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

export async function loadChargeStations(db) {
  const mirrored = { confirmedAt: await readChargersConfirmedAt(db) };
  const [text, models] = [pool(), pool()];
  const operatorNames = new Map();

  function readCharger(operator, fields) {
    const [id, speed, kw, plugs, restricted, status, at, synced] = fields;
    const model = models(
      `${operator}|${speed}|${kw}|${plugs}|${restricted}|${synced}`,
      () => ({
        operator,
        speed,
        kw,
        connectors: plugs ? plugs.split(',') : [],
        restricted,
        synced,
        mirrored,
      }),
    );
    return new Charger(id, model, text(status), at);
  }

  const stations = [];
  for await (const page of readChargeStations(db))
    for (const row of page) {
      operatorNames.set(row.operator, row.operatorName);
      stations.push({
        id: row.id,
        kind: 'charge',
        name: row.name,
        address: row.address,
        operator: text(row.operator),
        operatorName: text(row.operatorName),
        stationType: text(row.stationType),
        isHighway: row.isHighway,
        parkingFee: text(row.parkingFee),
        hoursText: text(row.hoursText),
        lat: row.lat,
        lng: row.lng,
        chargers: JSON.parse(row.chargers).map(fields =>
          readCharger(row.operator, fields),
        ),
      });
    }
  return Object.assign(mirrored, indexStations(stations), { operatorNames });
}

export function applyStatusMoves(charge, moves) {
  for (const { stationId, chargerId, to, statusAt } of moves) {
    const charger = charge
      .get(stationId)
      ?.chargers.find(({ id }) => id === chargerId);
    if (!charger) continue;
    charger.status = to;
    charger.ownStatusAt = new Date(statusAt).getTime();
  }
}

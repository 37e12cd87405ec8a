import { setImmediate as nextTurn } from 'node:timers/promises';
import { CHARGER_STATUSES, effectiveStatusAt } from '#rules';
import { inBatches } from '../../platform/database/bulk.js';
import { OfferTable } from './OfferTable.js';
import {
  readChargersConfirmedAt,
  readChargeStations,
} from './chargeRepository.js';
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

const getOrMake = (map, key, make) =>
  map.get(key) ?? map.set(key, make(key)).get(key);

/** A `real` such as 7.7 is widened to 7.699999809. */
const asWritten = real =>
  Number.isNaN(real) ? null : Number(real.toPrecision(6));

/** Makes the stations of a page of columns. Those with no charger are left out. */
function stationMaker(mirrored) {
  const [texts, specsByOperator] = [new Map(), new Map()];
  const itself = value => value;
  // Equal texts are held once.
  const text = value => getOrMake(texts, value, itself);

  function specOf(operator, rows, row) {
    const byKw = getOrMake(specsByOperator, operator, () => new Map());
    const specs = getOrMake(byKw, rows.kw[row], () => []);
    const speed = rows.speed[row];
    const connectorList = rows.connectors[row];
    const restricted = rows.restricted[row];
    const synced = rows.synced[row];
    for (const spec of specs)
      if (
        spec.restricted === restricted &&
        spec.synced === synced &&
        spec.connectorList === connectorList &&
        spec.speed === speed
      )
        return spec;
    specs.push({
      operator,
      speed,
      kw: asWritten(rows.kw[row]),
      connectorList,
      connectors: connectorList ? connectorList.split(',') : [],
      restricted,
      synced,
      mirrored,
    });
    return specs.at(-1);
  }

  function chargersFrom(rows, first, operator) {
    const chargers = [];
    for (let row = first; rows.stationId[row] === rows.stationId[first]; row++)
      chargers.push(
        new Charger(
          rows.id[row],
          specOf(operator, rows, row),
          CHARGER_STATUSES[CHARGER_STATUSES.indexOf(rows.status[row])],
          rows.statusAt[row],
        ),
      );
    // A copy has none of the spare room that pushing leaves.
    return chargers.slice();
  }

  return (page, rows) => {
    const stations = [];
    let row = 0;
    page.id.forEach((id, at) => {
      // Not the very next row, if a station was added between the two reads.
      const first = rows.stationId.indexOf(id, row);
      if (first < 0) return;
      const operator = text(page.operator[at]);
      const chargers = chargersFrom(rows, first, operator);
      row = first + chargers.length;
      stations.push({
        id,
        name: page.name[at],
        address: page.address[at],
        operator,
        operatorName: text(page.operatorName[at]),
        stationType: text(page.stationType[at]),
        isHighway: page.isHighway[at],
        parkingFee: text(page.parkingFee[at]),
        hoursText: text(page.hoursText[at]),
        lat: page.lat[at],
        lng: page.lng[at],
        chargers,
        kind: 'charge',
      });
    });
    return stations;
  };
}

export const noChargeStations = () => ({
  ...indexStations([]),
  confirmedAt: 0,
  offers: new OfferTable(),
  operatorNames: new Map(),
});

/** A process that plans one trip answers no nearby query, and so builds no indexes. */
export async function loadChargeStations(db, { oneTripNeeds } = {}) {
  const mirrored = noChargeStations();
  mirrored.confirmedAt = await readChargersConfirmedAt(db);
  const makeStations = stationMaker(mirrored);
  const stations = [];
  await readChargeStations(db, (page, chargers) => {
    for (const station of makeStations(page, chargers)) {
      mirrored.operatorNames.set(station.operator, station.operatorName);
      stations.push(station);
    }
  });
  if (oneTripNeeds) return Object.assign(mirrored, { stations });

  Object.assign(mirrored, indexStations(stations));
  for (const batch of inBatches(mirrored.stations)) {
    await nextTurn();
    for (const station of batch) mirrored.offers.add(station);
  }
  return mirrored;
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

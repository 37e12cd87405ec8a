import { sql } from 'kysely';
import { hold, releaseHeld } from '../../importing/held.js';
import { describeDoubt, doubtPosition } from '../../importing/positions.js';
import { noteCount, noteSkipped } from '../../importing/report.js';
import { jsonRows, selectAsJson } from '../../platform/database/bulk.js';
import { saveFuelPositions } from './positions.js';

const KIND = 'fuel-positions';
const EDITED = {
  en: 'its position was set in the console, and only "replace" changes that',
  ko: '콘솔에서 입력한 위치는 "전체 교체"로만 바뀜',
};

const keyOf = ({ stationId, address, lotAddress }) =>
  stationId ?? address ?? lotAddress;

const heldPosition = (row, { name, address }) => ({
  key: keyOf(row),
  subject:
    [name, row.stationId && `(${row.stationId})`].filter(Boolean).join(' ') ||
    address,
  reason: describeDoubt(row, address),
  data: { positions: [row] },
});

const mark = (trx, ids, flags) =>
  trx
    .updateTable('fuelPositions')
    .set(flags)
    .where(sql`station_id = any (${ids}::text[])`)
    .execute();

/** A position set in the console also settles any that was held back for its station. */
export async function markEdited(trx, stationId) {
  await mark(trx, [stationId], { edited: true, checked: true });
  await releaseHeld(trx, key => key === stationId, {
    kind: KIND,
    asOf: new Date(),
  });
}

const readStations = (trx, condition) =>
  selectAsJson(
    ['id', 'name', 'address', 'lat', 'lng', 'edited', 'checked'],
    sql`fuel_stations left join fuel_positions on station_id = id where ${condition}`,
  )
    .execute(trx)
    .then(jsonRows);

/** Checks the positions that came before their stations did. */
export async function holdFarPositions(trx, options) {
  const stations = await readStations(
    trx,
    sql`not checked and lat is not null`,
  );
  if (!stations.length) return;
  const far = stations.filter(station =>
    doubtPosition(station, station.address),
  );
  const idsOf = some => some.map(({ id }) => id);
  await mark(trx, idsOf(stations), { checked: true });
  await mark(trx, idsOf(far), { lat: null, lng: null });
  await hold(
    trx,
    far.map(({ id, lat, lng, ...station }) =>
      heldPosition({ stationId: id, lat, lng }, station),
    ),
    { ...options, kind: KIND, asOf: new Date() },
  );
}

export async function importPositions(trx, { positions }, options) {
  const { asOf, replace, confirm, report } = options;
  const stations = new Map(
    (await readStations(trx, sql`true`)).map(row => [row.id, row]),
  );
  const [rows, placed, far] = [[], [], []];
  let edited = 0;
  for (const row of positions) {
    const { lat, lng, ...amenities } = row;
    const station = stations.get(row.stationId);
    const { name, address = row.lotAddress } = station ?? row;
    const isNews =
      lat !== undefined && (lat !== station?.lat || lng !== station?.lng);
    if (isNews && station?.edited && !replace) {
      noteSkipped(report, EDITED, `${name} (${row.stationId})`);
      rows.push(amenities);
      edited += 1;
    } else if (isNews && !confirm && doubtPosition(row, address)) {
      far.push(heldPosition(row, { name, address }));
    } else {
      rows.push(row);
      if (isNews) placed.push(row);
    }
  }

  await saveFuelPositions(trx, rows, { asOf });
  const ids = placed.map(({ stationId }) => stationId).filter(Boolean);
  await mark(trx, ids, {
    edited: false,
    checked: confirm ? true : sql`station_id in (select id from fuel_stations)`,
  });
  const taken = new Set(rows.filter(({ lat }) => lat !== undefined).map(keyOf));
  await releaseHeld(trx, key => taken.has(key), options);
  await hold(trx, far, options);
  noteCount(report, { en: 'positions', ko: '위치' }, rows.length - edited);
}

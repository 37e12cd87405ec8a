// The console's tables. Each takes `{ page, q, all }` and gives `{ rows, total, page, pageSize }`.
import { sql } from 'kysely';

const PAGE_SIZE = 25;

/** A page past the end gives the last one, as when the last row of a list has just been dealt with. */
async function paged(total, asked, rowsFrom) {
  const page = Math.max(1, Math.min(asked, Math.ceil(total / PAGE_SIZE)));
  const rows = await rowsFrom((page - 1) * PAGE_SIZE);
  return { rows, total, page, pageSize: PAGE_SIZE };
}

async function pageOf(query, page) {
  const { total } = await query
    .clearSelect()
    .clearOrderBy()
    .select(({ fn }) => fn.countAll().as('total'))
    .executeTakeFirstOrThrow();
  return paged(total, page, first =>
    query.limit(PAGE_SIZE).offset(first).execute(),
  );
}

const wordsOf = q => q.toLowerCase().split(/\s+/).filter(Boolean);

/** Every word of `q` occurs somewhere in `texts`, which are column names or SQL. */
function holdsWords(q, ...texts) {
  const parts = texts.map(text =>
    typeof text === 'string' ? sql.ref(text) : text,
  );
  const haystack = sql`lower(concat_ws(' ', ${sql.join(parts)}))`;
  const tests = wordsOf(q).map(word => sql`strpos(${haystack}, ${word}) > 0`);
  return sql.join([sql`true`, ...tests], sql` and `);
}

export function listReports(db, { page, q, all }) {
  const stationName = sql`coalesce(fuel_stations.name, charge_stations.name)`;
  const query = db
    .selectFrom('reports')
    .leftJoin('fuelStations', 'fuelStations.id', 'stationId')
    .leftJoin('chargeStations', 'chargeStations.id', 'stationId')
    .select([
      'reports.id',
      'stationId',
      'type',
      'text',
      'appVersion',
      'createdAt',
      'resolvedAt',
      'resolvedBy',
      'note',
    ])
    .select(stationName.as('stationName'))
    .where(holdsWords(q, 'stationId', 'text', stationName))
    .$if(!all, open => open.where('resolvedAt', 'is', null))
    .orderBy('reports.id', 'desc');
  return pageOf(query, page);
}

export const listInbox = (db, { page, q }) =>
  pageOf(
    db
      .selectFrom('inboxItems')
      .selectAll()
      .where(holdsWords(q, 'title', 'body'))
      .orderBy('publishedAt', 'desc')
      .orderBy('id'),
    page,
  );

export async function listFees(db, { page, q }) {
  const query = db
    .selectFrom('feeRates')
    .select([
      'id',
      'operator',
      'cardType',
      'speed',
      'minKw',
      'maxKw',
      'wonPerKwh',
      'validFrom',
    ])
    .where(holdsWords(q, 'operator'))
    .orderBy('operator')
    .orderBy('validFrom', 'desc')
    .orderBy(sql`card_type, speed, coalesce(min_kw, 0), id`);
  const { rows, ...paging } = await pageOf(query, page);
  return {
    ...paging,
    rows: rows.map(({ wonPerKwh, ...rate }) => ({
      ...rate,
      wonPerKWh: wonPerKwh,
    })),
  };
}

export const listSubsidies = (db, { page, q }) =>
  pageOf(
    db
      .selectFrom('subsidyRegionStatuses')
      .selectAll()
      .where(holdsWords(q, 'regionCode', 'province', 'regionName'))
      .orderBy('regionCode'),
    page,
  );

export function listRecalls(db, { page, q }) {
  const ofPeriods = value =>
    sql`(select ${value} from recall_periods where recall_id = recalls.id)`;
  const periods = ofPeriods(sql`coalesce(json_agg(json_build_object(
    'modelName', model_name, 'productionFrom', production_from, 'productionTo', production_to
  ) order by model_name, production_from), '[]')`);
  const query = db
    .selectFrom('recalls')
    .select([
      'id',
      'maker',
      'title',
      'defect',
      'publishedAt',
      periods.as('periods'),
    ])
    .where(
      holdsWords(
        q,
        'maker',
        'title',
        ofPeriods(sql`string_agg(model_name, ' ')`),
      ),
    )
    .orderBy('publishedAt', 'desc')
    .orderBy('id');
  return pageOf(query, page);
}

const SANCTION_STATIONS = sql`
  from sanction_stations join fuel_stations station on station.id = station_id
  where sanction_id = sanctions.id`;

const NEEDS_SETTLING = sql`settled_at is null
  and sanctions.id in (select id from current_sanctions)
  and (select count(*) ${SANCTION_STATIONS}) <> 1`;

export function listSanctions(db, { page, q, all }) {
  const stations = sql`(
    select coalesce(json_agg(json_build_object(
      'id', station.id, 'name', station.name, 'address', station.address
    ) order by station.id), '[]') ${SANCTION_STATIONS})`;
  const query = db
    .selectFrom('sanctions')
    .select([
      'id',
      'name',
      'address',
      'givenStationId',
      'violation',
      'startsOn',
      'endsOn',
      'settledAt',
      stations.as('stations'),
    ])
    .where(holdsWords(q, 'name', 'address', 'givenStationId'))
    .$if(!all, open => open.where(NEEDS_SETTLING))
    .orderBy('listedAt', 'desc')
    .orderBy('id');
  return pageOf(query, page);
}

// From memory: the database takes half a second to place every station, and this is searched while typing.
export function listFuelStations(_db, { page, q, all }, { fuel }) {
  const words = wordsOf(q);
  const found = [...fuel.unplaced, ...(all ? fuel.stations : [])]
    .filter(({ id, name, address }) => {
      const text = `${id} ${name} ${address}`.toLowerCase();
      return words.every(word => text.includes(word));
    })
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  return paged(found.length, page, first =>
    found
      .slice(first, first + PAGE_SIZE)
      .map(({ id, name, brandName, address, lat, lng }) => ({
        id,
        name,
        brandName,
        address,
        lat,
        lng,
      })),
  );
}

/** How much waits for an operator. */
export async function countWaiting(db) {
  const { rows } = await sql`
    select
      (select count(*) from reports where resolved_at is null) as open_reports,
      (select count(*) from feeds where last_error is not null) as failing_feeds,
      (select count(*) from sanctions where ${NEEDS_SETTLING}) as unsettled_sanctions`.execute(
    db,
  );
  return rows[0];
}

import { sql } from 'kysely';

/** Charge stations in one query: few enough to read without holding up the event loop or the database. */
const PAGE = 2000;

export const readFuelStations = db =>
  db
    .selectFrom('fuelStationDetails')
    .selectAll()
    .select(sql.lit('fuel').as('kind'))
    .orderBy('id')
    .execute();

/**
 * Pages of the stations that have a charger. `chargers` is JSON text, which crosses from the database's
 * thread far faster than objects do: `[id, speed, kw, connectors, restricted, status, epoch ms, synced]`.
 */
export async function* readChargeStations(db) {
  for (let after = ''; ;) {
    const { rows } = await sql`
      SELECT s.id, s.name, s.address, s.operator, s.operator_name, s.station_type, s.is_highway,
        s.parking_fee, s.hours_text, s.lat, s.lng,
        (SELECT json_agg(json_build_array(
            c.id, c.speed, c.kw, c.connectors, c.restricted, c.status,
            (date_part('epoch', c.status_at) * 1000)::bigint, c.synced) ORDER BY c.id)::text
          FROM chargers c WHERE c.station_id = s.id AND NOT c.removed) AS chargers
      FROM charge_stations s WHERE s.id > ${after} ORDER BY s.id LIMIT ${PAGE}`.execute(
      db,
    );
    yield rows.filter(row => row.chargers);
    if (rows.length < PAGE) return;
    after = rows.at(-1).id;
  }
}

/** Epoch ms at which the charger sync last vouched for its chargers; 0 if it never has. */
export async function readChargersConfirmedAt(db) {
  const sync = await db
    .selectFrom('chargerSync')
    .select('confirmedAt')
    .executeTakeFirst();
  return sync?.confirmedAt?.getTime() ?? 0;
}

export async function readFeeRates(db) {
  const rows = await db
    .selectFrom('feeRates')
    .select([
      'operator',
      'speed',
      'minKw',
      'maxKw',
      'cardType',
      'wonPerKwh',
      'validFrom',
    ])
    .orderBy(sql`operator, valid_from, card_type, min_kw NULLS FIRST, speed`)
    .execute();
  return rows.map(({ wonPerKwh, ...rate }) => ({
    ...rate,
    wonPerKWh: wonPerKwh,
  }));
}

export const readChargeUsage = (db, stationId) =>
  db
    .selectFrom('chargeStationUsage')
    .select(['hourlyBusy', 'avgDwellMin'])
    .where('stationId', '=', stationId)
    .executeTakeFirst();

export const readPriceDays = (db, stationId, since) =>
  db
    .selectFrom('fuelPriceDays')
    .select('fuelType')
    .select(
      sql`json_agg(json_build_object('date', date, 'won', won) ORDER BY date)`.as(
        'points',
      ),
    )
    .where('stationId', '=', stationId)
    .where('date', '>=', since)
    .groupBy('fuelType')
    .execute();

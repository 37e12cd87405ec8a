import { sql } from 'kysely';

/** Stations in one query, which then holds the embedded database for some tens of milliseconds. */
const PAGE = 1000;

/** Pages of `{ id, hourlyBusy }`, for the stations whose chargers have been observed. */
export async function* readCongestion(db) {
  for (let after = ''; ;) {
    const { rows } = await sql`
      SELECT station_id AS id, hourly_busy
      FROM (SELECT station_id FROM charge_usage WHERE station_id > ${after} ORDER BY station_id LIMIT ${PAGE}) page
      LEFT JOIN charge_station_usage USING (station_id) ORDER BY station_id`.execute(
      db,
    );
    yield rows.filter(({ hourlyBusy }) => hourlyBusy);
    if (rows.length < PAGE) return;
    after = rows.at(-1).id;
  }
}

import { sql } from 'kysely';
import { countChargers, FUEL_TYPES, isPriceFresh } from '#rules';
import { listFeeds } from '../../importing/feeds/feedSettings.js';
import { NEEDS_SETTLING } from '../fuel/index.js';

/** How much waits for an operator. */
async function countWaiting(db) {
  const { rows } = await sql`
    select
      (select count(*) from reports where resolved_at is null) as open_reports,
      (select count(*) from held_rows where not discarded) as held_rows,
      (select count(*) from sanctions where ${NEEDS_SETTLING}) as unsettled_sanctions`.execute(
    db,
  );
  return rows[0];
}

/** For each fuel: the stations that sell it, those with a position, and those that a plan can use. */
function coverageByFuel({ stations, unplaced }, planning, now) {
  return FUEL_TYPES.map(fuelType => {
    const sells = station => fuelType in station.prices;
    const placed = stations.filter(sells);
    const usable = placed.filter(
      station =>
        !station.sanctionListed &&
        planning.isOnRoads(station.id) &&
        isPriceFresh(station.confirmedAtMs[fuelType], now),
    );
    return {
      fuelType,
      selling: placed.length + unplaced.filter(sells).length,
      placed: placed.length,
      usable: usable.length,
    };
  });
}

function chargerTotals({ stations }, now) {
  const totals = { total: 0, unknown: 0 };
  for (const { chargers } of stations) {
    const { total, unknown } = countChargers(chargers, {}, now);
    totals.total += total;
    totals.unknown += unknown;
  }
  return totals;
}

export async function readOverview(service) {
  const { db, mirror, planning, whyNotReady } = service;
  const feeds = await listFeeds(service);
  const now = Date.now();
  return {
    ...(await countWaiting(db)),
    failingFeeds: feeds.filter(feed => feed.lastError || feed.late).length,
    unplacedStations: mirror.fuel.unplaced.length,
    coverage: coverageByFuel(mirror.fuel, planning, now),
    chargers: chargerTotals(mirror.charge, now),
    notReady: whyNotReady() ?? null,
  };
}

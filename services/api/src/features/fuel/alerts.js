import { sql } from 'kysely';
import { inBatches, rowsAsTable } from '../../platform/database/bulk.js';
import { IS_STILL_FAVORITE } from '../favorites/index.js';

const MOVE = {
  stationId: 'text',
  fuelType: 'text',
  fromWon: 'int',
  toWon: 'int',
};

/**
 * One alert for each favorite whose price moved: `targetPrice` when the move reaches an armed target,
 * and otherwise `priceChange`. A price above the target arms it again.
 */
export async function alertPriceMoves(trx, { moves }) {
  for (const batch of inBatches(moves))
    await sql`
      WITH watched AS (
        SELECT moved.*, f.user_id, f.target_id, f.target_price,
          coalesce(moved.to_won <= f.target_price, false) AS at_target,
          reached.target_id IS NULL AS armed
        FROM ${rowsAsTable(batch, MOVE, 'moved')}
        JOIN favorites f ON (f.station_id, f.fuel_type) = (moved.station_id, moved.fuel_type)
        LEFT JOIN reached_targets reached USING (target_id)
      ), disarmed AS (
        INSERT INTO reached_targets SELECT target_id FROM watched WHERE at_target AND armed
      ), rearmed AS (
        DELETE FROM reached_targets
        WHERE target_id IN (SELECT target_id FROM watched WHERE NOT at_target AND NOT armed)
      )
      INSERT INTO alerts (user_id, type, target_id, data)
      SELECT user_id, CASE WHEN at_target AND armed THEN 'targetPrice' ELSE 'priceChange' END, station_id,
        jsonb_build_object(
          'stationName', station.name, 'fuelType', fuel_type, 'fromWon', from_won, 'toWon', to_won,
          'targetWon', target_price, 'underTarget', at_target AND NOT armed AND coalesce(to_won < from_won, false))
      FROM watched JOIN fuel_stations station ON station.id = watched.station_id
      WHERE from_won <> to_won OR (at_target AND armed)`.execute(trx);
}

const priceNow = (mirror, { targetId, data }) =>
  mirror.fuel.get(targetId)?.prices[data.fuelType];

export const priceAlerts = {
  priceChange: {
    raisedBy: 'fuelPrices',
    stands: IS_STILL_FAVORITE,
    holds: (mirror, alert) => priceNow(mirror, alert) === alert.data.toWon,
  },
  targetPrice: {
    raisedBy: 'fuelPrices',
    stands: IS_STILL_FAVORITE,
    holds: (mirror, alert) => priceNow(mirror, alert) <= alert.data.targetWon,
  },
};

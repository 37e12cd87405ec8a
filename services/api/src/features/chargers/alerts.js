import { sql } from 'kysely';
import { countChargers, STATUS_LIFETIME_MS } from '#rules';
import { inBatches, rowsAsTable } from '../../platform/database/bulk.js';
import { isStillWanted } from '../favorites/index.js';
import { effectiveStatusAtSql } from './statusTime.js';

const TALLY = { stationId: 'text', freed: 'text[]', taken: 'text[]' };

/** The chargers that became and that ceased to be available, at each station where some became so. */
function tallyByStation(moves) {
  const tallies = new Map();
  for (const { stationId, chargerId, from, to } of moves) {
    if ((from === 'available') === (to === 'available')) continue;
    if (!tallies.has(stationId))
      tallies.set(stationId, { stationId, freed: [], taken: [] });
    const { freed, taken } = tallies.get(stationId);
    (to === 'available' ? freed : taken).push(chargerId);
  }
  return [...tallies.values()].filter(({ freed }) => freed.length > 0);
}

/**
 * Alerts where a station had no public charger free that fits the car, and now has one. An account's
 * phones may name different connectors, so each set has its own alert. The moves are already saved.
 */
export async function alertFreeSlots(trx, { moves }) {
  const freshSince = new Date(Date.now() - STATUS_LIFETIME_MS);
  for (const batch of inBatches(tallyByStation(moves)))
    await sql`
      INSERT INTO alerts (user_id, type, target_id, data, hidden_from)
      SELECT f.user_id, 'freeSlot', tally.station_id,
        jsonb_build_object('stationName', station.name, 'available', free.now, 'connectors', need.connectors),
        array(SELECT session_id FROM charger_subscriptions WHERE user_id = f.user_id AND connectors <> need.connectors)
      FROM ${rowsAsTable(batch, TALLY, 'tally')}
      JOIN favorites f ON f.station_id = tally.station_id AND f.notify_free_slot
      JOIN charge_stations station ON station.id = tally.station_id
      CROSS JOIN LATERAL (
        SELECT DISTINCT coalesce(connectors, '{}') AS connectors
        FROM (SELECT) driver LEFT JOIN charger_subscriptions ON user_id = f.user_id
      ) need
      CROSS JOIN LATERAL (
        SELECT count(*) FILTER (WHERE is_free) AS now,
          count(*) FILTER (WHERE id = ANY (taken) OR (is_free AND id <> ALL (freed))) AS before
        FROM (
          SELECT c.id, c.status = 'available'
            AND ${effectiveStatusAtSql('c')} >= ${freshSince} AS is_free
          FROM chargers c
          WHERE c.station_id = tally.station_id AND NOT c.restricted AND NOT c.removed
            AND (need.connectors = '{}' OR need.connectors && string_to_array(c.connectors, ','))
        ) charger
      ) free
      WHERE free.before = 0 AND free.now > 0`.execute(trx);
}

export const chargerAlerts = {
  freeSlot: {
    raisedBy: 'chargerStatuses',
    stands: isStillWanted(sql`notify_free_slot`),
    liveFigures(mirror, { targetId, data: { connectors } }) {
      const chargers = mirror.charge.get(targetId)?.chargers ?? [];
      const need = connectors?.length > 0 ? { connectors } : {};
      const { available } = countChargers(chargers, need, Date.now());
      return available > 0 && { available };
    },
  },
};

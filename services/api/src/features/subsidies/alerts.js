import { sql } from 'kysely';
import { takesApplications } from '#rules';

/** An additional allocation is news also in a region that was still open. */
const reopens = ({ from, to }) =>
  takesApplications(to) &&
  (!takesApplications(from) ||
    (to.status === 'reallocated' && from.status === 'open'));

export async function alertReopenedRegions(trx, { moves }) {
  const codes = moves.filter(reopens).map(move => move.regionCode);
  await sql`
    INSERT INTO alerts (user_id, type, target_id, data)
    SELECT DISTINCT user_id, 'subsidy', region_code,
      jsonb_build_object('regionName', region_name, 'status', status, 'remaining', remaining)
    FROM subsidy_subscriptions JOIN subsidy_region_statuses USING (region_code)
    WHERE region_code = ANY (${codes}::text[])`.execute(trx);
}

export const subsidyAlerts = {
  subsidy: {
    raisedBy: 'subsidyStatuses',
    stands: sql`EXISTS (
      SELECT FROM subsidy_region_statuses
      WHERE region_code = a.target_id AND status <> 'closed' AND remaining IS DISTINCT FROM 0)`,
    storedFigures: sql`(
      SELECT jsonb_build_object('status', status, 'remaining', remaining)
      FROM subsidy_region_statuses WHERE region_code = a.target_id AND status IN ('open', 'reallocated'))`,
  },
};

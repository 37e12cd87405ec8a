import { sql } from 'kysely';

const reopens = ({ from, to }) =>
  from !== to && (to === 'reallocated' || (from === 'closed' && to === 'open'));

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
    stands: sql`EXISTS (SELECT FROM subsidy_region_statuses WHERE region_code = a.target_id AND status <> 'closed')`,
  },
};

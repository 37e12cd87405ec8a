import { sql } from 'kysely';

// What the feed must remember. It lives in the database, so that it commits and resets with the data:
// `madeOn` (a Korean date, day 0 of the prices), `pricedAt` (epoch ms), and what controls have pinned,
// `pinnedWon[stationId][fuelType]` and `pinnedStatus[stationId]`.

export async function createWorldState(trx, state) {
  await sql`CREATE TABLE stand_in (state jsonb NOT NULL)`.execute(trx);
  await trx
    .insertInto('standIn')
    .values({ state: JSON.stringify(state) })
    .execute();
}

export const readWorldState = async trx =>
  (await trx.selectFrom('standIn').select('state').executeTakeFirstOrThrow())
    .state;

export const writeWorldState = (trx, state) =>
  trx
    .updateTable('standIn')
    .set({ state: JSON.stringify(state) })
    .execute();

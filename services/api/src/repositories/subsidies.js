import { sql } from 'kysely';

export const readSubsidyRegions = db =>
  db
    .selectFrom('subsidyRegionStatuses')
    .selectAll()
    .orderBy('regionCode')
    .execute();

export const readSubsidyModels = db =>
  db
    .selectFrom('subsidyModels')
    .select(['code as modelCode', 'name as modelName', 'maker'])
    .orderBy(sql`maker COLLATE "C", name COLLATE "C"`)
    .execute();

export const readSubsidyAmounts = (db, { modelCode, regionCode }) =>
  db
    .selectFrom('subsidyAmounts')
    .select([
      'regionCode',
      'nationalWon',
      'localWon',
      sql`national_won + local_won`.as('totalWon'),
    ])
    .where('modelCode', '=', modelCode)
    .$if(Boolean(regionCode), query =>
      query.where('regionCode', '=', regionCode),
    )
    .orderBy('regionCode')
    .execute();

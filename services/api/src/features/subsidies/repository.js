import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { isoTime, provinceOfCode } from '#rules';
import { findNews, noteEdited, noteFiled } from '../../importing/edits.js';
import { recordChange } from '../../platform/changes/recordChange.js';
import {
  batchesOf,
  given,
  fromExcluded,
} from '../../platform/database/batches.js';
import { alertReopenedRegions } from './alerts.js';

const AMOUNT_TYPES = {
  modelCode: 'text',
  regionCode: 'text',
  year: 'integer',
  nationalWon: 'integer',
  localWon: 'integer',
};

const STATUS_TYPES = {
  province: 'text',
  regionName: 'text',
  status: 'text',
  remaining: 'integer',
};

const STATUS_LIST = {
  table: 'subsidyStatuses',
  noun: { en: 'statuses', ko: '접수 상태' },
  columns: STATUS_TYPES,
  key: ['province', 'regionName'],
};

const placeKey = ({ province, regionName }) => `${province} ${regionName}`;

const regionsIn = trx =>
  trx
    .selectFrom('subsidyRegions')
    .select(['code', 'name as regionName', 'province'])
    .execute();

/** A region keeps its first code when the publisher's changes, as drivers' alerts hang on it. */
async function saveRegions(trx, amounts) {
  const codes = new Map(
    (await regionsIn(trx)).map(region => [placeKey(region), region.code]),
  );
  for (const amount of amounts) {
    const place = placeKey(amount);
    if (!codes.has(place)) codes.set(place, amount.regionCode);
    amount.regionCode = codes.get(place);
  }
  for (const batch of batchesOf(amounts, row => row.regionCode, Infinity))
    await sql`
      insert into subsidy_regions
      select * from ${given(batch, { regionCode: 'text', regionName: 'text', province: 'text' })}
      on conflict (code) do update set ${fromExcluded(['name', 'province'])}
    `.execute(trx);
}

async function saveModels(trx, amounts) {
  for (const batch of batchesOf(amounts, row => row.modelCode))
    await sql`
      insert into subsidy_models
      select * from ${given(batch, { modelCode: 'text', modelName: 'text', maker: 'text' })}
      on conflict (code) do update set ${fromExcluded(['name', 'maker'])}
    `.execute(trx);
}

// Once a region has a new year's amounts, a model that is not among them gets nothing there.
async function dropPastYears(trx) {
  await sql`
    delete from subsidy_amounts amount
    using (select region_code, max(year) as year from subsidy_amounts group by 1) latest
    where amount.region_code = latest.region_code and amount.year < latest.year
  `.execute(trx);
  await sql`
    delete from subsidy_models where code not in (select model_code from subsidy_amounts)
  `.execute(trx);
}

/**
 * Saves `{ regionCode, regionName, modelName, maker, year, nationalWon, localWon }`, with the
 * regions and models that they name. `modelCode` is the model's name unless given.
 */
export async function saveModelSubsidies(trx, rows, { asOf }) {
  const amounts = Array.from(rows, row => ({
    ...row,
    modelCode: row.modelCode ?? row.modelName,
    province: row.province ?? provinceOfCode(row.regionCode) ?? '',
  })).sort((a, b) => a.year - b.year);
  await saveRegions(trx, amounts);
  await saveModels(trx, amounts);

  let outdated = 0;
  const keyOf = row => `${row.regionCode} ${row.modelCode}`;
  for (const batch of batchesOf(amounts, keyOf)) {
    const saved = await sql`
      insert into subsidy_amounts as old
      select *, ${isoTime(asOf)}::timestamptz from ${given(batch, AMOUNT_TYPES)}
      on conflict (model_code, region_code)
      do update set ${fromExcluded(['year', 'national_won', 'local_won', 'given_at'])}
      where (excluded.year, excluded.given_at) >= (old.year, old.given_at)
      returning year
    `.execute(trx);
    outdated += batch.length - saved.rows.length;
  }
  await dropPastYears(trx);
  await recordChange(trx, { type: 'reload', what: 'models' });
  return { outdated };
}

/** The region that a row means. A name alone will do where only one region has it. */
function placeOf(row, regions) {
  if (row.regionCode)
    return regions.find(({ code }) => code === row.regionCode);
  if (row.province) return row;
  const named = regions.filter(region => region.regionName === row.regionName);
  return named.length === 1 ? named[0] : undefined;
}

async function placeStatuses(trx, rows) {
  const regions = await regionsIn(trx);
  const unknown = [];
  const statuses = new Map();
  for (const row of rows) {
    const place = placeOf(row, regions);
    const status = row.status === 'unknown' ? null : row.status;
    if (place) statuses.set(placeKey(place), { ...row, ...place, status });
    else unknown.push(row);
  }
  return { statuses: [...statuses.values()], unknown };
}

async function writeStatuses(trx, statuses, { asOf }) {
  const { rows: saved } = await sql`
    with saved as (
      insert into subsidy_statuses as old
      select *, ${isoTime(asOf)}::timestamptz from ${given(statuses, STATUS_TYPES)}
      on conflict (province, region_name) do update set ${fromExcluded(['status', 'remaining', 'updated_at'])}
      where excluded.updated_at >= old.updated_at
      returning *
    )
    select region_name, earlier.region_code,
      json_build_object('status', earlier.status, 'remaining', earlier.remaining) as "from",
      json_build_object('status', saved.status, 'remaining', saved.remaining) as "to"
    from saved left join subsidy_region_statuses earlier using (province, region_name)
  `.execute(trx);
  const moves = saved
    .filter(row => row.regionCode && !isDeepStrictEqual(row.from, row.to))
    .map(({ regionName, ...move }) => move);
  if (moves.length)
    await recordChange(
      trx,
      { type: 'subsidyStatuses', moves },
      alertReopenedRegions,
    );
  return {
    saved: saved.length,
    outdated: statuses.length - saved.length,
    waiting: saved.filter(row => !row.regionCode).map(row => row.regionName),
  };
}

/** Saves an operator's `{ status, remaining }` for a `regionCode`, or for a `regionName` and its `province`. */
export async function saveSubsidyStatuses(trx, rows, options) {
  const { statuses } = await placeStatuses(trx, rows);
  await writeStatuses(trx, statuses, options);
  await noteEdited(trx, STATUS_LIST, statuses);
}

/** The same from a file. Returns the rows that name no region as `unknown`, and the names still `waiting` for theirs. */
export async function importSubsidyStatuses(trx, rows, options) {
  const { statuses, unknown } = await placeStatuses(trx, rows);
  const { news } = await findNews(trx, STATUS_LIST, statuses, options);
  await noteFiled(trx, STATUS_LIST, { rows: news }, options);
  return { ...(await writeStatuses(trx, news, options)), unknown };
}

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

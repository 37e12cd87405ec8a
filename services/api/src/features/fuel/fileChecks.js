// Whether a file of current prices can be believed as a whole. Its `source` is a digest of its prices.
import { sql } from 'kysely';
import { DAY_MS, koreanDate } from '#rules';
import { doubtHeadings, MANY } from './priceChecks.js';

/** Held files of the same lists share the start of their keys. */
export const fileKeyOf = (listings, ...rest) =>
  ['file', String(Object.keys(listings)), ...rest].join(' ');

export const notePriceFile = (trx, source, asOf) =>
  sql`
    insert into fuel_price_files as old values (${source}, ${asOf})
    on conflict (source) do update set as_of = least(old.as_of, excluded.as_of)
  `.execute(trx);

export const PRUNE_PRICE_FILES = sql`delete from fuel_price_files where as_of < now() - interval '400 days'`;

/** The very prices of a day that is past, given as new, where they would undo later ones. */
async function doubtAge(trx, { rows, source }, stored, asOfMs) {
  const known = await trx
    .selectFrom('fuelPriceFiles')
    .select('asOf')
    .where('source', '=', source)
    .where('asOf', '<', new Date(asOfMs - DAY_MS))
    .executeTakeFirst();
  const undoes = ({ stationId, prices }) =>
    Object.entries(prices).some(
      ([fuel, won]) => won && won !== stored.wonOf(stationId, fuel),
    );
  if (!known || rows.filter(undoes).length < MANY) return undefined;
  const date = koreanDate(known.asOf);
  return {
    en: `these are exactly the prices that were imported for ${date}, so this is an old file.`,
    ko: `${date} 자로 가져온 가격과 똑같습니다. 옛 파일입니다.`,
  };
}

const repeatsWaitingFile = async (trx, start, source, asOfMs) =>
  Boolean(
    await trx
      .selectFrom('heldRows')
      .select('id')
      .where('kind', '=', 'fuel')
      .where('key', 'like', `${start} %`)
      .where('discarded', '=', false)
      .where('source', '<>', source)
      .where('asOf', '<', new Date(asOfMs))
      .executeTakeFirst(),
  );

/** `{ key, reason }` if the file must wait. */
export async function doubtFile(trx, file, stored, asOfMs) {
  const { rows, listings, source } = file;
  const old = await doubtAge(trx, file, stored, asOfMs);
  if (old) return { key: fileKeyOf(listings, 'old', source), reason: old };

  const reason = doubtHeadings(rows, (id, fuel) =>
    stored.lastOf(id, fuel, asOfMs),
  );
  const start = fileKeyOf(listings, 'swapped');
  return reason && !(await repeatsWaitingFile(trx, start, source, asOfMs))
    ? { key: `${start} ${source}`, reason }
    : undefined;
}

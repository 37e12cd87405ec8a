// Reading by column: the database joins each column's values into one, and so formats nothing.
// For half a million rows on the embedded database, that takes a third of the time of JSON.
import { sql } from 'kysely';

const SEPARATOR = '\x1f';

/** PostgreSQL sends a time as microseconds since 2000. */
const EPOCH_2000_MS = Date.UTC(2000, 0, 1);

const words = {
  join: value => sql`string_agg(${value}, ${sql.lit(SEPARATOR)})`,
  split: text => text.split(SEPARATOR),
};

const eightBytesEach = (send, read) => ({
  join: value => sql`string_agg(${send(value)}, '')`,
  split({ buffer, byteOffset, byteLength }) {
    const view = new DataView(buffer, byteOffset, byteLength);
    const values = new Float64Array(byteLength / 8);
    for (let row = 0; row < values.length; row++)
      values[row] = read(view, 8 * row);
    return values;
  },
});

/** Only a `number` may be null, and is then NaN. A `word` is text that the code chose; a `time` is epoch ms. */
const TYPES = {
  word: words,
  text: {
    ...words,
    join: value =>
      words.join(sql`replace(${value}, ${sql.lit(SEPARATOR)}, ' ')`),
  },
  flag: {
    join: value =>
      sql`string_agg(CASE WHEN ${value} THEN 't' ELSE 'f' END, '')`,
    split: text => text.split('').map(letter => letter === 't'),
  },
  number: eightBytesEach(
    value => sql`float8send(coalesce(${value}, 'NaN'))`,
    (view, at) => view.getFloat64(at),
  ),
  time: eightBytesEach(
    value => sql`timestamptz_send(${value})`,
    (view, at) =>
      EPOCH_2000_MS +
      Math.round((view.getInt32(at) * 2 ** 32 + view.getUint32(at + 4)) / 1000),
  ),
};

/** The rows of the query `source`, in its order, as a list for each camelCase key of `types`. */
export async function readColumns(db, types, source) {
  const columns = Object.entries(types);
  const joined = columns.map(
    ([key, type]) => sql`${TYPES[type].join(sql.id(key))} AS ${sql.id(key)}`,
  );
  const {
    rows: [row],
  } = await sql`SELECT ${sql.join(joined)} FROM (${source}) listed`.execute(db);
  return Object.fromEntries(
    columns.map(([key, type]) => [
      key,
      row[key] === null ? [] : TYPES[type].split(row[key]),
    ]),
  );
}

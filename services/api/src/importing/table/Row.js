import { isDeepStrictEqual } from 'node:util';
import { compactText } from '#rules';
import { doubtPosition } from '../positions.js';
import { REPEAT } from '../report.js';
import { numbersMeantBy } from './numbers.js';

const LONGEST_TEXT = 500;
const PLAIN_ID = /^[A-Z\d]+$/;
const BLANK = /^(null|-)?$/i;
// What a formula that has failed leaves, in a workbook or in a file saved from one.
const FORMULA_ERROR =
  /^#(N\/A|(VALUE|REF|DIV\/0|NUM|NULL|SPILL|CALC)!|NAME\?)$/;
// Excel's ="007" keeps zeros, and an apostrophe keeps a cell from running as a formula.
const EXCEL_GUARD = /^="(.*)"$|^'(?=[-=+@\d])(.*)$/s;
const NEEDS_TIDYING = /[\p{Cc}\p{Cf}\u00a0\u1100-\u11ff]|^[=']/u;
// Control and format characters, less tabs, line ends and the joiner within an emoji.
const INVISIBLE = /(?![\t\r\n\u200d])[\p{Cc}\p{Cf}]/gu;

/** A lookup for Row.choice, from `{ value: [its other spellings] }`. */
export const spellings = table =>
  new Map(
    Object.entries(table).flatMap(([value, others]) =>
      [value, ...others].map(label => [compactText(label), value]),
    ),
  );

const YES_OR_NO = spellings({
  yes: ['y', 'true', '1', 'o', '예', '유', '있음', '셀프'],
  no: ['n', 'false', '0', 'x', '아니오', '아니요', '무', '없음', '일반'],
});

/**
 * Why a row is left out. It is not an Error, as a stack trace for each of a million rows is slow.
 * An `expected` skip is no fault of the file; a cell with several `meanings` stops the import.
 */
export class RowProblem {
  constructor(reason, { value, expected, meanings } = {}) {
    Object.assign(this, { reason, value, expected, meanings });
  }
}

const tidy = text =>
  text
    .replace(INVISIBLE, '')
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00a0', ' ')
    .normalize('NFC')
    .trim()
    .replace(EXCEL_GUARD, '$1$2');

// Most cells of a long list are bare numbers and codes, which need no tidying.
const isDigits = text => /^\d{1,15}$/.test(text);
const isPlain = text => PLAIN_ID.test(text) && text !== 'NULL';

/** One row's cells, by the keys of its format's columns. A blank or absent cell reads as undefined. */
export class Row {
  /** `table` is `{ columns, headings, datesMeantBy }`; `cells` are indexed by each column's `at`. */
  constructor(table, cells) {
    this.table = table;
    this.cells = cells;
  }

  has(key) {
    return this.table.columns.has(key);
  }

  heading(key) {
    return this.table.columns.get(key)?.heading ?? key;
  }

  /** `[heading, text]` for each column that the format does not name, as in a table of rows by columns. */
  otherCells() {
    const named = Array.from(this.table.columns.values(), ({ at }) => at);
    return this.table.headings
      .map((heading, at) => [
        tidy(heading),
        tidy(this.cells[at] ?? '').slice(0, LONGEST_TEXT + 1),
      ])
      .filter(([heading], at) => heading && !named.includes(at));
  }

  skip(reason, details) {
    throw new RowProblem(reason, details);
  }

  /** Skips the row unless each of these cells is filled. */
  need(...keys) {
    const blank = keys.find(key => this.cell(key) === undefined);
    if (blank)
      this.skip({
        en: `${this.heading(blank)} is blank`,
        ko: `${this.heading(blank)} 값이 비어 있음`,
      });
  }

  /** Keeps `value` under `key` in a Map, or skips this row if an earlier one had that key. */
  keepOnce(kept, key, value) {
    if (isDeepStrictEqual(kept.get(key), value))
      this.skip(REPEAT, { expected: true });
    if (kept.has(key))
      this.skip({
        en: 'contradicts an earlier row, which is kept',
        ko: '앞의 행과 어긋나 앞의 행을 씀',
      });
    kept.set(key, value);
  }

  #raw(key) {
    const column = this.table.columns.get(key);
    const cell = column && this.cells[column.at];
    return typeof cell === 'string' ? cell : String(cell ?? '');
  }

  /** Reading such a cell skips its row, so ask first where the row counts without it. */
  holdsFormulaError(key) {
    return FORMULA_ERROR.test(this.#raw(key).trim());
  }

  /** Cut just past `longest`, so that no pattern meets an endless text. */
  cell(key, longest = LONGEST_TEXT) {
    const raw = this.#raw(key);
    if (raw === '') return undefined;
    const column = this.table.columns.get(key);
    // A cell often repeats the one above, and is often read twice.
    if (raw === column.lastRaw && raw.length <= longest) return column.lastText;
    const text = this.#tidied(key, raw, longest);
    if (raw.length <= longest) {
      column.lastRaw = raw;
      column.lastText = text;
    }
    return text;
  }

  #tidied(key, raw, longest) {
    const text = NEEDS_TIDYING.test(raw) ? tidy(raw) : raw.trim();
    if (text[0] === '#' && FORMULA_ERROR.test(text))
      this.skip(
        {
          en: `${this.heading(key)} holds a formula's error`,
          ko: `${this.heading(key)} 값이 수식 오류임`,
        },
        { value: text },
      );
    if (text.length > longest) return text.slice(0, longest + 1);
    return text.length <= 4 && BLANK.test(text) ? undefined : text;
  }

  text(key, longest = LONGEST_TEXT) {
    const text = this.cell(key, longest);
    if (text?.length > longest)
      this.skip({
        en: `${this.heading(key)} is over ${longest} characters`,
        ko: `${this.heading(key)} 값이 ${longest}자를 넘음`,
      });
    return text;
  }

  /** An identifier. Publishers' ids are in capitals. */
  code(key) {
    const raw = this.#raw(key);
    if (raw.length <= 64 && isPlain(raw)) return raw;
    const text = this.text(key, 64)
      ?.normalize('NFKC')
      .toUpperCase()
      .replace(/(?<=^\d+)\.0+$/, '');
    if (text && !/^[\w.-]*\w$/.test(text))
      this.skip(
        {
          en: `${this.heading(key)} is not an id`,
          ko: `${this.heading(key)} 값이 식별자가 아님`,
        },
        { value: text },
      );
    return text;
  }

  /** The one meaning that `meaningsOf` finds for a cell; `wanted()` words a good cell. */
  read(key, wanted, meaningsOf) {
    const value = this.text(key);
    if (value === undefined) return undefined;
    const meanings = meaningsOf(value);
    if (meanings.length === 1) return meanings[0];
    if (!meanings.length)
      this.skip(
        {
          en: `${this.heading(key)} is not ${wanted().en}`,
          ko: `${this.heading(key)} 값이 ${wanted().ko}가 아님`,
        },
        { value },
      );
    return this.skip(this.heading(key), { value, meanings });
  }

  /** A number from `min` to `max`; 0 too with `orZero`. */
  number(key, { min, max, whole = false, orZero = false }) {
    const fits = number =>
      ((number >= min && number <= max) || (orZero && number === 0)) &&
      (!whole || Number.isInteger(number));
    const raw = this.#raw(key);
    if (isDigits(raw) && fits(Number(raw))) return Number(raw);
    return this.read(
      key,
      () => ({
        en: `a ${whole ? 'whole ' : ''}number from ${min} to ${max}`,
        ko: `${min}~${max} 사이의 ${whole ? '정수' : '숫자'}`,
      }),
      value => numbersMeantBy(value, fits),
    );
  }

  /** YYYY-MM-DD. */
  date(key) {
    const { columns, datesMeantBy } = this.table;
    return this.read(
      key,
      () => ({ en: 'a date', ko: '날짜' }),
      value => {
        // An ambiguous date puts its row off, so the row's other dates are shown to the reader first.
        if (datesMeantBy(value).length > 1)
          for (const other of columns.keys())
            datesMeantBy(this.cell(other) ?? '');
        return datesMeantBy(value);
      },
    );
  }

  /** `[from, to]` of a cell such as "2026.01.05 ~ 2026.07.04". An open end is undefined. */
  dateRange(key) {
    const ends = this.text(key)?.split(/[~∼～]/) ?? [];
    const { at } = this.table.columns.get(key) ?? {};
    return ends.map(end => new Row(this.table, { [at]: end }).date(key));
  }

  /** A value of a `spellings` table. */
  choice(key, table) {
    return this.read(
      key,
      () => {
        const values = [...new Set(table.values())].join(', ');
        return { en: `one of ${values}`, ko: `${values} 중 하나` };
      },
      value =>
        [
          table.get(value.toLowerCase()) ?? table.get(compactText(value)),
        ].filter(Boolean),
    );
  }

  flag(key) {
    const raw = this.#raw(key);
    if (raw === 'Y' || raw === 'N') return raw === 'Y';
    const answer = this.choice(key, YES_OR_NO);
    return answer && answer === 'yes';
  }

  /** `{ lat, lng }` in Korea, which also catches swapped columns and projected coordinates. For a saver that holds back doubtful ones. */
  coordinates() {
    this.need('lat', 'lng');
    return {
      lat: this.number('lat', { min: 32, max: 39 }),
      lng: this.number('lng', { min: 124, max: 132 }),
    };
  }

  /** The same, or skips the row if it is at sea or does not fit one of its `addresses`. */
  position(...addresses) {
    const position = this.coordinates();
    const doubt = doubtPosition(position, ...addresses);
    if (doubt) this.skip(doubt, { value: `${position.lat}, ${position.lng}` });
    return position;
  }
}

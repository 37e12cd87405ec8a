import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';

dayjs.extend(customParseFormat);

const TIME_OF_DAY = /(t|\s+)(오[전후]\s*)?\d{1,2}:\d\d.*$/i;
const WEEKDAY =
  /\([월화수목금토일]\)|[월화수목금토일]요일|^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const NAMED_MONTH_FORMATS = [
  'D MMM YYYY',
  'MMM D YYYY',
  'D MMM YY',
  'MMM D YY',
];
const MONTH_NAME = /([a-z])([a-z]{2})[a-z]*/i;

// Excel counts days from 1899-12-30, and shows that count once a cell loses its date format.
const EXCEL_DAY_ZERO = dayjs('1899-12-30');
const EXCEL_1904_DAY_ZERO = dayjs('1904-01-01');
const EXCEL_DAY = /^[2-6]\d{4}(\.\d+)?$/;

const ORDERS = { ymd: [0, 1, 2], mdy: [2, 0, 1], dmy: [2, 1, 0] };

const isoDay = day => (day.isValid() ? day.format('YYYY-MM-DD') : undefined);

function dayFrom([year, month, day]) {
  if (![2, 4].includes(year.length) || month.length > 2 || day.length > 2)
    return undefined;
  const text = `${year} ${Number(month)} ${Number(day)}`;
  return isoDay(dayjs(text, `${'Y'.repeat(year.length)} M D`, true));
}

/** A date as YYYY-MM-DD, undefined for none, or a Map from each possible order of its parts to one. */
function readingsOf(cell, dayZero) {
  const text = cell
    .normalize('NFKC')
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .trim();
  if (EXCEL_DAY.test(text)) return isoDay(dayZero.add(Math.floor(text), 'day'));
  const compact = /^(\d{4})(\d\d)(\d\d)(\.0+)?$/.exec(
    text.replace(/(?<=\d)[,. ](?=\d{3}\b)/g, ''),
  );
  if (compact) return dayFrom(compact.slice(1));

  const parts = text.split(/[-/.,\s년월일]+/).filter(Boolean);
  if (parts.length !== 3) return undefined;
  if (MONTH_NAME.test(text)) {
    const named = parts
      .map(part => part.replace(/^0(?=\d$)|(?<=\d)(st|nd|rd|th)$/, ''))
      .join(' ')
      .replace(
        MONTH_NAME,
        (_, first, rest) => first.toUpperCase() + rest.toLowerCase(),
      )
      .replace(/ (\d)$/, ' 0$1');
    return isoDay(dayjs(named, NAMED_MONTH_FORMATS, true));
  }
  if (!parts.every(part => /^\d+$/.test(part))) return undefined;
  if (parts[0].length === 4 || text.includes('년')) return dayFrom(parts);
  const readings = Object.entries(ORDERS)
    .map(([order, places]) => [order, dayFrom(places.map(at => parts[at]))])
    .filter(([, day]) => day);
  return new Map(readings);
}

/**
 * Gives the dates that a cell of one file may mean. 01/02/2024 has two, until another cell, such
 * as 25/02/2024, shows the file's order. A workbook may count its days from 1904.
 */
export function createDateReader({ date1904 } = {}) {
  const dayZero = date1904 ? EXCEL_1904_DAY_ZERO : EXCEL_DAY_ZERO;
  const known = new Map();
  let orders = Object.keys(ORDERS);
  return cell => {
    if (!known.has(cell)) known.set(cell, readingsOf(cell, dayZero));
    const readings = known.get(cell);
    if (!readings) return [];
    if (typeof readings === 'string') return [readings];
    const possible = orders.filter(order => readings.has(order));
    if (possible.length) orders = possible;
    return [...new Set(possible.map(order => readings.get(order)))];
  };
}

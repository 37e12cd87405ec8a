import stringWidth from 'string-width';
import { onKoreanClock } from '#rules';

const UNITS = { fuel: 'L', charge: 'kWh' };

export const figure = (value, digits = 0) =>
  value.toLocaleString('en-US', { maximumFractionDigits: digits });
export const won = value =>
  value === null ? 'price unknown' : `${figure(value, 1)} won`;
export const km = value => `${figure(value, 1)} km`;
export const minutes = value => `${figure(value)} min`;
export const percent = value =>
  value === null ? 'not reached' : `${figure(value)}%`;
export const unitPrice = (value, kind) =>
  value === null ? won(value) : `${won(value)}/${UNITS[kind]}`;
export const amountOf = (amount, kind) => `${figure(amount, 1)} ${UNITS[kind]}`;
export const clock = time => onKoreanClock(time).toISOString().slice(11, 16);
export const stops = count => `${count || 'no'} stop${count > 1 ? 's' : ''}`;
export const joined = parts => parts.filter(Boolean).join(', ');

/** Columns are padded by display width, since a Hangul syllable takes two. */
export function table(rows, indent = '') {
  const cells = rows.map(row =>
    row.map(cell => (cell || '').replace(/\p{Cc}/gu, ' ')),
  );
  const widths = cells[0].map((_, column) =>
    Math.max(...cells.map(row => stringWidth(row[column] ?? ''))),
  );
  const padded = (cell, column) =>
    cell + ' '.repeat(widths[column] - stringWidth(cell));
  return cells.map(row => indent + row.map(padded).join('  ').trimEnd());
}

export const listed = (title, rows) =>
  rows.length > 0 ? [`  ${title}:`, ...table(rows, '    ')] : [];

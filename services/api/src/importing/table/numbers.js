const PLAIN = /^-?\d+(\.\d+)?$/;
const SCIENTIFIC = /^-?\d([.,]\d+)?e[-+]?\d+$/i;
// Korean Windows shows a backslash as the won sign.
const UNITS =
  /^(krw|[₩\\+])\s*|\s*(원|won|krw|₩|kwh?|대|°)(\s*\/\s*(l|리터|kwh))?$/gi;
const SPACED_THOUSANDS = /(?<=\d)[\s'’](?=\d{3}(\D|$))/g;

const WITH_DECIMAL_POINT = /^-?([1-9]\d{0,2}(,\d{3})+|\d+|(?=\.\d))(\.\d*)?$/;
const WITH_DECIMAL_COMMA = /^-?([1-9]\d{0,2}(\.\d{3})+|\d+)(,\d+)?$/;

/**
 * The numbers that `cell` may mean and that `fits` accepts. "1.759" is 1759 where only whole won
 * fit. Korea groups thousands with a comma, so "1,759" is read that way whenever it fits.
 */
export function numbersMeantBy(cell, fits) {
  if (PLAIN.test(cell) && !/\.\d{3}$/.test(cell))
    return [Number(cell)].filter(fits);

  const text = cell
    .normalize('NFKC')
    .replace(UNITS, '')
    .replace('−', '-')
    .replace(SPACED_THOUSANDS, '');
  if (SCIENTIFIC.test(text))
    return [Number(text.replace(',', '.'))].filter(fits);

  const readings = [
    WITH_DECIMAL_POINT.test(text) ? Number(text.replaceAll(',', '')) : NaN,
    WITH_DECIMAL_COMMA.test(text)
      ? Number(text.replaceAll('.', '').replace(',', '.'))
      : NaN,
  ].filter(fits);
  return text.includes(',') ? readings.slice(0, 1) : [...new Set(readings)];
}

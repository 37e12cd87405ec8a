const POSITION_KEY =
  /^(lat|lng|latitude|longitude|geo|query_string|http\.query)$/i;
const URL_QUERY = /(\/[^\s?"']*)\?[^\s"']*/g;
// Not part of a version (1.10.25) or of a time (09:00:37.123Z).
const COORDINATE = /(?<![\d.]|\d:)\d{2,3}\.\d{2,}(?![\d.]*\.\d)/g;

const couldBeDegrees = number =>
  !Number.isInteger(number) && Math.abs(number) <= 180;

/** A copy of a crash report with no query strings, coordinates or position fields. */
export function withoutPositions(value) {
  if (typeof value === 'string')
    return value.replace(URL_QUERY, '$1').replace(COORDINATE, '[number]');
  if (typeof value === 'number') return couldBeDegrees(value) ? null : value;
  if (Array.isArray(value)) return value.map(withoutPositions);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value)
      // The SDK's own notes can be circular, and are not sent.
      .filter(
        ([key]) => key !== 'sdkProcessingMetadata' && !POSITION_KEY.test(key),
      )
      .map(([key, inner]) => [key, withoutPositions(inner)]),
  );
}

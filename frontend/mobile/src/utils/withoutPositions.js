const POSITION_KEY =
  /^(lat|lng|latitude|longitude|coords|position|origin|destination|geo|query_string|http\.query)$/i;
const URL_QUERY = /((?:[a-z][\w+.-]*:\/)?\/[^\s?"']*)\?[^\s"']*/gi;
const COORDINATE = /\b\d{2,3}\.\d{2,}\b(?!\.\d)/g;

/** A copy of a crash report with no query strings, coordinates or position fields. */
export function withoutPositions(value) {
  if (typeof value === 'string')
    return /^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(value)
      ? value
      : value.replace(URL_QUERY, '$1').replace(COORDINATE, '[number]');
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

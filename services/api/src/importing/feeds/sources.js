// A feed's source is a URL or a file's path. A URL may hold a key, so it is never shown whole.
const HIDDEN = '…';
const QUERY = /[?#].*/s;
const KEY_IN_PATH = /(?<=[^/]\/)(?=[^/]*\d)[\w%+=~-]{20,}(?=\/|$)/g;

export const isUrl = source => /^https?:\/\//i.test(source);

function withoutKeys(source) {
  if (!isUrl(source)) return source;
  const address = source.replace(QUERY, '').replace(KEY_IN_PATH, HIDDEN);
  return QUERY.test(source) ? `${address}?${HIDDEN}` : address;
}

/** The sources as an operator sees them. Those that would look alike are numbered. */
export function shownSources(sources) {
  const shown = sources.map(withoutKeys);
  return shown.map((text, at) =>
    shown.indexOf(text) === shown.lastIndexOf(text) ? text : `${text}${at + 1}`,
  );
}

/** The `typed` sources, with each that is as a `stored` one was shown standing for that one. */
export function restoreSources(typed, stored) {
  const shown = shownSources(stored);
  return typed.map(text => stored[shown.indexOf(text)] ?? text);
}

export const hasHiddenPart = source => isUrl(source) && source.includes(HIDDEN);

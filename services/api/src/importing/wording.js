// What an import says is a wording, as an ApiError's is: `{ en, ko }`, or one text for both.

export const inLanguage = (wording, language) => wording?.[language] ?? wording;

/** A wording put together from others: `compose(say, language)`, where `say` gives one's text. */
export function composed(compose) {
  const text = language =>
    compose(wording => inLanguage(wording, language), language);
  return { en: text('en'), ko: text('ko') };
}

export const wordingOf = error => error.wording ?? error.message;

import {
  brandsSoldBy,
  indexByFamily,
  isHangul,
  readModelName,
} from '../models/index.js';

const overlap = (some, others) => some.some(each => others.includes(each));

/** The words that two names start with, and one more if they are the same name. */
function likeness({ words }, other) {
  const differsAt = words.findIndex((word, at) => word !== other.words[at]);
  if (differsAt >= 0) return differsAt;
  return words.length + (words.length === other.words.length);
}

/**
 * A name with no brand has that of the listed names most like it. Among equals, car makers come
 * first, then names listed with no brand: "C200" is Mercedes' and not "크라이슬러 C200".
 */
function likeliestBrands(typed, relatives) {
  const scores = relatives.map(
    ({ row, reading }) =>
      4 * likeness(typed, reading) +
      2 * (row.soldBrands.length > 0) +
      !reading.brand,
  );
  const best = Math.max(...scores);
  return relatives.filter((_, at) => scores[at] === best).flatMap(brandsOf);
}

function brandsOf({ row: { maker, soldBrands }, reading: { brand } }) {
  if (brand) return [brand];
  return soldBrands.length > 0 ? soldBrands : [maker];
}

/**
 * Takes the recall list's `{ maker, modelName }` pairs. Gives a function from a driver's model name
 * to the pairs of that model and maker, each with the `drives` and `words` of its name.
 */
export function createRecallMatcher(listed) {
  const sold = new Map(
    [...new Set(listed.map(({ maker }) => maker))].map(maker => [
      maker,
      brandsSoldBy(maker),
    ]),
  );
  const relativesOf = indexByFamily(
    listed.map(row => ({ ...row, soldBrands: sold.get(row.maker) })),
  );

  function sameModelAs(typed) {
    const relatives = relativesOf(typed);
    const brands = typed.brand
      ? [typed.brand]
      : likeliestBrands(typed, relatives);
    // Makers share letters and numbers. However an operator spells its maker, a 쏘나타 is a 쏘나타.
    return relatives.filter(
      relative =>
        overlap(brandsOf(relative), brands) ||
        (isHangul(relative.reading.families[0]) &&
          relative.row.soldBrands.length === 0),
    );
  }

  return typedName => [
    ...new Map(
      readModelName(typedName)
        .flatMap(sameModelAs)
        .map(({ row, reading: { drives, words } }) => [
          row,
          { maker: row.maker, modelName: row.modelName, drives, words },
        ]),
    ).values(),
  ];
}

import { compactText, foldedText, VEHICLE_RANGES } from '#rules';
import { brandsSoldBy, splitBrand } from './brands.js';
import { createModelMatcher } from './modelNames.js';
import { usualSpelling } from './spellings.js';

// The lists file Genesis under Hyundai, by letter and number alone.
const GENESIS = {
  names: ['제네시스', 'genesis'],
  models: /\b(gv?[6-9]0|eq900)\b/,
};

// Thousands of names share a few hundred makers and words.
function remembering(resultOf) {
  const results = new Map();
  return key => results.get(key) ?? results.set(key, resultOf(key)).get(key);
}

const piecesOf = text => foldedText(text).match(/[가-힣]+|[a-z]+|\d+/g) ?? [];

/** The name as it is listed and as it is said in Korean, each from every word's start to its end. */
function tailsOf(text, spell) {
  const pieces = piecesOf(text);
  return [pieces, pieces.map(spell)].flatMap(words =>
    words.map((_, at) => words.slice(at).join('')),
  );
}

function entryOf(model, { soldBy, spell }) {
  const name = foldedText(model.modelName);
  const { brand } = splitBrand(name);
  const brands = brand ? [brand] : soldBy(model.maker);
  const isGenesis = brands.includes('hyundai') && GENESIS.models.test(name);
  const text = [model.maker, ...(isGenesis ? GENESIS.names : []), name];
  return {
    model,
    brands,
    // A line for each tail, so that one `includes` finds a word at the start of any.
    tails: `\n${tailsOf(text.join(' '), spell).join('\n')}`,
    figureCount: Object.keys(model.figures ?? {}).filter(
      field => field in VEHICLE_RANGES,
    ).length,
  };
}

function readWord(word) {
  const { brand, rest } = splitBrand(`${word} x`);
  return {
    spellings: [
      compactText(word),
      piecesOf(word).map(usualSpelling).join(''),
    ].filter(Boolean),
    brand: rest === 'x' ? brand : undefined,
    isGenesis: GENESIS.names.includes(word),
  };
}

const isSoldAs = (entry, word) =>
  !word.isGenesis && entry.brands.includes(word.brand);

const holds = (entry, word, start = '') =>
  word.spellings.some(text => entry.tails.includes(start + text));

/** Higher is better, and 0 is no match. `isNamed` says that the query reads as this model. */
function relevance(entry, words, isNamed) {
  if (!words.every(word => holds(entry, word) || isSoldAs(entry, word)))
    return isNamed ? 2 : 0;
  if (isNamed) return 4;
  // An importer's name also holds its other brands: BMW lists the MINI.
  if (words.some(({ brand }) => brand && !entry.brands.includes(brand)))
    return 1;
  return words.every(word => holds(entry, word, '\n')) ? 3 : 1;
}

/** A name that states no drive is most likely a combustion car's, but may be any. */
function fitOf({ figures }, powertrain) {
  if (!powertrain) return 0;
  if (!figures) return powertrain === 'ICE' ? 1 : 0;
  return figures.powertrain === powertrain ? 1 : -1;
}

/**
 * Gives a function from typed text to those of `models` that match, the best first. Among equals, those of
 * `powertrain` come first, and then those that fill the form.
 */
export function createModelSearch(models) {
  const lookUps = {
    soldBy: remembering(brandsSoldBy),
    spell: remembering(usualSpelling),
  };
  const entries = models
    .map(model => entryOf(model, lookUps))
    .sort(
      (a, b) =>
        b.figureCount - a.figureCount ||
        (b.model.year ?? 0) - (a.model.year ?? 0),
    );
  const sameModelAs = createModelMatcher(models.map(model => model.modelName));

  return (query, powertrain) => {
    const words = foldedText(query).split(' ').filter(Boolean).map(readWord);
    const named = new Set(
      words.every(({ brand }) => brand) ? [] : sameModelAs(query),
    );
    return entries
      .map(entry => ({
        model: entry.model,
        score: relevance(entry, words, named.has(entry.model.modelName)),
      }))
      .filter(({ score }) => score)
      .sort(
        (a, b) =>
          b.score - a.score ||
          fitOf(b.model, powertrain) - fitOf(a.model, powertrain),
      )
      .map(({ model }) => model);
  };
}

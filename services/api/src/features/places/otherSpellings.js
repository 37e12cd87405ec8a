import { convertQwertyToHangul, romanize } from 'es-hangul';
import { provinceCalled } from '#rules';
import { addToList, remembering } from './lists.js';
import { importanceOf, isArea, isRailStation, stemOf } from './placeKinds.js';

const ENGLISH =
  `rest area|service area:휴게소, toll gate:요금소, city hall:시청, airport:공항, station:역, terminal:터미널,
  university:대학교, hospital:병원, beach:해수욕장, market:시장, museum:박물관, stadium:경기장, park:공원, port:항, island:도,
  (south |republic of )?korea|international|national:`
    .split(/,\s+/)
    .map(pair => pair.split(':'))
    .map(([english, korean]) => [new RegExp(`\\b(${english})\\b`), korean]);
const ENDINGS = ['대로', ...'로길번도시군구읍면동리가'];

/** The letters of a romanized word that neighbouring syllables do not change. */
const outlineOf = latin => latin[0] + latin.replace(/[^aeiouwysj]/g, '');

const isRomanized = place =>
  isArea(place) || isRailStation(place) || place.kind === 'road';

/** Gives the Korean for a romanized name among these places, or for its start. Romanizing them all would take seconds. */
export function koreanFinder(places) {
  const inLatin = remembering(romanize);
  const spelt = word => word.replace(/./g, syllable => inLatin(syllable));
  const words = new Set(ENDINGS);
  // 성남 and 석남 sound alike, and the more important comes first.
  const byImportance = (one, other) => importanceOf(other) - importanceOf(one);
  for (const place of places.filter(isRomanized).sort(byImportance)) {
    const [word] = /^[가-힣]*/.exec(stemOf(place));
    words.add(word).add(word.slice(0, -1)).add(word.replace(/대로$/, ''));
  }
  const alike = new Map();
  for (const word of words) addToList(alike, outlineOf(spelt(word)), word);
  return latin =>
    alike
      .get(outlineOf(latin))
      ?.find(word => spelt(word) === latin || romanize(word) === latin);
}

/** `Incheon Airport` is 인천 공항, and `Sejong-daero 21-gil` 세종대로 21길. A word that is not known stays. */
const fromEnglish = (text, koreanFor) =>
  ENGLISH.reduce(
    (rest, pair) => rest.replace(...pair),
    text.toLowerCase(),
  ).replace(/-?([a-z]+)/g, (word, latin) => koreanFor(latin) ?? word);

/** Korean typed on the English layout. Shift makes another letter, but a phone capitalises the first unasked. */
function onKoreanLayout(text) {
  if (!/^[a-z\d -]+$/i.test(text)) return [];
  const unshifted = keys =>
    keys.replace(/[^QWERTOP]/g, key => key.toLowerCase());
  return [text, text[0].toLowerCase() + text.slice(1), text.toLowerCase()]
    .map(keys =>
      keys.replace(/[a-z]+/gi, word => convertQwertyToHangul(unshifted(word))),
    )
    .filter(korean => /^[가-힣][가-힣\d -]+[ㄱ-ㅎ]?$/.test(korean));
}

/** The other ways to spell a text. Stations' addresses have a province's short name. */
export function otherSpellings(text, koreanFor) {
  const shortened = text.replace(
    /^\S+(?= )/,
    word => provinceCalled(word) ?? word,
  );
  const all = [...onKoreanLayout(text), fromEnglish(shortened, koreanFor)];
  return [...new Set(all)].filter(other => other !== text.toLowerCase());
}

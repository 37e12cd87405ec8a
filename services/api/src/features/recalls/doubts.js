// Weak signs that a recall which may apply is for another version of the car. They order a list, and silence no alert.
import { plugsIn } from '#rules';
import { readModelName, usualSpelling } from '../models/index.js';
import { fuelsOf, listingKey } from './applicability.js';

const FUELS_IN_TEXT = Object.entries({
  diesel: /디젤|경유|diesel|\bdpf\b|요소수/i,
  gasoline: /가솔린|휘발유|gasoline|(?<![a-z])(gdi|mpi)\b/i,
  lpg: /\blp(g|d?i)\b/i,
});
const TRACTION_BATTERY = /고전압 ?배터리/;

/** Words for a version that few of a model's cars are, and whose drivers would name it. */
const RARE_VERSIONS = [
  'n',
  'm',
  '쿠페',
  'coup',
  '카브리올레',
  '컨버터블',
  '플러스',
  '카고',
  '어린이',
].map(usualSpelling);

function speaksOfAnotherDrive(car, defect) {
  if (car.powertrain === 'EV') return false;
  const named = FUELS_IN_TEXT.filter(([, words]) => words.test(defect));
  const own = fuelsOf(car);
  return (
    (named.length > 0 && !named.some(([fuel]) => own.includes(fuel))) ||
    (car.powertrain === 'ICE' && TRACTION_BATTERY.test(defect))
  );
}

/** Takes what `judgeFor` does. Gives `isDoubtful(recall, periods)`, for the periods that may cover the car. */
export function doubterFor(car, matches) {
  const ownWords = readModelName(car.name).flatMap(({ words }) => words);
  const motor = car.powertrain === 'EV' ? 'electric' : 'plugIn';
  // Where the list has a "코나 EV", a plain "코나" is likely the one with an engine.
  const isListedApart =
    plugsIn(car) && matches.some(({ drives }) => drives.includes(motor));
  const isOtherVersion = ({ words, drives }) =>
    words.some(
      word => RARE_VERSIONS.includes(word) && !ownWords.includes(word),
    ) ||
    (isListedApart && !drives.includes(motor) && !drives.includes('hybrid'));
  const others = new Set(
    matches.filter(isOtherVersion).map(match => listingKey(match, match)),
  );
  return (recall, periods) =>
    speaksOfAnotherDrive(car, recall.defect) ||
    periods.every(period => others.has(listingKey(recall, period)));
}

import { formatMinutes, formatWon, joinFacts } from '@/utils/format';
import { optionsAreAlike } from './rules';
import { describeStopCount } from './wording';

// Tolls and levels are estimates, so whole trips are compared no more finely than this.
const ROUNDING_WON = 100;

const roughWon = won =>
  Math.sign(won) * Math.round(Math.abs(won) / ROUNDING_WON) * ROUNDING_WON;

/** What one whole trip saves on another. `won` is null if a price is unknown. */
const savingOn = (other, trip) => ({
  won:
    trip.comparedWon === null || other.comparedWon === null
      ? null
      : roughWon(other.comparedWon - trip.comparedWon),
  minutes: Math.round(other.tripMin) - Math.round(trip.tripMin),
});

const figuresOf = ({ won, minutes }) => ({
  won: formatWon(Math.abs(won)),
  time: formatMinutes(Math.abs(minutes)),
});

function verdictOn({ won, minutes }) {
  if (won > 0)
    return ['cheaperLonger', 'cheaper', 'cheaperQuicker'][
      Math.sign(minutes) + 1
    ];
  if (minutes <= 0) return won === null ? 'sameTime' : 'even';
  if (won === null) return 'quicker';
  return won < 0 ? 'quickerDearer' : 'sameCostQuicker';
}

/** What the comparison counts that the cards' own figures do not show at a glance. */
function basisOf(best, other) {
  const hasToll =
    other.extraTollWon > best.extraTollWon && other.costWon < best.costWon;
  const unseenWon =
    other.comparedWon - best.comparedWon - (other.tripWon - best.tripWon);
  if (Math.abs(unseenWon) < ROUNDING_WON) return hasToll && 'toll';
  return hasToll ? 'tollAndLeft' : 'left';
}

/** Whether a trip is no better than another in money or time, and worse in one. */
function losesTo(other, trip) {
  if (trip.canFinish !== other.canFinish) return other.canFinish;
  const { won, minutes } = savingOn(other, trip);
  return Math.max(won, minutes) <= 0 && Math.min(won, minutes) < 0;
}

/** One sentence on why the suggested option is. One that is suggested only to avoid tolls may lose, and the sentence is then the winner's. */
export function compareOptions(t, plan) {
  const { options, suggested } = plan;
  if (options.length < 2) return null;
  if (optionsAreAlike(plan))
    return t(`result.compare.${options[0].stop ? 'same' : 'sameRoads'}`);
  const ranked =
    options[0].kind === suggested ? options : [options[1], options[0]];
  const [first, second] = ranked;
  const isOnlyPriced =
    first.comparedWon !== null && second.comparedWon === null;
  const [best, other] =
    !isOnlyPriced && losesTo(second, first) ? [second, first] : ranked;
  const subject = t(`result.compare.subjects.${best.kind}`);
  if (!best.canFinish) return null;
  if (!other.canFinish) return t('result.compare.onlyFinishes', { subject });
  if (best.comparedWon !== null && other.comparedWon === null)
    return t('result.compare.onlyPriced', { subject });

  const saving = savingOn(other, best);
  const verdict = t(`result.compare.${verdictOn(saving)}`, {
    subject,
    ...figuresOf(saving),
  });
  const basis = saving.won && basisOf(best, other);
  if (!basis) return verdict;
  const isElectric = best.stopKind === 'charge' && !best.hybrid;
  return t(`result.compare.counting.${basis}`, {
    verdict,
    store: t(`result.compare.stores.${isElectric ? 'charge' : 'fuel'}`),
  });
}

/** How the whole trip through another first stop differs from the option's. */
export function compareTrips(t, choice, option) {
  if (!choice.canFinish) return t('result.cannotFinish');
  if (!option.canFinish)
    return joinFacts(
      t('result.versus.finishes'),
      describeStopCount(t, choice.stopCount),
    );
  const saving = savingOn(option, choice);
  const { won, minutes } = saving;
  const say = word => t(`result.versus.${word}`, figuresOf(saving));
  return (
    joinFacts(
      won && say(won > 0 ? 'cheaper' : 'dearer'),
      minutes && say(minutes > 0 ? 'quicker' : 'longer'),
      choice.stopCount !== option.stopCount &&
        describeStopCount(t, choice.stopCount),
    ) || say(won === null ? 'sameTime' : 'even')
  );
}

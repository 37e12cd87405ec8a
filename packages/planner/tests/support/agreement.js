// node:assert, so that the real-data check can run these in worker threads too.
import assert from 'node:assert/strict';
import { attachEnd, attachStop } from '#roads';
import { isOfferOf, STOP } from './bruteForce.js';
import { straightKm } from './plainRules.js';

// Copies made here, since Jest's objects and Node's have different prototypes.
const same = (actual, expected, what) =>
  assert.equal(
    JSON.stringify(actual),
    JSON.stringify(expected),
    `${what}: ${JSON.stringify(actual)} is not ${JSON.stringify(expected)}`,
  );

const FIGURES = [
  'costWon',
  'unitPriceWon',
  'toStopKm',
  'detourKm',
  'addedMin',
  'staysOnHighway',
];
const factsOf = stop => [
  stop.stopStationId ?? stop.id,
  ...FIGURES.map(name => stop[name]),
];

export const visitsOf = option =>
  option.stop ? [option, ...option.furtherStops] : [];

const last = value => value ?? Infinity;
const order = (a, b) => (a === b ? 0 : a < b ? -1 : 1);
const byRule = (a, b) =>
  order(last(a.costWon), last(b.costWon)) ||
  a.addedMin - b.addedMin ||
  b.free - a.free ||
  order(a.id, b.id);

function checkAlternatives(option, eligible, chosen, firsts) {
  // `eligible` is in the order of the choice rule, so a stop is unbeaten if it is quicker than all before it
  // and no stop at its cost is quicker still.
  let least = Infinity;
  const unbeaten = eligible
    .filter(stop => stop.delayTenths < least && (least = stop.delayTenths) >= 0)
    .filter(
      (stop, at, all) =>
        all[at + 1]?.costWon !== stop.costWon || at + 1 === all.length,
    );
  const listed = option.alternatives.map(stop => stop.stopStationId);
  const shown = [chosen.id, ...listed];

  assert.equal(new Set(shown).size, shown.length, 'a stop is listed twice');
  assert.ok(listed.length <= 5, 'over five alternatives');
  assert.ok(shown.includes(unbeaten.at(-1).id), 'the quickest is missing');
  assert.ok(shown.includes(eligible[0].id), 'the cheapest is missing');
  assert.ok(
    listed.length === 5 || unbeaten.every(({ id }) => shown.includes(id)),
    'an unbeaten stop is missing',
  );
  for (const alternative of option.alternatives) {
    const stop = firsts.find(({ id }) => id === alternative.stopStationId);
    same(factsOf(alternative), factsOf(stop), 'an alternative');
    const keptAnyway =
      alternative.tags.includes('bestValue') ||
      (option.hoursUnknown && alternative.tags.includes('restArea'));
    assert.ok(
      keptAnyway || stop === eligible[0] || unbeaten.includes(stop),
      `${stop.id} is beaten`,
    );
  }
}

/** Throws unless an option's stop and its field are the right choice among the `eligible` of `firsts`. */
function checkChoice(option, eligible, firsts) {
  eligible.sort(byRule);
  const priced = eligible.filter(stop => stop.costWon !== null);
  const field = priced.length > 0 ? priced : eligible;
  const stop =
    (option.kind === 'highway' && field.find(each => each.staysOnHighway)) ||
    field[0];
  const middle = (priced.length - 1) / 2;
  const medianWon =
    priced.length > 0
      ? Math.round(
          (priced[Math.floor(middle)].costWon +
            priced[Math.ceil(middle)].costWon) /
            2,
        )
      : null;
  same(factsOf(option), factsOf(stop), 'the stop');
  same(
    [option.eligibleCount, option.medianCostWon],
    [eligible.length, medianWon],
    'the field',
  );
  same(
    option.cheapest.slice(0, eligible.length).map(factsOf),
    eligible.slice(0, 3).map(factsOf),
    'the cheapest',
  );
  const asked = firsts.filter(first => !first.isFallback);
  assert.ok(
    option.cheapest.length >= Math.min(3, asked.length),
    'too few replacements',
  );
  checkAlternatives(option, eligible, stop, firsts);
}

const firstsLike = (option, { firsts }) =>
  firsts.filter(first => first.kind === option.stopKind);

/** With a target, where one stop can finish the trip: throws unless the choice is exact. Gives whether it could tell. */
export function checkSingleStop(option, expected) {
  const firsts = firstsLike(option, expected);
  const alone = firsts.filter(first => first.endsAlone);
  if (!expected.hasTarget || alone.length === 0) return false;
  same([option.directKm, option.stopCount], [expected.directKm, 1], 'the trip');
  checkChoice(option, alone, firsts);
  return true;
}

const rankOf = score => Math.floor(score / STOP);

/** `{ least, own }`: the score of the best trip that the rules allow an option, and of its own. */
export function scoresOf(option, expected) {
  const firsts = expected.hasTarget
    ? firstsLike(option, expected).filter(
        ({ id }) => id === option.stopStationId,
      )
    : expected.firsts;
  const least = Math.min(
    expected.noStopScore,
    ...firsts.map(first => first.score()),
  );
  if (!option.canFinish) return { least, own: Infinity };
  const own = option.stop
    ? firsts
        .find(
          first =>
            first.id === option.stopStationId && isOfferOf(option, first),
        )
        .replay(visitsOf(option))
    : expected.noStopScore;
  return { least, own };
}

/** Throws unless an option's whole trip is the best of all. */
export function checkWholeTrip(option, expected) {
  const { least, own } = scoresOf(option, expected);
  assert.ok(
    own === least || Math.abs(own - least) < 1,
    `${own} is not ${least}`,
  );
  if (!expected.hasTarget) return;
  const firsts = firstsLike(option, expected);
  const ranks = firsts.map(first => rankOf(first.score()));
  const fewest = firsts.filter((_, at) => ranks[at] === Math.min(...ranks));
  const asked = fewest.filter(first => option.canFinish || !first.isFallback);
  checkChoice(option, asked.length > 0 ? asked : fewest, firsts);
}

/**
 * Drives a one-store car's option on legs routed afresh, buying what it says, with `rangePct` of its
 * economy. Gives the level at each arrival, and throws if it calls at a site twice or misstates a distance.
 */
export function driveOption(
  { graph, query },
  request,
  option,
  weighting,
  rangePct,
) {
  const { vehicle, origin, destination, levelPct } = request;
  const capacity = vehicle.tankL ?? vehicle.batteryKWh;
  const kmPerPct =
    (capacity * (vehicle.kmPerL ?? vehicle.kmPerKWh) * rangePct) / 10_000;
  const visits = visitsOf(option);
  const spots = [
    attachEnd(graph, origin),
    ...visits.map(({ stop }) => attachStop(graph, stop)),
    attachEnd(graph, destination),
  ];
  let [atKm, pct] = [0, levelPct];
  return spots.slice(1).map((spot, at) => {
    const visit = visits[at];
    const legKm = query.between(weighting, spots[at], [spot]).metres[0] / 1000;
    atKm += legKm;
    assert.ok(
      Math.abs(
        atKm - (visit ? (visit.atKm ?? visit.toStopKm) : option.totalKm),
      ) <
        0.001 * (at + 1),
      'a leg is not the routed one',
    );
    for (const earlier of visit ? visits.slice(0, at) : [])
      assert.ok(
        straightKm(earlier.stop, visit.stop) > 0.3,
        'a site is visited twice',
      );
    const arrivalPct = pct - legKm / kmPerPct;
    pct = arrivalPct + (100 * (visit?.buyAmount ?? 0)) / capacity;
    return arrivalPct;
  });
}

/** Throws unless the levels shown are the `driven` ones, and a broken reserve is announced. */
export function checkLevels(plan, option, driven) {
  const shown = [
    ...visitsOf(option).map(visit => visit.arriveLevelPct),
    ...(option.canFinish ? [option.destinationLevelPct] : []),
  ];
  // Amounts are shown to a hundredth, and levels to a tenth.
  shown.forEach((pct, at) =>
    assert.ok(
      Math.abs(pct - driven[at]) < 0.051 * (at + 1),
      `${pct}% is not ${driven[at]}%`,
    ),
  );
  const isAnnounced = plan.notes.some(
    ({ code, kinds }) => code === 'belowReserve' && kinds.includes(option.kind),
  );
  const lowestPct = Math.min(...shown.slice(plan.targetPct === null ? 0 : 1));
  assert.ok(
    isAnnounced || lowestPct >= plan.reservePct,
    'the reserve is broken unannounced',
  );
  assert.ok(
    !isAnnounced || lowestPct <= plan.reservePct,
    'a kept reserve is called broken',
  );
}

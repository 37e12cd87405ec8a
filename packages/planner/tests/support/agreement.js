// node:assert, so that the real-data check can run these in worker threads too.
import assert from 'node:assert/strict';
import { attachEnd, attachStop } from '#roads';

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

function checkAlternatives(option, { eligible, stop: chosen }) {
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
    const stop = eligible.find(({ id }) => id === alternative.stopStationId);
    same(factsOf(alternative), factsOf(stop), 'an alternative');
    const keptAnyway =
      alternative.tags.includes('fewerStops') ||
      (option.hoursUnknown && alternative.tags.includes('restArea'));
    assert.ok(
      keptAnyway || stop === eligible[0] || unbeaten.includes(stop),
      `${stop.id} is beaten`,
    );
  }
}

/** Throws unless a plan is what `bruteForce` gave. */
export function checkAgainst(plan, expected) {
  same(
    plan.options.map(({ kind }) => kind),
    expected.map(({ kind }) => kind),
    'the options',
  );
  plan.options.forEach((option, at) => {
    const { directKm, stop, eligible } = expected[at];
    const costs = eligible
      .map(({ costWon }) => costWon)
      .filter(won => won !== null);
    const middle = (costs.length - 1) / 2;
    const medianWon =
      costs.length > 0
        ? Math.round((costs[Math.floor(middle)] + costs[Math.ceil(middle)]) / 2)
        : null;
    same(factsOf(option), factsOf(stop), 'the stop');
    same(
      [option.directKm, option.eligibleCount, option.medianCostWon],
      [directKm, eligible.length, medianWon],
      'the field',
    );
    same(
      option.cheapest.map(factsOf),
      eligible.slice(0, 3).map(factsOf),
      'the cheapest',
    );
    same(
      option.canFinish && option.furtherStops.length === 0,
      stop.finishes,
      'one stop finishes',
    );
    checkAlternatives(option, expected[at]);
  });
}

/** Throws unless each leg of a one-store car's option, routed afresh, keeps the 90% rule. */
export function checkLegs(
  graph,
  query,
  { vehicle, destination },
  option,
  weighting,
) {
  const fullKm = vehicle.tankL
    ? vehicle.tankL * vehicle.kmPerL
    : vehicle.batteryKWh * vehicle.kmPerKWh;
  const stops = [option, ...option.furtherStops];
  const spots = [
    ...stops.map(({ stop }) => attachStop(graph, stop)),
    attachEnd(graph, destination),
  ];
  let atKm = option.toStopKm;
  stops.forEach((stop, at) => {
    const legKm =
      query.route(weighting, spots[at], spots[at + 1]).metres / 1000;
    const next = stops[at + 1];
    atKm += legKm;
    assert.ok(
      Math.abs(atKm - (next?.atKm ?? option.totalKm)) < 0.001 * (at + 1),
      'a leg is not the routed one',
    );
    // Levels are shown to a tenth of a percent.
    const longestKm = (0.9 * fullKm * (stop.leaveLevelPct + 0.05)) / 100;
    assert.ok(
      legKm <= longestKm || (!next && !option.canFinish),
      'a leg breaks the 90% rule',
    );
  });
}

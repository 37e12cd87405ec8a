// Where a building number lies on one road. Each point of the road is weighed by how well its distance from
// each clue agrees with the numbers, so a wrong clue is outvoted, and clues that disagree lower the confidence.
import { metresBetween } from './flatMap.js';
import { STEP_METRES } from './RoadShape.js';

export const METRES_PER_NUMBER = 10;
/** An estimate counts as right within 300 m, and a building stands back from its road. */
const RIGHT_WITHIN_METRES = 280;
const SET_BACK_METRES = 15;

// For each kind of clue: the usual miss in metres, which grows by DRIFT of the distance, and the share that are plain wrong.
const OWN_ANCHOR = { spread: 35, wrongShare: 0.06 };
/** Numbers often start again at a district's border. */
const FOREIGN_ANCHOR = { spread: 35, wrongShare: 0.4 };
const START = { spread: 70, wrongShare: 0.3 };
const DRIFT = 0.04;
/** A wrong clue could point anywhere along about this much road, in metres. */
const ANYWHERE_METRES = 1500;
/** Clues on one side share their errors, so all but the nearest count for less. */
const SECOND_CLUE_POWER = 0.6;
/** How far the side of the road on which an anchor stands is believed, from 0 to 1. */
const SIDE_TRUST = 0.7;
const UNMAPPED_WEIGHT = 0.4;
/** The building may be on a stretch that nothing shows. That counts as this much road. */
const UNSEEN_METRES = 1000;

/** How many times likelier a miss of that size is at the right point than at any other: Student's t. */
function agreement(miss, spread, wrongShare) {
  const tail = 1 + (miss / spread) ** 2 / 3;
  return (
    wrongShare + ((1 - wrongShare) * ANYWHERE_METRES) / (spread * tail * tail)
  );
}

/** On each side of the number, the nearest anchor and one well beyond it. */
function nearestAnchors(anchors) {
  const sorted = anchors.toSorted(
    (one, other) => one.gap + one.sub - other.gap - other.sub,
  );
  return [true, false].flatMap(isBelow => {
    const side = sorted.filter(anchor => anchor.isBelow === isBelow);
    if (side.length === 0) return [];
    const second = side.find(({ gap }) => gap > 1.5 * side[0].gap + 8);
    return second ? [side[0], { ...second, isSecond: true }] : [side[0]];
  });
}

function chooseAnchors({ shape: { points }, anchors }, number, inArea, isOwn) {
  const reachable = anchors
    .map(anchor => ({
      ...anchor,
      gap: Math.abs(anchor.number - number),
      isBelow: anchor.number <= number,
      clue: isOwn(anchor) ? OWN_ANCHOR : FOREIGN_ANCHOR,
    }))
    .filter(({ at, gap }) => {
      const reach = 1.1 * gap * METRES_PER_NUMBER + 500;
      return inArea.some(point => metresBetween(point, points[at]) < reach);
    });
  const [own, foreign] = [OWN_ANCHOR, FOREIGN_ANCHOR].map(kind =>
    nearestAnchors(reachable.filter(({ clue }) => clue === kind)),
  );
  const isOutdone = ({ gap, isBelow }) =>
    own.some(anchor => anchor.isBelow === isBelow && anchor.gap < gap);
  return [...own, ...foreign.filter(one => !one.isSecond && !isOutdone(one))];
}

/** Each of these multiplies `weights`, and returns the factor for the stretch that nothing shows. */
function weighByAnchor(weights, { metres, way }, anchor, pace) {
  const { gap, sub, rise, isBelow, isSecond, clue } = anchor;
  const expected = gap * pace;
  const spread = clue.spread + DRIFT * expected + (sub * METRES_PER_NUMBER) / 2;
  const power = isSecond ? SECOND_CLUE_POWER : 1;
  const pull = SIDE_TRUST * rise * Math.sign(gap) * (isBelow ? 1 : -1);
  for (let at = 0; at < weights.length; at++) {
    const factor =
      agreement(metres[at] - expected, spread, clue.wrongShare) *
      (1 + way[at] * pull);
    weights[at] *= isSecond ? factor ** power : factor;
  }
  return (2 * clue.wrongShare) ** power;
}

function weighByStart(weights, { shape, startChances }, expected, power) {
  const spread = START.spread + DRIFT * expected;
  const [first, second] = shape.ends;
  const chances = startChances();
  for (let at = 0; at < weights.length; at++)
    weights[at] *=
      (chances[0] *
        agreement(first.metres[at] - expected, spread, START.wrongShare) +
        chances[1] *
          agreement(second.metres[at] - expected, spread, START.wrongShare)) **
      power;
  return START.wrongShare ** power;
}

/**
 * Metres for each number. A few old roads, such as 테헤란로, are numbered by the block. That shows
 * when two anchors and an end of the road agree on another pace.
 */
function paceOf(shape, anchors, measures) {
  if (anchors.length !== 2) return METRES_PER_NUMBER;
  const [low, high] = anchors.toSorted(
    (one, other) => one.number - other.number,
  );
  if (high.number - low.number < 50) return METRES_PER_NUMBER;
  const pace = measures[0].metres[anchors[1].at] / (high.number - low.number);
  const isAbout = (value, wanted) => Math.abs(value / wanted - 1) < 0.15;
  const isBorneOut = ({ metres }) =>
    [low, high].every(({ at, number }) => isAbout(metres[at], number * pace));
  return !isAbout(pace, METRES_PER_NUMBER) && shape.ends.some(isBorneOut)
    ? pace
    : METRES_PER_NUMBER;
}

/** Areas are vague, so one answer serves a few hundred metres of road. */
function fitsAlong(points, fitAt) {
  let [asked, fit] = [];
  return points.map(point => {
    if (!asked || metresBetween(asked, point) > 300)
      fit = fitAt((asked = point));
    return fit;
  });
}

const indexOfMost = values =>
  values.reduce((most, value, at) => (value > values[most] ? at : most), 0);

/** The likeliest point, unless another has clearly more weight around it. */
function bestPoint(shape, weights, reach) {
  const weightAround = at =>
    shape
      .around(shape.points[at], reach)
      .reduce((sum, other) => sum + weights[other], 0);
  const peak = indexOfMost(weights);
  let [best, toBeat] = [peak, 1.1 * weightAround(peak)];
  for (let at = 0; at < weights.length; at += 3) {
    const weight = weights[at] > 0.15 * weights[peak] ? weightAround(at) : 0;
    if (weight > toBeat) [best, toBeat] = [at, weight];
  }
  return { at: best, near: weightAround(best) };
}

/** Steps off the road to the building's side, which on a divided road decides who can reach it. Numbers rise as `metres` do. */
function besideRoad(shape, at, metres, isOnLeft) {
  const point = shape.points[at];
  let slope = 0;
  for (const other of shape.around(point, 1.5 * STEP_METRES)) {
    const { x, y } = shape.points[other];
    const ahead = (x - point.x) * point.east + (y - point.y) * point.north;
    slope += ahead * (metres[other] - metres[at]) || 0;
  }
  const sign = Math.sign(slope) * (isOnLeft ? 1 : -1);
  const [east, north] = [-point.north * sign, point.east * sign];
  const outermost = Math.max(
    ...shape
      .around(point, STEP_METRES)
      .map(other => shape.points[other])
      .map(({ x, y }) => (x - point.x) * east + (y - point.y) * north),
  );
  const step = outermost + SET_BACK_METRES;
  return { x: point.x + east * step, y: point.y + north * step };
}

/**
 * `fitAt(point)` is how well a point suits the address's area, and `isOwn(anchor)` whether an anchor is in its district.
 * Returns the best `point`, the `anchors` used, and three weights that compare across namesake roads: that the
 * building is `near` the point, `onRoad` anywhere, or on an `unseen` stretch.
 */
export function estimateOnRoad(survey, { number, sub }, fitAt, isOwn) {
  const { shape } = survey;
  const { points } = shape;
  const fits = fitsAlong(points, fitAt);
  const bestFit = fits[indexOfMost(fits)];
  const inArea = points.filter(
    (_, at) => at % 4 === 0 && fits[at] > bestFit / 5,
  );
  const anchors = chooseAnchors(survey, number, inArea, isOwn);

  const weights = new Float64Array(points.length);
  points.forEach(({ isMapped }, at) => {
    weights[at] = (fits[at] / bestFit) * (isMapped ? 1 : UNMAPPED_WEIGHT);
  });
  let unseen = UNSEEN_METRES / STEP_METRES;
  const measures = anchors.map(({ at }) => shape.measureFrom(at));
  const pace = paceOf(shape, anchors, measures);
  anchors.forEach((anchor, at) => {
    unseen *= weighByAnchor(weights, measures[at], anchor, pace);
  });
  // Beside several anchors the start adds nothing, and finding it takes as long as they do.
  if (anchors.length < 3)
    unseen *= weighByStart(
      weights,
      survey,
      number * pace,
      anchors.length > 0 ? SECOND_CLUE_POWER : 1,
    );

  const onRoad = weights.reduce((sum, weight) => sum + weight, 0);
  const scale = bestFit / (onRoad + unseen);
  // The further up a side path a building is, the less room is left for error along the road.
  const reach = Math.max(
    STEP_METRES,
    RIGHT_WITHIN_METRES - 0.8 * sub * METRES_PER_NUMBER,
  );
  const { at, near } = bestPoint(shape, weights, reach);

  const missFrom = end => Math.abs(end.metres[at] - number * METRES_PER_NUMBER);
  const start = () =>
    shape.ends.toSorted((one, other) => missFrom(one) - missFrom(other))[0];
  const guide = anchors.findIndex(({ gap }) => gap > 4);
  const isOdd = number % 2 === 1;
  return {
    point:
      guide < 0
        ? besideRoad(shape, at, start().metres, isOdd)
        : besideRoad(
            shape,
            at,
            measures[guide].metres,
            isOdd === anchors[guide].isBelow,
          ),
    anchors,
    near: near * scale,
    onRoad: onRoad * scale,
    unseen: unseen * scale,
  };
}

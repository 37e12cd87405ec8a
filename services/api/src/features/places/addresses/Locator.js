import { addressesOn, linesOfRoad, roadNamesStartingWith } from '#roads';
import { straightKm } from '#rules';
import { estimateOnRoad, METRES_PER_NUMBER } from './estimate.js';
import { areWithin, boxAt, boxOf, splitNamesakes } from './namesakes.js';
import { mainNumberOf, streetOf } from './knownAddresses.js';
import { asBranch, splitNumber, surveyRoad } from './survey.js';

/** At this confidence, fewer than one estimate in a hundred is a kilometre off. */
export const CONFIDENT = 0.75;

const AREA_MARGIN_DEGREES = 0.13;
/** A district with no listed towns has only its middle. */
const LONE_CENTRE_MARGIN_DEGREES = 0.3;
const TRUNK_MARGIN_DEGREES = 0.005;
const MOST_NAMESAKES = 4;
const MOST_SIBLINGS = 8;
const ROADS_KEPT = 200;
const SAME_SITE_KM = 0.3;

// What a point outside the named area keeps of its weight. People often give the wrong 동.
const OUTSIDE = { district: 0.0005, local: 0.01 };
/** The weight of a road of that name that is not on the map at all. */
const UNKNOWN_NAMESAKE = 0.01;

const LANE = /^(.{2,}?)(\d*)길$/;
const NUMBER = /^\d+(-\d+)?$/;

const cityIn = areas => areas?.find(word => /[시군구]$/.test(word));

/** `between` known numbers, to `oneSide` of them, or by the road's `start` alone. */
const evidenceOf = anchors =>
  ['start', 'oneSide', 'between'][
    new Set(anchors.map(({ isBelow }) => isBelow)).size
  ];

const doubted = (found, evidence, share) => ({
  ...found,
  evidence,
  same: undefined,
  confidence: share * found.confidence,
  confidenceOnRoad: share * found.confidenceOnRoad,
});

/** Finds road-name addresses on the roads of a graph. `areas` are Areas. */
export class Locator {
  #graph;
  #areas;
  #roads = new Map();

  constructor(graph, areas) {
    this.#graph = graph;
    this.#areas = areas;
  }

  /** What the map has of every road of one name. */
  #mapped(name) {
    if (this.#roads.has(name)) return this.#roads.get(name);
    const graph = this.#graph;
    const road = { lines: [], branches: [], known: [] };
    if (!graph) return road;
    // An address has 4.19로 for what a map may spell 4·19로.
    for (const spelling of new Set([name, name.replace('.', '·')])) {
      for (const line of linesOfRoad(graph, spelling))
        road.lines.push({ ...line, box: boxOf(line) });
      for (const other of roadNamesStartingWith(graph, spelling)) {
        const branch = asBranch(other);
        if (branch?.trunk !== spelling) continue;
        const ends = linesOfRoad(graph, other).flatMap(({ lat, lng }) =>
          [0, lat.length - 1].map(at => ({ lat: lat[at], lng: lng[at] })),
        );
        road.branches.push({ ...branch, ends });
      }
      for (const address of addressesOn(graph, spelling))
        if (NUMBER.test(address.number))
          road.known.push({ ...address, street: name, isSurveyed: true });
    }
    if (this.#roads.size === ROADS_KEPT) this.#roads.clear();
    this.#roads.set(name, road);
    return road;
  }

  /** The separate roads of that name that could be meant, the likelier first. */
  #namesakes(road, known, area, near) {
    const mapped = this.#mapped(road);
    const { centres = [] } = area.district ?? area.local ?? {};
    const margin =
      area.district?.centres.length < 4
        ? LONE_CENTRE_MARGIN_DEGREES
        : AREA_MARGIN_DEGREES;
    const sites = [
      ...known.filter(({ street }) => street === road),
      ...mapped.known,
    ];
    const parts = [
      ...mapped.lines,
      ...sites.map(site => ({ ...site, box: boxAt(site) })),
    ].filter(({ box }) => !area.box || areWithin(margin, box, area.box));

    const goals = centres.length > 0 ? centres : near ? [near] : [];
    const kmFromGoals = ({ box }) => {
      const within = ({ lat, lng }) => ({
        lat: Math.min(box.north, Math.max(box.south, lat)),
        lng: Math.min(box.east, Math.max(box.west, lng)),
      });
      return Math.min(...goals.map(goal => straightKm(goal, within(goal))));
    };
    let roads = splitNamesakes(parts).sort(
      (one, other) => other.length - one.length,
    );
    if (goals.length > 0 && roads.length > MOST_NAMESAKES)
      roads = roads
        .map(all => ({
          all,
          km: Math.round(Math.min(...all.map(kmFromGoals)) / 3),
        }))
        .sort((one, other) => one.km - other.km)
        .map(({ all }) => all);

    const trunk = asBranch(road)?.trunk;
    return roads.slice(0, MOST_NAMESAKES).map(all => ({
      lines: all.filter(part => !part.street),
      known: all.filter(part => part.street),
      branches: mapped.branches,
      trunkLines: (trunk ? this.#mapped(trunk).lines : []).filter(line =>
        all.some(({ box }) => areWithin(TRUNK_MARGIN_DEGREES, box, line.box)),
      ),
    }));
  }

  #estimate(road, address, area) {
    const survey = surveyRoad(road);
    const { map, shape, anchors } = survey;
    const [inDistrict, inLocal] = ['district', 'local'].map(level => {
      if (!area[level]) return () => 1;
      const sites = anchors.filter(anchor =>
        anchor.address?.areas?.includes(area[level].name),
      );
      const chanceAt = this.#areas.membership(area[level], map, sites);
      return point => OUTSIDE[level] + chanceAt(point);
    });
    const city = cityIn(
      address.areas.filter(word => !area.box || this.#areas.lists(word)),
    );
    const isOwn = anchor => {
      const its = cityIn(anchor.address?.areas);
      return city && its
        ? its === city
        : inDistrict(shape.points[anchor.at]) > 0.5;
    };
    const found = estimateOnRoad(
      survey,
      splitNumber(address.number),
      point => inDistrict(point) * inLocal(point),
      isOwn,
    );
    const position = map.toPosition(found.point);
    // A station's position is sometimes wrong, so it must agree with the rest.
    const same = anchors.find(
      anchor =>
        anchor.address?.number === address.number &&
        (anchor.address.isSurveyed
          ? isOwn(anchor)
          : straightKm(anchor.address, position) < SAME_SITE_KM),
    )?.address;
    const evidence =
      road.lines.length > 0 ? evidenceOf(found.anchors) : 'neighbours';
    // With no line to follow, the road may bend anywhere.
    if (evidence === 'neighbours' && !same) found.near *= 0.7;
    return { ...found, ...position, evidence, same };
  }

  #onRoad(address, known, area, near) {
    const estimates = this.#namesakes(address.road, known, area, near).map(
      road => this.#estimate(road, address, area),
    );
    const total = estimates.reduce(
      (sum, { onRoad }) => sum + onRoad,
      UNKNOWN_NAMESAKE,
    );
    return estimates
      .map(({ lat, lng, evidence, same, near: weight, onRoad, unseen }) => ({
        lat: (same ?? { lat }).lat,
        lng: (same ?? { lng }).lng,
        evidence: same ? 'same' : evidence,
        same,
        confidence: same?.isSurveyed ? 1 : weight / (total + unseen),
        confidenceOnRoad: weight / (onRoad + unseen),
        areaFit: onRoad + unseen,
      }))
      .sort((one, other) => other.confidence - one.confidence);
  }

  /**
   * Where `{ road, number, areas }` may be, once for each road of that name, the likeliest first. `known` are
   * addresses `{ street, number, areas, lat, lng, isSurveyed? }` on the roads that `streetsFor` names. With
   * no area to go by, the roads nearest to `near` are tried.
   *
   * Each is `{ lat, lng, evidence, confidence, confidenceOnRoad, areaFit, same? }`. `confidence` is the chance of being within
   * 300 m, `confidenceOnRoad` the same if this is the road meant, and `same` the known address that it is.
   */
  locate(address, known, near) {
    const area = this.#areas.find(address.areas);
    const found = this.#onRoad(address, known, area, near);
    if (found[0]?.confidence > 0.3) return found;
    const guess = asBranch(address.road)?.isCounted
      ? this.#atJunction(address, known, area, near)
      : found.length === 0 && area.box && this.#onSibling(address, area);
    const isBetter = guess && guess.confidence > (found[0]?.confidence ?? 0);
    return isBetter ? [guess, ...found] : found;
  }

  /** A branch that the map lacks still starts at its number on the trunk. */
  #atJunction(address, known, area, near) {
    const branch = asBranch(address.road);
    const { number, sub } = splitNumber(address.number);
    const metresUp = (number + sub) * METRES_PER_NUMBER;
    const junction = {
      ...address,
      road: branch.trunk,
      number: String(branch.number),
    };
    const [fork] = this.#onRoad(junction, known, area, near);
    const share = metresUp < 200 ? 0.95 : metresUp < 320 ? 0.7 : 0.1;
    return fork && doubted(fork, 'junction', share);
  }

  /** The lanes of one village or street are numbered, so ○○2길 lies by ○○1길 and ○○3길. */
  #onSibling(address, area) {
    const [, stem, ordinal] = LANE.exec(address.road) ?? [];
    if (!stem || !this.#graph) return undefined;
    const siblings = roadNamesStartingWith(this.#graph, stem)
      .map(road => LANE.exec(road))
      .filter(lane => lane?.[1] === stem)
      .sort(
        (one, other) =>
          Math.abs(one[2] - ordinal) - Math.abs(other[2] - ordinal),
      );
    for (const [road] of siblings.slice(0, MOST_SIBLINGS)) {
      const [found] = this.#onRoad({ ...address, road }, [], area);
      if (found?.areaFit > 0.1) return doubted(found, 'sibling', 0.25);
    }
    return undefined;
  }
}

/** The streets whose known addresses help to locate one: its own, and the trunk of a branch, as `{ street, number }`. */
export function streetsFor(address) {
  const own = { street: streetOf(address), number: mainNumberOf(address) };
  const { isCounted, trunk, number } = asBranch(own.street) ?? {};
  return isCounted ? [own, { street: trunk, number }] : [own];
}

/** A list of the `{ id, lat, lng }` for an address with an id, which is empty unless `locate` was confident. */
export const confidentPosition = ({ id }, [best]) =>
  best?.confidence > CONFIDENT ? [{ id, lat: best.lat, lng: best.lng }] : [];

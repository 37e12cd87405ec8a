import {
  angleBetween,
  bearing,
  lineMetres,
  METRES_PER_UNIT,
  narrowingAt,
  segmentMetres,
  toUnits,
} from './geometry.js';
import {
  EDGE_SIZE,
  CLASS_MASK,
  ENDS_ONLY,
  EXPRESSWAY,
  FLAGS,
  isCarriageway,
  isWide,
  LINK,
  OFF_GROUND,
  REST_AREA,
  SCRAP,
  SECONDARY,
  TRUNK,
  TWO_WAY,
} from './layout.js';
import {
  BACKWARD,
  directionsOn,
  FORWARD,
  makeSpot,
  NO_SPOT,
  WHOLE_EDGE,
} from './spots.js';

const END_REACH_METRES = 5000;
const STOP_REACH_METRES = 1000;
const FIRST_RADIUS_METRES = 50;
const HEADING_TOLERANCE_DEGREES = 60;
/** A stop's side of the road is in doubt when it is nearer to the centre line than this, and its way in when it is further than that. */
const LEAST_SIDE_METRES = 4;
const MOST_FRONTAGE_METRES = 80;

// A point attaches to the road with the least distance plus handicaps. All are in metres.
const SCRAP_HANDICAP = 1000;
const FENCE_HANDICAP = 900;
const ON_EXPRESSWAY_METRES = 40;
const IN_REST_AREA_METRES = 120;
const PRIVATE_HANDICAP = 40;
const HANDICAP_PER_DEGREE = 0.8;
/** Traffic keeps right, so a rest area lies on the right of its own carriageway, and so do its roads. */
const FAR_SIDE_HANDICAP = 200;
/** For a moving car, by road class. A fix strays by some 10 m, and far more cars are on a main road than on the lane beside it. */
const TRAFFIC_HANDICAPS = [0, 2, 6, 7, 9, 14, 16];
const MOVING_RAMP_HANDICAP = 6;
const HANDICAPS = {
  standing: {
    street: 0,
    restArea: 20,
    ramp: 60,
    carriageway: 60,
    offGround: 150,
  },
  moving: { street: 0, restArea: 0, ramp: 0, carriageway: 0, offGround: 2 },
  stop: {
    street: 0,
    restArea: 40,
    ramp: 1000,
    carriageway: 1000,
    offGround: 150,
  },
  restAreaStop: {
    street: 600,
    restArea: 0,
    ramp: 60,
    carriageway: 100,
    offGround: 50,
  },
  mainLineOnly: {
    street: Infinity,
    restArea: Infinity,
    ramp: Infinity,
    carriageway: 0,
    offGround: 0,
  },
};

function roadHandicap(handicaps, flags) {
  let metres = handicaps.ramp;
  if (!(flags & EXPRESSWAY)) metres = handicaps.street;
  else if (flags & REST_AREA) metres = handicaps.restArea;
  else if (isCarriageway(flags)) metres = handicaps.carriageway;
  if (flags & OFF_GROUND) metres += handicaps.offGround;
  if (flags & ENDS_ONLY) metres += PRIVATE_HANDICAP;
  if (flags & SCRAP) metres += SCRAP_HANDICAP;
  return metres;
}

/** The nearest place on an edge: its segment, the share of that segment, its distance, the way to it in units and the side that the point is on. */
export function project({ points, pointStart }, edge, lat, lng, narrowing) {
  const nearest = {
    edge,
    segment: 0,
    share: 0,
    metres: 0,
    north: 0,
    east: 0,
    onRight: true,
  };
  let least = Infinity;
  for (
    let segment = pointStart[edge];
    segment < pointStart[edge + 1] - 1;
    segment++
  ) {
    const north = lat - points[2 * segment];
    const east = (lng - points[2 * segment + 1]) * narrowing;
    const runNorth = points[2 * segment + 2] - points[2 * segment];
    const runEast =
      (points[2 * segment + 3] - points[2 * segment + 1]) * narrowing;
    const squaredLength = runNorth * runNorth + runEast * runEast || 1;
    const share = Math.max(
      0,
      Math.min(1, (north * runNorth + east * runEast) / squaredLength),
    );
    const squared =
      (north - share * runNorth) ** 2 + (east - share * runEast) ** 2;
    if (squared >= least) continue;
    least = squared;
    nearest.segment = segment;
    nearest.share = share;
    nearest.north = share * runNorth - north;
    nearest.east = share * runEast - east;
    nearest.onRight = east * runNorth >= north * runEast;
  }
  nearest.metres = Math.sqrt(least) * METRES_PER_UNIT;
  return nearest;
}

/** Looks ever further until no road beyond could score better. `placeHandicap(place, flags)` adds to the road's own. */
function bestPlace(graph, point, reach, handicaps, placeHandicap) {
  const [lat, lng] = [toUnits(point.lat), toUnits(point.lng)];
  if (!Number.isFinite(lat + lng)) return null;
  const narrowing = narrowingAt(lat);
  let best = null;
  let bestScore = Infinity;
  const consider = (edge, west, south, east, north) => {
    const flags = graph.edges[edge * EDGE_SIZE + FLAGS];
    const handicap = roadHandicap(handicaps, flags);
    const toBox = Math.max(
      south - lat,
      lat - north,
      (west - lng) * narrowing,
      (lng - east) * narrowing,
      0,
    );
    if (toBox * METRES_PER_UNIT + handicap >= bestScore) return;
    const place = project(graph, edge, lat, lng, narrowing);
    const score = place.metres + handicap + placeHandicap(place, flags);
    if (place.metres > reach || score >= bestScore) return;
    best = place;
    bestScore = score;
  };
  for (
    let radius = FIRST_RADIUS_METRES;
    ;
    radius = Math.min(4 * radius, bestScore, reach)
  ) {
    const height = radius / METRES_PER_UNIT;
    const width = height / narrowing;
    graph.edgeIndex.search(
      lng - width,
      lat - height,
      lng + width,
      lat + height,
      consider,
    );
    if (bestScore <= radius || radius >= reach) return best;
  }
}

/** `facing` is the one direction that the car must have, or 0 for any that the road allows. `farSide` is as in `makeSpot`. */
function spotAt(
  { points, pointStart, edges },
  { edge, segment, share },
  facing,
  farSide = 0,
) {
  const before =
    lineMetres(points, pointStart[edge], segment) +
    share * segmentMetres(points, segment);
  const whole = lineMetres(points, pointStart[edge], pointStart[edge + 1] - 1);
  const along = whole > 0 ? Math.round((before / whole) * WHOLE_EDGE) : 0;
  const directions = facing || directionsOn(edges[edge * EDGE_SIZE + FLAGS]);
  // A spot at the very end of an edge is on the junction, where a car could face any way.
  const inside = Math.max(1, Math.min(WHOLE_EDGE - 1, along));
  return makeSpot(
    edge,
    directions,
    facing || farSide ? inside : along,
    farSide,
  );
}

/** An expressway is fenced, so a place that is merely beside one is reached by the streets. */
const besideExpresswayHandicap = ({ metres }, flags) =>
  flags & EXPRESSWAY &&
  metres > (flags & REST_AREA ? IN_REST_AREA_METRES : ON_EXPRESSWAY_METRES)
    ? FENCE_HANDICAP
    : 0;

/** The spot for the start or the end of a trip. A `heading` (degrees from north) picks the road and the direction. */
export function attachEnd(graph, point) {
  if (!Number.isFinite(point.heading)) {
    const place = bestPlace(
      graph,
      point,
      END_REACH_METRES,
      HANDICAPS.standing,
      besideExpresswayHandicap,
    );
    return place ? spotAt(graph, place, 0) : NO_SPOT;
  }
  const alignmentOf = ({ edge, segment }) => {
    const degrees = angleBetween(
      bearing(graph.points, segment, segment + 1),
      point.heading,
    );
    const isBackward =
      degrees > 90 && graph.edges[edge * EDGE_SIZE + FLAGS] & TWO_WAY;
    return isBackward
      ? { facing: BACKWARD, degrees: 180 - degrees }
      : { facing: FORWARD, degrees };
  };
  const place = bestPlace(
    graph,
    point,
    END_REACH_METRES,
    HANDICAPS.moving,
    (candidate, flags) =>
      Math.min(90, alignmentOf(candidate).degrees) * HANDICAP_PER_DEGREE +
      TRAFFIC_HANDICAPS[flags & CLASS_MASK] +
      (flags & LINK ? MOVING_RAMP_HANDICAP : 0),
  );
  if (!place) return NO_SPOT;
  const { facing, degrees } = alignmentOf(place);
  return spotAt(
    graph,
    place,
    degrees <= HEADING_TOLERANCE_DEGREES ? facing : 0,
  );
}

/** Whether a place is on the other side of the road on which `road` lies, seen from the point that both were found for. */
const liesBeyond = (place, road) =>
  place.north * road.north + place.east * road.east >
  road.north ** 2 + road.east ** 2;

/**
 * A stop on a two-way main road is no free place to turn round. On an expressway, a trunk road or a wide one it is
 * reached from its own side alone. On other main roads, and where its position leaves doubt, crossing to it takes time.
 */
function spotBeside(graph, place, isApproximate) {
  const flags = graph.edges[place.edge * EDGE_SIZE + FLAGS];
  const [ownSide, farSide] = place.onRight
    ? [FORWARD, BACKWARD]
    : [BACKWARD, FORWARD];
  if (!(flags & TWO_WAY)) return spotAt(graph, place, 0);
  if (isCarriageway(flags)) return spotAt(graph, place, ownSide);
  const roadClass = flags & CLASS_MASK;
  if (
    place.metres < LEAST_SIDE_METRES ||
    (roadClass > SECONDARY && !isWide(flags))
  )
    return spotAt(graph, place, 0);
  const isOneSided = (flags & (CLASS_MASK | LINK)) === TRUNK || isWide(flags);
  return isOneSided && !isApproximate && place.metres <= MOST_FRONTAGE_METRES
    ? spotAt(graph, place, ownSide)
    : spotAt(graph, place, 0, farSide);
}

/**
 * The spot for a stop beside the road. One with `isHighway` is in a rest area, and belongs to one carriageway.
 * One that is `approximate` has an estimated position.
 */
export function attachStop(graph, point) {
  const handicaps = point.isHighway ? HANDICAPS.restAreaStop : HANDICAPS.stop;
  const mainLine =
    point.isHighway &&
    bestPlace(graph, point, STOP_REACH_METRES, HANDICAPS.mainLineOnly, () => 0);
  const place = bestPlace(
    graph,
    point,
    STOP_REACH_METRES,
    handicaps,
    (candidate, flags) => {
      const isFarSide = isCarriageway(flags)
        ? !(flags & TWO_WAY) && !candidate.onRight
        : mainLine && liesBeyond(candidate, mainLine);
      return isFarSide ? FAR_SIDE_HANDICAP : 0;
    },
  );
  return place ? spotBeside(graph, place, point.approximate) : NO_SPOT;
}

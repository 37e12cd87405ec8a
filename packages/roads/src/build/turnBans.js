import { turnAngle } from '../geometry.js';
import { addToList } from '../groups.js';
import { EXPRESSWAY, REST_AREA, TWO_WAY } from '../layout.js';

// A ban is a list of arcs that no route may drive one after the other.

const HAIRPIN_DEGREES = 135;

const membersOf = ({ members }, role, type) =>
  members
    .filter(member => member.role === role && member.type === type)
    .map(member => member.ref);

function drivableArcsByWay(network, restrictions) {
  const wayIds = new Set(
    restrictions.flatMap(({ members }) => members.map(member => member.ref)),
  );
  const arcs = new Map();
  for (let arc = 0; arc < 2 * network.edgeCount; arc++) {
    const { id } = network.roads[arc >> 1];
    if (wayIds.has(id) && network.isDrivable(arc)) addToList(arcs, id, arc);
  }
  return arcs;
}

/** Extends a path over every one of the via ways, in whichever order they join. Null if they do not. */
function followViaWays(network, firstArc, viaArcs) {
  const path = [firstArc];
  let left = viaArcs;
  while (left.length > 0) {
    const junction = network.endJunction(path.at(-1));
    const next = left.find(arc => network.startJunction[arc] === junction);
    if (next === undefined) return null;
    path.push(next);
    left = left.filter(arc => arc >> 1 !== next >> 1);
  }
  return path;
}

/** The arcs that a restriction speaks of, from one way to another. Null unless exactly one path fits. */
function restrictedPath(network, { fromArcs, viaNode, viaArcs, toArcs }) {
  const paths = fromArcs
    .filter(
      arc => viaNode === undefined || network.startNode[arc ^ 1] === viaNode,
    )
    .map(arc => followViaWays(network, arc, viaArcs))
    .filter(Boolean)
    .flatMap(path =>
      toArcs
        .filter(
          arc =>
            network.startJunction[arc] === network.endJunction(path.at(-1)),
        )
        .map(arc => [...path, arc]),
    );
  return paths.length === 1 ? paths[0] : null;
}

function restrictedPaths(network, extract, arcsByWay, restriction) {
  const [viaNodeId] = membersOf(restriction, 'via', 'node');
  const viaWays = membersOf(restriction, 'via', 'way');
  const hasOneKindOfVia = (viaNodeId === undefined) === viaWays.length > 0;
  if (!hasOneKindOfVia || !viaWays.every(id => arcsByWay.has(id))) return [];
  const viaNode =
    viaNodeId === undefined ? undefined : extract.nodeOf(viaNodeId);
  const viaArcs = viaWays.flatMap(id => arcsByWay.get(id));
  const arcsOf = role =>
    membersOf(restriction, role, 'way').map(id => arcsByWay.get(id) ?? []);
  return arcsOf('from')
    .flatMap(fromArcs =>
      arcsOf('to').map(toArcs =>
        restrictedPath(network, { fromArcs, viaNode, viaArcs, toArcs }),
      ),
    )
    .filter(Boolean);
}

/** Every way of starting on one of the paths and then straying from them all. */
function departuresFrom(network, paths) {
  const isOnPath = start =>
    paths.some(path => start.every((arc, step) => arc === path[step]));
  return paths.flatMap(path =>
    path.slice(1).flatMap((arc, step) =>
      network
        .arcsOut(network.startJunction[arc])
        .map(other => [...path.slice(0, step + 1), other])
        .filter(start => !isOnPath(start)),
    ),
  );
}

/** The bans of OSM's turn restrictions, and how many restrictions fit no roads or could be read two ways. */
export function restrictionBans(network, extract) {
  const arcsByWay = drivableArcsByWay(network, extract.restrictions);
  let skipped = 0;
  const bans = extract.restrictions.flatMap(restriction => {
    const paths = restrictedPaths(network, extract, arcsByWay, restriction);
    if (paths.length === 0) skipped++;
    return restriction.kind === 'only' ? departuresFrom(network, paths) : paths;
  });
  return { bans, skipped };
}

/** An expressway drawn as one two-way line still has a median: nobody turns back on it, or where it forks. */
export function hairpinBans(network) {
  const isUndivided = flags =>
    (flags & (EXPRESSWAY | REST_AREA | TWO_WAY)) === (EXPRESSWAY | TWO_WAY);
  return network
    .junctionsOn(isUndivided)
    .filter(junction =>
      network.arcsAt(junction).every(arc => network.flagsOf(arc) & EXPRESSWAY),
    )
    .flatMap(junction =>
      network
        .arcsIn(junction)
        .flatMap(from => network.arcsOut(junction).map(to => [from, to])),
    )
    .filter(([from, to]) => turnAngle(network, from, to) > HAIRPIN_DEGREES);
}

import {
  CLASS_MASK,
  ENDS_ONLY,
  EXPRESSWAY,
  GATEWAY,
  isCarriageway,
  MINOR,
  REST_AREA,
  SERVICE,
} from '../layout.js';

/** A rest area's own roads lie within this drive of the expressway. */
const REACH_METRES = 1000;

const isService = flags => (flags & CLASS_MASK) === SERVICE;

/** Junctions of the expressway proper. Where a ramp ends on a street, the junction is the street's. */
function innerJunctions(network) {
  return network
    .junctionsOn(flags => flags & EXPRESSWAY)
    .filter(junction => {
      const roads = network.arcsAt(junction).map(arc => network.flagsOf(arc));
      const onMainLine = roads.filter(isCarriageway).length > 1;
      return roads.every(
        flags =>
          flags & EXPRESSWAY ||
          isService(flags) ||
          (onMainLine && (flags & CLASS_MASK) === MINOR),
      );
    });
}

/**
 * Counts the open service roads that hang on an expressway as part of it, and parts them and the expressway from
 * every lane and staff gate, so that ramps stay the only way on and off.
 */
export function separateRestAreas(network) {
  const inner = innerJunctions(network);
  const isServiceArc = arc =>
    isService(network.flagsOf(arc)) &&
    !(network.flagsOf(arc) & (ENDS_ONLY | GATEWAY));
  const reached = network.metresFrom(inner, REACH_METRES, isServiceArc);
  for (const junction of reached.keys()) {
    for (const arc of network.arcsAt(junction)) {
      if (isServiceArc(arc) && reached.has(network.endJunction(arc)))
        network.flags[arc >> 1] |= EXPRESSWAY | REST_AREA;
    }
  }
  for (const [junction, metres] of reached) {
    const arcs = network.arcsAt(junction);
    const own = arcs.filter(
      arc => network.flagsOf(arc) & (metres === 0 ? EXPRESSWAY : REST_AREA),
    );
    if (own.length < arcs.length) network.detach(own);
  }
  network.indexJunctions();
}

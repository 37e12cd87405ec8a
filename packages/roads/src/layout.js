// An edge is a stretch of road between two junctions. Arc 2e drives edge e along its points and
// arc 2e + 1 against them, so `arc ^ 1` is the opposite arc. A one-way edge always runs along its points.

/** `graph.edges` holds one record of this many Int32 for each edge: half a cache line. */
export const EDGE_SIZE = 8;
/** Fields of the record. Those in pairs are indexed by direction: `ENTRY + (arc & 1)`. */
export const ENTRY = 0; // the vertex from which the arc is entered
export const EXIT = 2; // the vertex that the arc leads to
export const CENTISECONDS = 4;
export const DECIMETRES = 6;
export const FLAGS = 7;

export const NO_VERTEX = -1;

/** The low bits of FLAGS are an index into this list. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'minor',
  'service',
];
export const CLASS_MASK = 7;
export const MOTORWAY = ROAD_CLASSES.indexOf('motorway');
export const TRUNK = ROAD_CLASSES.indexOf('trunk');
export const PRIMARY = ROAD_CLASSES.indexOf('primary');
export const SECONDARY = ROAD_CLASSES.indexOf('secondary');
export const TERTIARY = ROAD_CLASSES.indexOf('tertiary');
export const MINOR = ROAD_CLASSES.indexOf('minor');
export const SERVICE = ROAD_CLASSES.indexOf('service');

export const LINK = 1 << 3;
export const TWO_WAY = 1 << 4;
export const EXPRESSWAY = 1 << 5;
export const REST_AREA = 1 << 6;
/** A bridge or a tunnel. */
export const OFF_GROUND = 1 << 7;
/** Private, or for destination traffic only. */
export const ENDS_ONLY = 1 << 8;
/** Leads from public roads onto ENDS_ONLY ones, or through a private gate. */
export const GATEWAY = 1 << 9;
/** Cut off from the network, or a place that a car could enter but not leave. */
export const SCRAP = 1 << 10;
/** A motorway that is one-way by default, with no tag to say so. */
export const IMPLIED_FLOW = 1 << 11;
/** `toll=yes` and `toll=no`. An untagged road has neither. */
export const TOLLED = 1 << 12;
export const TOLL_FREE = 1 << 13;
/** The four bits from here hold `lanes`, or 0 where it is untagged. */
export const LANES_SHIFT = 14;
export const MOST_LANES = 15;
/** `toll:forward` or `toll:backward` spares a direction: `FREE_ALONG << (arc & 1)`. */
export const FREE_ALONG = 1 << 18;
export const FREE_AGAINST = 1 << 19;
/** For the weightings: tolled by its tag or as a national expressway, and a place where a fare is taken. */
export const CHARGED = 1 << 20;
export const TOLL_GATE = 1 << 21;
/** The junction at which an arc starts is a turn onto it, and off its opposite: `TURN_AT_FIRST << (arc & 1)`. */
export const TURN_AT_FIRST = 1 << 22;
/** A parking aisle, a driveway or a drive-through. The bit before it is the turn at the edge's last point. */
export const AISLE = 1 << 24;

/** The main line of an expressway, as against its ramps and rest areas. */
export const isCarriageway = flags =>
  (flags & (CLASS_MASK | LINK)) === MOTORWAY;

export const isDrivable = (flags, arc) =>
  (arc & 1) === 0 || (flags & TWO_WAY) !== 0;

export const lanesOf = flags => (flags >> LANES_SHIFT) & MOST_LANES;

/** Undivided, with at least two lanes each way. */
export const isWide = flags => (flags & TWO_WAY) !== 0 && lanesOf(flags) >= 4;

// A link joins two vertices of the search graph. Its label is an arc, or ARC_MASK for none, plus the kind of turn that it starts with.
export const ARC_MASK = (1 << 27) - 1;
/** From one road of a crossroads onto the other. */
export const CROSS_TURN = 1 << 27;
/** A hairpin that no car is meant to make. */
export const LAST_RESORT = 2 << 27;
/** A hairpin that a car can make, though the roads are not laid out for it. */
export const AWKWARD_TURN = 3 << 27;
export const U_TURN = 4 << 27;

export const hasArc = label => (label & ARC_MASK) !== ARC_MASK;

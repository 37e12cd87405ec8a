// Every number that the planner is tuned by. The spec's own are in #rules.

// What a driver would do.
/** Paying, and getting off and on the road. */
export const STOP_S = 5 * 60;
/** Above this a battery charges slowly, so a plan goes past it only for the target or to cross a gap. */
export const BATTERY_CAP_PCT = 80;
/** Less than this is not worth stopping for. */
export const LEAST_PURCHASE = { batteryPct: 10, litres: 10 };
/** The most time that a lower price at the first charger, a backup or well-spaced stops may take. */
export const PATIENCE_S = 15 * 60;
/** A driver who has just stopped does not want to stop again within this. */
export const CLOSE_STOPS_M = 30_000;
/** A plug-in hybrid takes fuel where charging would add this much more. */
export const HYBRID_PATIENCE_S = 30 * 60;
/** An option leaves the fastest road only to save this much, or for this much more expressway. Less is no choice worth showing. */
export const WORTH_ANOTHER_ROAD = { won: 300, expresswayM: 2000 };
/** Highway-first gives way to the fastest roads past this many times their driving time. */
export const LONGEST_HIGHWAY_RATIO = 1.3;
/** What highway-first would spend to stay on the expressway, in minutes' worth. */
export const STAYING_ON_HIGHWAY_MIN = 90;
/** Where a limit must be broken, the minutes that each percent is worth. A little under the reserve is no reason for another stop. */
export const MIN_PER_PCT = { pastCap: 3, justUnderReserve: 1, short: 10 };

// What is assumed where the data is silent.
/** About the highest published roaming rate, so that a known price usually wins. */
export const UNKNOWN_PRICE_WON = 500;
/** Values the energy that a road takes or a trip leaves over: the ministry's rate at 100 kW, and a litre where no station has a price. */
export const TYPICAL_PRICE_WON = { charge: 350, fuel: 1650 };
/** The road graph's speed on the expressway, when the driver cruises at the default. */
export const EXPRESSWAY_KMH = 95;
/** The share of chargers in use at a station and hour that was never observed. */
export const DEFAULT_BUSY_PCT = 30;
export const SESSION_S = { fast: 30 * 60, slow: 4 * 60 * 60 };
/** A car that gives neither its minutes nor its peak takes this long from 10 to 80%. */
export const DEFAULT_FAST_CHARGE_MIN = 30;
/** Published curves take this much longer than the usual shape would at their peak. */
export const SLOWER_THAN_PEAK = 1.15;
export const DEFAULT_AC_KW = 7;
export const UNRATED_CHARGER_KW = { dc: 50, ac: 7 };

// How the map is read.
/** A car that stands this near a rest area's pumps or chargers is in that rest area. */
export const IN_REST_AREA_M = 150;
/** A rest area's stations are within this of each other, in a straight line and by road. */
export const REST_AREA_LENGTH_M = 450;
/** A rest area on the route's own carriageway adds less than this; the one opposite adds more. */
export const ON_THE_WAY_M = 1500;
export const ON_THE_WAY_S = 120;
/** The streets that a stop may add without leaving the expressway. Part of a rest area's road is sometimes mapped as one. */
export const STREET_SLACK_M = { restArea: 500, other: 50 };
/** A station may stand 1 km from its road, and the roads' own lengths are rounded. */
export const ATTACHMENT_SLACK_M = 1500;
/** Before a station is routed, its detour is taken as there and back at this speed. */
export const DETOUR_KMH = 40;

// How much is weighed. docs/performance.md gives what this loses against weighing everything.
/** A stretch is this share of the route or of a full leg, whichever is shorter, but no shorter than a town. */
export const STRETCHES = { inRoute: 20, inLeg: 6, inFirstLeg: 4 };
export const SHORTEST_STRETCH_M = 5000;
/** Before a trip breaks a limit, its stops are pruned again within this share of those distances. */
export const CLOSER_LOOK = 0.2;
/** The stations of a stretch that are routed, besides its rest areas. */
export const ROUTED_IN_STRETCH = { least: 3, most: 10 };
/** When cost alone chooses: the stations routed for each other claim, such as being the quickest. */
export const ROUTED_FOR_CLAIM = 5;
/** The nearest few in a straight line nearly always hold the nearest backup by road. More are tried if none is close. */
export const BACKUP_TRIES = [
  { count: 8, metres: 12_000 },
  { count: 60, metres: 50_000 },
];

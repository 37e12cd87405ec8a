import { currentStatus } from './freshness.js';

export const FAST_CHARGER_KW = 30;

const isDirectCurrent = connector => connector !== 'acSlow';

export const hasFastConnector = ({ connectors = [] }) =>
  connectors.some(isDirectCurrent);

/** Fast is DC at 30 kW or more. A DC charger with no rated output counts as fast. */
export const chargerSpeed = charger =>
  hasFastConnector(charger) &&
  (charger.kw ?? FAST_CHARGER_KW) >= FAST_CHARGER_KW
    ? 'fast'
    : 'slow';

/** Whether a driver who needs one of `connectors`, at `speed` and `minKw` if given, may use this charger. */
export const chargerMatches = (charger, { connectors, speed, minKw }) =>
  !charger.restricted &&
  (!minKw || charger.kw >= minKw) &&
  (!speed || charger.speed === speed) &&
  (!connectors ||
    charger.connectors.some(connector => connectors.includes(connector)));

/** The matching chargers of a station, counted by their current status. */
export function countChargers(chargers, need, now) {
  const counts = {
    total: 0,
    available: 0,
    charging: 0,
    maintenance: 0,
    unknown: 0,
  };
  for (const charger of chargers) {
    if (!chargerMatches(charger, need)) continue;
    counts.total += 1;
    counts[currentStatus(charger, now)] += 1;
  }
  return counts;
}

/** The output of the strongest of these chargers, or null if none states one. */
export const highestKw = chargers =>
  chargers.reduce((most, { kw }) => (kw > most ? kw : most), null);

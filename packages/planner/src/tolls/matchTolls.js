import { BUILT_IN_TOLL_SECTIONS } from './builtIn.js';
import { fareKey, TollNetwork } from './TollNetwork.js';

const AFTER_EVERY_CHANGE = '9999-12-31';

/**
 * How each of the operator's fares, sections and gates, and each built-in section, lies on a graph's roads, in the order
 * given. A row of an earlier date has the match of the latest with its name, so that one that is yet to begin is checked too.
 */
export function matchTolls(graph, tolls) {
  const { fares = [], sections = [], gates = [] } = tolls;
  const map = new TollNetwork(graph, tolls).on(AFTER_EVERY_CHANGE);
  const byKey = new Map(
    Array.from(map.matches, ([fare, match]) => [fareKey(fare), match]),
  );
  const ofSection = section => map.matchOfSection(section);
  return {
    fares: fares.map(fare => byKey.get(fareKey(fare))),
    sections: sections.map(ofSection),
    builtInSections: BUILT_IN_TOLL_SECTIONS.map(ofSection),
    gates: gates.map(listed => map.matchOfGate(listed)),
  };
}

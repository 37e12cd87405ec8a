import { hasArc } from './layout.js';
import { NO_STREETS } from './streets.js';

/** In place of approaches, these formats have dead-end vertices that gather a junction's others, its own one first. */
function findJunctions({ junctions, vertices }, turnLinks) {
  const junctionOf = Int32Array.from(
    { length: vertices - junctions },
    (_, index) => junctions + index,
  );
  for (let at = 0; at < turnLinks.length; at += 3) {
    const [tail, gatherer, label] = turnLinks.subarray(at, at + 3);
    if (hasArc(label)) continue;
    if (tail < junctions) junctionOf[gatherer - junctions] = tail;
    else junctionOf[tail - junctions] = junctionOf[gatherer - junctions];
  }
  return junctionOf;
}

/**
 * Gives the sections of any format as the current one has them, without copying the large ones.
 *
 * Format 1 lacks the sections of streets.js and the toll and lane flags, so it reads as a map with no such tags.
 * Formats 1 and 2 have hierarchies for 'fastest' and 'expressway' alone. Their edges have no turn flags and their
 * crossroads no second vertices, so they read as maps on which turning takes no time.
 */
export function inCurrentFormat(version, summary, sections) {
  if (version >= 3) return { summary, sections };
  return {
    summary: {
      ...summary,
      plainVertices: summary.junctions,
      weightings: ['fastest', 'expressway'],
    },
    sections: {
      ...NO_STREETS,
      ...sections,
      junctionOf: findJunctions(summary, sections.turnLinks),
      approaches: new Int32Array(0),
    },
  };
}

import { expresswaysOf } from '../expressways.js';
import { CHARGED, EDGE_SIZE, FLAGS, TOLL_GATE } from '../layout.js';
import { nearestPiece } from '../pieces.js';
import { tollBooths } from '../streets.js';

/** A booth is a node of its road. */
const BOOTH_METRES = 1;

/** Flags the edges that the weightings take for tolled, from the map's tags, its names and its booths. */
export function markTolls(graph) {
  const flag = (edge, bit) => (graph.edges[edge * EDGE_SIZE + FLAGS] |= bit);
  for (const { piece, isTolled } of expresswaysOf(graph)) {
    if (!isTolled) continue;
    flag(piece.edge, CHARGED);
    // A toll bridge or tunnel takes one fare, however short its tagged part is.
    if (!piece.isExpressway && piece.isMainLine) flag(piece.edge, TOLL_GATE);
  }
  for (const booth of tollBooths(graph)) {
    const piece = nearestPiece(graph, booth, BOOTH_METRES, () => true);
    if (piece) flag(piece.edge, TOLL_GATE);
  }
}

import { expresswaysOf } from '../expressways.js';
import { CHARGED, EDGE_SIZE, FLAGS, TOLL_GATE } from '../layout.js';
import { nearestPiece, piecesOfRoad } from '../pieces.js';
import { tollBooths } from '../streets.js';

/** A booth is a node of its road. */
const BOOTH_METRES = 1;

/** Korea's toll bridges, tunnels and city roads, which maps often leave untagged. The list is model-written. */
const TOLL_ROAD_NAMES =
  `가덕해저터널 강남순환로 거가대교 거가대로 광안대교 광안대로 마창대교 미시령터널 부산항대교 산성터널
  서부간선지하도로 수원북부순환로 수정산터널 신월여의지하도로 앞산터널로 용마터널 우면산터널 울산대교 을숙도대교 일산대교
  제3경인고속화도로 천마터널 팔룡터널`.split(/\s+/);

/** Flags the edges that the weightings take for tolled, from the map's tags, its names and its booths. */
export function markTolls(graph) {
  const flag = (edge, bit) => (graph.edges[edge * EDGE_SIZE + FLAGS] |= bit);
  for (const { piece, isTolled } of expresswaysOf(graph)) {
    if (!isTolled) continue;
    flag(piece.edge, CHARGED);
    // A toll bridge or tunnel takes one fare, however short its tagged part is.
    if (!piece.isExpressway && piece.isMainLine) flag(piece.edge, TOLL_GATE);
  }
  for (const name of TOLL_ROAD_NAMES)
    for (const { edge, toll } of piecesOfRoad(graph, name))
      if (toll === null) flag(edge, CHARGED);
  for (const booth of tollBooths(graph)) {
    const piece = nearestPiece(graph, booth, BOOTH_METRES, () => true);
    if (piece) flag(piece.edge, TOLL_GATE);
  }
}

export { attachEnd, attachStop } from './attach.js';
export { roadsInBox } from './backdrop.js';
export { buildGraph, importPbf } from './build/assemble.js';
export { RoadFileError } from './errors.js';
export { expresswaysOf } from './expressways.js';
export { readGraph, writeGraph } from './graphFile.js';
export { GRAPH_VERSION, openGraph } from './graphFormat.js';
export { addToList } from './groups.js';
export {
  drawTile,
  heightAt,
  isInHeightsArea,
  packHeights,
  TILE_SIDE,
  TILE_STEPS,
} from './heights/grid.js';
export { profileOf } from './heights/profile.js';
export { roadHeightAt } from './heights/roadHeight.js';
export { namedPlaces } from './names.js';
export { crossingsAt, nearestPiece, pieceOf, piecesOfRoad } from './pieces.js';
export { mainRoads } from './routes/mainRoads.js';
export { shapePoints } from './routes/shapePoints.js';
export { createPlainQuery, createQuery } from './search/query.js';
export { Tally } from './search/Tally.js';
export { describeSpot, NO_SPOT } from './spots.js';
export {
  addressesOn,
  linesOfRoad,
  roadAt,
  roadKey,
  roadNamesStartingWith,
  tollBooths,
} from './streets.js';
export { WEIGHTINGS } from './weightings.js';

// The expressways are tolled by the built-in rates. These invented rows make two of them private roads.

const GATED_ROAD = '중앙지선고속도로';

/** `{ gates, fares }` for the sample's roads. */
export function sampleTolls({ nodes, ways }) {
  const { refs } = ways.find(({ tags }) => tags.name === GATED_ROAD);
  const line = nodes.filter(({ id }) => refs.includes(id));
  const { lat, lon } = line[Math.floor(0.75 * line.length)];
  return {
    gates: [{ name: '샘플', route: GATED_ROAD, lat, lng: lon }],
    fares: [
      { road: GATED_ROAD, place: '샘플', won: 1200 },
      { road: '상주영천고속도로', won: 6000 },
    ],
  };
}

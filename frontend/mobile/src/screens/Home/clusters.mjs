import Supercluster from 'supercluster';

export const MAX_MARKERS = 60;

// Stations that are still together here, within about 50 m, are listed instead of zoomed into.
const CLOSEST_ZOOM = 17;
const MARKER_SPACING_DP = 52;
const TILE_DP = 256;
// A map that is asked for a zoom level settles a little short of it.
const ZOOM_SLACK = 0.25;

const SAME_SPOT_DEGREES = 0.001;

const isAtSpotOf = (a, b) =>
  Math.abs(a.lat - b.lat) < SAME_SPOT_DEGREES &&
  Math.abs(a.lng - b.lng) < SAME_SPOT_DEGREES;

/**
 * Indexes stations once; each pan then only reads the index. `featured` keeps a marker of its own,
 * unless that would cover another station at every zoom.
 */
export function indexStations(stations, featured) {
  const others = stations.filter(station => station !== featured);
  const standsAlone =
    featured && !others.some(station => isAtSpotOf(station, featured));
  const alone = standsAlone ? [{ station: featured }] : [];
  const index = new Supercluster({
    radius: MARKER_SPACING_DP,
    extent: TILE_DP,
    maxZoom: CLOSEST_ZOOM,
  }).load(
    (standsAlone ? others : stations).map(station => ({
      type: 'Feature',
      properties: { station },
      geometry: { type: 'Point', coordinates: [station.lng, station.lat] },
    })),
  );

  const toGroup = ({
    id,
    properties,
    geometry: {
      coordinates: [lng, lat],
    },
  }) =>
    properties.cluster
      ? { clusterId: id, count: properties.point_count, lat, lng }
      : { station: properties.station };

  return {
    /** At most MAX_MARKERS of `{ station }` and `{ clusterId, count, lat, lng }`, covering every station in view. */
    groupsIn({ west, south, east, north, zoom }) {
      for (
        let level = Math.min(Math.floor(zoom + ZOOM_SLACK), CLOSEST_ZOOM);
        ;
        level--
      ) {
        // A cluster's centre can lie off screen while some of its stations are on it.
        const margin = (2 * MARKER_SPACING_DP * 360) / (TILE_DP * 2 ** level);
        const found = index.getClusters(
          [west - margin, south - margin, east + margin, north + margin],
          level,
        );
        if (found.length + alone.length <= MAX_MARKERS || level <= 0)
          return [...found.map(toGroup), ...alone];
      }
    },

    /** A cluster's stations, and the zoom that parts them: null when none does. */
    open(clusterId) {
      const zoom = index.getClusterExpansionZoom(clusterId);
      return {
        stations: index
          .getLeaves(clusterId, Infinity)
          .map(leaf => leaf.properties.station),
        partingZoom: zoom <= CLOSEST_ZOOM ? zoom : null,
      };
    },
  };
}

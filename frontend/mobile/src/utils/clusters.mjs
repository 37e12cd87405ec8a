import Supercluster from 'supercluster';

export const MAX_MARKERS = 60;

// Stations that are still together here, within about 50 m, are listed instead of zoomed into.
const CLOSEST_ZOOM = 17;
const MARKER_SPACING_DP = 52;
const TILE_DP = 256;

/** Indexes stations once; each pan then only reads the index. */
export function indexStations(stations) {
  const index = new Supercluster({
    radius: MARKER_SPACING_DP,
    extent: TILE_DP,
    maxZoom: CLOSEST_ZOOM,
  }).load(
    stations.map(station => ({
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
      for (let level = Math.min(Math.round(zoom), CLOSEST_ZOOM); ; level--) {
        // A cluster's centre can lie off screen while some of its stations are on it.
        const margin = (2 * MARKER_SPACING_DP * 360) / (TILE_DP * 2 ** level);
        const found = index.getClusters(
          [west - margin, south - margin, east + margin, north + margin],
          level,
        );
        if (found.length <= MAX_MARKERS || level <= 0)
          return found.map(toGroup);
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

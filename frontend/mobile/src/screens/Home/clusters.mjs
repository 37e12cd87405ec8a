import Supercluster from 'supercluster';
import { separate, TILE_DP, zoomThatParts } from './markerLayout.mjs';

export const MAX_MARKERS = 60;

// Stations that are still together here, within about 75 m, are listed instead of zoomed into.
const CLOSEST_ZOOM = 17;
const MARKER_SPACING_DP = 52;
// A map that is asked for a zoom level settles a little short of it.
const ZOOM_SLACK = 0.25;

/** Indexes stations once; each pan then only reads the index. `featured` keeps a marker of its own where there is room. */
export function indexStations(stations, featured) {
  const markerOf = station => ({
    key: station.id,
    station,
    parts: [{ station }],
    count: 1,
    lat: station.lat,
    lng: station.lng,
  });
  const alone = featured ? [{ ...markerOf(featured), isFeatured: true }] : [];
  const index = new Supercluster({
    radius: MARKER_SPACING_DP,
    extent: TILE_DP,
    maxZoom: CLOSEST_ZOOM,
  }).load(
    stations
      .filter(station => station !== featured)
      .map(station => ({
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
      ? {
          key: `cluster-${id}`,
          parts: [{ clusterId: id }],
          count: properties.point_count,
          lat,
          lng,
        }
      : markerOf(properties.station);

  return {
    /** At most MAX_MARKERS of `{ key, count, lat, lng }`, none on another, for every station in view. One of a single station has `station`. */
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
          return separate([...found.map(toGroup), ...alone], zoom);
      }
    },

    /** A cluster's stations, and the zoom that parts them: null when none does. */
    open({ parts }) {
      const members = parts.flatMap(({ station, clusterId }) =>
        station
          ? [station]
          : index
              .getLeaves(clusterId, Infinity)
              .map(leaf => leaf.properties.station),
      );
      const zoom = Math.max(
        zoomThatParts(members),
        parts.length === 1
          ? index.getClusterExpansionZoom(parts[0].clusterId)
          : 0,
      );
      return {
        stations: members,
        // One level more spreads them over the map, so that fewer taps are needed.
        partingZoom:
          zoom <= CLOSEST_ZOOM ? Math.min(zoom + 1, CLOSEST_ZOOM) : null,
      };
    },
  };
}

const TILE_DP = 256;

/** Room around `fitTo` for the markers' labels, in dp. */
export const FIT_PADDING = { top: 36, right: 56, bottom: 28, left: 56 };

export const WHOLE_COUNTRY = { lat: 36, lng: 127.8, latSpan: 6, lngSpan: 4 };

export const edgesOf = ({ lat, lng, latSpan, lngSpan }) => ({
  west: lng - lngSpan / 2,
  south: lat - latSpan / 2,
  east: lng + lngSpan / 2,
  north: lat + latSpan / 2,
});

/** What `onRegionChange` reports: the region, its edges and its web-map zoom level. */
export const describeViewport = (region, widthDp, byUser) => ({
  ...region,
  ...edgesOf(region),
  zoom: Math.log2((360 * widthDp) / (TILE_DP * region.lngSpan)),
  byUser,
});

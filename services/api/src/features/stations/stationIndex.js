import Flatbush from 'flatbush';
import { KM_PER_DEGREE, straightKm } from '#rules';

const BAND_DEGREES = 0.05;

/** West to east within bands of latitude, so that neighbours on the map are neighbours in memory. */
function inMapOrder(stations) {
  const keys = stations.map(
    ({ lat, lng }) => Math.floor(lat / BAND_DEGREES) * 360 + lng,
  );
  return [...keys.keys()]
    .sort((a, b) => keys[a] - keys[b])
    .map(at => stations[at]);
}

/**
 * Stations by id and by position. Those with no position are only in `unplaced` and `get`. A station's
 * number is its place in `stations`, `lats` and `lngs`: a query in Seoul meets 20,000 stations, and
 * reading or making an object for each would be most of its time.
 */
export function indexStations(all) {
  const byId = new Map(all.map(station => [station.id, station]));
  const stations = inMapOrder(all.filter(station => station.lat !== null));
  const lats = new Float64Array(stations.map(station => station.lat));
  const lngs = new Float64Array(stations.map(station => station.lng));
  const tree = stations.length > 0 && new Flatbush(stations.length);
  if (tree) {
    lats.forEach((lat, number) => tree.add(lngs[number], lat));
    tree.finish();
  }

  function inBoxAround({ lat, lng }, km) {
    const latSpan = km / KM_PER_DEGREE;
    const poleward = Math.min(89, Math.abs(lat) + latSpan);
    const lngSpan = latSpan / Math.cos((poleward * Math.PI) / 180);
    return tree
      ? tree.search(lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan)
      : [];
  }

  return {
    stations,
    lats,
    lngs,
    unplaced: all.filter(station => station.lat === null),
    get: id => byId.get(id),

    /** The stations within `km` in a straight line that `accept(number)` takes, in no order. */
    within({ lat, lng }, km, accept) {
      const found = { numbers: [], distancesKm: [] };
      const [centre, point] = [
        { lat, lng },
        { lat, lng },
      ];
      for (const number of inBoxAround(centre, km)) {
        point.lat = lats[number];
        point.lng = lngs[number];
        const distanceKm = straightKm(centre, point);
        if (distanceKm > km || !accept(number)) continue;
        found.numbers.push(number);
        found.distancesKm.push(distanceKm);
      }
      return found;
    },
  };
}

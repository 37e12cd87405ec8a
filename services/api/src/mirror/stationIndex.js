import Flatbush from 'flatbush';
import { KM_PER_DEGREE, straightKm } from '#rules';

/** Stations by id and by position. Those with no position are only in `unplaced` and `get`. */
export function indexStations(all) {
  const byId = new Map(all.map(station => [station.id, station]));
  const stations = all.filter(station => station.lat !== null);
  const tree = stations.length > 0 && new Flatbush(stations.length);
  if (tree) {
    for (const { lat, lng } of stations) tree.add(lng, lat);
    tree.finish();
  }

  return {
    stations,
    unplaced: all.filter(station => station.lat === null),
    get: id => byId.get(id),

    /** `{ station, distanceKm }` for each station within `km` in a straight line, in no order. */
    within(centre, km) {
      if (!tree) return [];
      const { lat, lng } = centre;
      const latSpan = km / KM_PER_DEGREE;
      const poleward = Math.min(89, Math.abs(lat) + latSpan);
      const lngSpan = latSpan / Math.cos((poleward * Math.PI) / 180);
      const inBox = tree.search(
        lng - lngSpan,
        lat - latSpan,
        lng + lngSpan,
        lat + latSpan,
      );
      const found = [];
      for (const index of inBox) {
        const station = stations[index];
        const distanceKm = straightKm(centre, station);
        if (distanceKm <= km) found.push({ station, distanceKm });
      }
      return found;
    },
  };
}

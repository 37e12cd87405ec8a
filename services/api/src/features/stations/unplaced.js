import {
  isFarFromAddress,
  isoTime,
  passesFuelFilters,
  straightKm,
} from '#rules';
import { fuelStationView } from './stationViews.js';

/** A driver is in the district of the nearest centre, or about as near to it as this. */
const BORDER_KM = 2;
/** With no town or station this close, the driver is in none of the districts. */
const FARTHEST_KM = 30;

const byDistrict = new WeakMap();

/** Each district's unplaced stations, and the points known to be in it: its towns and its other stations. */
function districtsOf(fuel, areas) {
  if (byDistrict.get(fuel)?.areas === areas)
    return byDistrict.get(fuel).districts;
  const lists = new Map();
  for (const station of [...fuel.unplaced, ...fuel.stations]) {
    if (!lists.has(station.district)) lists.set(station.district, []);
    lists.get(station.district).push(station);
  }
  const districts = Array.from(lists, ([name, stations]) => {
    const words = name.split(' ');
    const { district } = areas.find(words);
    return {
      name,
      unplaced: stations.filter(({ lat }) => lat === null),
      points: [
        ...stations.filter(
          station =>
            station.lat !== null && !isFarFromAddress(station.address, station),
        ),
        ...(district?.name === words.at(-1) ? district.centres : []),
      ],
    };
  });
  byDistrict.set(fuel, { areas, districts });
  return districts;
}

/** The stations with no position in the districts that a circle touches: nearest district, then lowest price, first. */
export async function unplacedNear({ mirror: { fuel }, places }, query, now) {
  if (fuel.unplaced.length === 0) return { asOf: isoTime(now), districts: [] };
  const areas = await places.areas();
  const { fuelType, radius } = query;
  const measured = districtsOf(fuel, areas)
    .map(district => ({
      ...district,
      km: district.points.reduce(
        (least, point) => Math.min(least, straightKm(query, point)),
        Infinity,
      ),
    }))
    .sort((one, other) => one.km - other.km);
  const reachKm = Math.max(
    radius,
    Math.min(FARTHEST_KM, measured[0]?.km + BORDER_KM),
  );
  const districts = measured
    .filter(({ km }) => km <= reachKm)
    .map(({ name, unplaced }) => ({
      district: name,
      stations: unplaced
        .filter(
          station =>
            station.prices[fuelType] && passesFuelFilters(station, query),
        )
        .sort((one, other) => one.prices[fuelType] - other.prices[fuelType])
        .map(fuelStationView),
    }))
    .filter(({ stations }) => stations.length > 0);
  return { asOf: isoTime(now), districts };
}

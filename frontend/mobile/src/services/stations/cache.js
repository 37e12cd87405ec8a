// The station queries share one cache, so that a station has one latest known state wherever it shows.
import { DAY_MS, isoTime, straightKm } from '#rules';
import { isSet } from '@/utils/isSet';
import { queries } from '../queries';
import { latestRow, latestState, scopeOf } from './sightingRules';
import {
  forgetStations,
  readSightingsNear,
  readSightingsOf,
  saveSightings,
  viewOfScope,
  VIEWS,
} from './sightings';

/** Kept stations as a reply, dated by the oldest. One that is a day behind the rest shows its own date. */
function keptReply(stations, sightingsByStation) {
  const times = sightingsByStation.map(sightings => sightings.at(-1).seenAt);
  if (times.length === 0) return undefined;
  const newest = Math.max(...times);
  const savedAt = Math.min(...times.filter(time => newest - time < DAY_MS));
  return { stations, total: stations.length, savedAt, asOf: isoTime(savedAt) };
}

function writeNearby({ db }, search, { stations, total }) {
  const { radius, fuelType, connectors, speed, ...narrowing } = search.filters;
  const hasAll =
    total === stations.length && !Object.values(narrowing).some(isSet);
  return saveSightings(
    db,
    stations,
    search.kind === 'fuel' ? VIEWS.fuel : viewOfScope(scopeOf(search)),
    hasAll && { centre: search.centre, radiusKm: radius },
  );
}

async function readNearby({ db }, search) {
  const { kind, centre, filters } = search;
  const known = await readSightingsNear(db, kind, centre, filters.radius);
  const found = known.flatMap(sightings => {
    const row = latestRow(sightings, search);
    const distanceKm = row && straightKm(centre, row);
    return distanceKm <= filters.radius
      ? [{ row: { ...row, distanceKm }, sightings }]
      : [];
  });
  return keptReply(
    found.map(({ row }) => row),
    found.length > 0 ? found.map(({ sightings }) => sightings) : known,
  );
}

async function readStations({ db }, ids) {
  const known = await readSightingsOf(db, ids);
  return keptReply(known.map(latestState), known);
}

/** The row in each kind of list for a station whose newer state has come, or undefined to drop it. */
const NEWER_ROW = {
  stationsById: station => station,
  nearby(station, row, search) {
    const sightings = [
      { station: row, scope: scopeOf(search) },
      { station, seenAt: Date.now() },
    ];
    const newer = latestRow(sightings, search);
    return newer && { ...newer, distanceKm: row.distanceKm };
  },
};

/** `news` maps a station's id to its state, or to undefined if it is delisted. */
function updateLists({ dispatch, getState }, news) {
  for (const [name, newerRow] of Object.entries(NEWER_ROW))
    for (const arg of queries.util.selectCachedArgsForQuery(getState(), name)) {
      const { data } = queries.endpoints[name].select(arg)(getState());
      if (!data?.stations.some(({ id }) => news.has(id))) continue;
      const stations = data.stations
        .map(row =>
          news.has(row.id)
            ? news.get(row.id) && newerRow(news.get(row.id), row, arg)
            : row,
        )
        .filter(Boolean);
      const total =
        data.total && data.total - (data.stations.length - stations.length);
      dispatch(
        queries.util.updateQueryData(name, arg, () => ({
          ...data,
          stations,
          total,
        })),
      );
    }
}

/** Takes in a reply about `ids`. Those that `stations` lacks are delisted. */
async function writeStations(app, ids, stations, view) {
  const news = new Map(ids.map(id => [id, undefined]));
  for (const station of stations) news.set(station.id, station);
  updateLists(app, news);
  const delisted = ids.filter(id => !news.get(id));
  if (delisted.length > 0) await forgetStations(app.db, delisted);
  if (stations.length > 0) await saveSightings(app.db, stations, view);
}

export const nearbyCache = { write: writeNearby, read: readNearby };

export const stationsByIdCache = {
  write: (app, ids, { stations }) =>
    writeStations(app, ids, stations, VIEWS.chargers),
  read: readStations,
};

export const stationCache = {
  write: (app, id, station) =>
    writeStations(app, [id], [station], VIEWS.detail),
  remove: (app, id) => writeStations(app, [id], []),
  async read(app, id) {
    const kept = await readStations(app, [id]);
    return kept && { ...kept.stations[0], savedAt: kept.savedAt };
  },
};

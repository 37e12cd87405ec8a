// The station queries share one cache, so that a station has one latest known state wherever it shows.
import { DAY_MS, isoTime, straightKm } from '#rules';
import { isSet } from '@/utils/isSet';
import { queries, wholeReplies } from '../queries';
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

async function readNearby(app, search) {
  const { kind, centre, filters, card } = search;
  const roaming = await wholeReplies('roamingFees').read(app, card?.operator);
  const known = await readSightingsNear(app.db, kind, centre, filters.radius);
  const found = known.flatMap(sightings => {
    const row = latestRow(sightings, search, roaming);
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

/** A list with each row passed through `newer`, which gives undefined to drop one. */
function withNewerRows(list, newer) {
  const stations = list.stations.map(newer).filter(Boolean);
  const dropped = list.stations.length - stations.length;
  return { ...list, stations, total: list.total && list.total - dropped };
}

const inEachDistrict = (reply, newer) => ({
  ...reply,
  districts: reply.districts.map(list => withNewerRows(list, newer)),
});

function newerNearbyRow(station, row, search) {
  const sightings = [
    { station: row, scope: scopeOf(search) },
    { station, seenAt: Date.now() },
  ];
  const newer = latestRow(sightings, search);
  return newer && { ...newer, distanceKm: row.distanceKm };
}

/** For each query that lists stations: where its reply has them, and a station's row once its newer state has come. */
const LISTS = {
  stationsById: {},
  nearby: { rowOf: newerNearbyRow },
  unplaced: { renew: inEachDistrict },
};

/** `news` maps a station's id to its state, or to undefined if it is delisted. */
function updateLists({ dispatch, getState }, news) {
  for (const [
    name,
    { renew = withNewerRows, rowOf = station => station },
  ] of Object.entries(LISTS))
    for (const arg of queries.util.selectCachedArgsForQuery(getState(), name)) {
      const { data } = queries.endpoints[name].select(arg)(getState());
      let hasNews = false;
      const renewed =
        data &&
        renew(data, row => {
          if (!news.has(row.id)) return row;
          hasNews = true;
          return news.get(row.id) && rowOf(news.get(row.id), row, arg);
        });
      if (hasNews)
        dispatch(queries.util.updateQueryData(name, arg, () => renewed));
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

const unplacedReplies = wholeReplies('unplaced');
const unplacedIn = ({ districts }) =>
  districts.flatMap(({ stations }) => stations);

/** A position cannot find these again, so the reply is kept for who is in it, and the sightings for their states. */
export const unplacedCache = {
  async write(app, search, reply) {
    await unplacedReplies.write(app, search, reply);
    await saveSightings(app.db, unplacedIn(reply), VIEWS.fuel);
  },
  async read(app, search) {
    const reply = await unplacedReplies.read(app, search);
    if (!reply) return undefined;
    const known = await readSightingsOf(
      app.db,
      unplacedIn(reply).map(({ id }) => id),
    );
    const states = new Map(
      known.map(latestState).map(state => [state.id, state]),
    );
    return inEachDistrict(reply, row => states.get(row.id) ?? row);
  },
};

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

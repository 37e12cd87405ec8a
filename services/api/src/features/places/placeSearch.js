import { provinceNamed } from '#rules';
import { namedPlaces } from '#roads';
import { placeListings, stationListings } from './listings.js';
import { buildPlaceIndex, searchIndexes } from './placeIndex.js';
import { isArea, levelOf } from './placeKinds.js';
import { areasOfStations } from './stationAreas.js';
import { typedPatterns } from './typedPattern.js';

const MAX_RESULTS = 10;
const MAX_MAP_LABELS = 60;

/** An address may spell its province in full where a station's own has the short form. */
function spellingsOf(query) {
  const [, province, rest] = query.match(/^(.{2,6}?[시도])\s*(\S.{3,})/) ?? [];
  const short = province && provinceNamed(province);
  return short ? [query, `${short} ${rest}`] : [query];
}

const listedAlike = (one, other) =>
  one.name === other.name &&
  one.address === other.address &&
  one.lat === other.lat &&
  one.lng === other.lng;

/** Destination search over imported places, the road graph's names and the stations, all in memory. */
export async function openPlaceSearch(service) {
  const { db, changes, mirror, log } = service;
  const closing = new AbortController();
  const builds = {};
  const indexed = { fuel: [], charge: [] };
  let imported;

  // Indexes are built in the background, so that neither a start nor an import waits for one.
  function rebuild(part, listings) {
    builds[part] = buildPlaceIndex(listings, closing.signal);
    builds[part].catch(({ stack }) => {
      if (!closing.signal.aborted)
        log.error('The place index could not be built', { stack });
    });
  }

  function indexPlaces() {
    const { graph } = service.planning;
    const places = [...imported, ...(graph ? namedPlaces(graph) : [])];
    // With no list of areas, 부산 would find a bridge called 부산교.
    const lacksAreas = !places.some(isArea);
    Object.assign(indexed, { graph, lacksAreas });
    if (lacksAreas) places.push(...areasOfStations(mirror.fuel.stations));
    rebuild('places', placeListings(places));
  }

  async function loadPlaces() {
    imported = await db.selectFrom('places').selectAll().execute();
    indexPlaces();
  }

  // Most reloads only move prices.
  function indexStations(part) {
    const [before, { stations }] = [indexed[part], mirror[part]];
    indexed[part] = stations;
    const unchanged =
      before.length === stations.length &&
      stations.every((station, at) => listedAlike(station, before[at]));
    if (unchanged) return;
    rebuild(part, stationListings(stations));
    if (part === 'fuel' && indexed.lacksAreas) indexPlaces();
  }

  indexStations('fuel');
  indexStations('charge');
  await loadPlaces();
  changes.subscribe(({ what }) => what === 'places' && loadPlaces());
  mirror.subscribe(({ what }) => {
    if (what === 'fuel') indexStations('fuel');
    if (what === 'chargers') indexStations('charge');
  });

  function currentBuilds() {
    if (service.planning.graph !== indexed.graph) indexPlaces();
    return builds;
  }

  return {
    async search(query) {
      const indexes = await Promise.all(Object.values(currentBuilds()));
      return searchIndexes(
        indexes,
        spellingsOf(query).flatMap(typedPatterns),
        MAX_RESULTS,
      );
    },

    /** The most important cities, districts and towns in a box, as labels for a map. */
    async inBox({ west, south, east, north }) {
      const areas = new Set();
      for (const { place } of (await currentBuilds().places).entries) {
        const { lat, lng } = place;
        const inside =
          lat >= south && lat <= north && lng >= west && lng <= east;
        if (inside && isArea(place) && levelOf(place).name !== 'province')
          areas.add(place);
        if (areas.size === MAX_MAP_LABELS) break;
      }
      return [...areas];
    },

    close: () => closing.abort(),
  };
}

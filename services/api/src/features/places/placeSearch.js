import { parseAddress, straightKm } from '#rules';
import { lazily } from '../../platform/lazily.js';
import { fileAddress } from './addresses/knownAddresses.js';
import { streetsFor } from './addresses/Locator.js';
import { readKnownAddresses } from './addresses/repository.js';
import { searchAddress } from './addressSearch.js';
import { loadGazetteer } from './gazetteer.js';
import { placeListings, stationListings } from './listings.js';
import { visitInTurns } from './lists.js';
import { UNDER_START, WHOLE_NAME } from './matchQuality.js';
import { hasWholeName, inKorean, loosened, rankAsTyped } from './nameSearch.js';
import { buildPlaceIndex } from './placeIndex.js';
import { importanceOf, isArea, isSamePlace, levelOf } from './placeKinds.js';

const MAX_RESULTS = 10;
const MAX_MAP_LABELS = 60;
const BEST_STATION_SCORE = importanceOf({ kind: 'charge' }) + WHOLE_NAME;
const SOURCES = ['places', 'tolls'];

const listedAlike = (one, other) =>
  one.name === other.name &&
  one.address === other.address &&
  one.lat === other.lat &&
  one.lng === other.lng &&
  one.approximate === other.approximate;

const withoutRepeats = places =>
  places.filter(
    (place, at) => places.findIndex(other => isSamePlace(other, place)) === at,
  );

/** Destination search over named places, stations and addresses. It builds nothing until it is asked, or told to `prepare`. */
export function openPlaceSearch(service) {
  const { db, changes, mirror, log } = service;
  const closing = new AbortController();
  const { signal } = closing;
  const used = { fuel: [], charge: [] };
  let keepsReady = false;

  const gazetteer = lazily(async () => {
    used.graph = service.planning.graph;
    const loaded = await loadGazetteer(db, used.graph, mirror.fuel.stations);
    used.lacksAreas = loaded.lacksAreas;
    return loaded;
  });
  const indexes = {
    places: lazily(async () =>
      buildPlaceIndex(placeListings(await gazetteer()), signal),
    ),
  };
  const addresses = {};
  for (const part of ['fuel', 'charge']) {
    indexes[part] = lazily(() =>
      buildPlaceIndex(stationListings(mirror[part].stations), signal),
    );
    addresses[part] = lazily(async () => {
      const byStreet = new Map();
      const file = station =>
        station.approximate || fileAddress(byStreet, station);
      await visitInTurns(mirror[part].stations, file, signal);
      return byStreet;
    });
    used[part] = mirror[part].stations;
  }
  const all = builds => Promise.all(Object.values(builds).map(get => get()));

  function forget(...builds) {
    for (const build of builds) build.forget();
    if (!keepsReady) return;
    all(indexes)
      .then(() => all(addresses))
      .catch(({ stack }) => {
        if (!signal.aborted)
          log.error('The place index could not be built', { stack });
      });
  }
  const forgetPlaces = () => forget(gazetteer, indexes.places);

  // Most reloads only move prices.
  function onStations(part) {
    const [before, { stations }] = [used[part], mirror[part]];
    used[part] = stations;
    const unchanged =
      before.length === stations.length &&
      stations.every((station, at) => listedAlike(station, before[at]));
    if (unchanged) return;
    if (part === 'fuel' && used.lacksAreas !== false) forgetPlaces();
    forget(indexes[part], addresses[part]);
  }

  changes.subscribe(({ what }) => SOURCES.includes(what) && forgetPlaces());
  mirror.subscribe(({ what }) => {
    if (what === 'fuel') onStations('fuel');
    if (what === 'chargers') onStations('charge');
  });

  function followGraph() {
    if (service.planning.graph !== used.graph) forgetPlaces();
  }

  async function knownOn(streets) {
    const [imported, filed] = await Promise.all([
      readKnownAddresses(db, streets),
      all(addresses),
    ]);
    return imported.concat(
      ...streets.flatMap(({ street }) =>
        filed.map(byStreet => byStreet.get(street) ?? []),
      ),
    );
  }

  async function find(text, near) {
    followGraph();
    const built = await all(indexes);
    const typed = rankAsTyped(built, text, MAX_RESULTS, near);

    if (hasWholeName(typed)) return typed.places;
    const address = [text, ...inKorean(text, built)]
      .map(parseAddress)
      .find(Boolean);
    if (!address) return loosened(typed, text);

    const namesLike = name =>
      loosened(rankAsTyped([built[0]], name, 3 * MAX_RESULTS, near), name);
    const sources = { gazetteer: await gazetteer(), knownOn, namesLike };
    const found = await searchAddress(address, sources, near);
    if (found.length === 0) return loosened(typed, text);
    // While 테헤란로7길 is being typed, it is no address.
    const isName = typed.hasQualityOver(UNDER_START) && !/\s\d/.test(text);
    return isName
      ? [...typed.places.slice(0, 3), ...found]
      : [...found, ...typed.places];
  }

  return {
    /** The best places for a text. With a position `near`, nearer namesakes come first and each has its `distanceKm`. */
    async search(text, near) {
      const places = withoutRepeats(await find(text, near)).slice(
        0,
        MAX_RESULTS,
      );
      if (!near) return places;
      return places.map(place => ({
        ...place,
        distanceKm: Math.round(straightKm(near, place) * 10) / 10,
      }));
    },

    /** The first result of `search`. Stations are loaded and indexed only if one of them could be it. */
    async best(text) {
      followGraph();
      const typed = rankAsTyped([await indexes.places()], text, MAX_RESULTS);
      if (hasWholeName(typed) && typed.best[0].score > BEST_STATION_SCORE)
        return typed.places[0];
      await mirror.loadChargers();
      return (await find(text))[0];
    },

    /** The most important cities, districts and towns in a box, as labels for a map. */
    async inBox({ west, south, east, north }) {
      followGraph();
      const areas = new Set();
      for (const { place } of (await indexes.places()).entries) {
        const { lat, lng } = place;
        const inside =
          lat >= south && lat <= north && lng >= west && lng <= east;
        if (inside && isArea(place) && levelOf(place).name !== 'province')
          areas.add(place);
        if (areas.size === MAX_MAP_LABELS) break;
      }
      return [...areas];
    },

    /** What the Locator makes of a parsed road-name address. */
    async locate(address) {
      followGraph();
      const { locator } = await gazetteer();
      return locator.locate(address, await knownOn(streetsFor(address)));
    },

    areas: async () => (await gazetteer()).areas,

    /** From now on, builds the indexes in the background and after each change, so that no driver waits for one. */
    prepare() {
      keepsReady = true;
      forget();
    },

    close: () => closing.abort(),
  };
}

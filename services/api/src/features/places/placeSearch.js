import { setTimeout as sleep } from 'node:timers/promises';
import { parseAddress } from '#rules';
import { lazily } from '../../platform/lazily.js';
import { fileAddress } from './addresses/knownAddresses.js';
import { streetsFor } from './addresses/Locator.js';
import { readKnownAddresses } from './addresses/repository.js';
import { findPlaces } from './findPlaces.js';
import { buildGazetteer, gatherPlaces, readLists } from './gazetteer.js';
import { stationListings } from './listings.js';
import { visitInTurns } from './lists.js';
import { WHOLE_NAME } from './matchQuality.js';
import { addAsTyped, WHOLE_BONUS } from './nameSearch.js';
import { buildPlaceIndex } from './placeIndex.js';
import { importanceOf, isArea, levelOf } from './placeKinds.js';
import { Ranking } from './Ranking.js';

const MAX_MAP_LABELS = 60;
const BEST_STATION_SCORE =
  importanceOf({ kind: 'charge' }) + WHOLE_NAME + WHOLE_BONUS;
/** A national list of addresses takes a minute to read. After this long, search goes on with the last one. */
const ADDRESS_WAIT_MS = 1000;
const LISTED = ['name', 'address', 'lat', 'lng', 'approximate'];

function aboveStations(index, text) {
  const ranking = addAsTyped(new Ranking([index], 1), text);
  return ranking.best[0]?.score > BEST_STATION_SCORE ? ranking.places[0] : null;
}

/** Destination search over named places, stations and addresses. It builds nothing until it is asked, or told to `prepare`. */
export function openPlaceSearch(service) {
  const { db, changes, mirror, log } = service;
  const closing = new AbortController();
  const { signal } = closing;
  const used = { imported: () => [] };
  let keepsReady = false;

  const lists = lazily(() => readLists(db));
  const imported = lazily(async () => {
    const reading = (used.reading = readKnownAddresses(db));
    const read = await reading;
    if (used.reading === reading) used.imported = read;
  });
  async function gather() {
    const [listed] = await Promise.all([lists(), service.planning.ready]);
    const { graph } = service.planning;
    return gatherPlaces(listed, graph, mirror.fuel.stations, signal);
  }
  const gatheredOnce = lazily(gather);
  const gazetteer = lazily(async () => {
    const graph = (used.graph = service.planning.graph);
    const built = await buildGazetteer(await gather(), graph);
    used.lacksAreas = built.lacksAreas;
    return built;
  });
  const stationsOf = part => {
    used[part] = mirror[part].stations;
    return lazily(async () => {
      const [{ stations }, byStreet] = [mirror[part], new Map()];
      const file = site => site.approximate || fileAddress(byStreet, site);
      await visitInTurns(stations, file, signal);
      const index = await buildPlaceIndex(stationListings(stations), signal);
      return { index, byStreet };
    });
  };
  const listed = { fuel: stationsOf('fuel'), charge: stationsOf('charge') };

  function forget(...builds) {
    for (const build of builds) build.forget();
    if (!keepsReady) return;
    if (builds.includes(imported))
      used.patience = sleep(ADDRESS_WAIT_MS, null, { ref: false });
    Promise.all([sourcesWith(), imported()]).catch(({ stack }) => {
      if (!signal.aborted)
        log.error('The place index could not be built', { stack });
    });
  }

  // Most reloads only move prices.
  function onStations(part) {
    const [before, { stations }] = [used[part], mirror[part]];
    used[part] = stations;
    const isAlike = (station, at) =>
      LISTED.every(key => station[key] === before[at][key]);
    if (before.length === stations.length && stations.every(isAlike)) return;
    if (part === 'fuel' && used.lacksAreas !== false) gazetteer.forget();
    forget(listed[part]);
  }

  changes.subscribe(({ what }) => {
    if (what === 'places') forget(gazetteer, lists, imported);
    if (what === 'tolls') forget(gazetteer, lists);
  });
  mirror.subscribe(({ what }) => {
    if (what === 'fuel') onStations('fuel');
    if (what === 'chargers') onStations('charge');
  });

  function current() {
    if (service.planning.graph !== used.graph) gazetteer.forget();
    return gazetteer();
  }

  /** What `findPlaces` takes. The stations' addresses join those that `importedOn` gives. */
  async function sourcesWith(importedOn) {
    const parts = await Promise.all([
      current(),
      listed.fuel(),
      listed.charge(),
    ]);
    const [places, ...stations] = parts;
    const filedOn = ({ street }) =>
      stations.flatMap(({ byStreet }) => byStreet.get(street) ?? []);
    const knownOn = streets =>
      importedOn(streets).concat(streets.flatMap(filedOn));
    return { ...places, indexes: parts.map(({ index }) => index), knownOn };
  }

  /** A name that is typed whole shares two syllables with the text, so only the few that do need indexing. */
  async function namedWhole(text) {
    const { lacksAreas, indexOf } = await gatheredOnce();
    if (lacksAreas) return null;
    const syllable = /^[가-힣 ]+$/.test(text)
      ? `[${text.replaceAll(' ', '')}]`
      : '';
    const sharesTwo = new RegExp(`${syllable}.*${syllable}`);
    return aboveStations(
      await indexOf(({ name }) => sharesTwo.test(name)),
      text,
    );
  }

  return {
    /** Gives `findPlaces` as `(text, near)`, on what is in memory. */
    async searcher() {
      await Promise.race([imported().catch(() => {}), used.patience]);
      const sources = await sourcesWith(used.imported);
      return (text, near) => findPlaces(sources, text, near);
    },

    /** The first result of a search, for a command, which may ask before the service is ready. Stations are loaded and indexed only if one could be it. */
    async best(text) {
      const address = parseAddress(text);
      const named = !address && (await namedWhole(text));
      if (named) return named;
      await Promise.all([service.planning.ready, mirror.loadRest()]);
      const read = readKnownAddresses(db, address ? streetsFor(address) : []);
      return findPlaces(await sourcesWith(await read), text)[0];
    },

    /** The most important cities, districts and towns in a box, as labels for a map. */
    async inBox({ west, south, east, north }) {
      const areas = new Set();
      for (const { place } of (await current()).index.entries) {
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
      const streets = streetsFor(address);
      const sources = await sourcesWith(await readKnownAddresses(db, streets));
      return sources.locator.locate(address, sources.knownOn(streets));
    },

    areas: async () => (await current()).areas,

    /** From now on, builds the indexes in the background and after each change, so that no driver waits for one. */
    prepare() {
      keepsReady = true;
      forget(imported);
    },

    close: () => closing.abort(),
  };
}

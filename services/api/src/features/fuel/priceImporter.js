import { sql } from 'kysely';
import { partHasShrunk } from '../../importing/delisting.js';
import { hold, holdWhole, releaseHeld } from '../../importing/held.js';
import { ImportError } from '../../importing/ImportError.js';
import { grouped, noteCount, noteOutcome } from '../../importing/report.js';
import { doubtFile, fileKeyOf, notePriceFile } from './fileChecks.js';
import { FUEL_NAMES } from './fuelNames.js';
import { holdFarPositions } from './positionImporter.js';
import { priceKey } from './priceChecks.js';
import {
  createPriceScreen,
  readStoredPrices,
  readWaitingPrices,
} from './priceScreen.js';
import { saveFuelPrices } from './prices.js';
import { saveFuelStations } from './stations.js';

async function countSellers(trx) {
  const { rows } = await sql`
    select fuel_type, count(*) as stations from fuel_prices where won > 0 group by fuel_type
  `.execute(trx);
  return rows;
}

/** A price of 0 means not sold, so a file with an emptied column would take that fuel off the map. */
function refuseWipe(before, after, gone) {
  for (const { fuelType, stations: total } of before) {
    const left = after.find(fuel => fuel.fuelType === fuelType)?.stations ?? 0;
    const missing = total - left - gone;
    if (partHasShrunk({ total, missing }))
      throw new ImportError(
        {
          en: `The ${fuelType} price is 0 or blank for ${grouped(missing)} of the ${grouped(total)} stations that sell it. If they have really stopped, import again with "replace".`,
          ko: `${FUEL_NAMES[fuelType].ko} 판매소 ${grouped(total)}곳 중 ${grouped(missing)}곳의 가격이 0이거나 비어 있습니다. 정말 판매를 중단했다면 "전체 교체"로 다시 가져오세요.`,
        },
        { field: 'replace' },
      );
  }
}

const NOTHING = {
  fuelStations: [],
  lpgStations: [],
  prices: [],
  history: [],
  listings: {},
  unread: [],
};

function holdSlips(trx, slips, { stations, source }, options) {
  const names = new Map(stations.map(({ id, name }) => [id, name]));
  const named = slips.map(slip => ({
    ...slip,
    source,
    subject: `${names.get(slip.stationId)} (${slip.stationId})`,
  }));
  return hold(trx, named, options);
}

function* chained(...lists) {
  for (const list of lists) yield* list;
}

/** The screen of an import's prices, and the `doubt` about its file, if there is one. */
async function judge(trx, file, { asOf, confirm }) {
  if (confirm && !file.wasHeld)
    return { screen: row => row, slips: [], repeated: [] };
  const asOfMs = Date.parse(asOf);
  const stored = await readStoredPrices(trx);
  const waiting = await readWaitingPrices(trx, file.source);
  return {
    ...createPriceScreen(chained(file.history, file.rows), {
      stored,
      waiting,
      asOfMs,
    }),
    doubt: !confirm && (await doubtFile(trx, file, stored, asOfMs)),
  };
}

/** What was held back comes here again with `confirm`, and may have only some of a reader's lists. */
export async function importFuel(trx, given, options) {
  const { history, listings, source, wasHeld, ...data } = {
    ...NOTHING,
    ...given,
  };
  const { asOf, replace, report } = options;
  const [fuelStations, lpgStations, current] = [
    data.fuelStations,
    data.lpgStations,
    data.prices,
  ].map(rows => [...rows]);
  const stations = [...lpgStations, ...fuelStations];
  const file = { rows: current, history, listings, source, stations, wasHeld };

  const { screen, slips, repeated, doubt } = await judge(trx, file, options);
  if (doubt) {
    // Confirming the file does not vouch for each of its prices.
    const whole = {
      ...given,
      wasHeld: true,
      fuelStations,
      lpgStations,
      prices: current,
      history: [...history],
      unread: [...data.unread],
    };
    await holdWhole(trx, { ...doubt, source, data: whole }, options);
    return;
  }
  const prices = current.map(screen);
  // A station whose price is held back has not gone.
  const spared = [...data.unread, ...slips.map(({ stationId }) => stationId)];

  for (const some of [fuelStations, lpgStations])
    if (some.length) await saveFuelStations(trx, some, { asOf });
  if (stations.length) await holdFarPositions(trx, options);
  // A kind's age is that of its prices.
  report.leavesAge = !prices.length && !history.length;
  if (report.leavesAge) return;
  report.lists = Object.keys(listings);

  const before = await countSellers(trx);
  function* allPrices() {
    for (const row of history) yield screen(row);
    yield* prices;
  }
  const outcome = await saveFuelPrices(trx, allPrices(), {
    asOf,
    listings,
    replace,
    spared,
  });
  noteCount(report, { en: 'prices changed', ko: '바뀐 가격' }, outcome.moved);
  // Past prices are meant to be older than those stored, and all join the history.
  const outdated = current.length ? outcome.outdated : 0;
  noteOutcome(
    report,
    { en: 'stations', ko: '주유소' },
    { ...outcome, outdated },
  );

  const taken = new Set([
    ...repeated,
    ...prices.flatMap(row =>
      Object.keys(row.prices).map(fuel => priceKey(row.stationId, fuel)),
    ),
  ]);
  const isList = current.length > 0 && report.lists.length > 0;
  const isEarlierFile = key =>
    isList && `${key} `.startsWith(`${fileKeyOf(listings)} `);
  await releaseHeld(trx, key => taken.has(key) || isEarlierFile(key), options);
  await holdSlips(trx, slips, file, options);
  if (source && current.length) await notePriceFile(trx, source, asOf);

  const after = await countSellers(trx);
  if (!replace) refuseWipe(before, after, outcome.gone);
}

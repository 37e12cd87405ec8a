import { sql } from 'kysely';
import { partHasShrunk } from '../../importing/delisting.js';
import { hold, holdWhole, releaseHeld } from '../../importing/held.js';
import { ImportError } from '../../importing/ImportError.js';
import { grouped, noteCount, noteOutcome } from '../../importing/report.js';
import { FUEL_NAMES } from './fuelNames.js';
import { holdFarPositions } from './positionImporter.js';
import { comparePrices, doubtFile, priceKey } from './priceChecks.js';
import { createPriceScreen, readStoredPrices } from './priceScreen.js';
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
  medians: {},
  listings: {},
  unread: [],
};

function holdSlips(trx, slips, stations, options) {
  const names = new Map(stations.map(({ id, name }) => [id, name]));
  const named = slips.map(slip => ({
    ...slip,
    subject: `${names.get(slip.stationId)} (${slip.stationId})`,
  }));
  return hold(trx, named, options);
}

/** What was held back comes here again with `confirm`, and may have only some of a reader's lists. */
export async function importFuel(trx, given, options) {
  const { history, medians, listings, ...data } = { ...NOTHING, ...given };
  const { asOf, replace, confirm, report } = options;
  const asOfMs = Date.parse(asOf);
  const [fuelStations, lpgStations, current] = [
    data.fuelStations,
    data.lpgStations,
    data.prices,
  ].map(rows => [...rows]);
  const stations = [...lpgStations, ...fuelStations];

  const stored = await readStoredPrices(trx);
  const compared = comparePrices(current, stored, asOfMs);
  const { screen, slips } = confirm
    ? { screen: row => row, slips: [] }
    : createPriceScreen(medians, stored, compared, asOfMs);
  const prices = current.map(screen);
  // A station whose price is held back has not gone.
  const spared = [...data.unread, ...slips.map(({ stationId }) => stationId)];
  const fileKey = `file ${Object.keys(listings)}`;

  const reason = !confirm && doubtFile(current, compared, stored, asOfMs);
  if (reason) {
    // Confirming it screens no further, so the slips in it are held on their own.
    const file = {
      fuelStations,
      lpgStations,
      prices,
      history: [...history],
      listings,
      unread: spared,
    };
    await holdSlips(trx, slips, stations, options);
    await holdWhole(trx, { key: fileKey, reason, data: file }, options);
    return;
  }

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

  const taken = new Set(
    prices.flatMap(row =>
      Object.keys(row.prices).map(fuel => priceKey(row.stationId, fuel)),
    ),
  );
  if (current.length) taken.add(fileKey);
  await releaseHeld(trx, key => taken.has(key), options);
  await holdSlips(trx, slips, stations, options);

  const after = await countSellers(trx);
  if (!replace) refuseWipe(before, after, outcome.gone);
}

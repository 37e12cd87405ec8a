import { partHasShrunk } from '../../importing/delisting.js';
import { ImportError } from '../../importing/ImportError.js';
import { grouped, noteCount, noteOutcome } from '../../importing/report.js';
import { fuelCoverage } from './coverage.js';
import { FUEL_NAMES } from './fuelNames.js';
import { saveFuelPrices } from './prices.js';
import { saveFuelStations } from './stations.js';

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

export async function importFuel(trx, data, options) {
  const { fuelStations, lpgStations, prices, listings, unread } = data;
  const { asOf, replace, report } = options;
  for (const stations of [fuelStations, lpgStations])
    if (stations.length) await saveFuelStations(trx, stations, { asOf });
  if (!prices.length) {
    // The feed's age is that of its prices.
    report.leavesAge = true;
    return;
  }

  const before = await fuelCoverage(trx);
  const spared = [...unread];
  const outcome = await saveFuelPrices(trx, prices, {
    asOf,
    listings,
    replace,
    spared,
  });
  noteCount(report, { en: 'prices changed', ko: '바뀐 가격' }, outcome.moved);
  noteOutcome(report, { en: 'stations', ko: '주유소' }, outcome);
  const after = await fuelCoverage(trx);
  if (!replace) refuseWipe(before, after, outcome.gone);
}

import { saveFuelPrices, saveFuelStations } from '../../ingest/index.js';
import { partHasShrunk } from '../../ingest/departures.js';
import { fuelCoverage } from '../../repositories/placement.js';
import { ImportError } from '../ImportError.js';
import { grouped, noteOutcome } from '../report.js';
import { noteCoverage } from './fuelPositions.js';

/** A price of 0 means not sold, so a file with an emptied column would take that fuel off the map. */
function refuseWipe(before, after, gone) {
  for (const { fuelType, stations: total } of before) {
    const left = after.find(fuel => fuel.fuelType === fuelType)?.stations ?? 0;
    const missing = total - left - gone;
    if (partHasShrunk({ total, missing }))
      throw new ImportError(
        `The ${fuelType} price is 0 or blank for ${grouped(missing)} of the ${grouped(total)} stations that sell it. If they have really stopped, import again with --replace.`,
      );
  }
}

export async function save(trx, data, options) {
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
  report.counts['prices changed'] = outcome.moved;
  noteOutcome(report, 'stations', outcome);
  const after = await fuelCoverage(trx);
  if (!replace) refuseWipe(before, after, outcome.gone);
  noteCoverage(report, after);
}

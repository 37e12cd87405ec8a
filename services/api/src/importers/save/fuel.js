import { saveFuelPrices, saveFuelStations } from '../../ingest/index.js';
import { noteOutcome } from '../report.js';
import { noteCoverage } from './fuelPositions.js';

export async function save(trx, data, options) {
  const { fuelStations, lpgStations, prices, listings, unread } = data;
  const { asOf, replace, report } = options;
  for (const stations of [fuelStations, lpgStations])
    if (stations.length) await saveFuelStations(trx, stations, { asOf });
  if (!prices.length) return;

  const spared = [...unread];
  const outcome = await saveFuelPrices(trx, prices, {
    asOf,
    listings,
    replace,
    spared,
  });
  report.counts['prices changed'] = outcome.moved;
  noteOutcome(report, 'stations', outcome);
  await noteCoverage(trx, report);
}

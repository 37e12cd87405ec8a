import { saveFuelPositions } from '../../ingest/index.js';
import { fuelCoverage } from '../../repositories/placement.js';
import { grouped } from '../report.js';

export function noteCoverage(report, coverage) {
  const shares = coverage.map(
    ({ fuelType, placed, stations }) =>
      `${fuelType} ${grouped(placed)} of ${grouped(stations)}`,
  );
  if (!coverage.length)
    report.notes.push(
      'No station has a price yet. Each shows once it has one.',
    );
  else if (coverage.some(({ placed, stations }) => placed < stations))
    report.notes.push(
      `Stations with a position: ${shares.join(', ')}. Drivers do not see the others; "evfuel export unplaced" lists them.`,
    );
}

export async function save(trx, { positions }, { asOf, report }) {
  await saveFuelPositions(trx, positions, { asOf });
  report.counts.positions = positions.length;
  noteCoverage(report, await fuelCoverage(trx));
}

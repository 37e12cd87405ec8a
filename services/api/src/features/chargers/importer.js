import { grouped, noteOutcome, noteSkipped } from '../../importing/report.js';
import { saveChargers } from './repository.js';
import { saveChargerStatuses } from './statuses.js';

const STATIONS_BETWEEN_REPORTS = 10_000;

function* counted(stations, { progress }) {
  let done = 0;
  for (const station of stations) {
    yield station;
    if (++done % STATIONS_BETWEEN_REPORTS === 0)
      progress?.(
        `${grouped(done)} of ${grouped(stations.length)} stations written`,
      );
  }
}

/** Saves a list of chargers, then any statuses. `synced` and `statusesAsOf` are the charger sync's. */
export async function importChargers(trx, data, options) {
  const { stations, statuses, chargerCount } = data;
  const { asOf, statusesAsOf = asOf, replace, whole, synced, report } = options;
  if (stations.length) {
    const outcome = await saveChargers(trx, counted(stations, options), {
      asOf,
      replace,
      whole,
      synced,
      operators: [...data.operators],
      spared: [...data.unread],
    });
    report.counts.stations = stations.length;
    report.counts.chargers = chargerCount;
    noteOutcome(report, 'chargers', outcome);
  }
  if (statuses.length) {
    const outcome = await saveChargerStatuses(trx, statuses, {
      asOf: statusesAsOf,
      synced,
    });
    report.counts.statuses = outcome.saved;
    noteOutcome(report, 'statuses', outcome);
    noteSkipped(
      report,
      'not in any getChargerInfo list imported so far',
      undefined,
      outcome.unknown,
    );
  }
}

import { saveChargers, saveChargerStatuses } from '../../ingest/index.js';
import { noteOutcome, noteSkipped } from '../report.js';

/** Saves a list of chargers, then any statuses. `synced` and `statusesAsOf` are the charger sync's. */
export async function save(trx, data, options) {
  const { stations, statuses, chargerCount } = data;
  const { asOf, statusesAsOf = asOf, replace, whole, synced, report } = options;
  if (stations.length) {
    const outcome = await saveChargers(trx, stations, {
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

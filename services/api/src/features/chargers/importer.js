import {
  grouped,
  noteCount,
  noteOutcome,
  noteSkipped,
} from '../../importing/report.js';
import { confirmPositions, holdDoubtedStations } from './positions.js';
import { saveChargers } from './repository.js';
import { saveChargerStatuses, withStatusMoves } from './statuses.js';

const STATIONS_BETWEEN_REPORTS = 10_000;
const CHARGERS = { en: 'chargers', ko: '충전기' };
const STATUSES = { en: 'statuses', ko: '충전기 상태' };

const counted = (stations, { progress }) => ({
  length: stations.length,
  *[Symbol.iterator]() {
    let done = 0;
    for (const station of stations) {
      yield station;
      if (++done % STATIONS_BETWEEN_REPORTS === 0)
        progress?.(
          `${grouped(done)} of ${grouped(stations.length)} stations written`,
        );
    }
  },
});

/** Saves a list of chargers, then any statuses. `synced` and `statusesAsOf` are the charger sync's. A position that was held back comes alone. */
export const importChargers = (trx, data, options) =>
  data.positions
    ? confirmPositions(trx, data.positions)
    : withStatusMoves(trx, moves => save(trx, data, options, moves));

async function save(trx, data, options, moves) {
  const { stations, statuses, chargerCount } = data;
  const { asOf, statusesAsOf = asOf, replace, whole, synced, report } = options;
  if (stations.length) {
    const outcome = await saveChargers(trx, counted(stations, options), {
      asOf,
      replace,
      whole,
      synced,
      moves,
      operators: [...data.operators],
      spared: [...data.unread],
    });
    noteCount(report, { en: 'stations', ko: '충전소' }, stations.length);
    noteCount(report, CHARGERS, chargerCount);
    noteOutcome(report, CHARGERS, outcome);
    await holdDoubtedStations(trx, options);
  }
  if (statuses.length) {
    const outcome = await saveChargerStatuses(trx, statuses, {
      asOf: statusesAsOf,
      synced,
      moves,
    });
    noteCount(report, STATUSES, outcome.saved);
    noteOutcome(report, STATUSES, outcome);
    noteSkipped(
      report,
      {
        en: 'not in any getChargerInfo list imported so far',
        ko: '지금까지 가져온 getChargerInfo 목록에 없음',
      },
      undefined,
      outcome.unknown,
    );
  }
}

import { isPriceFresh } from '#rules';
import { grouped } from '../../importing/report.js';

/** What /health says of the data. It answers from memory, since an import may hold the database. */
export function openDataHealth({ db, changes, mirror }) {
  let heldCount = 0;
  async function countHeld() {
    ({ heldCount } = await db
      .selectFrom('heldRows')
      .select(({ fn }) => fn.countAll().as('heldCount'))
      .where('discarded', '=', false)
      .executeTakeFirst());
  }
  // A process that has missed changes reloads fuel, among other things.
  changes.subscribe(
    ({ what }) => ['held', 'fuel'].includes(what) && countHeld(),
  );

  function hasOnlyStalePrices() {
    const { stations } = mirror.fuel;
    const isFresh = ({ confirmedAtMs }) =>
      Object.values(confirmedAtMs).some(time => isPriceFresh(time, Date.now()));
    return stations.length > 0 && !stations.some(isFresh);
  }

  return {
    ready: countHeld(),
    warnings: () =>
      [
        heldCount > 0 &&
          `Imported data waits on the console's Held back page: ${grouped(heldCount)}.`,
        hasOnlyStalePrices() &&
          'No fuel price is fresh enough for a plan. Import current prices.',
      ].filter(Boolean),
  };
}

// A car's peak and its minutes from 10 to 80%, from the row of its family that is nearest its battery.
import { BUILT_IN_CHARGING } from './chargingTable.js';
import { agree, indexByFamily, readModelName } from './modelNames.js';

/** Lists and drivers give the whole battery, and a car uses about this much of it. */
const USABLE_SHARE = 0.95;
/** A row whose battery differs by more than this share is another car's. */
const SAME_BATTERY = 0.1;

function finderOf(rows) {
  const relativesOf = indexByFamily(rows);
  return name =>
    readModelName(name).flatMap(typed =>
      relativesOf(typed).filter(({ reading }) =>
        agree(reading.brand, typed.brand),
      ),
    );
}

const builtInFor = finderOf(BUILT_IN_CHARGING);

/** Whether the name's family is sold only as an EV. */
export const isElectricOnly = name =>
  builtInFor(name).some(({ reading }) => reading.drives.length === 0);

export const connectorsOf = name =>
  builtInFor(name).some(({ reading }) => reading.brand === 'tesla')
    ? ['acSlow', 'nacs']
    : undefined;

/** Rows for cars up to a last year stand for the whole family in those years. */
function ofYear(rows, year) {
  const early = rows.filter(({ lastYear }) => year <= lastYear);
  return early.length > 0 ? early : rows.filter(({ lastYear }) => !lastYear);
}

/**
 * Takes the imported rows of the charging list, which overrule the built-in ones for their battery. Gives a
 * function from an EV's `{ name, batteryKWh?, year? }` to its `figures` and their `sources`.
 */
export function createChargingFinder(imported) {
  const importedFor = finderOf(
    imported
      .map(({ name, figures: { usableKWh, ...figures } }) => ({
        modelName: name,
        usableKWh,
        figures,
        source: 'published',
      }))
      // Of trims with one battery, the slower promises less.
      .sort((a, b) => b.figures.fastChargeMin - a.figures.fastChargeMin),
  );

  return ({ name, batteryKWh, year }) => {
    const gapOf = ({ usableKWh }) =>
      batteryKWh && usableKWh
        ? Math.abs((batteryKWh * USABLE_SHARE) / usableKWh - 1)
        : 0;
    const [own, builtIn] = [importedFor, builtInFor].map(find =>
      ofYear(
        find(name).map(({ row }) => row),
        year,
      ),
    );
    const overruling = own.filter(row => gapOf(row) <= SAME_BATTERY);
    const rows = overruling.length > 0 ? overruling : [...own, ...builtIn];
    const [row] = rows.sort((a, b) => gapOf(a) - gapOf(b));
    if (!row) return { figures: {}, sources: {} };
    const isItsOwn = batteryKWh
      ? gapOf(row) <= SAME_BATTERY
      : rows.length === 1;
    const source = isItsOwn ? row.source : 'typical';
    return {
      figures: row.figures,
      sources: Object.fromEntries(
        Object.keys(row.figures).map(field => [field, source]),
      ),
    };
  };
}

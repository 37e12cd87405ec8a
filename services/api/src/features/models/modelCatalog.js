import { compactText } from '#rules';
import { lazily } from '../../platform/lazily.js';
import { readSubsidyModels } from '../subsidies/index.js';
import { createModelSearch } from './modelSearch.js';
import { readModelFigures, readRecalledModels } from './repository.js';

/** One entry for each year that has figures. The economy label outranks one worked out from a range. */
function withFigures(model, rows) {
  const labels = rows.filter(({ list }) => list === 'economy');
  const ranges = rows.filter(({ list }) => list === 'range');
  const rangeFor = ({ year, figures }) =>
    figures.powertrain === ranges[0]?.figures.powertrain &&
    (ranges.find(range => range.year === year) ?? ranges[0]);
  const joined = labels.map(label => ({ label, range: rangeFor(label) }));
  const alone = ranges.filter(
    row => !joined.some(({ range }) => range === row),
  );
  const entries = [...joined, ...alone.map(range => ({ range }))].map(
    ({ label, range }) => ({
      ...model,
      year: label?.year || range?.year || undefined,
      figures: { ...range?.figures, ...label?.figures },
    }),
  );
  return entries.length ? entries : model;
}

/** Lists are joined by name. The subsidy list comes first, since its code finds the subsidy. */
async function readModels(db) {
  const figures = await readModelFigures(db);
  const byName = new Map();
  for (const model of [
    ...(await readSubsidyModels(db)),
    ...figures.map(({ name, maker }) => ({
      modelCode: name,
      modelName: name,
      maker,
    })),
    ...(await readRecalledModels(db)),
  ]) {
    const key = compactText(model.modelName);
    if (!byName.has(key)) byName.set(key, { model, rows: [] });
  }
  for (const row of figures) byName.get(row.nameKey).rows.push(row);
  return [...byName.values()].flatMap(({ model, rows }) =>
    withFigures(model, rows),
  );
}

/** The models of every list, for the app's model picker. */
export function openModelCatalog({ db, changes }) {
  const search = lazily(async () => createModelSearch(await readModels(db)));
  changes.subscribe(({ what }) => what === 'models' && search.forget());
  return { search: async text => (await search())(text) };
}

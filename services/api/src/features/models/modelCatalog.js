import { compactText } from '#rules';
import { lazily } from '../../platform/lazily.js';
import { readSubsidyModels } from '../subsidies/index.js';
import { connectorsOf, createChargingFinder } from './charging.js';
import { namedFigures } from './figures.js';
import { createModelSearch } from './modelSearch.js';
import { readModelFigures, readRecalledModels } from './repository.js';

const MAX_RESULTS = 30;

/** One entry for each year that has figures. The economy label outranks one worked out from a range. */
function withFigures({ model, rows, isSubsidised }) {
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
  return entries.length
    ? entries
    : { ...model, figures: namedFigures(model.modelName, { isSubsidised }) };
}

/** Lists are joined by name. The subsidy list comes first, since its code finds the subsidy. */
function joinLists({ subsidised, figures, recalled }) {
  const byName = new Map();
  [
    ...subsidised,
    ...figures.map(({ name, maker }) => ({
      modelCode: name,
      modelName: name,
      maker,
    })),
    ...recalled,
  ].forEach((model, at) => {
    const key = compactText(model.modelName);
    if (!byName.has(key))
      byName.set(key, {
        model,
        rows: [],
        isSubsidised: at < subsidised.length,
      });
  });
  for (const row of figures) byName.get(row.nameKey).rows.push(row);
  return [...byName.values()].flatMap(withFigures);
}

/** Its family's charging figures, except those that the model's own `official` ones give. */
function overruled({ figures, sources }, official = {}) {
  const whole = { figures: { ...figures }, sources: { ...sources } };
  for (const field of ['maxDcKw', 'fastChargeMin'].filter(
    each => official[each],
  )) {
    whole.figures[field] = official[field];
    whole.sources[field] = 'official';
  }
  return whole;
}

async function readCatalog(db) {
  const rows = await readModelFigures(db);
  const subsidised = await readSubsidyModels(db);
  const models = joinLists({
    subsidised,
    figures: rows.filter(({ list }) => list !== 'charging'),
    recalled: await readRecalledModels(db),
  });
  const familyCharging = createChargingFinder(
    rows.filter(({ list }) => list === 'charging'),
  );
  const search = createModelSearch(models);

  function withCharging(model) {
    const { modelName: name, year, figures: official } = model;
    if (official?.powertrain !== 'EV') return model;
    const { figures, sources } = overruled(
      familyCharging({ name, year, batteryKWh: official.batteryKWh }),
      official,
    );
    return {
      ...model,
      figures: { ...official, ...figures, connectors: connectorsOf(name) },
      sources,
    };
  }

  return {
    search: (text, powertrain) =>
      search(text, powertrain).slice(0, MAX_RESULTS).map(withCharging),
    searchSubsidised: createModelSearch(subsidised),
    chargingOf: ({ modelCode, modelName, ...car }) =>
      overruled(
        familyCharging({ ...car, name: modelCode || modelName }),
        models.find(model => model.modelCode === modelCode)?.figures,
      ),
  };
}

/** The models of every list, for the app's model pickers. */
export function openModelCatalog({ db, changes }) {
  const catalog = lazily(() => readCatalog(db));
  changes.subscribe(({ what }) => what === 'models' && catalog.forget());
  return { catalog };
}

import { compactText } from '#rules';
import { readSubsidyModels } from '../subsidies/index.js';
import { createModelMatcher } from './modelNames.js';

const MAX_RESULTS = 30;

const readRecalledModels = db =>
  db
    .selectFrom('recallPeriods')
    .innerJoin('recalls', 'id', 'recallId')
    .select(['modelName as modelCode', 'modelName', 'maker'])
    .distinct()
    .orderBy('modelName')
    .execute();

/** The models of the subsidy and recall lists, for the app's model picker. */
export async function openModelCatalog({ db, changes }) {
  let entries;
  let sameModelAs;

  async function load() {
    const byKey = new Map();
    for (const model of [
      ...(await readSubsidyModels(db)),
      ...(await readRecalledModels(db)),
    ]) {
      const key = compactText(model.modelName);
      if (!byKey.has(key))
        byKey.set(key, {
          model,
          key,
          withMaker: compactText(model.maker) + key,
        });
    }
    entries = [...byKey.values()];
    sameModelAs = createModelMatcher(
      entries.map(({ model }) => model.modelName),
    );
  }

  await load();
  changes.subscribe(({ what }) => what === 'models' && load());

  return {
    /** The model that was named comes first, then names that start with the text, then those that hold it. */
    search(query) {
      const typed = compactText(query);
      const named = new Set(sameModelAs(query));
      const found = new Set([
        ...entries.filter(
          ({ model, key }) => named.has(model.modelName) && key.includes(typed),
        ),
        ...entries.filter(({ model }) => named.has(model.modelName)),
        ...entries.filter(({ key }) => key.startsWith(typed)),
        ...entries.filter(({ withMaker }) => withMaker.includes(typed)),
      ]);
      return [...found].slice(0, MAX_RESULTS).map(({ model }) => model);
    },
  };
}

import { sql } from 'kysely';
import { lazily } from '../../platform/lazily.js';
import { judgeFor } from './applicability.js';
import { doubterFor } from './doubts.js';
import { createRecallMatcher } from './matcher.js';
import { isAnyOf, readListedModels, selectRecalls } from './queries.js';

const readRecallsNaming = (db, modelNames) =>
  selectRecalls(db)
    .select(
      sql`array(
        SELECT listing.id FROM recall_listings listing
        WHERE recall_id = recalls.id AND listing.id <> recalls.id ORDER BY 1)`.as(
        'formerIds',
      ),
    )
    .where(
      'id',
      'in',
      sql`(SELECT recall_id FROM recall_periods WHERE model_name = ${isAnyOf(modelNames)})`,
    )
    .execute();

/** Finds a car's recalls by its model name, however the lists or the driver spell it. */
export function openRecalls({ db, changes }) {
  const matcher = lazily(async () =>
    createRecallMatcher(await readListedModels(db)),
  );
  changes.subscribe(({ what }) => what === 'models' && matcher.forget());

  return {
    /** Takes `{ name, year?, powertrain?, fuelType? }`. The recalls that may apply to it come first, the doubtful last among them. */
    async forCar(car) {
      const matches = (await matcher())(car.name);
      const { periodsOf, applyingPeriods, mayApply } = judgeFor(car, matches);
      const isDoubtful = doubterFor(car, matches);
      const rankOf = recall =>
        recall.mayApply
          ? Number(isDoubtful(recall, applyingPeriods(recall)))
          : 2;
      const matchedNames = [
        ...new Set(matches.map(({ modelName }) => modelName)),
      ].sort();
      const matched = matchedNames.length > 0;
      const recalls = (matched ? await readRecallsNaming(db, matchedNames) : [])
        .map(recall => ({
          ...recall,
          periods: periodsOf(recall),
          mayApply: mayApply(recall),
        }))
        .filter(({ periods }) => periods.length > 0)
        .map(recall => ({ recall, rank: rankOf(recall) }))
        .sort((one, other) => one.rank - other.rank)
        .map(({ recall }) => recall);
      return { matched, matchedNames, recalls };
    },
  };
}

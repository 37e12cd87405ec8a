import { ValidationError } from 'yup';
import { describeProblem } from '#rules';
import { ApiError } from './ApiError.js';

/** Deeper than any schema goes. yup turns a wrong value into text by recursion. */
const MAX_DEPTH = 8;

const isDeeperThan = (depth, value) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 ||
    Object.values(value).some(item => isDeeperThan(depth - 1, item)));

function invalidInput(field, problem) {
  const word = language =>
    `${field ?? 'body'}: ${describeProblem(problem, language)}`;
  const wording = { en: word('en'), ko: word('ko') };
  return new ApiError(400, 'invalidInput', wording, { field });
}

/** `input` cast by a yup schema, less unknown keys; or a 400 that names the field and its range. */
export function validated(schema, input) {
  if (isDeeperThan(MAX_DEPTH, input)) throw invalidInput();
  try {
    return schema.validateSync(input ?? {}, { stripUnknown: true });
  } catch (error) {
    if (ValidationError.isError(error))
      throw invalidInput(error.path || undefined, error.errors[0]);
    // yup throws this for a key that every object inherits, such as "constructor".
    if (error.name === 'TypeError') throw invalidInput();
    throw error;
  }
}

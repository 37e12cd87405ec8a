import { array, boolean, number, object, string } from 'yup';
import { parseTypedNumber } from '../typedNumber.js';

export const REQUIRED = { code: 'required' };
const INVALID = { code: 'invalid' };

function readNumber(_cast, given) {
  if (typeof given === 'string')
    return given.trim() === '' ? undefined : parseTypedNumber(given);
  if (given == null) return undefined;
  return typeof given === 'number' ? given : NaN;
}

/** An optional number, given as a number or as typed text. */
export function numberField({ min, max }) {
  const problem = { code: 'range', min, max };
  return number()
    .transform(readNumber)
    .typeError(problem)
    .min(min, problem)
    .max(max, problem);
}

export const requiredNumberField = range =>
  numberField(range).required({ code: 'range', ...range });

export const WHOLE_NUMBER = { code: 'wholeNumber' };

const absentIfNull = value => value ?? undefined;

// yup runs every test on a value, so a text is cut just past its limit before any pattern sees it.
export const textField = max =>
  string()
    .transform(text =>
      typeof text === 'string'
        ? text.trim().slice(0, max + 1)
        : absentIfNull(text),
    )
    .typeError(INVALID)
    .max(max, { code: 'tooLong', max })
    // PostgreSQL cannot store a NUL.
    .test('storable', INVALID, text => !text?.includes('\0'));

export function choiceField(values) {
  const problem = { code: 'oneOf', values };
  return string()
    .transform(absentIfNull)
    .typeError(problem)
    .oneOf(values, problem);
}

export const flagField = () =>
  boolean().transform(absentIfNull).typeError(INVALID);

// The length is checked before any item is, so that a huge list is refused quickly.
export const listField = (item, max) =>
  array(item.required(REQUIRED))
    .transform(items =>
      Array.isArray(items) ? items.slice(0, max + 1) : absentIfNull(items),
    )
    .typeError(INVALID)
    .max(max, { code: 'tooMany', max });

export const groupField = shape =>
  object(shape).transform(absentIfNull).default(undefined).typeError(INVALID);

export const idField = () => textField(64);

const hasRealDay = text => {
  const day = text.slice(0, 10);
  return (
    !Number.isNaN(Date.parse(text)) &&
    new Date(day).toISOString().startsWith(day)
  );
};

const ZONED_TIME =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

export const timeField = () =>
  textField(40).test(
    'time',
    { code: 'time' },
    text => text === undefined || (ZONED_TIME.test(text) && hasRealDay(text)),
  );

export const positionShape = {
  lat: requiredNumberField({ min: -90, max: 90 }),
  lng: requiredNumberField({ min: -180, max: 180 }),
};

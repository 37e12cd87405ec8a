import { object } from 'yup';
import {
  REQUIRED,
  WHOLE_NUMBER,
  listField,
  numberField,
  textField,
} from './fields.js';

export const CHARGER_SYNC = 'charger-sync';

const wholeNumberField = range => numberField(range).integer(WHOLE_NUMBER);

/** A scheduled feed. The charger sync takes the key and the budget; every other, `everyMinutes`. */
export const feedSchema = object({
  sources: listField(textField(2000), 20).required(REQUIRED).min(1, REQUIRED),
  everyMinutes: wholeNumberField({ min: 1, max: 525_600 }).default(60),
  serviceKey: textField(500),
  dailyCallBudget: wholeNumberField({ min: 1, max: 10_000_000 }).default(1000),
});

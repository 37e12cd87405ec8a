import { DAY_MS, koreanDate } from '../koreanTime.js';
import { FUEL_TYPES, POWERTRAINS } from '../vocabulary.js';
import {
  choiceField,
  groupField,
  numberField,
  REQUIRED,
  WHOLE_NUMBER,
} from './fields.js';
import { vehicleSchema } from './vehicle.js';

/** A recall can be announced ahead of its start. A date past this is a slip. */
export const latestRecallDate = () => koreanDate(Date.now() + 90 * DAY_MS);

/** What tells which recalls may apply to a car. It takes any year that a phone may have stored. */
export const carSchema = groupField({
  modelCode: vehicleSchema.fields.modelCode,
  modelName: vehicleSchema.fields.modelName,
  year: numberField({ min: 1970, max: 2100 }).integer(WHOLE_NUMBER),
  powertrain: choiceField(POWERTRAINS),
  fuelType: choiceField(FUEL_TYPES),
});

/** A car in a query, where its code may stand for its name. */
export const namedCarSchema = carSchema.shape({
  modelName: carSchema.fields.modelCode.when(
    'modelCode',
    ([modelCode], field) => (modelCode ? field : field.required(REQUIRED)),
  ),
});

import { FUEL_TYPES, REPORT_TYPES, STATION_KINDS } from '../vocabulary.js';
import {
  choiceField,
  flagField,
  groupField,
  idField,
  numberField,
  REQUIRED,
  textField,
  timeField,
  WHOLE_NUMBER,
} from './fields.js';
import { string } from 'yup';

export const REPORT_MAX_CHARACTERS = 500;
export const MAX_FAVORITES = 200;

export const favoriteSchema = groupField({
  id: idField(),
  kind: choiceField(STATION_KINDS).required(REQUIRED),
  stationId: idField().required(REQUIRED),
  nickname: textField(30),
  fuelType: choiceField(FUEL_TYPES),
  targetPrice: numberField({ min: 100, max: 9999 }).integer(WHOLE_NUMBER),
  notifyFreeSlot: flagField(),
});

export const reportSchema = groupField({
  id: idField(),
  stationId: idField().required(REQUIRED),
  type: choiceField(REPORT_TYPES).required(REQUIRED),
  text: textField(REPORT_MAX_CHARACTERS),
  appVersion: textField(40),
  createdAt: timeField(),
});

export const accountSchema = groupField({
  email: textField(254).lowercase().email({ code: 'email' }).required(REQUIRED),
  password: string()
    .required(REQUIRED)
    .min(8, { code: 'tooShort', min: 8 })
    .max(128, { code: 'tooLong', max: 128 }),
});

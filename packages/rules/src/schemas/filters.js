import {
  CHARGER_SPEEDS,
  CONNECTORS,
  FUEL_BRANDS,
  STATION_TYPES,
} from '../vocabulary.js';
import {
  choiceField,
  flagField,
  groupField,
  idField,
  listField,
  REQUIRED,
} from './fields.js';

export const RADIUS_KM_RANGE = { min: 1, max: 20 };

const choicesField = values => listField(choiceField(values), values.length);

export const fuelFilterShape = {
  self: flagField(),
  carWash: flagField(),
  store: flagField(),
  brands: choicesField(FUEL_BRANDS),
};

export const chargeFilterShape = {
  connectors: choicesField(CONNECTORS),
  speed: choiceField(CHARGER_SPEEDS),
  operators: listField(idField(), 200),
  stationTypes: choicesField(STATION_TYPES),
  highway: flagField(),
  parkingFee: choiceField(['free', 'paid']),
};

export const cardSchema = groupField({
  type: choiceField(['ministry', 'member']).required(REQUIRED),
  operator: idField().when('type', {
    is: 'member',
    then: field => field.required(REQUIRED),
  }),
});

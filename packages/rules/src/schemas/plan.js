import {
  groupField,
  idField,
  listField,
  numberField,
  positionShape,
  REQUIRED,
  requiredNumberField,
  textField,
  timeField,
} from './fields.js';
import { cardSchema, chargeFilterShape, fuelFilterShape } from './filters.js';
import { vehicleFiguresSchema } from './vehicle.js';

export const LEVEL_RANGE = { min: 0, max: 100 };

const levelsShape = {
  levelPct: requiredNumberField(LEVEL_RANGE),
  targetPct: requiredNumberField(LEVEL_RANGE).test(
    'aboveLevel',
    { code: 'aboveLevel' },
    // A level that is itself out of range has its own error.
    (targetPct, { parent: { levelPct } }) =>
      !(targetPct <= levelPct && levelPct <= LEVEL_RANGE.max),
  ),
};

export const levelsSchema = groupField(levelsShape);

export const planRequestSchema = groupField({
  origin: groupField({
    ...positionShape,
    heading: numberField({ min: 0, max: 360 }),
  }).required(REQUIRED),
  destination: groupField({ ...positionShape, name: textField(200) }).required(
    REQUIRED,
  ),
  ...levelsShape,
  battery: levelsSchema,
  vehicle: vehicleFiguresSchema.required(REQUIRED),
  departAt: timeField(),
  card: cardSchema,
  filters: groupField({ ...fuelFilterShape, ...chargeFilterShape }),
  maxAddedMin: numberField({ min: 0, max: 600 }),
  pick: groupField({ recommended: idField(), highway: idField() }),
  avoidStationIds: listField(idField(), 20),
}).required(REQUIRED);

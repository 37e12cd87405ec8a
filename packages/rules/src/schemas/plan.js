import { onKoreanClock } from '../koreanTime.js';
import { MOST_VIAS, PREFERENCES, TRIP_RANGES } from '../trips.js';
import {
  choiceField,
  flagField,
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

const isFull = ({ levelPct }) => levelPct === LEVEL_RANGE.max;

const aboveLevel = (field, isExempt = () => false) =>
  field.test(
    'aboveLevel',
    { code: 'aboveLevel' },
    // A level that is itself out of range has its own error.
    (targetPct, context) =>
      !(
        targetPct <= context.parent.levelPct &&
        context.parent.levelPct <= LEVEL_RANGE.max
      ) || isExempt(targetPct, context),
  );

/** The level now, and the target. */
export const levelsSchema = groupField({
  levelPct: requiredNumberField(LEVEL_RANGE),
  targetPct: aboveLevel(requiredNumberField(LEVEL_RANGE)),
});

/** One store of a plug-in hybrid may be full, with 100 as its target, while the other has room. */
function isOneFullStore(targetPct, { parent, from }) {
  const request = from.at(-1).value;
  return (
    targetPct === LEVEL_RANGE.max &&
    isFull(parent) &&
    request.vehicle?.powertrain === 'PHEV' &&
    Boolean(request.battery) &&
    !(isFull(request) && isFull(request.battery))
  );
}

/** With no target, the plan buys only what the trip needs. */
const levelsShape = {
  levelPct: requiredNumberField(LEVEL_RANGE),
  targetPct: aboveLevel(numberField(LEVEL_RANGE), isOneFullStore),
};

const placeShape = { ...positionShape, name: textField(200) };

export const viaSchema = groupField({
  ...placeShape,
  stayMin: numberField(TRIP_RANGES.stayMin),
  leavePct: numberField(TRIP_RANGES.leavePct),
});

const departureField = timeField().test(
  'year',
  { code: 'year', ...TRIP_RANGES.departYear },
  text => {
    // A text that is no time has its own error.
    const year = onKoreanClock(text).getUTCFullYear();
    const { min, max } = TRIP_RANGES.departYear;
    return !(year < min || year > max);
  },
);

export const planRequestSchema = groupField({
  origin: groupField({
    ...positionShape,
    heading: numberField({ min: 0, max: 360 }),
  }).required(REQUIRED),
  destination: groupField(placeShape).required(REQUIRED),
  via: listField(viaSchema, MOST_VIAS),
  ...levelsShape,
  battery: groupField(levelsShape),
  vehicle: vehicleFiguresSchema.required(REQUIRED),
  departAt: departureField,
  avoidTolls: flagField(),
  cruiseKmh: numberField(TRIP_RANGES.cruiseKmh),
  prefer: choiceField(PREFERENCES),
  reservePct: numberField(TRIP_RANGES.reservePct),
  arrivePct: numberField(TRIP_RANGES.arrivePct),
  rangePct: numberField(TRIP_RANGES.rangePct),
  homeWonPerKWh: numberField(TRIP_RANGES.homeWonPerKWh),
  card: cardSchema,
  filters: groupField({
    ...fuelFilterShape,
    ...chargeFilterShape,
    minKw: numberField(TRIP_RANGES.minKw),
  }),
  maxAddedMin: numberField({ min: 0, max: 600 }),
  pick: groupField({ recommended: idField(), highway: idField() }),
  avoidStationIds: listField(idField(), 20),
}).required(REQUIRED);

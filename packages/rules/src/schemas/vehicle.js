import { onKoreanClock } from '../koreanTime.js';
import {
  CONNECTORS,
  FUEL_TYPES,
  plugsIn,
  POWERTRAINS,
  usesFuel,
} from '../vocabulary.js';
import {
  choiceField,
  flagField,
  groupField,
  idField,
  listField,
  numberField,
  REQUIRED,
  requiredNumberField,
  textField,
  WHOLE_NUMBER,
} from './fields.js';
import { lazy, mixed } from 'yup';

export const VEHICLE_RANGES = {
  tankL: { min: 20, max: 150 },
  kmPerL: { min: 3, max: 40 },
  batteryKWh: { min: 10, max: 200 },
  kmPerKWh: { min: 2, max: 10 },
  maxDcKw: { min: 10, max: 500 },
  // From 10 to 80%, on a charger that does not hold the car back.
  fastChargeMin: { min: 5, max: 180 },
  maxAcKw: { min: 1, max: 44 },
  coldRangePct: { min: 50, max: 100 },
};

/** Cars go on sale up to a year ahead of their model year. */
export const modelYears = (now = Date.now()) => ({
  min: 1970,
  max: onKoreanClock(now).getUTCFullYear() + 1,
});

/** Where a figure came from, if its driver did not type it. */
export const FIGURE_SOURCES = ['official', 'published', 'typical'];

const DROPPED = mixed().transform(() => undefined);

/** A field that counts only for some powertrains, and is dropped for the others. */
const onlyIf = (applies, field) =>
  mixed().when('powertrain', ([powertrain]) =>
    POWERTRAINS.includes(powertrain) && applies({ powertrain })
      ? field
      : DROPPED,
  );

const PICK_ONE = { code: 'pickOne' };

/** What planning needs to know of a vehicle. */
export const vehicleFiguresSchema = groupField({
  id: idField(),
  powertrain: choiceField(POWERTRAINS).required({
    code: 'oneOf',
    values: POWERTRAINS,
  }),
  fuelType: onlyIf(
    usesFuel,
    choiceField(FUEL_TYPES).required({ code: 'oneOf', values: FUEL_TYPES }),
  ),
  tankL: onlyIf(usesFuel, requiredNumberField(VEHICLE_RANGES.tankL)),
  kmPerL: onlyIf(usesFuel, requiredNumberField(VEHICLE_RANGES.kmPerL)),
  batteryKWh: onlyIf(plugsIn, requiredNumberField(VEHICLE_RANGES.batteryKWh)),
  kmPerKWh: onlyIf(plugsIn, requiredNumberField(VEHICLE_RANGES.kmPerKWh)),
  connectors: onlyIf(
    plugsIn,
    listField(choiceField(CONNECTORS), CONNECTORS.length)
      .required(PICK_ONE)
      .min(1, PICK_ONE),
  ),
  maxDcKw: onlyIf(plugsIn, numberField(VEHICLE_RANGES.maxDcKw)),
  fastChargeMin: onlyIf(plugsIn, numberField(VEHICLE_RANGES.fastChargeMin)),
  maxAcKw: onlyIf(plugsIn, numberField(VEHICLE_RANGES.maxAcKw)),
  isLightCar: flagField(),
});

/** A vehicle as its driver registers it. */
export const vehicleSchema = vehicleFiguresSchema.shape({
  nickname: textField(30).required(REQUIRED),
  modelCode: textField(120),
  modelName: textField(120).required(REQUIRED),
  maker: textField(120),
  year: lazy(() => requiredNumberField(modelYears()).integer(WHOLE_NUMBER)),
  coldRangePct: onlyIf(plugsIn, numberField(VEHICLE_RANGES.coldRangePct)),
  sources: groupField(
    Object.fromEntries(
      Object.keys(VEHICLE_RANGES).map(name => [
        name,
        choiceField(FIGURE_SOURCES),
      ]),
    ),
  ),
});

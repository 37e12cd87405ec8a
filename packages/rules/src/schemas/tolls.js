import {
  choiceField,
  groupField,
  numberField,
  REQUIRED,
  requiredNumberField,
  textField,
  WHOLE_NUMBER,
} from './fields.js';
import {
  dateField,
  notBefore,
  optional,
  stationPositionSchema,
} from './operator.js';

const PERCENT = { min: 0, max: 100 };

/** The figures of the public toll formula, with what each may be. */
export const TOLL_RATE_RANGES = {
  entryWon: { min: 0, max: 10_000 },
  wonPerKm: { min: 0, max: 500 },
  openGateWon: { min: 0, max: 10_000 },
  openGateKm: { min: 0, max: 50 },
  wideSurchargePct: PERCENT,
  narrowDiscountPct: PERCENT,
  weekendSurchargePct: PERCENT,
  lightCarDiscountPct: PERCENT,
  evDiscountPct: PERCENT,
};
export const TOLL_RATE_ITEMS = Object.keys(TOLL_RATE_RANGES);

export const TOLL_SYSTEMS = ['closed', 'open', 'free'];

/** What the other toll rows may hold, whether they are typed or imported. */
export const TOLL_RANGES = {
  won: { min: 100, max: 100_000 },
  lanes: { min: 1, max: 20 },
  lat: { min: 32, max: 39 },
  lng: { min: 124, max: 132 },
  longestName: 100,
  longestGateList: 500,
};

const nameField = () => optional(textField(TOLL_RANGES.longestName));
const farBound = (range, near) =>
  notBefore(numberField(range), near, (low, high) => low < high);

export const tollRateSchema = groupField({
  item: choiceField(TOLL_RATE_ITEMS).required(REQUIRED),
  value: numberField({ min: 0, max: 10_000 }).when('item', ([item], field) =>
    TOLL_RATE_ITEMS.includes(item)
      ? requiredNumberField(TOLL_RATE_RANGES[item])
      : field,
  ),
  validFrom: dateField().required(REQUIRED),
});

export const tollSectionSchema = groupField({
  name: nameField().required(REQUIRED),
  road: nameField().required(REQUIRED),
  system: optional(choiceField(TOLL_SYSTEMS)),
  lanes: numberField(TOLL_RANGES.lanes).integer(WHOLE_NUMBER),
  gates: optional(textField(TOLL_RANGES.longestGateList)),
  south: numberField(TOLL_RANGES.lat),
  west: numberField(TOLL_RANGES.lng),
  north: farBound(TOLL_RANGES.lat, 'south'),
  east: farBound(TOLL_RANGES.lng, 'west'),
  validFrom: dateField(),
});

export const tollGateSchema = stationPositionSchema.shape({
  name: nameField().required(REQUIRED),
  route: nameField(),
});

export const tollFareSchema = groupField({
  road: nameField().required(REQUIRED),
  place: nameField(),
  won: requiredNumberField(TOLL_RANGES.won).integer(WHOLE_NUMBER),
  validFrom: dateField(),
});

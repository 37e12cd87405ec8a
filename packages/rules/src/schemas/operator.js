import { string } from 'yup';
import { FEE_RANGES, issuerId } from '../fees.js';
import {
  CARD_TYPES,
  CHARGER_SPEEDS,
  INBOX_KINDS,
  SUBSIDY_STATUSES,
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
  timeField,
  WHOLE_NUMBER,
} from './fields.js';
import { latestRecallDate } from './recalls.js';

/**
 * CODE128 spends 11 bars' width on a character or a pair of digits, and 55 on its ends and margins.
 * These lengths keep a bar at least 1.2 dp wide on a 320 dp phone.
 */
const BARCODE_LIMITS = { characters: 16, digits: 24 };
const BARCODE = new RegExp(
  `^([ -~]{1,${BARCODE_LIMITS.characters}}|\\d{1,${BARCODE_LIMITS.digits}})$`,
);

// A form's empty control sends '', which means "not given".
export const optional = field => field.transform(value => value || undefined);

const isRealDate = text =>
  /^\d{4}-\d\d-\d\d$/.test(text) &&
  new Date(text).toJSON()?.startsWith(text) &&
  text >= '1900';

export const dateField = () =>
  optional(textField(10)).test(
    'date',
    { code: 'date' },
    text => !text || Boolean(isRealDate(text)),
  );

export const notBefore = (field, other, isInOrder) =>
  field.test(
    'order',
    { code: 'order' },
    (value, { parent }) =>
      value == null || parent[other] == null || isInOrder(parent[other], value),
  );

export const operatorSignInSchema = groupField({
  name: textField(64).lowercase().required(REQUIRED),
  password: string()
    .typeError(REQUIRED)
    .required(REQUIRED)
    .max(128, { code: 'tooLong', max: 128 }),
});

export const operatorAccountSchema = operatorSignInSchema.shape({
  password: operatorSignInSchema.fields.password.min(12, {
    code: 'tooShort',
    min: 12,
  }),
});

export const inboxItemSchema = groupField({
  kind: choiceField(INBOX_KINDS).required(REQUIRED),
  title: textField(80).required(REQUIRED),
  body: textField(2000).required(REQUIRED),
  barcode: optional(textField(200)).when('kind', {
    is: 'coupon',
    then: field =>
      field
        .required(REQUIRED)
        .matches(BARCODE, { message: { code: 'barcode', ...BARCODE_LIMITS } }),
    otherwise: field => field.transform(() => undefined),
  }),
  popup: flagField().default(false),
  expiresAt: optional(timeField()).test(
    'future',
    { code: 'future' },
    time => !time || !(Date.parse(time) <= Date.now()),
  ),
});

const operatorCodeField = () =>
  optional(idField())
    .transform(code => code?.normalize?.('NFKC').toUpperCase() ?? code)
    .matches(/^[\w.-]*\w$/, { message: { code: 'invalid' } });

export const feeRateSchema = groupField({
  operator: operatorCodeField().required(REQUIRED),
  cardType: choiceField(CARD_TYPES).required(REQUIRED),
  issuer: optional(idField()).when('cardType', {
    is: 'roaming',
    then: field => field.transform(text => text && issuerId(text)),
    otherwise: field => field.transform(() => undefined),
  }),
  speed: optional(choiceField(CHARGER_SPEEDS)),
  minKw: numberField(FEE_RANGES.kw),
  maxKw: numberField(FEE_RANGES.kw).test(
    'order',
    { code: 'order' },
    (maxKw, { parent }) => !(maxKw <= (parent.minKw ?? 0)),
  ),
  wonPerKWh: requiredNumberField(FEE_RANGES.wonPerKWh),
  validFrom: dateField().required(REQUIRED),
});

/** The code of a company in the roaming table. With none, its name is matched to the charger list. */
export const roamingNameSchema = groupField({ assigned: operatorCodeField() });

export const subsidyStatusSchema = groupField({
  status: choiceField([...SUBSIDY_STATUSES, 'unknown']).required(REQUIRED),
  remaining: numberField({ min: 0, max: 1_000_000 }).integer(WHOLE_NUMBER),
});

const recallDateField = () =>
  dateField().test(
    'soon',
    { code: 'tooFarAhead' },
    date => !(date > latestRecallDate()),
  );

export const LONGEST_DEFECT = 10_000;

/** A period may end before it starts, as some are published so. The server refuses only a new one. */
export const recallSchema = groupField({
  maker: textField(100).required(REQUIRED),
  title: textField(200).required(REQUIRED),
  defect: textField(LONGEST_DEFECT).required(REQUIRED),
  publishedAt: recallDateField().required(REQUIRED),
  periods: listField(
    groupField({
      modelName: textField(200).required(REQUIRED),
      productionFrom: recallDateField(),
      productionTo: recallDateField(),
    }),
    500,
  )
    .required({ code: 'pickOne' })
    .min(1, { code: 'pickOne' }),
});

export const reportOutcomeSchema = groupField({
  resolved: flagField().required(REQUIRED),
  note: textField(500),
});

/** No station at all says that the sanction concerns none of ours. */
export const sanctionStationsSchema = groupField({
  stationIds: listField(idField(), 50).required(REQUIRED),
});

// Within Korea, so that swapped figures are refused.
export const stationPositionSchema = groupField({
  lat: requiredNumberField({ min: 33, max: 39 }),
  lng: requiredNumberField({ min: 124, max: 132 }),
});

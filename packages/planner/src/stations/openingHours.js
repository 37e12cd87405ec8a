import { DAY_MS, koreanDate, koreanMinuteOfWeek } from '#rules';
import { isHoliday } from '../holidays.js';

const DAY_MIN = 24 * 60;
const DAY_NAMES = '일월화수목금토';
const SUNDAY = 0;
/** A public holiday is an eighth kind of day. */
const HOLIDAY = 7;
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6, HOLIDAY];
const WORKING_DAYS = [1, 2, 3, 4, 5];
const WHOLE_DAY = { from: 0, to: DAY_MIN };

const DAY_GROUPS = {
  매일: EVERY_DAY,
  평일: WORKING_DAYS,
  주중: WORKING_DAYS,
  영업일: WORKING_DAYS,
  주말: [6, 0],
  공휴일: [HOLIDAY],
  휴무일: [],
  휴일: [6, 0, HOLIDAY],
};

const DAY = `([${DAY_NAMES}])(?:요일)?`;
const CLOCK = String.raw`(\d\d?)(?::(\d\d)?분?|시(?!간)(?: ?(\d\d)분)?)?`;
const WINDOW = String.raw`${CLOCK} ?~ ?(?:익일 ?)?${CLOCK}`;

const CLOSED_TO_THE_PUBLIC =
  /^(버스 ?전용|외부인 ?(사용|이용|출입) ?(불가|제한))/;

/** Spellings brought to the usual order: the days, then their hours. */
const REWRITES = [
  [/[-–∼]/g, '~'],
  [/\s+/g, ' '],
  [/\(추후[^)]*\)|마감 ?\d\d?:\d\d|\d+시간 이용(?=\()/g, ''],
  [/(주말|공휴일)[, 공휴일]*(동일|포함)|이외 ?시간은? ?(폐쇄|개방)/g, ''],
  [/휴무일 매주 (.요일)/g, '$1 휴무'],
  [/^([\d:]+)(~[\d:]+\([^)]+\)), ?~?([\d:]+\()/, '$1$2,$1~$3'],
  [/([\d:]+~[\d:]+)\((평일|주말|[월화수목금토일~,]+)\)/g, '$2 $1'],
];

const minuteOfDay = (hour, minute, spelledMinute) =>
  hour * 60 + Number(minute ?? spelledMinute ?? 0);

function readWindow(match) {
  const from = minuteOfDay(...match.slice(1, 4));
  const to = minuteOfDay(...match.slice(4, 7));
  if (from > DAY_MIN || to > 2 * DAY_MIN) return undefined;
  return { from, to: to > from ? to : to + DAY_MIN };
}

/** From `first` to `last` on a dial of `size` places. */
const around = (first, last, size) =>
  Array.from(
    { length: ((last - first + size) % size) + 1 },
    (_, step) => (first + step) % size,
  );

const dayRange = ([, first, last = first]) =>
  around(DAY_NAMES.indexOf(first), DAY_NAMES.indexOf(last), 7);

const TOKENS = [
  [
    String.raw`(\d\d?)월? ?~ ?(\d\d?)월`,
    ([, first, last]) => ({ months: around(first - 1, last - 1, 12) }),
  ],
  [
    String.raw`${WINDOW}(?:\)? ?외|는? ?등록차량만 가능)`,
    match => readWindow(match) && { barred: readWindow(match) },
  ],
  [WINDOW, match => readWindow(match) && { window: readWindow(match) }],
  ['24시간?|완전 ?개방|상시|연중 ?무휴', () => ({ window: WHOLE_DAY })],
  [
    '미개방|폐쇄|휴관|정기 ?휴일|휴무(?!일)|[이사]용 ?불가',
    () => ({ shut: true }),
  ],
  ['(?:부분 ?)?개방|[이사]용 ?가능', () => ({ open: true })],
  [Object.keys(DAY_GROUPS).join('|'), ([name]) => ({ days: DAY_GROUPS[name] })],
  [`${DAY}(?: ?~ ?${DAY})?`, match => ({ days: dayRange(match) })],
  ['[ ,./:()]|및|매주|[하동]절기|(?:영업|운영|이용제한) ?시간', () => ({})],
].map(([pattern, read]) => ({ pattern: new RegExp(`^(?:${pattern})`), read }));

/** The text's meaningful parts, or null if any word of it is not understood. */
function tokensOf(text) {
  const tokens = [];
  for (let rest = text; rest;) {
    const kind = TOKENS.find(({ pattern }) => pattern.test(rest));
    const match = kind?.pattern.exec(rest);
    const token = kind?.read(match);
    if (!token) return null;
    if (Object.keys(token).length > 0) tokens.push(token);
    rest = rest.slice(match[0].length);
  }
  return tokens;
}

/** Ties each statement of hours to the days and months named before it. */
function rulesOf(tokens) {
  const rules = [];
  let days, months;
  tokens.forEach((token, at) => {
    if (token.months) months = token.months;
    else if (token.days) days = [...(days ?? []), ...token.days];
    else {
      // "Open" says nothing more when it stands beside its hours.
      if (token.open && (tokens[at + 1]?.window || (!days && at > 0))) return;
      rules.push({
        ...token,
        ...(token.open && { window: WHOLE_DAY }),
        days,
        months,
      });
      days = undefined;
    }
  });
  return days ? [] : rules;
}

function spansOf(rules) {
  const opening = rules.filter(rule => rule.window);
  const shutDays = rules.flatMap(rule =>
    rule.shut ? (rule.days ?? EVERY_DAY) : [],
  );
  const namedDays = opening.flatMap(rule => rule.days ?? []);
  const otherDays = EVERY_DAY.filter(day => !namedDays.includes(day));
  const spans = ({ days = otherDays, months }, { from, to }) =>
    days
      .filter(day => !shutDays.includes(day))
      .map(day => ({ months, day, from, to }));

  return {
    open: (opening.length > 0 ? opening : [{ window: WHOLE_DAY }]).flatMap(
      rule => spans(rule, rule.window),
    ),
    barred: rules.flatMap(rule =>
      rule.barred ? spans(rule, rule.barred) : [],
    ),
  };
}

/**
 * The kind of day whose hours hold on a public holiday: its own if the text names it, and Sunday's if the text speaks of
 * working days. Null where it is a day like any other.
 */
function holidayKindOf(tokens) {
  const named = tokens.map(({ days }) => days);
  if (named.some(days => days !== EVERY_DAY && days?.includes(HOLIDAY)))
    return HOLIDAY;
  return named.includes(WORKING_DAYS) ? SUNDAY : null;
}

/**
 * Weekly hours from a charger feed's free text, or null when they cannot be read.
 * A text is read whole or not at all: a missed word could reverse its meaning.
 */
export function readOpeningHours(written) {
  const plain = (written ?? '').normalize('NFKC').trim();
  if (CLOSED_TO_THE_PUBLIC.test(plain))
    return { open: [], barred: [], always: false, never: true };

  const text = REWRITES.reduce(
    (sofar, [from, to]) => sofar.replace(from, to),
    plain,
  );
  const tokens = tokensOf(text) ?? [];
  const rules = rulesOf(tokens);
  // "09~18, otherwise closed" must not read as closed all week.
  const shutAlways = rules.some(rule => rule.shut && !rule.days);
  if (rules.length === 0 || (shutAlways && rules.length > 1)) return null;

  const hours = spansOf(rules);
  const always = rules.every(
    rule => rule.window === WHOLE_DAY && !rule.days && !rule.months,
  );
  return {
    ...hours,
    holidayKind: holidayKindOf(tokens),
    always,
    never: hours.open.length === 0,
  };
}

/** `time` is in epoch ms. Hours that could not be read count as open. */
export function isOpenAt(hours, time) {
  if (!hours || hours.always) return true;
  const minuteOfWeek = koreanMinuteOfWeek(time);
  const minute = minuteOfWeek % DAY_MIN;
  const weekday = Math.floor(minuteOfWeek / DAY_MIN);
  const kindOfDay = daysAgo =>
    (isHoliday(time - daysAgo * DAY_MS) ? hours.holidayKind : null) ??
    (weekday + 7 - daysAgo) % 7;
  const [today, yesterday] = [kindOfDay(0), kindOfDay(1)];
  const covers = ({ months, day, from, to }) =>
    ((day === today && minute >= from && minute < to) ||
      (day === yesterday && minute + DAY_MIN < to)) &&
    (!months || months.includes(koreanDate(time).slice(5, 7) - 1));
  return hours.open.some(covers) && !hours.barred.some(covers);
}

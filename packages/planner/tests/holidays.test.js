import { areHolidaysKnown, isHoliday, isTollFreeDay } from '../src/holidays.js';

const inKorea = time => Date.parse(`${time}+09:00`);

test.each([
  ['2027-02-05T23:59', false, false],
  ['2027-02-06T00:00', true, true],
  ['2027-02-08T23:59', true, true],
  // The substitute for 설날, which falls on a Sunday.
  ['2027-02-09T00:00', true, false],
  ['2027-09-15T12:00', true, true],
  ['2027-05-05T12:00', true, false],
  ['2027-01-10T12:00', false, false],
])('%s in Korea: holiday %s, toll-free %s', (time, holiday, tollFree) => {
  expect(isHoliday(inKorea(time))).toBe(holiday);
  expect(isTollFreeDay(inKorea(time))).toBe(tollFree);
});

test('every year of the almanac has six toll-free days, and later years are not known', () => {
  const days = Array.from({ length: 365 * 8 + 2 }, (_, day) =>
    Date.UTC(2020, 0, 1 + day),
  );
  expect(days.every(areHolidaysKnown)).toBe(true);
  expect(days.filter(isTollFreeDay)).toHaveLength(6 * 8);
  expect(areHolidaysKnown(inKorea('2099-01-01T00:00'))).toBe(false);
});

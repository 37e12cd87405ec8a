import { MINUTE_MS, timeField } from '#rules';
import { ImportError } from './ImportError.js';

export const CLOCK_DRIFT_MS = 5 * MINUTE_MS;
const TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(Z|[-+ ]\d\d:\d\d)?)?$/;

const refusal = wording => new ImportError(wording, { field: 'asOf' });

/** `now`, a date or a time, as ISO text. With no zone it is Korean time. */
export function parseAsOf(given, now = Date.now()) {
  if (given === 'now') return new Date(now).toISOString();
  const [, year, month, day, time = '00:00', zone = '+09:00'] =
    TIME.exec(given) ?? [];
  // A plus sign arrives as a space when a query string leaves it unescaped.
  const text = `${year}-${month}-${day}T${time}${zone.replace(' ', '+')}`;
  if (!timeField().isValidSync(text))
    throw refusal({
      en: 'The time of publication must be now, a date such as 2026-02-20, or a time such as "2026-02-20 09:00" (Korean time unless it has a zone).',
      ko: '공개 시각은 now, 2026-02-20 같은 날짜, 또는 "2026-02-20 09:00" 같은 시각이어야 합니다(시간대가 없으면 한국 시간).',
    });
  if (Date.parse(text) > now + CLOCK_DRIFT_MS)
    throw refusal({
      en: `${given} is in the future, and would make every later file look older.`,
      ko: `공개 시각(${given})이 미래입니다. 이후의 파일이 모두 옛 파일로 취급됩니다.`,
    });
  return new Date(Math.min(Date.parse(text), now)).toISOString();
}

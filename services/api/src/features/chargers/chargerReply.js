import { compactText } from '#rules';
import { ImportError } from '../../importing/ImportError.js';
import { Row } from '../../importing/table/Row.js';
import { createRowTaker } from '../../importing/table/rowTaker.js';

const NO_DATA = 3;
export const QUOTA_CODE = 22;

const FAULT = { en: 'an error', ko: '오류' };
const PASSING_FAULT = {
  reason: 'transient',
  en: 'a passing fault',
  ko: '일시적 장애',
};
const REFUSALS = {
  1: PASSING_FAULT,
  2: PASSING_FAULT,
  4: PASSING_FAULT,
  5: { reason: 'timeout', en: 'it timed out', ko: '시간 초과' },
  [QUOTA_CODE]: {
    reason: 'quota',
    en: 'the daily call quota is used up',
    ko: '하루 호출 한도 소진',
  },
  20: {
    reason: 'key',
    en: 'the service key has no permission for this service',
    ko: '이 서비스에 권한이 없는 서비스 키',
  },
  23: {
    reason: 'transient',
    en: 'too many calls in a second',
    ko: '초당 호출 한도 초과',
  },
  29: { reason: 'key', en: 'this address is blocked', ko: '차단된 접속 주소' },
  30: {
    reason: 'key',
    en: 'the service key is not registered',
    ko: '등록되지 않은 서비스 키',
  },
  31: {
    reason: 'key',
    en: 'the service key has expired',
    ko: '기한이 지난 서비스 키',
  },
  32: {
    reason: 'key',
    en: 'this address is not registered for the key',
    ko: '키에 등록되지 않은 접속 주소',
  },
  99: { reason: 'garbled', en: 'an unknown error', ko: '알 수 없는 오류' },
};

export const looksLikeReply = text => /^\s*[{[<]/.test(text);

async function parseXml(text) {
  const { XMLParser } = await import('fast-xml-parser');
  // Values stay text, as ids have leading zeros.
  return new XMLParser({ parseTagValue: false }).parse(text, true);
}

async function parseDocument(name, text) {
  try {
    return /^\s*</.test(text) ? await parseXml(text) : JSON.parse(text);
  } catch {
    // The parser's own message quotes the text, which may repeat the service key.
    throw new ImportError(
      {
        en: `${name} is cut off, or is neither JSON nor XML.`,
        ko: `${name}: 중간에 잘렸거나 JSON도 XML도 아닙니다.`,
      },
      { reason: 'garbled' },
    );
  }
}

export function refusal(name, code) {
  const { reason, en, ko } = REFUSALS[code] ?? FAULT;
  return new ImportError(
    {
      en: `${name} is a refusal from the service, not data: ${en} (code ${code}).`,
      ko: `${name}: 데이터가 아니라 서비스의 거부 응답입니다. ${ko}(코드 ${code}).`,
    },
    { reason },
  );
}

/** `{ items, totalCount }` of an EvCharger reply in JSON or XML. The gateway refuses in XML under HTTP 200. */
export async function parseReply(name, text) {
  const document = await parseDocument(name, text);
  if (Array.isArray(document)) return { items: document };
  const gateway = document?.OpenAPI_ServiceResponse?.cmmMsgHeader;
  if (gateway) throw refusal(name, Number(gateway.returnReasonCode));

  const { header, body, ...rest } = document?.response ?? document ?? {};
  const reply = { ...rest, ...header, ...body };
  const code = Number(reply.resultCode ?? 0);
  if (code !== 0 && code !== NO_DATA) throw refusal(name, code);
  if (reply.items === undefined && reply.resultCode === undefined)
    throw new ImportError(
      {
        en: `${name} is not a reply of getChargerInfo or getChargerStatus: it has no items.`,
        ko: `${name}: items가 없어 getChargerInfo나 getChargerStatus의 응답이 아닙니다.`,
      },
      { reason: 'garbled' },
    );
  // No rows come as "", and one row may come without its array.
  const items = Array.isArray(reply.items)
    ? reply.items
    : [reply.items?.item || []].flat();
  const totalCount = Number(reply.totalCount);
  return {
    items,
    totalCount: Number.isInteger(totalCount) ? totalCount : undefined,
  };
}

/** Takes a reply's items as rows of `format`. */
export function takeItems(file, items, format, context) {
  const fields = new Map();
  for (const item of items)
    for (const field in item)
      if (!fields.has(field)) fields.set(field, compactText(field));
  const columns = new Map(
    Object.keys(format.columns).map(key => {
      const [at = key] =
        [...fields].find(([, name]) => name === compactText(key)) ?? [];
      return [key, { at, heading: key }];
    }),
  );
  const taker = createRowTaker(file, format, context, 'item');
  items.forEach((item, at) =>
    taker.take(new Row({ columns }, item ?? {}), at + 1),
  );
  taker.finish();
}

import { compactText } from '#rules';
import { ImportError } from '../../importing/ImportError.js';
import { Row } from '../../importing/table/Row.js';
import { createRowTaker } from '../../importing/table/rowTaker.js';

const NO_DATA = 3;
const REFUSALS = {
  22: { reason: 'quota', meaning: 'the daily call quota is used up' },
  30: { reason: 'key', meaning: 'the service key is not registered' },
  31: { reason: 'key', meaning: 'the service key has expired' },
  32: { reason: 'key', meaning: 'this address is not registered for the key' },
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
    throw new ImportError(`${name} is cut off, or is neither JSON nor XML.`);
  }
}

function refusal(name, code) {
  const { reason, meaning = 'an error' } = REFUSALS[code] ?? {};
  const error = new ImportError(
    `${name} is a refusal from the service, not data: ${meaning} (code ${code}).`,
  );
  return Object.assign(error, { reason });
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
      `${name} is not a reply of getChargerInfo or getChargerStatus: it has no items.`,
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

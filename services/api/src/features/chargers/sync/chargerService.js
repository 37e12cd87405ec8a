import pRetry from 'p-retry';
import {
  requestFailure,
  statusFailure,
} from '../../../importing/feeds/request.js';
import { ImportError } from '../../../importing/ImportError.js';
import { parseReply } from '../chargerReply.js';

export const LARGEST_PAGE_ROWS = 9999;
const SMALLEST_PAGE_ROWS = 1000;
const RETRIES_PER_PAGE = 3;

// The portal shows each key twice: as it is, and URL-encoded.
const plainKey = key =>
  /%[\da-f]{2}/i.test(key) ? decodeURIComponent(key) : key;

/**
 * The EvCharger service at `url`. It makes at most `callsLeft` calls and tells `onCall` of each.
 * `pageRows` shrinks when large pages time out.
 */
export function openChargerService(connection, onCall) {
  const { url, serviceKey, timeoutMs = 60_000, pauseMs = 2000 } = connection;
  let { callsLeft, pageRows = LARGEST_PAGE_ROWS } = connection;

  async function call(operation, query) {
    if (callsLeft-- <= 0)
      throw Object.assign(new ImportError("Today's call budget is used up."), {
        reason: 'quota',
      });
    onCall();
    const name = `${operation} page ${query.pageNo}`;
    const search = new URLSearchParams({
      serviceKey: plainKey(serviceKey),
      dataType: 'JSON',
      ...query,
    });
    try {
      const response = await fetch(`${url}/${operation}?${search}`, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      const text = await response.text();
      if (!response.ok && !text.includes('OpenAPI_ServiceResponse'))
        throw statusFailure(name, response.status);
      return { name, ...(await parseReply(name, text)) };
    } catch (error) {
      throw requestFailure(name, error);
    }
  }

  /** Yields `{ name, items, totalCount }` for each page, to the end that the latest page announces. */
  async function* pages(operation, query) {
    let received = 0;
    let pageNo = 1;
    const retrying = {
      retries: RETRIES_PER_PAGE,
      minTimeout: pauseMs,
      shouldRetry: ({ reason }) => reason === 'timeout' || reason === 'network',
      onFailedAttempt({ reason }) {
        if (reason !== 'timeout' || pageRows <= SMALLEST_PAGE_ROWS) return;
        pageRows = Math.max(SMALLEST_PAGE_ROWS, Math.ceil(pageRows / 2));
        pageNo = Math.floor(received / pageRows) + 1;
        received = (pageNo - 1) * pageRows;
      },
    };
    for (; ; pageNo++) {
      const page = await pRetry(
        () => call(operation, { ...query, pageNo, numOfRows: pageRows }),
        retrying,
      );
      received += page.items.length;
      const expected = page.totalCount ?? 0;
      if (!page.items.length && pageNo === 1 && expected > 0)
        throw new ImportError(
          `${page.name} is empty, though it announces ${expected} rows.`,
        );
      yield page;
      if (!page.items.length || received >= expected) return;
    }
  }

  return { pages, pageRows: () => pageRows };
}

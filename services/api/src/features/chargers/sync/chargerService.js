import pRetry from 'p-retry';
import {
  requestFailure,
  statusFailure,
} from '../../../importing/feeds/request.js';
import { ImportError } from '../../../importing/ImportError.js';
import { parseReply, QUOTA_CODE, refusal } from '../chargerReply.js';

export const LARGEST_PAGE_ROWS = 9999;
const SMALLEST_PAGE_ROWS = 1000;
const FIRST_PAGE_RETRIES = 3;
/** About three minutes. Giving up would throw away the pages in hand, and the calls that they cost. */
const LATER_PAGE_RETRIES = 7;
const LONGEST_PAUSE_MS = 60_000;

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
      throw new ImportError(
        {
          en: "Today's call budget is used up.",
          ko: '오늘의 호출 한도를 다 썼습니다.',
        },
        { reason: 'quota' },
      );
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
      // Any other 429 is a momentary limit on the rate.
      if (response.status === 429 && /quota/i.test(text))
        throw refusal(name, QUOTA_CODE);
      if (!response.ok && !text.includes('OpenAPI_ServiceResponse'))
        throw statusFailure(name, response.status);
      return { name, ...(await parseReply(name, text)) };
    } catch (error) {
      throw requestFailure(name, error);
    }
  }

  /** Yields `{ name, items, totalCount }` for each page, to the end that the latest page announces. */
  async function* pages(operation, queryNow = () => ({})) {
    let received = 0;
    let pageNo = 1;
    let timeouts;
    const retrying = {
      minTimeout: pauseMs,
      maxTimeout: LONGEST_PAUSE_MS,
      // On a first page, a garbled reply is more likely a wrong address, and giving up loses nothing.
      shouldRetry: ({ reason }) =>
        reason === 'timeout' ||
        reason === 'transient' ||
        (reason === 'garbled' && received > 0),
      onFailedAttempt({ reason }) {
        // Smaller pages double the calls that remain, so one timeout is not reason enough.
        if (reason !== 'timeout' || ++timeouts % 2) return;
        pageRows = Math.max(SMALLEST_PAGE_ROWS, Math.ceil(pageRows / 2));
        pageNo = Math.floor(received / pageRows) + 1;
        received = (pageNo - 1) * pageRows;
      },
    };
    async function nextPage() {
      const page = await call(operation, {
        ...queryNow(),
        pageNo,
        numOfRows: pageRows,
      });
      if (page.items.length || !(page.totalCount > received)) return page;
      const failure = new ImportError(
        {
          en: `${page.name} is empty, though it announces ${page.totalCount} rows.`,
          ko: `${page.name}: ${page.totalCount}행이 있다고 하지만 비어 있습니다.`,
        },
        { reason: 'garbled' },
      );
      throw Object.assign(failure, { page });
    }
    // A list that has been counted too long ends on such a page for good. The pages in hand are then kept.
    const endEarly = error => {
      if (!received || !error.page) throw error;
      return error.page;
    };
    for (; ; pageNo++) {
      timeouts = 0;
      const retries = received ? LATER_PAGE_RETRIES : FIRST_PAGE_RETRIES;
      const page = await pRetry(nextPage, { ...retrying, retries }).catch(
        endEarly,
      );
      received += page.items.length;
      yield page;
      if (!page.items.length || received >= (page.totalCount ?? 0)) return;
    }
  }

  return { pages, pageRows: () => pageRows };
}

import useSWR, { mutate } from 'swr';
import { http } from '../api/http.js';

/**
 * SWR's `{ data, error, mutate }` for a GET. Only a reply with `everyMs` reloads by itself: a table
 * that did could lose the row whose form is open.
 */
export const useReply = (path, { params, everyMs = 0 } = {}) =>
  useSWR(path && [path, params], () => http.get(path, { params }), {
    keepPreviousData: true,
    dedupingInterval: 0,
    // Drawn again even when it is the same, so that an age such as "5 minutes ago" moves on.
    compare: Object.is,
    refreshInterval: everyMs,
    revalidateOnFocus: everyMs > 0,
    revalidateOnReconnect: everyMs > 0,
  });

export const reloadReplies = () => mutate(() => true);

export const forgetReplies = () =>
  mutate(() => true, undefined, { revalidate: false });

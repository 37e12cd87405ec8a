import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { request } from '@/api/client';
import { isTemporary, plainFailure } from '@/api/RequestFailure';
import { cacheReply, readCachedReply } from './replyCache';

export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery(),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/**
 * A read that screens use through `useServerData`. `toCall(arg)` gives `request`'s arguments.
 * With `keepOffline`, a failed read answers with the last reply, marked by `savedAt`;
 * `cacheKey(arg)` and `readCache(db, key, arg)` then say which kept reply will do.
 */
export function defineQuery(
  name,
  toCall,
  {
    keepOffline = false,
    cacheKey = arg => `${name}(${JSON.stringify(arg)})`,
    readCache = (db, key) => readCachedReply(db, key),
  } = {},
) {
  async function queryFn(arg, { extra: { db } }) {
    try {
      const data = await request(...toCall(arg));
      // A full disk must not hide a good reply.
      if (keepOffline)
        await cacheReply(db, cacheKey(arg), data).catch(() => {});
      return { data };
    } catch (failure) {
      const data =
        keepOffline &&
        isTemporary(failure) &&
        (await readCache(db, cacheKey(arg), arg));
      return data ? { data } : { error: plainFailure(failure) };
    }
  }
  return queries.enhanceEndpoints({ addTagTypes: [name] }).injectEndpoints({
    endpoints: build => ({
      [name]: build.query({ queryFn, providesTags: [name] }),
    }),
    overrideExisting: true,
  }).endpoints[name];
}

/** Reloads the named queries wherever they are on screen. */
export const refreshQueries = (...names) => queries.util.invalidateTags(names);

/** Reloads every query that is on screen, and resolves once all have settled. */
export const reloadQueries = () => dispatch => {
  dispatch(queries.internalActions.onOnline());
  return Promise.all(dispatch(queries.util.getRunningQueriesThunk()));
};

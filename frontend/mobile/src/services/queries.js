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

/** Keeps a query's whole reply for each argument. */
export function wholeReplies(name) {
  const keyOf = arg => `${name}(${JSON.stringify(arg)})`;
  return {
    write: ({ db }, arg, reply) => cacheReply(db, keyOf(arg), reply),
    read: ({ db }, arg) => readCachedReply(db, keyOf(arg)),
  };
}

/**
 * A read that screens use through `useServerData`. `toCall(arg)` gives `request`'s arguments.
 * With `keepOffline`, a failed read answers with the last reply, marked by `savedAt`. A `cache` does
 * that its own way, by `write(app, arg, reply)`, `read(app, arg)` and, after a 404, `remove(app, arg)`.
 */
export function defineQuery(
  name,
  toCall,
  {
    keepOffline = false,
    cache = keepOffline ? wholeReplies(name) : undefined,
  } = {},
) {
  async function queryFn(arg, { dispatch, getState, extra: { db } }) {
    const app = { db, dispatch, getState };
    try {
      const data = await request(...toCall(arg));
      // A full disk must not hide a good reply.
      await cache?.write(app, arg, data).catch(() => {});
      return { data };
    } catch (failure) {
      if (failure.status === 404)
        await cache?.remove?.(app, arg).catch(() => {});
      const data = isTemporary(failure) && (await cache?.read(app, arg));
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

import { useDispatch } from 'react-redux';
import { reloadQueries } from '@/services/queries';
import { useOffline } from './useOffline';

/**
 * Loads a query of `defineQuery`. `savedAt` is set whenever `data` may be out of date. Options are
 * RTK Query's (`skip`, `pollingInterval`) and `keepPrevious`, which holds the last reply while the next loads.
 */
export function useServerData(query, arg, { keepPrevious, ...options } = {}) {
  const offline = useOffline();
  const result = query.useQuery(arg, {
    refetchOnMountOrArgChange: true,
    ...options,
  });
  const { currentData, isFetching, isUninitialized } = result;
  // What the backend says is gone must not stay on screen as if it were merely old.
  const data =
    result.error?.status === 404
      ? undefined
      : (currentData ?? (keepPrevious && isFetching ? result.data : undefined));
  const error = isFetching ? undefined : result.error;
  return {
    data,
    error,
    loading: isFetching && !data,
    refreshing: isFetching,
    savedAt:
      data &&
      (data.savedAt ??
        (offline || error ? result.fulfilledTimeStamp : undefined)),
    retry: () => isUninitialized || result.refetch(),
  };
}

/** Returns the function that reloads everything on screen. */
export function useReload() {
  const dispatch = useDispatch();
  return () => dispatch(reloadQueries());
}

import { feesQuery, modelsQuery, placesQuery } from '@/services/catalog';
import { useDebounced } from './useDebounced';
import { useServerData } from './useServerData';

function useSearch(query, text) {
  const settled = useDebounced(text.trim());
  return useServerData(query, settled, {
    skip: !settled || !text.trim(),
    keepPrevious: true,
  });
}

/** Both searches follow the text as it is typed, and ask nothing while it is empty. */
export const usePlaceSearch = text => useSearch(placesQuery, text);

export const useModelSearch = text => useSearch(modelsQuery, text);

export const useFees = options => useServerData(feesQuery, undefined, options);

import {
  feesQuery,
  modelsQuery,
  placesQuery,
  roamingFeesQuery,
} from '@/services/catalog';
import { roughPosition } from '@/utils/roughPosition';
import { useDebounced } from './useDebounced';
import { useServerData } from './useServerData';

function useSearch(query, text, toArg) {
  const settled = useDebounced(text.trim());
  return useServerData(query, toArg(settled), {
    skip: !settled || !text.trim(),
    keepPrevious: true,
  });
}

/** Both searches follow the text as it is typed, and ask nothing while it is empty. */
export const usePlaceSearch = (text, near) =>
  useSearch(placesQuery, text, q => ({ q, ...(near && roughPosition(near)) }));

export const useModelSearch = (text, params) =>
  useSearch(modelsQuery, text, q => ({ q, ...params }));

export const useFees = options => useServerData(feesQuery, undefined, options);

/** What an issuer's card pays at other operators. It asks nothing for any other card. */
export const useRoamingFees = card =>
  useServerData(roamingFeesQuery, card?.operator, { skip: !card?.operator });

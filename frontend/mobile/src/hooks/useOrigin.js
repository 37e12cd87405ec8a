import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { regionNameIn } from '@/config/regions';
import { locate } from '@/services/locating';
import { selectOrigin } from '@/store/slices/locationSlice';

/** Where searches and trips start. `refresh({ ask })` reads the position again. */
export function useOrigin() {
  const dispatch = useDispatch();
  const { i18n } = useTranslation();
  const origin = useSelector(selectOrigin);
  const { permission, position, locating } = useSelector(
    state => state.location,
  );
  const region = position ? null : origin;
  return {
    origin,
    source: origin && (region ? 'region' : 'gps'),
    regionName: region ? regionNameIn(i18n.language, region) : undefined,
    permission,
    locating,
    refresh: useCallback(options => dispatch(locate(options)), [dispatch]),
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MINUTE_MS } from '#rules';
import { nearbyQuery } from '@/services/stations';
import {
  centreSearched,
  filtersChosen,
  kindChosen,
  selectNearbyChoices,
  sortChosen,
} from '@/store/slices/nearbySlice';
import { isSet } from '@/utils/isSet';
import { orderStations } from '@/services/stations/rules';
import { availabilityOf } from '@/services/stations/wording';
import { useOrigin } from './useOrigin';
import { useReload, useServerData } from './useServerData';
import { useSettings } from './useSettings';

// Coarse, so that not every render makes a new list for the map to cluster.
const AGEING_STEP_MS = 10_000;
export const REFRESH_MS = { charge: MINUTE_MS, fuel: 10 * MINUTE_MS };

/** Home's kind, order and filters, with the ways to change them. */
export function useNearbyChoices() {
  const dispatch = useDispatch();
  const { kind, sort, fuelType, filters, defaults, lastCentre } =
    useSelector(selectNearbyChoices);
  const { source } = useOrigin();
  const changedOf = all =>
    Object.entries(all).filter(([name, value]) =>
      name in defaults
        ? String(value) !== String(defaults[name])
        : isSet(value),
    );
  return {
    kind,
    fuelType,
    filters,
    lastCentre,
    // "Near me" means nothing without a position.
    canSortByDistance: source === 'gps',
    sort: source === 'gps' ? sort : 'price',
    changedFilterCount: changedOf(filters).length,
    chooseKind: chosen => dispatch(kindChosen(chosen)),
    chooseSort: chosen => dispatch(sortChosen(chosen)),
    chooseFilters: chosen =>
      dispatch(
        filtersChosen({ kind, filters: Object.fromEntries(changedOf(chosen)) }),
      ),
  };
}

// To about 10 m, so that a drifting fix does not search again.
const rounded = degrees => Number(degrees.toFixed(4));

/** The stations around `centre` under Home's choices, in order. */
export function useNearbyStations(centre, now) {
  const { kind, sort, fuelType, filters } = useNearbyChoices();
  const { origin, source } = useOrigin();
  const { card } = useSettings();
  const isFocused = useIsFocused();
  const dispatch = useDispatch();
  const [lat, lng] = [rounded(centre.lat), rounded(centre.lng)];
  useEffect(() => {
    dispatch(centreSearched({ lat, lng }));
  }, [dispatch, lat, lng]);

  const query = useServerData(
    nearbyQuery,
    {
      kind,
      filters,
      centre: { lat, lng },
      card: kind === 'charge' ? card : null,
    },
    {
      pollingInterval: isFocused ? REFRESH_MS[kind] : 0,
      skipPollingIfUnfocused: true,
    },
  );
  const found = query.data?.stations;
  const position = source === 'gps' ? origin : null;

  // A status ages on the phone too, so what was free when it was saved may be unknown by now.
  const agedAt =
    filters.availableOnly && Math.ceil(now / AGEING_STEP_MS) * AGEING_STEP_MS;
  const stations = useMemo(
    () =>
      orderStations(found ?? [], { sort, fuelType, position }).filter(
        station => !agedAt || availabilityOf(station, agedAt).available > 0,
      ),
    [found, sort, fuelType, position, agedAt],
  );
  return { query, stations };
}

/** Returns the function that reads the position and the stations again. */
export function useRefreshNearby() {
  const { refresh: locate } = useOrigin();
  const reload = useReload();
  return () => Promise.all([locate(), reload()]);
}

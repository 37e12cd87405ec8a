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
import { useOrigin } from './useOrigin';
import { useServerData } from './useServerData';
import { useSettings } from './useSettings';

const REFRESH_MS = { charge: MINUTE_MS, fuel: 10 * MINUTE_MS };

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
export function useNearbyStations(centre) {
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

  const stations = useMemo(
    () => orderStations(found ?? [], { sort, fuelType, position }),
    [found, sort, fuelType, position],
  );
  return { query, stations };
}

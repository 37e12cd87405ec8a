import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_FAVORITES, MINUTE_MS } from '#rules';
import { syncFavorites } from '@/services/outbox';
import { stationsByIdQuery } from '@/services/stations';
import { saveState } from '@/store/persistence';
import {
  favoriteRemoved,
  favoriteSaved,
  selectFavorites,
} from '@/store/slices/favoritesSlice';
import { fuelToShow } from '@/services/stations/wording';
import { newId } from '@/utils/newId';
import { useNearbyChoices } from './useNearby';
import { useServerData } from './useServerData';
import { useToast } from './useToast';

/** A station's favorite, if it is one. Edits apply at once, and reach the backend through the outbox. */
export function useFavorite(station) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const favorites = useSelector(selectFavorites);
  const { fuelType } = useNearbyChoices();
  const { id: stationId, kind, name } = station;
  const favorite = favorites.find(each => each.stationId === stationId);

  /** Sets only the fields in `changes`. Resolves to whether it is on disk; the driver is told if not. */
  async function save(changes) {
    if (!favorite && favorites.length >= MAX_FAVORITES) {
      toast(t('favorites.full', { count: MAX_FAVORITES }));
      return false;
    }
    const fresh = {
      id: newId(),
      kind,
      stationId,
      name,
      ...(kind === 'fuel' && { fuelType: fuelToShow(station, fuelType) }),
    };
    dispatch(
      favoriteSaved({
        editId: newId(),
        favorite: fresh,
        changes,
        // Another phone may have removed it meanwhile.
        onlyIfPresent: Boolean(favorite),
      }),
    );
    return dispatch(saveState()).then(
      () => true,
      () => false,
    );
  }
  return {
    favorite,
    save,
    remove: () => dispatch(favoriteRemoved({ editId: newId(), stationId })),
  };
}

/** Every favorite with its `station`, where the backend or the cache knows it. */
export function useFavoriteStations() {
  const dispatch = useDispatch();
  const favorites = useSelector(selectFavorites);
  const isFocused = useIsFocused();
  useEffect(() => {
    // If it fails the phone's list stands, and the stations' query shows why.
    if (isFocused) dispatch(syncFavorites).catch(() => {});
  }, [dispatch, isFocused]);
  const ids = favorites.map(({ stationId }) => stationId);
  const query = useServerData(stationsByIdQuery, ids, {
    // Resubscribing on focus reloads it.
    skip: ids.length === 0 || !isFocused,
    keepPrevious: true,
    pollingInterval: MINUTE_MS,
    skipPollingIfUnfocused: true,
  });
  const stations = new Map(
    query.data?.stations.map(station => [station.id, station]),
  );
  return {
    query,
    favorites: favorites.map(favorite => ({
      ...favorite,
      station: stations.get(favorite.stationId),
    })),
    remove: stationId =>
      dispatch(favoriteRemoved({ editId: newId(), stationId })),
  };
}

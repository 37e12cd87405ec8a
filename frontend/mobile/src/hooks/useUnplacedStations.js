import { useIsFocused } from '@react-navigation/native';
import { unplacedQuery } from '@/services/stations';
import { orderStations } from '@/services/stations/rules';
import { roughPosition } from '@/utils/roughPosition';
import { REFRESH_MS, useNearbyChoices } from './useNearby';
import { useServerData } from './useServerData';

/** The fuel stations with no position in the districts around Home's search, as `{ district, stations }`, cheapest first. */
export function useUnplacedStations() {
  const { kind, filters, fuelType, lastCentre } = useNearbyChoices();
  const isFocused = useIsFocused();
  const skip = kind !== 'fuel' || !lastCentre;
  const centre = lastCentre && roughPosition(lastCentre);
  const { data } = useServerData(
    unplacedQuery,
    { centre, filters },
    {
      skip,
      pollingInterval: isFocused ? REFRESH_MS.fuel : 0,
      skipPollingIfUnfocused: true,
    },
  );
  return ((!skip && data?.districts) || [])
    .map(({ district, stations }) => ({
      district,
      stations: orderStations(stations, { sort: 'price', fuelType }),
    }))
    .filter(({ stations }) => stations.length > 0);
}

import { unplacedQuery } from '@/services/stations';
import { roughPosition } from '@/utils/roughPosition';
import { useNearbyChoices } from './useNearby';
import { useServerData } from './useServerData';

/** The fuel stations with no position in the districts around Home's search, as `{ district, stations }`. */
export function useUnplacedStations() {
  const { kind, filters, lastCentre } = useNearbyChoices();
  const skip = kind !== 'fuel' || !lastCentre;
  const centre = lastCentre && roughPosition(lastCentre);
  const { data } = useServerData(unplacedQuery, { centre, filters }, { skip });
  return (!skip && data?.districts) || [];
}

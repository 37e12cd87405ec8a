import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { MINUTE_MS } from '#rules';
import { pushChannel, stationTopic } from '@/services/pushChannel';
import { refreshQueries } from '@/services/queries';
import { priceTrendQuery, stationQuery } from '@/services/stations';
import { useServerData } from './useServerData';

/** One station, kept current while its screen is in front. A charger's change is pushed at once. */
export function useStation(stationId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const query = useServerData(stationQuery, stationId, {
    pollingInterval: isFocused ? MINUTE_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const hasChargers = query.data?.kind === 'charge';

  useEffect(() => {
    if (!hasChargers) return undefined;
    const topic = stationTopic(stationId);
    const reload = heard =>
      heard === topic && dispatch(refreshQueries('station'));
    const removers = [
      pushChannel.onMessage(message => reload(message.topic)),
      pushChannel.onJoined(reload),
    ];
    pushChannel.subscribe(topic);
    return () => {
      for (const remove of removers) remove();
      pushChannel.unsubscribe(topic);
    };
  }, [dispatch, hasChargers, stationId]);
  return query;
}

export const usePriceTrend = (stationId, range) =>
  useServerData(priceTrendQuery, { stationId, range });

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StationMap } from '@/device/StationMap';
import { kmToStop } from '@/services/guidance/legRules';
import { formatKm } from '@/utils/format';
import { styles } from './styles';

/** The car, its stop and the planned road between them. Turn-by-turn guidance is the navigation app's job. */
export function WatchMap({ watch }) {
  const { t } = useTranslation();
  const { stop, position, leg, request } = watch;
  const from = position ?? request.origin;
  const km = kmToStop(watch);
  const firstAhead = leg?.findIndex(({ kmLeft }) => kmLeft <= km);
  const ahead = useMemo(() => leg?.slice(firstAhead) ?? [], [leg, firstAhead]);
  const lines = useMemo(
    () => (leg ? [{ id: 'leg', points: leg, tone: 'best' }] : []),
    [leg],
  );
  const fitTo = useMemo(() => [from, ...ahead, stop], [from, ahead, stop]);
  const distance = position && formatKm(km);
  const markers = [
    {
      ...stop,
      id: 'stop',
      kind: 'charge',
      tone: 'best',
      label: distance && !leg ? t('plan.straight', { distance }) : distance,
      accessibilityLabel: stop.name,
    },
    position && {
      ...position,
      id: 'car',
      kind: 'here',
      accessibilityLabel: t('watch.car'),
    },
  ];
  return (
    <StationMap
      style={styles.map}
      accessibilityLabel={t('watch.map')}
      fitTo={fitTo}
      lines={lines}
      markers={markers.filter(Boolean)}
    />
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StationMap } from '@/device/StationMap';
import { forecastAtHalt } from '@/services/guidance/forecastRules';
import { haltIndexOf, joinLegs } from '@/services/guidance/legRules';
import { formatKm } from '@/utils/format';
import { styles } from './styles';

/** The car, its next halt and the planned road between them. Turn-by-turn guidance is the navigation app's job. */
export function WatchMap({ trip }) {
  const { t } = useTranslation();
  const { legs, position, atKm } = trip;
  const { goal, road, isPlanned } = useMemo(
    () => joinLegs(legs.slice(0, haltIndexOf({ legs }) + 1)),
    [legs],
  );
  const lines = useMemo(
    () => (isPlanned ? [{ id: 'leg', points: road, tone: 'best' }] : []),
    [road, isPlanned],
  );
  const fitTo = useMemo(
    () => [
      position ?? road[0],
      ...road.filter(({ km }) => km >= atKm),
      goal.place,
    ],
    [position, road, atKm, goal],
  );
  const markers = [
    {
      ...goal.place,
      id: 'halt',
      kind: goal.kind === 'via' ? 'destination' : goal.kind,
      tone: 'best',
      label: position && isPlanned && formatKm(forecastAtHalt(trip).km),
      accessibilityLabel: goal.place.name,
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

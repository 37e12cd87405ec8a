import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { straightKm } from '#rules';
import { StationMap } from '@/device/StationMap';
import { formatKm } from '@/utils/format';
import { styles } from './styles';

/** The car and its stop. Turn-by-turn guidance is the navigation app's job. */
export function WatchMap({ watch: { stop, position, request } }) {
  const { t } = useTranslation();
  const from = position ?? request.origin;
  const fitTo = useMemo(() => [from, stop], [from, stop]);
  const label =
    position &&
    t('plan.straight', { distance: formatKm(straightKm(position, stop)) });
  const markers = [
    {
      ...stop,
      id: 'stop',
      kind: 'charge',
      tone: 'best',
      label,
      accessibilityLabel: stop.name,
    },
    ...(position
      ? [
          {
            ...position,
            id: 'car',
            kind: 'here',
            accessibilityLabel: t('plan.here'),
          },
        ]
      : []),
  ];
  return (
    <StationMap
      style={styles.map}
      accessibilityLabel={t('watch.map')}
      fitTo={fitTo}
      markers={markers}
    />
  );
}

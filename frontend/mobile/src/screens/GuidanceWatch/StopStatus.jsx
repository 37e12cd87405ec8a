import { useTranslation } from 'react-i18next';
import { CHARGER_STATUSES, chargerSpeed } from '#rules';
import { kmToStop } from '@/services/guidance/legRules';
import { totalRangeKm } from '@/services/guidance/levelRules';
import { availabilityOf } from '@/services/guidance/rules';
import {
  describeCounts,
  describeStatus,
  describeStopNumber,
} from '@/services/guidance/wording';
import { formatKm, formatTime, joinFacts } from '@/utils/format';
import { StatusCard } from './StatusCard';

const LOOKS = {
  free: { tone: 'good', icon: 'check-circle' },
  full: { tone: 'bad', icon: 'alert' },
  unknown: { tone: 'unknown', icon: 'help-circle-outline' },
  outOfReach: { tone: 'bad', icon: 'battery-alert-variant-outline' },
};

function breakdownOf(t, reading) {
  if (!reading) return null;
  const { counts } = reading;
  if (!counts) return t('watch.pollFailed');
  if (availabilityOf(counts) === 'unknown') return t('watch.noStatus');
  return joinFacts(
    ...CHARGER_STATUSES.filter(
      status => status !== 'available' && counts[status] > 0,
    ).map(status => t(`watch.others.${status}`, { count: counts[status] })),
  );
}

const describeNeed = (t, { connectors, speed, minKw }) =>
  joinFacts(
    speed && t(`terms.speed.${speed}`),
    minKw && t('watch.minKw', { kw: minKw }),
    connectors
      .filter(
        connector =>
          speed !== 'fast' ||
          chargerSpeed({ connectors: [connector] }) === 'fast',
      )
      .map(connector => t(`terms.connector.${connector}`))
      .join('/'),
  );

/** The free chargers at the watched stop, or that the car will not get there. */
export function StopStatus({ watch, reading }) {
  const { t } = useTranslation();
  const status = watch.outOfReachAt
    ? {
        ...LOOKS.outOfReach,
        detail: t('watch.shortfall', {
          km: formatKm(kmToStop(watch)),
          range: formatKm(totalRangeKm(watch)),
        }),
        note: describeCounts(t, reading),
      }
    : {
        ...LOOKS[availabilityOf(reading?.counts)],
        detail: breakdownOf(t, reading),
        note: joinFacts(
          describeNeed(t, watch.need),
          reading?.counts &&
            t('watch.checked', { time: formatTime(reading.at) }),
        ),
      };
  return (
    <StatusCard
      lead={describeStopNumber(t, watch)}
      name={watch.stop.name}
      headline={describeStatus(t, watch, reading)}
      {...status}
    />
  );
}

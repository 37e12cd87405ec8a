import { useTranslation } from 'react-i18next';
import { CHARGER_STATUSES, chargerSpeed, straightKm } from '#rules';
import { GOAL_ICONS } from '@/components/common/goalIcons';
import {
  forecastAtHalt,
  forecastAtRefill,
  isLow,
  isPlaced,
} from '@/services/guidance/forecastRules';
import { haltOf } from '@/services/guidance/legRules';
import { totalRangeKm } from '@/services/guidance/levelRules';
import { chargersNow, statusOf } from '@/services/guidance/statusRules';
import { availabilityOf } from '@/services/guidance/tripRules';
import {
  describeArrival,
  describeFill,
  describeStatus,
  describeStay,
  describeStopNumber,
} from '@/services/guidance/wording';
import { formatPct } from '@/services/planning/wording';
import { formatKm, formatTime, joinFacts } from '@/utils/format';
import { StatusCard } from './StatusCard';

/** The last count of the chargers, always with its own time. */
function describeLastCount(t, watch, now) {
  const { chargers } = watch.trip;
  if (!chargers) return null;
  const { counts, at } = chargers;
  const availability = availabilityOf(counts);
  const isCurrent = chargersNow(watch, now) === availability;
  return t(isCurrent ? 'watch.counted' : 'watch.lastCounted', {
    status: t(`watch.status.${availability}`, { ...counts }),
    time: formatTime(at),
  });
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

function counted(t, { trip }) {
  const { counts, at } = trip.chargers;
  return {
    detail: joinFacts(
      ...CHARGER_STATUSES.filter(
        status => status !== 'available' && counts[status] > 0,
      ).map(status => t(`watch.others.${status}`, { count: counts[status] })),
    ),
    note: joinFacts(
      describeNeed(t, haltOf(trip).need),
      t('watch.checked', { time: formatTime(at) }),
    ),
  };
}

function unknown(t, watch, now) {
  const { chargers } = watch.trip;
  const isSilent = chargers && availabilityOf(chargers.counts) === 'unknown';
  return {
    detail: t(isSilent ? 'watch.noStatus' : 'watch.pollFailed'),
    note: !isSilent && describeLastCount(t, watch, now),
  };
}

function outOfReach(t, { trip }) {
  const { goal, km, share } = forecastAtRefill(trip);
  const rangeKm = totalRangeKm(trip);
  return {
    name: goal.place.name,
    // The range on the road ahead, which hills and speed make differ from the dashboard's.
    detail: t('watch.shortfall', {
      km: formatKm(km),
      range: formatKm(rangeKm && km / share),
    }),
  };
}

function onTheWay(t, { trip }) {
  const forecast = forecastAtHalt(trip);
  const isDoubtful =
    !isPlaced(trip) || forecast.isRough || isLow(trip, forecastAtRefill(trip));
  return {
    tone: isDoubtful ? 'unknown' : 'good',
    icon: GOAL_ICONS[forecast.goal.kind],
    detail: isPlaced(trip) && describeArrival(t, forecast),
  };
}

function filling(t, watch, now) {
  const { trip } = watch;
  const { goal, leaving } = forecastAtHalt(trip);
  const isRaised =
    leaving[goal.kind] >
    Math.ceil(Math.max(goal.leavePct, trip.levels[goal.kind]));
  return {
    icon: goal.kind === 'fuel' ? GOAL_ICONS.fuel : 'battery-charging-high',
    detail:
      isRaised &&
      t('watch.moreThanPlanned', { level: formatPct(goal.leavePct) }),
    note: describeLastCount(t, watch, now),
  };
}

/** For each status: its tone and icon, and the function that gives its other lines. */
const CARDS = {
  checking: ['unknown', 'help-circle-outline', () => {}],
  free: ['good', 'check-circle', counted],
  full: ['bad', 'alert', counted],
  unknown: ['unknown', 'help-circle-outline', unknown],
  outOfReach: ['bad', 'gauge-empty', outOfReach],
  passed: [
    'bad',
    'map-marker-remove-outline',
    (t, { trip }) => ({
      detail: t('watch.behind', {
        km: formatKm(straightKm(trip.position, haltOf(trip).place)),
      }),
    }),
  ],
  onTheWay: ['good', null, onTheWay],
  filling: ['good', null, filling],
  waiting: [
    'bad',
    'alert',
    (t, watch) => ({
      ...counted(t, watch),
      detail: t('watch.waitOrSwitch', { fill: describeFill(t, watch.trip) }),
    }),
  ],
  lastSeenFull: [
    'unknown',
    'help-circle-outline',
    (t, watch, now) => ({
      detail: t('watch.waitOrSwitch', { fill: describeFill(t, watch.trip) }),
      note: describeLastCount(t, watch, now),
    }),
  ],
  staying: [
    'good',
    GOAL_ICONS.via,
    (t, { trip }) => ({
      detail: describeStay(t, haltOf(trip)),
      note: t('watch.waitsForYou'),
    }),
  ],
  unwatched: [
    'unknown',
    'timer-sand-complete',
    t => ({ detail: t('watch.watchAgain'), note: t('watch.whyUnwatched') }),
  ],
};

/** The next halt, and the one thing to know about it. */
export function TripStatus({ controls: { watch, now } }) {
  const { t } = useTranslation();
  const { trip } = watch;
  const [tone, icon, linesOf] = CARDS[statusOf(watch, now)];
  return (
    <StatusCard
      tone={tone}
      icon={icon}
      lead={joinFacts(
        trip.phase === 'arrived' && t('watch.arrived'),
        describeStopNumber(t, trip),
      )}
      name={haltOf(trip).place.name}
      headline={describeStatus(t, watch, now)}
      {...linesOf(t, watch, now)}
    />
  );
}

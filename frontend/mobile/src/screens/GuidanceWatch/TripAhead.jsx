import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { kmToStop } from '@/services/guidance/legRules';
import { levelsAfter, levelToLeaveWith } from '@/services/guidance/levelRules';
import { isRunning } from '@/services/guidance/rules';
import { formatPct } from '@/services/planning/wording';
import { formatKm, formatMinutes, joinFacts } from '@/utils/format';
import { styles } from './styles';

function Step({ icon, name, facts, isLast }) {
  const { colors } = useTheme();
  return (
    <View testID="step" style={styles.step}>
      <View style={styles.rail}>
        <Icon source={icon} size={20} color={colors.primary} />
        {!isLast && (
          <View style={[styles.line, { backgroundColor: colors.secondary }]} />
        )}
      </View>
      <View style={[styles.fill, !isLast && styles.stepGap]}>
        <Text variant="titleSmall">{name}</Text>
        {facts.filter(Boolean).map(fact => (
          <Caption key={fact}>{fact}</Caption>
        ))}
      </View>
    </View>
  );
}

const describeLevels = (t, { kind, arriveLevelPct, leaveLevelPct }) =>
  arriveLevelPct != null &&
  t(`watch.visit.${kind}`, {
    from: formatPct(arriveLevelPct),
    to: formatPct(leaveLevelPct),
  });

const plannedFacts = (t, visit) => [
  joinFacts(
    describeLevels(t, visit),
    visit.chargeMin && formatMinutes(visit.chargeMin),
  ),
];

/** The watched stop is told from where the car is, and on what it has left. */
function liveFacts(t, watch) {
  const { leg, position, backup } = watch;
  const km = kmToStop(watch);
  return [
    leg &&
      joinFacts(
        position && t('watch.toGo', { km: formatKm(km) }),
        describeLevels(t, {
          kind: 'charge',
          arriveLevelPct: position
            ? levelsAfter(watch, km).chargePct
            : watch.arriveLevelPct,
          leaveLevelPct: levelToLeaveWith({
            ...watch,
            levels: { chargePct: 0 },
          }),
        }),
      ),
    backup &&
      t('watch.backup', { name: backup.stop.name, km: formatKm(backup.km) }),
    backup === null && t('watch.noBackup'),
  ];
}

function describeEnd(t, { canFinish, destinationLevelPct }) {
  if (canFinish === null) return t('watch.end.unplanned');
  if (!canFinish) return t('watch.end.gap');
  return (
    destinationLevelPct !== null &&
    t('watch.end.level', { level: formatPct(destinationLevelPct) })
  );
}

/** The stops that are left, then the destination. */
export function TripAhead({ watch, itinerary }) {
  const { t } = useTranslation();
  return (
    <View>
      {itinerary.visits.map((visit, index) => (
        <Step
          key={index}
          icon={visit.kind === 'fuel' ? 'gas-station' : 'ev-station'}
          name={visit.stop.name}
          facts={
            index === 0 && isRunning(watch)
              ? liveFacts(t, watch)
              : plannedFacts(t, visit)
          }
        />
      ))}
      <Step
        isLast
        icon={itinerary.canFinish === false ? 'alert' : 'flag-checkered'}
        name={watch.request.destination.name}
        facts={[describeEnd(t, itinerary)]}
      />
    </View>
  );
}

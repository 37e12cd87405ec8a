import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { GOAL_ICONS } from '@/components/common/goalIcons';
import {
  forecastOf,
  isPlaced,
  isShort,
} from '@/services/guidance/forecastRules';
import { isStation } from '@/services/guidance/legRules';
import { describeArrival, describeStay } from '@/services/guidance/wording';
import { formatPct } from '@/services/planning/wording';
import { formatKm, formatMinutes, joinFacts } from '@/utils/format';
import { styles } from './styles';

function Step({ icon, name, facts, isWarning, isLast }) {
  const { colors } = useTheme();
  return (
    <View testID="step" style={styles.step}>
      <View style={styles.rail}>
        <Icon
          source={isWarning ? 'alert' : icon}
          size={20}
          color={isWarning ? colors.error : colors.primary}
        />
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

function describeCall(t, forecast) {
  const { goal, arrival, leaving, isRough } = forecast;
  const { kind, chargeMin } = goal;
  if (!isStation(goal) || isShort(forecast) || isRough)
    return describeArrival(t, forecast);
  return joinFacts(
    t(`watch.visit.${kind}`, {
      from: formatPct(arrival[kind]),
      to: formatPct(leaving[kind]),
    }),
    chargeMin && formatMinutes(chargeMin),
  );
}

function describeBackup(t, { kind, backup }) {
  if (backup)
    return t('watch.backup', {
      name: backup.stop.name,
      km: formatKm(backup.km),
    });
  return kind === 'charge' && backup === null && t('watch.noBackup');
}

/** The stops, the vias and the destination that are left, each with the level that the car should have there. */
export function TripAhead({ trip }) {
  const { t } = useTranslation();
  const steps = forecastOf(trip).slice(trip.phase === 'arrived' ? 1 : 0);
  const isKnown = isPlaced(trip);
  return (
    <View>
      {steps.map((step, index) => (
        <Step
          key={index}
          icon={GOAL_ICONS[step.goal.kind]}
          name={step.goal.place.name}
          facts={[
            isKnown &&
              joinFacts(
                !step.isRough && formatKm(step.km),
                describeCall(t, step),
              ),
            step.goal.kind === 'via' && describeStay(t, step.goal),
            index === 0 && describeBackup(t, step.goal),
          ]}
          isWarning={isKnown && isShort(step)}
          isLast={index === steps.length - 1}
        />
      ))}
    </View>
  );
}

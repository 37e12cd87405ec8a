import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { formatKm, formatMinutes, formatWon, joinFacts } from '@/utils/format';
import {
  describeChargers,
  describeChargeTime,
  describeCost,
  describeUnitPrice,
  formatAmount,
  formatPct,
  tripMinutes,
} from '@/services/planning/wording';
import { levelsFor } from '@/services/planning/rules';
import { LevelStrip } from './LevelStrip';
import { OPTION_LOOK } from './optionLook';
import { Section } from './Section';
import { styles } from './styles';

function Step({ mark, name, level, facts = [], isLast, onPress }) {
  const { colors } = useTheme();
  const step = (
    <View style={styles.step}>
      <View style={styles.rail}>
        {mark}
        {!isLast && (
          <View
            style={[
              styles.railLine,
              { backgroundColor: colors.outlineVariant },
            ]}
          />
        )}
      </View>
      <View style={styles.stepBody}>
        <View style={styles.line}>
          <Text variant="titleSmall" style={styles.fill}>
            {name}
            {onPress && ' ›'}
          </Text>
          <Text variant="labelLarge">{level}</Text>
        </View>
        {facts.filter(Boolean).map(fact => (
          <Caption key={fact}>{fact}</Caption>
        ))}
      </View>
    </View>
  );
  return onPress ? (
    <TouchableRipple role="link" onPress={onPress}>
      {step}
    </TouchableRipple>
  ) : (
    step
  );
}

function toTargetText(t, request, { toTarget, leaveLevelPct, stopKind }) {
  if (Math.round(leaveLevelPct) >= levelsFor(request, stopKind).targetPct)
    return null;
  const cost = toTarget.costWon === null ? null : formatWon(toTarget.costWon);
  return t('result.journey.toTarget', {
    purchase: joinFacts(formatAmount(stopKind, toTarget.amount), cost),
  });
}

function totalsText(t, option) {
  const costs = [option, ...option.furtherStops].map(({ costWon }) => costWon);
  const isSummable = costs.length > 1 && !costs.includes(null);
  return (
    isSummable &&
    t('result.journey.allStops', {
      won: formatWon(costs.reduce((sum, won) => sum + won)),
    })
  );
}

/** The level along the trip, and each stop in turn. */
export function Journey({ request, option }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const look = OPTION_LOOK[option.kind];
  const stops = [{ ...option, atKm: option.toStopKm }, ...option.furtherStops];
  const endMark = icon => (
    <View style={styles.endMark}>
      <Icon source={icon} size={20} color={colors.onSurface} />
    </View>
  );
  const stopMark = number => (
    <View
      style={[
        styles.badge,
        {
          backgroundColor: colors[look.color],
          borderColor: colors[look.color],
        },
      ]}
    >
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={1.2}
        style={{ color: colors[look.ink] }}
      >
        {number}
      </Text>
    </View>
  );
  // A hybrid has two levels, so each of its figures says which it is.
  const storeOf = kind => (option.hybrid ? `${t(`plan.stores.${kind}`)} ` : '');
  const endLevel = ({ pct, fuelPct }) =>
    storeOf('fuel') + formatPct(fuelPct ?? pct);

  return (
    <Section title={t('result.journey.title')}>
      <LevelStrip option={option} />
      <View>
        <Step
          mark={endMark('circle-outline')}
          name={request.origin.name}
          level={endLevel(option.levels[0])}
        />
        {stops.map((stop, index) => (
          <Step
            key={stop.stopStationId}
            mark={stopMark(index + 1)}
            name={stop.stop.name}
            level={`${storeOf(stop.stopKind)}${formatPct(stop.arriveLevelPct)} → ${formatPct(stop.leaveLevelPct)}`}
            facts={[
              joinFacts(
                t('result.journey.at', { km: formatKm(stop.atKm) }),
                describeUnitPrice(stop.stopKind, stop.unitPriceWon),
              ),
              joinFacts(
                formatAmount(stop.stopKind, stop.amount),
                describeCost(t, stop.costWon),
              ),
              joinFacts(describeChargers(t, stop), describeChargeTime(t, stop)),
              index === 0 && toTargetText(t, request, option),
              index > 0 &&
                stop.hoursUnknown &&
                t('result.journey.hoursUnknown'),
            ]}
            onPress={() =>
              navigation.navigate('StationDetail', {
                stationId: stop.stopStationId,
              })
            }
          />
        ))}
        <Step
          isLast
          mark={endMark('flag-checkered')}
          name={request.destination.name}
          level={
            option.destinationLevelPct === null
              ? t('result.journey.outOfReach')
              : endLevel(option.levels.at(-1))
          }
          facts={[
            t('result.journey.distance', {
              km: formatKm(option.totalKm),
              expressway: formatKm(option.expresswayKm),
            }),
            joinFacts(
              t('result.journey.driving', {
                time: formatMinutes(
                  tripMinutes({ ...option, totalChargeMin: 0 }),
                ),
              }),
              option.totalChargeMin > 0 &&
                t('result.chargeTime', {
                  time: formatMinutes(option.totalChargeMin),
                }),
            ),
            totalsText(t, option),
          ]}
        />
      </View>
    </Section>
  );
}

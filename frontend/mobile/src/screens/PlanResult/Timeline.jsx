import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { stopKindsOf } from '#rules';
import { ApproximateMark } from '@/components/cards/ApproximateMark';
import { Caption } from '@/components/common/Caption';
import { ViaMark } from '@/components/common/ViaMark';
import { callsOf, followsStay, levelsAtVia } from '@/services/planning/rules';
import {
  factsOfVia,
  factsOfVisit,
  formatTimeAfter,
} from '@/services/planning/visitWording';
import {
  describeCost,
  describeLevels,
  formatPct,
} from '@/services/planning/wording';
import { formatKm, formatTime, joinFacts } from '@/utils/format';
import { NumberMark } from './NumberMark';
import { OPTION_LOOK } from './optionLook';
import { styles } from './styles';

function Step({ mark, isLast, children }) {
  const { colors } = useTheme();
  const rail = { backgroundColor: colors.outlineVariant };
  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        {mark}
        {!isLast && <View style={[styles.railLine, rail]} />}
      </View>
      <View style={styles.stepBody}>{children}</View>
    </View>
  );
}

const Heading = ({ name, time }) => (
  <View style={styles.line}>
    <Text variant="titleSmall" style={styles.fill}>
      {name}
    </Text>
    {time ? <Text variant="labelLarge">{time}</Text> : null}
  </View>
);

function End({ icon, name, time, level, isLast }) {
  const { colors } = useTheme();
  const mark = (
    <View style={styles.endMark}>
      <Icon source={icon} size={20} color={colors.onSurface} />
    </View>
  );
  return (
    <Step mark={mark} isLast={isLast}>
      <Heading name={name} time={time} />
      <Text variant="labelLarge">{level}</Text>
    </Step>
  );
}

function Drive({ text, isAlarming }) {
  const { colors } = useTheme();
  return (
    <Step>
      <Caption
        variant="bodySmall"
        style={[styles.drive, isAlarming && { color: colors.error }]}
      >
        {text}
      </Caption>
    </Step>
  );
}

function Fact({ icon, text, isWarning }) {
  const { colors } = useTheme();
  const color = isWarning ? colors.error : colors.onSurfaceVariant;
  return (
    <View style={styles.fact}>
      <View style={styles.factIcon}>
        <Icon source={icon} size={14} color={color} />
      </View>
      <Text variant="bodySmall" style={[styles.fill, { color }]}>
        {text}
      </Text>
    </View>
  );
}

function Visit({ visit, time, mark, store, facts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stop, stopStationId: stationId, buyWon } = visit;
  return (
    <TouchableRipple
      role="link"
      testID="visit"
      onPress={() => navigation.navigate('StationDetail', { stationId })}
    >
      <Step mark={mark}>
        <Heading name={`${stop.name}\u00a0›`} time={time} />
        <View style={styles.purchase}>
          <Text variant="titleMedium">{store + describeLevels(visit)}</Text>
          <Text variant={buyWon === null ? 'labelLarge' : 'titleMedium'}>
            {describeCost(t, buyWon)}
          </Text>
        </View>
        {facts.map(fact => (
          <Fact key={fact.text} {...fact} />
        ))}
        <ApproximateMark station={stop} />
      </Step>
    </TouchableRipple>
  );
}

function Via({ option, via, time, levelAt }) {
  const { t } = useTranslation();
  const { arrival, filledPct } = levelsAtVia(option, via);
  const level = arrival
    ? [levelAt(arrival), filledPct && formatPct(filledPct)]
        .filter(Boolean)
        .join(' → ')
    : t('journey.outOfReach');
  const mark = (
    <View style={styles.endMark}>
      <ViaMark letter={via.letter} />
    </View>
  );
  return (
    <View testID="via">
      <Step mark={mark}>
        <Heading name={via.name} time={arrival && time} />
        <Text variant="labelLarge">{level}</Text>
        {factsOfVia(t, option, via).map(fact => (
          <Fact key={fact.text} {...fact} />
        ))}
      </Step>
    </View>
  );
}

/** The trip in order: where, when, from and to what level, what is paid, and the backup. */
export function Timeline({ plan, request, option }) {
  const { t } = useTranslation();
  const { levels, totalKm, canFinish, gap } = option;
  const calls = callsOf(option);
  const kinds = stopKindsOf(request.vehicle);
  const isHybrid = kinds.length > 1;
  const levelOf = (kind, pct) =>
    `${t(`plan.stores.${kind}`)} ${formatPct(pct)}`;
  const levelAt = ({ pct, fuelPct, batteryPct }) =>
    isHybrid
      ? joinFacts(levelOf('fuel', fuelPct), levelOf('charge', batteryPct))
      : levelOf(kinds[0], pct);
  // A hybrid has two levels, so each stop says which it raises.
  const storeOf = kind => (isHybrid ? `${t(`plan.stores.${kind}`)} ` : '');
  const timeAfter = (time, from) =>
    formatTimeAfter(time, from?.leaveAt ?? from?.arriveAt ?? plan.departAt);
  function driveTo(atKm, from) {
    const fromKm = from?.atKm ?? 0;
    const holdsGap =
      gap &&
      Math.round(fromKm) <= Math.round(gap.fromKm) &&
      gap.fromKm < atKm - 1;
    return holdsGap ? (
      <Drive
        isAlarming
        text={t('journey.gap', {
          km: formatKm(Math.round(gap.toKm) - Math.round(gap.fromKm)),
        })}
      />
    ) : (
      <Drive text={t('journey.drive', { km: formatKm(atKm - fromKm) })} />
    );
  }

  return (
    <View>
      <End
        icon="circle-outline"
        name={request.origin.name}
        time={formatTime(plan.departAt)}
        level={levelAt(levels[0])}
      />
      {calls.map((call, at) => {
        const time = timeAfter(call.arriveAt, calls[at - 1]);
        return (
          <Fragment key={at}>
            {driveTo(call.atKm, calls[at - 1])}
            {call.isVia ? (
              <Via option={option} via={call} time={time} levelAt={levelAt} />
            ) : (
              <Visit
                visit={call}
                time={time}
                mark={
                  <NumberMark
                    number={call.number}
                    look={OPTION_LOOK[option.kind]}
                  />
                }
                store={storeOf(call.stopKind)}
                facts={factsOfVisit(t, call, {
                  request,
                  isHybrid,
                  isLater: call.number > 1 || followsStay(option),
                })}
              />
            )}
          </Fragment>
        );
      })}
      {driveTo(totalKm, calls.at(-1))}
      <End
        isLast
        icon="flag-checkered"
        name={request.destination.name}
        time={canFinish && timeAfter(option.destinationAt, calls.at(-1))}
        level={
          option.destinationLevelPct === null
            ? t('journey.outOfReach')
            : levelAt(levels.at(-1))
        }
      />
    </View>
  );
}

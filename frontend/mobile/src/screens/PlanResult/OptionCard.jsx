import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { buysBeyondTarget } from '@/services/planning/rules';
import {
  describeExit,
  describeStopCount,
  describeTripCost,
  describeUnitPrice,
  formatAmount,
  formatPct,
} from '@/services/planning/wording';
import { formatKm, formatMinutes, formatWon, joinFacts } from '@/utils/format';
import { ChoiceCard, useIsTight } from './ChoiceCard';
import { Figure } from './Figure';
import { OPTION_LOOK } from './optionLook';
import { styles } from './styles';

/** The option's line as the map draws it. */
function LineKey({ color, dashed }) {
  const piece = <View style={[styles.keyPiece, { backgroundColor: color }]} />;
  return (
    <View style={[styles.lineKey, dashed && styles.dashedKey]}>
      {piece}
      {piece}
    </View>
  );
}

function FirstStop({ option }) {
  const { t } = useTranslation();
  const { stop, stopKind, amount, costWon } = option;
  const facts = [
    joinFacts(
      describeUnitPrice(stopKind, option.unitPriceWon),
      stopKind === 'charge' &&
        t('result.freeChargers', { count: option.freeChargers }),
    ),
    describeExit(t, option),
    stop.approximate && t('places.approximate'),
  ];
  return (
    <>
      <View style={styles.stopFacts}>
        <Text variant="titleSmall" numberOfLines={2}>
          {stop.name}
        </Text>
        {facts.filter(Boolean).map(fact => (
          <Caption key={fact} variant="bodySmall">
            {fact}
          </Caption>
        ))}
      </View>
      <Figure
        label={
          buysBeyondTarget(option)
            ? t('result.figures.part', {
                amount: formatAmount(stopKind, amount),
              })
            : t('result.figures.cost')
        }
        value={costWon === null ? t('result.unknown') : formatWon(costWon)}
      />
      <Figure
        label={t('result.figures.detour')}
        value={`+${formatKm(option.detourKm)}`}
      />
      <Figure
        label={t('result.figures.added')}
        value={`+${formatMinutes(option.addedMin)}`}
      />
    </>
  );
}

function Nonstop({ option: { totalKm, levels } }) {
  const { t } = useTranslation();
  const { pct, fuelPct = pct } = levels.at(-1);
  return (
    <>
      <Text variant="titleSmall" style={styles.stopFacts}>
        {t('result.noStopNeeded')}
      </Text>
      <Figure label={t('result.figures.distance')} value={formatKm(totalKm)} />
      <Figure label={t('result.figures.left')} value={formatPct(fuelPct)} />
    </>
  );
}

function whatTotalHolds({ stopCount, tollWon }) {
  if (stopCount === 0) return tollWon > 0 ? 'tollsOnly' : 'nothingToPay';
  return tollWon > 0 ? 'withTolls' : 'tollFree';
}

/** The whole trip first, then its first stop. */
export function OptionCard({ option, chosen, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTight = useIsTight();
  const { kind, canFinish, tripWon, stopCount } = option;
  const look = OPTION_LOOK[kind];
  const color = colors[look.color];
  return (
    <ChoiceCard
      testID={`option-${kind}`}
      title={t(`result.kinds.${kind}`)}
      figure={describeTripCost(t, option)}
      figureIsWords={tripWon === null}
      isAlarming={!canFinish}
      color={color}
      chosen={chosen}
      onPress={onPress}
      mark={!isTight && <LineKey color={color} dashed={look.dashed} />}
    >
      {tripWon !== null && (
        <Caption variant="bodySmall">
          {t(`result.${whatTotalHolds(option)}`)}
        </Caption>
      )}
      {canFinish && (
        <Text variant="labelLarge">
          {joinFacts(
            formatMinutes(option.tripMin),
            describeStopCount(t, stopCount),
          )}
        </Text>
      )}
      <Divider style={styles.cardRule} />
      {option.stop ? (
        <FirstStop option={option} />
      ) : (
        <Nonstop option={option} />
      )}
    </ChoiceCard>
  );
}

/** The place of an option that has no eligible stop. */
export function OmittedCard({ kind, reason }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ChoiceCard
      title={t(`result.kinds.${kind}`)}
      figure={t('result.omitted')}
      figureIsWords
      color={colors.onSurfaceVariant}
      chosen={false}
    >
      <Caption variant="bodySmall">{t(`noStop.reasons.${reason}`)}</Caption>
    </ChoiceCard>
  );
}

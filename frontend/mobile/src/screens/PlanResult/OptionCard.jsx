import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Icon, Text, useTheme } from 'react-native-paper';
import { stopKindsOf } from '#rules';
import { Caption } from '@/components/common/Caption';
import {
  addedMinOf,
  followsStay,
  lowArrivalPct,
  stopWonOf,
} from '@/services/planning/rules';
import {
  describeCostParts,
  describeExit,
  describeLevels,
  describeRoads,
  describeStopCount,
  describeTripCost,
  describeUnitPrice,
  formatAmount,
  formatKw,
  formatPct,
} from '@/services/planning/wording';
import { formatKm, formatMinutes, formatWon, joinFacts } from '@/utils/format';
import { ChoiceCard, LeadFigure, useIsTight } from './ChoiceCard';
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

/** Warns of an arrival under the reserve. */
function LowArrival({ plan, request, option }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pct = lowArrivalPct(option, plan.reservePct);
  if (pct === null) return null;
  const [kind] = stopKindsOf(request.vehicle);
  return (
    <View style={styles.warning}>
      <Icon source="alert" size={14} color={colors.error} />
      <Text
        variant="labelMedium"
        style={[styles.fill, { color: colors.error }]}
      >
        {t(`result.lowArrival.${kind}`, { level: formatPct(pct) })}
      </Text>
    </View>
  );
}

function FirstStop({ option, warning }) {
  const { t } = useTranslation();
  const { stop, stopKind, chargerKw, freeChargers, workingChargers } = option;
  const won = stopWonOf(option);
  const facts = [
    joinFacts(
      formatAmount(stopKind, option.buyAmount),
      describeUnitPrice(stopKind, option.unitPriceWon),
    ),
    stopKind === 'charge' &&
      joinFacts(
        chargerKw && formatKw(chargerKw),
        followsStay(option)
          ? t('result.inOrder', { count: workingChargers })
          : t('result.freeChargers', { count: freeChargers }),
      ),
    !option.staysOnHighway && describeExit(t, option),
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
      {warning}
      <Figure
        label={t(`plan.stores.${stopKind}`)}
        value={describeLevels(option)}
      />
      <Figure
        label={t('result.figures.detour')}
        value={`+${formatKm(option.detourKm)}`}
      />
      <Figure
        label={t('result.figures.added')}
        value={`+${formatMinutes(addedMinOf(option))}`}
      />
      <Figure
        label={t('result.figures.cost')}
        value={won === null ? t('result.unknown') : formatWon(won)}
      />
      <Caption variant="bodySmall" style={styles.costParts}>
        {describeCostParts(t, option)}
      </Caption>
    </>
  );
}

function Nonstop({ option: { totalKm, levels }, warning }) {
  const { t } = useTranslation();
  const { pct, fuelPct = pct } = levels.at(-1);
  return (
    <>
      <Text variant="titleSmall" style={styles.stopFacts}>
        {t('result.noStopNeeded')}
      </Text>
      {warning}
      <Figure label={t('result.figures.distance')} value={formatKm(totalKm)} />
      <Figure label={t('result.figures.left')} value={formatPct(fuelPct)} />
    </>
  );
}

function whatTotalHolds({ stopCount, tollWon }) {
  if (stopCount === 0) return tollWon > 0 ? 'tollsOnly' : 'nothingToPay';
  return tollWon > 0 ? 'withTolls' : 'tollFree';
}

function Trip({ plan, option, isBoth }) {
  const { t } = useTranslation();
  const { canFinish, tripWon, tollWon, tripMin, stopCount } = option;
  const other = plan.options.find(each => each !== option);
  const roads = describeRoads(option, other);
  return (
    <>
      <LeadFigure isWords={tripWon === null} isAlarming={!canFinish}>
        {describeTripCost(t, option)}
      </LeadFigure>
      {canFinish && (
        <>
          <Caption variant="bodySmall">
            {t(
              `result.${tripWon === null ? 'tollsAlone' : whatTotalHolds(option)}`,
              {
                won: formatWon(tollWon),
              },
            )}
          </Caption>
          <Text variant="labelLarge">
            {joinFacts(formatMinutes(tripMin), describeStopCount(t, stopCount))}
          </Text>
        </>
      )}
      {roads ? (
        <Caption
          variant="bodySmall"
          numberOfLines={isBoth ? 3 : 2}
          style={!isBoth && styles.roads}
        >
          {roads}
        </Caption>
      ) : null}
    </>
  );
}

/** The whole trip first, then its first stop. With `isBoth`, one wide card stands for two options that are alike. */
export function OptionCard({ plan, request, option, isBoth, chosen, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTight = useIsTight();
  const { kind } = option;
  const look = OPTION_LOOK[kind];
  const color = colors[look.color];
  const trip = <Trip isBoth={isBoth} plan={plan} option={option} />;
  const Stop = option.stop ? FirstStop : Nonstop;
  const warning = <LowArrival plan={plan} request={request} option={option} />;
  return (
    <ChoiceCard
      testID={`option-${kind}`}
      title={t(`result.kinds.${isBoth ? 'both' : kind}`)}
      color={color}
      chosen={chosen}
      onPress={onPress}
      mark={!isTight && <LineKey color={color} dashed={look.dashed} />}
    >
      {isBoth && !isTight ? (
        <View style={styles.halves}>
          <View style={styles.fill}>
            {trip}
            {warning}
          </View>
          <Divider style={styles.halfRule} />
          <View style={styles.fill}>
            <Stop option={option} />
          </View>
        </View>
      ) : (
        <>
          {trip}
          <Divider style={styles.cardRule} />
          <Stop option={option} warning={warning} />
        </>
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
      color={colors.onSurfaceVariant}
      chosen={false}
    >
      <LeadFigure isWords>{t('result.omitted')}</LeadFigure>
      <Caption variant="bodySmall">{t(`noStop.reasons.${reason}`)}</Caption>
    </ChoiceCard>
  );
}

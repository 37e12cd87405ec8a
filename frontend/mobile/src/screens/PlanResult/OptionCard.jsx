import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { formatKm, formatMinutes, joinFacts } from '@/utils/format';
import {
  describeCost,
  describeUnitPrice,
  tripMinutes,
} from '@/services/planning/wording';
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

function remarksOn(
  t,
  { canFinish, furtherStops, leavesHighway, staysOnHighway },
) {
  return [
    leavesHighway && t('result.leavesHighway'),
    staysOnHighway && t('result.staysOnHighway'),

    canFinish &&
      furtherStops.length > 0 &&
      t('result.moreStops', { count: furtherStops.length }),
  ];
}

export function OptionCard({ option, chosen, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTight = useIsTight();
  const { kind, stop, stopKind, costWon } = option;
  const look = OPTION_LOOK[kind];
  const color = colors[look.color];
  const offer = joinFacts(
    describeUnitPrice(stopKind, option.unitPriceWon),
    stopKind === 'charge' &&
      t('result.freeChargers', { count: option.freeChargers }),
  );

  return (
    <ChoiceCard
      testID={`option-${kind}`}
      title={t(`result.kinds.${kind}`)}
      figure={describeCost(t, costWon)}
      color={color}
      chosen={chosen}
      onPress={onPress}
      mark={!isTight && <LineKey color={color} dashed={look.dashed} />}
    >
      <Text variant="labelLarge" numberOfLines={3}>
        {stop.name}
      </Text>
      <View style={styles.growing}>
        {[offer, ...remarksOn(t, option)].filter(Boolean).map(fact => (
          <Caption key={fact} variant="bodySmall">
            {fact}
          </Caption>
        ))}
        {!option.canFinish && (
          <Text variant="labelMedium" style={{ color: colors.error }}>
            {t('result.cannotFinish')}
          </Text>
        )}
      </View>
      <Divider style={styles.cardRule} />
      <Figure
        label={t('result.figures.detour')}
        value={`+${formatKm(option.detourKm)}`}
      />
      <Figure
        label={t('result.figures.added')}
        value={`+${formatMinutes(option.addedMin)}`}
      />
      {stopKind === 'charge' && (
        <Figure
          label={t('result.figures.charging')}
          value={t('result.about', { time: formatMinutes(option.chargeMin) })}
        />
      )}
      <Figure
        label={t('result.figures.trip')}
        value={option.canFinish ? formatMinutes(tripMinutes(option)) : '–'}
      />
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
      <Text variant="titleSmall" style={styles.cost}>
        {t('result.omitted')}
      </Text>
      <Caption variant="bodySmall">{t(`noStop.reasons.${reason}`)}</Caption>
    </ChoiceCard>
  );
}

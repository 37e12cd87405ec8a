import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { formatKm, formatMinutes, joinFacts } from '@/utils/format';
import {
  describeCost,
  describeUnitPrice,
  tripMinutes,
} from '@/utils/planWording';
import { ChoiceCard } from './ChoiceCard';
import { Figure } from './Figure';
import { OPTION_LOOK } from './optionLook';
import { styles } from './styles';

const LEAST_WIDTH_FOR_KEY = 360;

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
    !canFinish && t('result.cannotFinish'),
    canFinish &&
      furtherStops.length > 0 &&
      t('result.moreStops', { count: furtherStops.length }),
  ];
}

export function OptionCard({ option, chosen, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { kind, stop, stopKind, costWon } = option;
  const look = OPTION_LOOK[kind];
  const color = colors[look.color];
  const offer = joinFacts(
    describeUnitPrice(stopKind, option.unitPriceWon),
    stopKind === 'charge' &&
      t('result.freeChargers', { count: option.freeChargers }),
  );
  const hasRoom = width / fontScale >= LEAST_WIDTH_FOR_KEY;
  return (
    <ChoiceCard
      testID={`option-${kind}`}
      title={t(`result.kinds.${kind}`)}
      color={color}
      chosen={chosen}
      onPress={onPress}
      mark={hasRoom && <LineKey color={color} dashed={look.dashed} />}
    >
      <Text
        variant={costWon === null ? 'titleMedium' : 'headlineSmall'}
        maxFontSizeMultiplier={1.15}
        style={styles.cost}
      >
        {describeCost(t, costWon)}
      </Text>
      <Text variant="labelLarge" numberOfLines={2}>
        {stop.name}
      </Text>
      <View style={styles.growing}>
        {[offer, ...remarksOn(t, option)].filter(Boolean).map(fact => (
          <Caption key={fact} variant="bodySmall">
            {fact}
          </Caption>
        ))}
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
        value={formatMinutes(tripMinutes(option))}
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
      <Caption variant="bodySmall">{t(`result.reasons.${reason}`)}</Caption>
    </ChoiceCard>
  );
}

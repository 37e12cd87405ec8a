import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Icon, Text, useTheme } from 'react-native-paper';
import { energyStore } from '#rules';
import { Caption } from '@/components/common/Caption';
import { formatKm, formatNumber, formatWon } from '@/utils/format';
import { levelsFor } from '@/services/planning/rules';
import {
  describeUnitPrice,
  formatAmount,
  formatPct,
  UNITS,
} from '@/services/planning/wording';
import { Section } from './Section';
import { styles } from './styles';

const Line = ({ title, working, won, variant = 'bodyLarge' }) => (
  <View style={styles.line}>
    <View style={styles.fill}>
      <Text variant={variant}>{title}</Text>
      {working ? <Caption>{working}</Caption> : null}
    </View>
    {won !== null && <Text variant={variant}>{formatWon(won)}</Text>}
  </View>
);

function Insight({ icon, text }) {
  const { colors } = useTheme();
  return (
    <View style={styles.insight}>
      <Icon source={icon} size={20} color={colors.primary} />
      <Text variant="bodyMedium" style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

function savingText(t, { savingWon, eligibleCount }) {
  if (eligibleCount === 1) return t('result.cost.onlyStop');
  if (savingWon === null) return null;
  const verdict = ['dearer', 'typical', 'saving'][Math.sign(savingWon) + 1];
  return t(`result.cost.${verdict}`, {
    won: formatWon(Math.abs(savingWon)),
    total: formatNumber(eligibleCount),
  });
}

function lostText(t, { lowerPriceLost: lost, stopKind, costWon }) {
  if (!lost) return null;
  const isEligible = lost.costWon !== undefined;
  const reason =
    lost.reason === 'detour' && lost.costWon === costWon
      ? 'detourEven'
      : lost.reason;
  return t(`result.cost.lost.${reason}`, {
    name: lost.name,
    price: describeUnitPrice(stopKind, lost.unitPriceWon),
    ...(isEligible && {
      km: formatKm(lost.detourKm),
      won: formatWon(Math.abs(lost.costWon - costWon)),
    }),
  });
}

/** The cost worked out in the driver's own numbers, and why this stop won. */
export function CostWorking({ request, option }) {
  const { t } = useTranslation();
  const { stopKind, amount, unitPriceWon, costWon } = option;
  const { capacity, economy } = energyStore(request.vehicle, stopKind);
  const { levelPct, targetPct } = levelsFor(request, stopKind);
  const price =
    describeUnitPrice(stopKind, unitPriceWon) ?? t('result.priceUnknown');
  const insights = [
    ['piggy-bank-outline', savingText(t, option)],
    ['scale-balance', lostText(t, option)],
  ].filter(([, text]) => text);
  return (
    <Section title={t('result.cost.title')}>
      <Line
        title={t(`result.cost.buy.${stopKind}`, {
          from: formatPct(levelPct),
          to: formatPct(targetPct),
          capacity: formatAmount(stopKind, capacity),
        })}
        working={`${formatAmount(stopKind, amount, 2)} × ${price}`}
        won={option.purchaseWon}
      />
      <Line
        title={t(`result.cost.detour.${stopKind}`)}
        working={`${formatNumber(option.detourKm, 2)} km ÷ ${economy} km/${UNITS[stopKind]} × ${price}`}
        won={option.detourWon}
      />
      {costWon !== null && (
        <>
          <Divider />
          <Line
            variant="titleMedium"
            title={t('result.cost.total')}
            won={costWon}
          />
        </>
      )}
      {insights.map(([icon, text]) => (
        <Insight key={icon} icon={icon} text={text} />
      ))}
      <Caption variant="bodySmall">{t('result.cost.leftOut')}</Caption>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Icon, Text, useTheme } from 'react-native-paper';
import { energyStore } from '#rules';
import { Caption } from '@/components/common/Caption';
import { reasonsFor } from '@/services/planning/reasonWording';
import { buysBeyondTarget, levelsFor } from '@/services/planning/rules';
import {
  describeUnitPrice,
  formatAmount,
  formatPct,
  UNITS,
} from '@/services/planning/wording';
import { formatNumber, formatWon } from '@/utils/format';
import { CostLine } from './CostLine';
import { Section } from './Section';
import { styles } from './styles';

function Reason({ icon, text }) {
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

function Working({ request, option }) {
  const { t } = useTranslation();
  const { stopKind, amount, unitPriceWon } = option;
  const { capacity, economy } = energyStore(request.vehicle, stopKind);
  const { levelPct, targetPct } = levelsFor(request, stopKind);
  const price = describeUnitPrice(stopKind, unitPriceWon);
  const purchase = targetPct
    ? t(`whyStop.buy.${stopKind}`, {
        from: formatPct(levelPct),
        to: formatPct(targetPct),
        capacity: formatAmount(stopKind, capacity),
      })
    : t('whyStop.buy.needed');
  return (
    <>
      <CostLine
        title={purchase}
        working={`${formatAmount(stopKind, amount, 2)} × ${price}`}
        cost={formatWon(option.purchaseWon)}
      />
      <CostLine
        title={t(`whyStop.detour.${stopKind}`)}
        working={`${formatNumber(option.detourKm, 2)} km ÷ ${economy} km/${UNITS[stopKind]} × ${price}`}
        cost={formatWon(option.detourWon)}
      />
      <Divider />
      <CostLine
        isTotal
        title={t('whyStop.total')}
        cost={formatWon(option.costWon)}
      />
      {buysBeyondTarget(option) && (
        <Caption>
          {t('whyStop.buysMore', {
            amount: formatAmount(stopKind, amount),
            bought: formatAmount(stopKind, option.buyAmount),
          })}
        </Caption>
      )}
    </>
  );
}

/** The first stop's cost worked out in the driver's own numbers, and why it won. */
export function CostWorking({ request, option }) {
  const { t } = useTranslation();
  if (option.costWon === null) return null;
  return (
    <Section
      title={t(option.stopCount > 1 ? 'whyStop.titleFirst' : 'whyStop.title')}
    >
      {reasonsFor(t, option).map(reason => (
        <Reason key={reason.icon} {...reason} />
      ))}
      <Working request={request} option={option} />
    </Section>
  );
}

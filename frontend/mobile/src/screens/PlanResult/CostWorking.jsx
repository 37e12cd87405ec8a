import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { energyStore } from '#rules';
import { Caption } from '@/components/common/Caption';
import {
  buysBeyondTarget,
  levelsFor,
  stopWonOf,
} from '@/services/planning/rules';
import {
  describeUnitPrice,
  formatAmount,
  formatPct,
  UNITS,
} from '@/services/planning/wording';
import { formatNumber, formatWon } from '@/utils/format';
import { CostLine } from './CostLine';

/** The first stop's cost by the formula that ranks stops, in the driver's own numbers. */
export function CostWorking({ request, option }) {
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
        title={
          buysBeyondTarget(option)
            ? t('whyStop.totalForTarget')
            : t('whyStop.total')
        }
        cost={formatWon(option.costWon)}
      />
      {buysBeyondTarget(option) && (
        <Caption>
          {t('whyStop.buysMore', {
            amount: formatAmount(stopKind, amount),
            bought: formatAmount(stopKind, option.buyAmount),
            won: formatWon(stopWonOf(option)),
          })}
        </Caption>
      )}
    </>
  );
}

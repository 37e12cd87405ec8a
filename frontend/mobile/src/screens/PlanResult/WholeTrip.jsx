import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { STATION_KINDS } from '#rules';
import { Caption } from '@/components/common/Caption';
import { remarksOn } from '@/services/planning/noticeWording';
import { stopsOf } from '@/services/planning/rules';
import { describeCost, formatAmount } from '@/services/planning/wording';
import { formatKm, formatMinutes, formatWon, joinFacts } from '@/utils/format';
import { CostLine } from './CostLine';
import { LevelStrip } from './LevelStrip';
import { Section } from './Section';
import { Timeline } from './Timeline';

const sumOf = (stops, figure) =>
  stops.some(stop => stop[figure] === null)
    ? null
    : stops.reduce((sum, stop) => sum + stop[figure], 0);

function Totals({ plan, option }) {
  const { t } = useTranslation();
  const { totalKm, expresswayKm, totalMin, totalChargeMin } = option;
  const purchaseOf = kind => {
    const stops = stopsOf(option).filter(({ stopKind }) => stopKind === kind);
    if (stops.length === 0) return null;
    const amount = formatAmount(kind, sumOf(stops, 'buyAmount'));
    return (
      <CostLine
        key={kind}
        title={t(`journey.bought.${kind}`, { amount })}
        cost={describeCost(t, sumOf(stops, 'buyWon'))}
      />
    );
  };
  return (
    <>
      <Divider />
      {STATION_KINDS.map(purchaseOf)}
      <CostLine title={t('journey.tolls')} cost={formatWon(option.tollWon)} />
      <CostLine
        isTotal
        title={t('result.wholeTrip')}
        cost={describeCost(t, option.tripWon)}
      />
      <Caption variant="bodySmall">
        {joinFacts(
          t('journey.distance', {
            km: formatKm(totalKm),
            expressway: formatKm(expresswayKm),
          }),
          t('journey.driving', { time: formatMinutes(totalMin) }),
          totalChargeMin > 0 &&
            t('result.chargeTime', { time: formatMinutes(totalChargeMin) }),
        )}
      </Caption>
      {option.roads.length > 0 && (
        <Caption variant="bodySmall">{option.roads.join(' → ')}</Caption>
      )}
      <Caption variant="bodySmall">
        {remarksOn(t, plan, option).join(' ')}
      </Caption>
    </>
  );
}

/** The chosen option from door to door. */
export function WholeTrip({ plan, request, option }) {
  const { t } = useTranslation();
  return (
    <Section title={t('journey.title')}>
      <Timeline plan={plan} request={request} option={option} />
      <LevelStrip option={option} reservePct={plan.reservePct} />
      {option.canFinish && <Totals plan={plan} option={option} />}
    </Section>
  );
}

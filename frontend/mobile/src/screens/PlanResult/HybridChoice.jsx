import { useTranslation } from 'react-i18next';
import { Text, useTheme } from 'react-native-paper';
import { STATION_KINDS } from '#rules';
import { Caption } from '@/components/common/Caption';
import { Badge } from '@/components/common/Badge';
import { addedMinOf, stopWonOf } from '@/services/planning/rules';
import { formatKm, formatMinutes, formatWon, joinFacts } from '@/utils/format';
import { CardPair, ChoiceCard } from './ChoiceCard';
import { Figure } from './Figure';

function Side({ kind, option, onPick }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { better, missing, [kind]: choice } = option.hybrid;
  const title = t(`result.hybrid.${kind}`);
  if (!choice)
    return (
      <ChoiceCard title={title} color={colors.onSurfaceVariant} chosen={false}>
        <Caption variant="bodySmall">
          {t(`noStop.reasons.${missing.reason}`)}
        </Caption>
      </ChoiceCard>
    );
  const won = stopWonOf(choice);
  return (
    <ChoiceCard
      testID={`hybrid-${kind}`}
      title={title}
      color={colors.onSurface}
      chosen={option.stopKind === kind}
      onPress={onPick && (() => onPick(choice.stopStationId))}
      mark={
        better === kind && (
          <Badge tone="good" label={t('result.hybrid.better')} />
        )
      }
    >
      <Figure
        label={
          <Text variant="titleSmall">
            {choice.wonPerKm === null
              ? t('result.priceUnknown')
              : `${formatWon(choice.wonPerKm, 1)}/km`}
          </Text>
        }
        value={`+${formatMinutes(addedMinOf(choice))}`}
      />
      <Caption variant="bodySmall" numberOfLines={1}>
        {choice.stop.name}
      </Caption>
      <Caption variant="bodySmall">
        {joinFacts(
          won !== null && formatWon(won),
          `+${formatKm(choice.detourKm)}`,
        )}
      </Caption>
    </ChoiceCard>
  );
}

/** What "Better" means, and why the trip may stop at the other kind. */
function Remarks({ plan, option }) {
  const { t } = useTranslation();
  const { better, fuelRequired, fuel, charge } = option.hybrid;
  const isPassedOver =
    better === 'charge' && option.stopKind === 'fuel' && !option.picked;
  const longerMin =
    isPassedOver && fuel && addedMinOf(charge) - addedMinOf(fuel);
  const remarks = [
    better && t('result.hybrid.explained'),
    longerMin >= 1
      ? t('result.hybrid.chargingIsSlow', { time: formatMinutes(longerMin) })
      : better === 'charge' && fuelRequired && t('result.hybrid.fuelRequired'),
    plan.homeWonPerKm &&
      t('result.hybrid.home', { won: formatWon(plan.homeWonPerKm, 1) }),
  ];
  return (
    <Caption variant="bodySmall">{remarks.filter(Boolean).join(' ')}</Caption>
  );
}

/** A plug-in hybrid's best fuel stop beside its best charging stop. Either can be made the stop. */
export function HybridChoice({ plan, option, onPick }) {
  const { t } = useTranslation();
  return (
    <>
      <CardPair label={t('result.hybrid.title')}>
        {STATION_KINDS.map(kind => (
          <Side key={kind} kind={kind} option={option} onPick={onPick} />
        ))}
      </CardPair>
      <Remarks plan={plan} option={option} />
    </>
  );
}

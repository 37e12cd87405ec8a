import { useTranslation } from 'react-i18next';
import { Divider, Text, useTheme } from 'react-native-paper';
import { STATION_KINDS } from '#rules';
import { Caption } from '@/components/common/Caption';
import { Badge } from '@/components/common/Badge';
import { formatKm, formatMinutes, formatWon } from '@/utils/format';
import { formatAmount } from '@/services/planning/wording';
import { CardPair, ChoiceCard } from './ChoiceCard';
import { Figure } from './Figure';
import { Section } from './Section';
import { styles } from './styles';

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
  const rate =
    choice.wonPerKm === null ? (
      t('result.priceUnknown')
    ) : (
      <>
        {formatWon(choice.wonPerKm, 1)}
        <Caption variant="bodySmall">/km</Caption>
      </>
    );
  return (
    <ChoiceCard
      testID={`hybrid-${kind}`}
      title={title}
      figure={rate}
      figureIsWords={choice.wonPerKm === null}
      color={colors.onSurface}
      chosen={option.stopKind === kind}
      onPress={onPick && (() => onPick(choice.stopStationId))}
      mark={
        better === kind && (
          <Badge tone="good" label={t('result.hybrid.better')} />
        )
      }
    >
      <Text variant="labelLarge" numberOfLines={2} style={styles.stopFacts}>
        {choice.stop.name}
      </Text>
      <Divider style={styles.cardRule} />
      <Figure
        label={formatAmount(kind, choice.amount)}
        value={
          choice.costWon === null
            ? t('result.unknown')
            : formatWon(choice.costWon)
        }
      />
      <Figure
        label={t('result.figures.detour')}
        value={`+${formatKm(choice.detourKm)}`}
      />
      <Figure
        label={t('result.figures.added')}
        value={`+${formatMinutes(choice.addedMin)}`}
      />
      <Figure
        label={t('result.figures.charging')}
        value={kind === 'charge' ? formatMinutes(choice.chargeMin) : '–'}
      />
      <Figure
        label={t('result.figures.stops')}
        value={choice.canFinish ? choice.stopCount : '–'}
      />
    </ChoiceCard>
  );
}

/** A plug-in hybrid's best fuel stop beside its best charging stop. Either can be made the stop. */
export function HybridChoice({ plan, option, onPick }) {
  const { t } = useTranslation();
  const { better, fuelRequired } = option.hybrid;
  const remarks = [
    better === 'charge' && fuelRequired && t('result.hybrid.fuelRequired'),
    plan.homeWonPerKm &&
      t('result.hybrid.home', { won: formatWon(plan.homeWonPerKm, 1) }),
  ];
  const title = t('result.hybrid.title');
  return (
    <Section title={title}>
      <CardPair label={title}>
        {STATION_KINDS.map(kind => (
          <Side key={kind} kind={kind} option={option} onPick={onPick} />
        ))}
      </CardPair>
      {remarks.filter(Boolean).map(remark => (
        <Text key={remark} variant="bodyMedium">
          {remark}
        </Text>
      ))}
      <Caption variant="bodySmall">{t('result.hybrid.explained')}</Caption>
    </Section>
  );
}

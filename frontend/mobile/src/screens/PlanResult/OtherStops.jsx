import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { energyStore } from '#rules';
import { StopRow } from '@/components/cards/StopRow';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { SpeedControl } from '@/components/common/SpeedControl';
import { formatWon } from '@/utils/format';
import { DetourChart } from './DetourChart';
import { OPTION_LOOK } from './optionLook';
import { Section } from './Section';
import { styles } from './styles';

const byCost = (a, b) =>
  (a.costWon === null) - (b.costWon === null) ||
  a.costWon - b.costWon ||
  a.addedMin - b.addedMin;

function differenceFrom(option, { costWon }) {
  if (costWon === null || option.costWon === null || costWon === option.costWon)
    return null;
  return `${costWon > option.costWon ? '+' : '−'}${formatWon(Math.abs(costWon - option.costWon))}`;
}

/** The eligible stops on a chart, and those worth a thought in a list. `onPick` is absent while offline. */
export function OtherStops({ request, option, onPick, onSpeed }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const choices = [option, ...option.alternatives].sort(byCost);
  const look = OPTION_LOOK[option.kind];
  const chosenPaint = { fill: colors[look.color], ink: colors[look.ink] };

  const numberOf = (choice, index) => {
    const chosen = choice === option;
    const paint = chosen
      ? { backgroundColor: chosenPaint.fill, borderColor: chosenPaint.fill }
      : { borderColor: colors.onSurface };
    return (
      <View style={[styles.badge, paint]}>
        <Text
          variant="labelMedium"
          maxFontSizeMultiplier={1.2}
          style={chosen && { color: chosenPaint.ink }}
        >
          {index + 1}
        </Text>
      </View>
    );
  };
  return (
    <Section title={t('result.others.title')}>
      {option.stopKind === 'charge' && onSpeed && (
        <SpeedControl
          vehicle={request.vehicle}
          value={request.filters.speed ?? 'any'}
          onChange={onSpeed}
        />
      )}
      {option.chart.length > 1 && (
        <DetourChart
          option={option}
          choices={choices}
          economy={energyStore(request.vehicle, option.stopKind).economy}
          chosenPaint={chosenPaint}
          onPick={onPick}
        />
      )}
      <View
        role="radiogroup"
        aria-label={t('result.others.list')}
        style={styles.bleed}
      >
        {choices.map((choice, index) => (
          <StopRow
            key={choice.stopStationId}
            role="radio"
            aria-checked={choice === option}
            choice={choice}
            lead={numberOf(choice, index)}
            aside={
              <Caption variant="labelMedium">
                {choice === option
                  ? t('result.others.yours')
                  : differenceFrom(option, choice)}
              </Caption>
            }
            highlighted={choice === option}
            onPress={
              onPick &&
              (() => choice !== option && onPick(choice.stopStationId))
            }
          />
        ))}
      </View>
      {option.alternatives.length === 0 && (
        <Caption>{t('result.others.unbeaten')}</Caption>
      )}
      {option.picked && (
        <ActionButton
          mode="text"
          icon="undo"
          disabled={!onPick}
          onPress={() => onPick(undefined)}
        >
          {t('result.others.reset')}
        </ActionButton>
      )}
    </Section>
  );
}

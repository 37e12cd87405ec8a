import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { energyStore } from '#rules';
import { StopRow } from '@/components/cards/StopRow';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { compareTrips } from '@/services/planning/comparisonWording';
import { byWholeTrip } from '@/services/planning/rules';
import { DetourChart } from './DetourChart';
import { NumberMark } from './NumberMark';
import { OPTION_LOOK } from './optionLook';
import { Section } from './Section';
import { styles } from './styles';

/** The eligible stops on a chart, and those worth a thought in a list. `onPick` is absent while offline. */
export function OtherStops({ request, option, onPick }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const choices = [option, ...option.alternatives].sort(byWholeTrip);
  const look = OPTION_LOOK[option.kind];
  const chosenPaint = { fill: colors[look.color], ink: colors[look.ink] };

  return (
    <Section title={t('result.others.title')}>
      {option.chart.length > 1 && (
        <DetourChart
          option={option}
          choices={choices}
          economy={energyStore(request.vehicle, option.stopKind).economy}
          chosenPaint={chosenPaint}
          onPick={onPick}
        />
      )}
      {option.alternatives.length > 0 && (
        <Caption>{t('result.others.compared')}</Caption>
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
            lead={
              <NumberMark
                number={index + 1}
                look={choice === option ? look : undefined}
              />
            }
            headline={
              choice === option
                ? t('result.others.yours')
                : compareTrips(t, choice, option)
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

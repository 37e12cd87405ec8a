import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StopRow } from '@/components/cards/StopRow';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { compareTrips } from '@/services/planning/comparisonWording';
import { choicesOf } from '@/services/planning/rules';
import { NumberMark } from './NumberMark';
import { OPTION_LOOK } from './optionLook';
import { Section } from './Section';
import { styles } from './styles';

/** The first stops that are worth a thought. `onPick` is absent while offline. */
export function OtherStops({ option, onPick }) {
  const { t } = useTranslation();
  const choices = choicesOf(option);
  const look = OPTION_LOOK[option.kind];
  if (choices.length === 1 && !option.picked) return null;
  return (
    <Section title={t('result.others.title')}>
      <Caption>{t('result.others.compared')}</Caption>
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

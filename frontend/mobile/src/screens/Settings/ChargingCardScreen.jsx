import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider, List } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { ServerData } from '@/components/common/ServerData';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/config/theme';
import { useFees } from '@/hooks/useCatalog';
import { useSettings } from '@/hooks/useSettings';

// The ministry runs chargers too, under this code of the feed. Its card has a row of its own.
const MINISTRY_OPERATOR = 'ME';

export function ChargingCardScreen({ navigation }) {
  const { t } = useTranslation();
  const { card: chosen, change } = useSettings();
  const fees = useFees();

  function row(card, title, description) {
    const isChosen =
      card?.type === chosen?.type && card?.operator === chosen?.operator;
    return (
      <List.Item
        key={card?.operator}
        role="radio"
        aria-checked={isChosen}
        accessibilityLabel={title}
        title={title}
        description={description}
        left={props => (
          <List.Icon
            {...props}
            icon={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
          />
        )}
        onPress={() => {
          change({ card });
          navigation.goBack();
        }}
      />
    );
  }
  return (
    <ScreenFrame padded={false} savedAt={fees.savedAt}>
      {row(null, t('settings.cards.none'), t('settings.cardHints.none'))}
      {row(
        { type: 'ministry' },
        t('settings.cards.ministry'),
        t('settings.cardHints.ministry'),
      )}
      <Divider />
      <Caption style={styles.hint}>{t('settings.cardHints.member')}</Caption>
      <ServerData query={fees}>
        {({ operators }) =>
          operators
            .filter(({ id }) => id !== MINISTRY_OPERATOR)
            .map(({ id, name }) => row({ type: 'member', operator: id }, name))
        }
      </ServerData>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACE.md, paddingBottom: SPACE.sm },
});

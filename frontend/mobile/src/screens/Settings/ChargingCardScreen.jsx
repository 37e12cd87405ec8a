import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider, List } from 'react-native-paper';
import { compactText } from '#rules';
import { Caption } from '@/components/common/Caption';
import { SearchField } from '@/components/common/SearchField';
import { ServerData } from '@/components/common/ServerData';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/config/theme';
import { useFees } from '@/hooks/useCatalog';
import { useSettings } from '@/hooks/useSettings';
import { useSinglePress } from '@/hooks/useSinglePress';
import { cardsIn, isIssuedBy } from '@/services/fees/rules';

export function ChargingCardScreen({ navigation }) {
  const { t } = useTranslation();
  const { card: chosen, change } = useSettings();
  const goBack = useSinglePress(navigation.goBack);
  const fees = useFees();
  const [typed, setTyped] = useState('');

  function row(card, isChosen, title, description) {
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
        onPress={event => {
          change({ card });
          goBack(event);
        }}
      />
    );
  }
  /** There are over a hundred, so the driver's own comes first. */
  function issuerRows(reply) {
    const found = cardsIn(reply)
      .filter(({ name }) => compactText(name).includes(compactText(typed)))
      .sort((a, b) => isIssuedBy(chosen, b) - isIssuedBy(chosen, a));
    if (typed && !found.length)
      return <Caption style={styles.hint}>{t('fees.noCardFound')}</Caption>;
    return found.map(issuer =>
      row(
        { type: 'member', operator: issuer.id },
        isIssuedBy(chosen, issuer),
        issuer.name,
      ),
    );
  }
  return (
    <ScreenFrame padded={false} savedAt={fees.savedAt}>
      {row(
        null,
        !chosen,
        t('settings.cards.none'),
        t('settings.cardHints.none'),
      )}
      {row(
        { type: 'ministry' },
        chosen?.type === 'ministry',
        t('settings.cards.ministry'),
        t('settings.cardHints.ministry'),
      )}
      <Divider />
      <Caption style={styles.hint}>{t('settings.cardHints.member')}</Caption>
      <SearchField
        label={t('fees.searchCards')}
        value={typed}
        onChange={setTyped}
        style={styles.search}
      />
      <ServerData query={fees}>{issuerRows}</ServerData>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACE.md, marginBottom: SPACE.sm },
  hint: { padding: SPACE.md, paddingBottom: SPACE.sm },
});

import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { StateMessage } from '@/components/common/StateMessage';

export function SearchResults(props) {
  const { t } = useTranslation();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <StateMessage
          title={t('subsidy.noMatch')}
          text={t('subsidy.noMatchText')}
        />
      }
      {...props}
    />
  );
}

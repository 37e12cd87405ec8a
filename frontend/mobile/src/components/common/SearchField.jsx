import { useTranslation } from 'react-i18next';
import { Searchbar } from 'react-native-paper';

export function SearchField({ label, onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <Searchbar
      placeholder={label}
      accessibilityLabel={label}
      searchAccessibilityLabel={t('common.search')}
      clearAccessibilityLabel={t('common.clear')}
      autoCorrect={false}
      onChangeText={onChange}
      {...props}
    />
  );
}

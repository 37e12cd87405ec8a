import { useTranslation } from 'react-i18next';
import { Appbar } from 'react-native-paper';
import { useSinglePress } from '@/hooks/useSinglePress';

/** The header of stack and tab screens. A screen may set the `title` and `headerRight` options. */
export function TitleBar({ navigation, options, back }) {
  const { t } = useTranslation();
  const goBack = useSinglePress(navigation.goBack);
  return (
    <Appbar.Header mode="small">
      {back && (
        <Appbar.BackAction
          accessibilityLabel={t('common.back')}
          onPress={goBack}
        />
      )}
      <Appbar.Content title={options.title} />
      {options.headerRight?.()}
    </Appbar.Header>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { styles } from './styles';

/** Stop, beside the screen's main button. */
export function TripActions({ onStop, label, ...main }) {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <ActionButton mode="outlined" onPress={onStop}>
        {t('watch.stop')}
      </ActionButton>
      <ActionButton style={styles.mainAction} {...main}>
        {label}
      </ActionButton>
    </View>
  );
}

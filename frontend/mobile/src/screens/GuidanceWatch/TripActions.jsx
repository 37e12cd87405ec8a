import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { styles } from './styles';

/** Stop, beside the screen's main button. A button with a new label is a new one, so a double tap cannot press it. */
export function TripActions({ onStop, label, isBusy, ...main }) {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <ActionButton mode="outlined" onPress={onStop}>
        {t('watch.stop')}
      </ActionButton>
      <ActionButton
        key={label}
        style={styles.mainAction}
        loading={isBusy}
        disabled={isBusy}
        {...main}
      >
        {label}
      </ActionButton>
    </View>
  );
}

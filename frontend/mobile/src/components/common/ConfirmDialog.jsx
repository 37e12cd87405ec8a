import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog, Portal, Text, useTheme } from 'react-native-paper';
import { DOUBLE_TAP_MS } from '@/hooks/useSinglePress';
import { ActionButton } from './ActionButton';

export const ConfirmDialog = ({ visible, ...props }) =>
  visible ? <OpenDialog {...props} /> : null;

function OpenDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onDismiss,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [openedAt] = useState(Date.now);
  // The second tap of a double tap on what opened it lands on the backdrop.
  const dismissFromOutside = () =>
    Date.now() - openedAt > DOUBLE_TAP_MS && onDismiss();
  return (
    <Portal>
      <Dialog visible onDismiss={dismissFromOutside}>
        <Dialog.Title style={styles.title}>{title}</Dialog.Title>
        <Dialog.Content>
          <Text variant="bodyMedium">{text}</Text>
        </Dialog.Content>
        <Dialog.Actions style={styles.actions}>
          <ActionButton mode="text" onPress={onDismiss}>
            {cancelLabel ?? t('common.cancel')}
          </ActionButton>
          <ActionButton
            mode="text"
            textColor={destructive ? colors.error : undefined}
            onPress={onConfirm}
          >
            {confirmLabel}
          </ActionButton>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 20, lineHeight: 28 },
  actions: { flexWrap: 'wrap' },
});

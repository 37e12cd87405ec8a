import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog, Portal, Text, useTheme } from 'react-native-paper';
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
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss}>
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

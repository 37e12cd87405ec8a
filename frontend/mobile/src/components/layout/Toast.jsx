import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useShownToast } from '@/hooks/useToast';

export function Toast() {
  const { text, serial, hide } = useShownToast();
  if (!text) return null;
  return (
    <Snackbar
      key={serial}
      visible
      duration={4000}
      onDismiss={hide}
      wrapperStyle={styles.clearOfTabs}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  clearOfTabs: { bottom: 64, pointerEvents: 'none' },
});

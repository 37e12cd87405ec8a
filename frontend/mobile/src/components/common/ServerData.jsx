import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACE } from '@/config/theme';
import { StateMessage } from './StateMessage';

/** Draws `children(data)` of a `useServerData` result, or its loading or failed state. */
export function ServerData({ query: { data, error, retry }, children }) {
  const { t } = useTranslation();
  if (data) return children(data);
  if (!error)
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        style={styles.spinner}
      />
    );
  return (
    <StateMessage
      icon={
        error.kind === 'unreachable'
          ? 'cloud-off-outline'
          : 'alert-circle-outline'
      }
      title={t('common.loadFailed')}
      text={error.message}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACE.xl },
});

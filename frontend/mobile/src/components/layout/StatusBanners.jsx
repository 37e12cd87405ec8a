import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { useOffline } from '@/hooks/useOffline';
import { useReload } from '@/hooks/useServerData';
import { useSession } from '@/hooks/useSession';
import { formatTime } from '@/utils/format';

/** Says when what is on screen is sample data, old, or cut off from the backend. */
export function StatusBanners({ savedAt }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const offline = useOffline();
  const reload = useReload();
  const { sample, expired } = useSession();
  const age = savedAt
    ? t(offline ? 'common.offlineAsOf' : 'common.staleAsOf', {
        time: formatTime(savedAt),
      })
    : offline && t('common.offline');
  return (
    <View aria-live="polite">
      {sample && (
        <Caption
          variant="labelSmall"
          style={[styles.sample, { backgroundColor: colors.surfaceVariant }]}
        >
          {t('common.sample')}
        </Caption>
      )}
      {age ? (
        <Notice
          flush
          icon="cloud-off-outline"
          text={age}
          action={!offline && { label: t('common.retry'), onPress: reload }}
        />
      ) : null}
      {expired && route.name !== 'Account' && (
        <Notice
          flush
          icon="account-alert-outline"
          text={t('common.signedOut')}
          action={{
            label: t('common.signIn'),
            onPress: () => navigation.navigate('Account'),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { textAlign: 'center', paddingVertical: 1 },
});

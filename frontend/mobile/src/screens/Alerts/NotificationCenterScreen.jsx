import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  Divider,
  Icon,
  Text,
  TouchableRipple,
  useTheme,
} from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useAlertHistory } from '@/hooks/useAlerts';
import { ALERT_ICONS, describeAlert } from '@/services/alerts/wording';
import { formatTime, joinFacts } from '@/utils/format';
import { styles } from './styles';

function AlertRow({ alert, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, body } = describeAlert(alert);
  const when = joinFacts(
    formatTime(alert.receivedAt),
    !alert.read && t('alerts.unread'),
  );
  return (
    <TouchableRipple
      role="button"
      accessibilityLabel={`${title}, ${body}, ${when}`}
      onPress={onPress}
    >
      <View style={styles.row}>
        <Icon
          source={ALERT_ICONS[alert.type]}
          size={24}
          color={alert.read ? colors.outline : colors.primary}
        />
        <View style={styles.words}>
          <Text variant={alert.read ? 'bodyLarge' : 'titleMedium'}>
            {title}
          </Text>
          <Text variant="bodyMedium">{body}</Text>
          <Caption variant="bodySmall">{when}</Caption>
        </View>
      </View>
    </TouchableRipple>
  );
}

export function NotificationCenterScreen() {
  const { t } = useTranslation();
  const { history, unreadCount, open, markAllRead } = useAlertHistory();
  return (
    <ScreenFrame
      scroll={false}
      padded={false}
      footer={
        unreadCount > 0 && (
          <ActionButton mode="text" onPress={markAllRead}>
            {t('alerts.markAllRead')}
          </ActionButton>
        )
      }
    >
      {history.length === 0 ? (
        <StateMessage
          icon="bell-outline"
          title={t('alerts.emptyTitle')}
          text={t('alerts.emptyText')}
        />
      ) : (
        <FlatList
          data={history}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => (
            <AlertRow alert={item} onPress={() => open(item)} />
          )}
        />
      )}
    </ScreenFrame>
  );
}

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
import { Badge } from '@/components/common/Badge';
import { Caption } from '@/components/common/Caption';
import { StateMessage } from '@/components/common/StateMessage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useAlertHistory, useUnreadCount } from '@/hooks/useAlerts';
import { formatTime, joinFacts } from '@/utils/format';
import { styles } from './styles';

function AlertRow({ alert, icon, title, body, outdated, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mark = outdated && t('alerts.outdated');
  const ink = { color: outdated ? colors.onSurfaceVariant : colors.onSurface };
  const when = joinFacts(
    formatTime(alert.receivedAt),
    !alert.read && t('alerts.unread'),
  );
  return (
    <TouchableRipple
      role="button"
      accessibilityLabel={[mark, title, body, when].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <View style={styles.row}>
        <Icon
          source={icon}
          size={24}
          color={alert.read || outdated ? colors.outline : colors.primary}
        />
        <View style={styles.words}>
          <Text variant={alert.read ? 'bodyLarge' : 'titleMedium'} style={ink}>
            {title}
          </Text>
          <Text variant="bodyMedium" style={ink}>
            {body}
          </Text>
          <View style={styles.foot}>
            {mark && <Badge icon="history" label={mark} />}
            <Caption variant="bodySmall">{when}</Caption>
          </View>
        </View>
      </View>
    </TouchableRipple>
  );
}

export function NotificationCenterScreen() {
  const { t } = useTranslation();
  const { history, describe, open, markAllRead } = useAlertHistory();
  const unreadCount = useUnreadCount();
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
            <AlertRow
              alert={item}
              {...describe(item)}
              onPress={() => open(item)}
            />
          )}
        />
      )}
    </ScreenFrame>
  );
}

import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/common/LinkRow';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useUnreadCount } from '@/hooks/useAlerts';

const ROWS = [
  {
    screen: 'NotificationCenter',
    icon: 'bell-outline',
    title: 'alerts.centerTitle',
  },
  { screen: 'Inbox', icon: 'email-outline', title: 'inbox.title' },
  { screen: 'Subsidy', icon: 'cash-multiple', title: 'subsidy.title' },
  { screen: 'Recalls', icon: 'car-wrench', title: 'recalls.title' },
  {
    screen: 'AlertSettings',
    icon: 'bell-cog-outline',
    title: 'alerts.settingsTitle',
  },
  { screen: 'Settings', icon: 'cog-outline', title: 'settings.title' },
];

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const notes = {
    NotificationCenter:
      unreadCount > 0
        ? t('alerts.unreadCount', { count: unreadCount })
        : undefined,
  };
  return (
    <ScreenFrame padded={false}>
      {ROWS.map(({ screen, icon, title }) => (
        <LinkRow
          key={screen}
          icon={icon}
          title={t(title)}
          description={notes[screen]}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </ScreenFrame>
  );
}

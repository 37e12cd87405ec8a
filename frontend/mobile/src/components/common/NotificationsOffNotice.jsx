import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { Notice } from './Notice';

/** Goes beside any alert toggle. Draws nothing while notifications are allowed. */
export function NotificationsOffNotice() {
  const { t } = useTranslation();
  const { granted, enable } = useNotificationPermission();
  if (granted !== false) return null;
  return (
    <Notice
      icon="bell-off-outline"
      text={t('alerts.notAllowed')}
      action={{ label: t('alerts.enable'), onPress: enable }}
    />
  );
}

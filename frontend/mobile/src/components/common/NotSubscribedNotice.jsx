import { useTranslation } from 'react-i18next';
import { useSubscriptionRefusal } from '@/hooks/useAlerts';
import { Notice } from './Notice';

/** Says so while the backend has refused this phone's vehicles and regions, so that alerts may not come. */
export function NotSubscribedNotice() {
  const { t } = useTranslation();
  const { refusal, retry } = useSubscriptionRefusal();
  if (!refusal) return null;
  return (
    <Notice
      icon="bell-alert-outline"
      text={`${t('alerts.notSubscribed')} ${refusal}`}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

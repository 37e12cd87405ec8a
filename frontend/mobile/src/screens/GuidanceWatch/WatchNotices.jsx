import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useAlertPrefs } from '@/hooks/useAlerts';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useOrigin } from '@/hooks/useOrigin';
import { useToast } from '@/hooks/useToast';

/** Says what would keep the alert from reaching the driver, and what the watch does not cover. */
export function WatchNotices({ watch }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { isOn, switchType } = useAlertPrefs();
  const { permission, refresh } = useOrigin();
  const { granted, enable } = useNotificationPermission();
  async function allowLocation() {
    const answer = await refresh({ ask: true });
    if (answer.permission !== 'granted') toast(t('watch.allowInSettings'));
  }
  const allow = onPress => ({ label: t('watch.allow'), onPress });
  return (
    <>
      {granted === false && (
        <Notice
          icon="bell-off-outline"
          text={t('watch.noNotifications')}
          action={allow(enable)}
        />
      )}
      {permission === 'denied' && (
        <Notice
          icon="crosshairs-off"
          text={t('watch.noLocation')}
          action={allow(allowLocation)}
        />
      )}
      {!isOn('guidance') && (
        <Notice
          icon="bell-off-outline"
          text={t('watch.alertOff')}
          action={{
            label: t('watch.turnOn'),
            onPress: () => switchType('guidance', true),
          }}
        />
      )}
      {watch.wasSwitched && <Notice text={t('watch.switched')} />}
    </>
  );
}

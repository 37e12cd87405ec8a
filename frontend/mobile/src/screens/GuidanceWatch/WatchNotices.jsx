import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { useAlertPrefs } from '@/hooks/useAlerts';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useOrigin } from '@/hooks/useOrigin';
import { useToast } from '@/hooks/useToast';

/** Says what would keep the alert from reaching the driver, or the watch from following the car. */
export function WatchNotices({ fixQuality }) {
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
      {permission === 'granted' &&
        ['approximate', 'off'].includes(fixQuality) && (
          <Notice
            icon="crosshairs-question"
            text={t(`watch.fixes.${fixQuality}`)}
            action={
              fixQuality === 'approximate' && {
                label: t('watch.settings'),
                onPress: () => Linking.openSettings(),
              }
            }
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
    </>
  );
}

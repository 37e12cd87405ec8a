import { i18n } from '@/i18n';
import { createTapQueue } from './tapQueue';

const taps = createTapQueue();

// A page that is not served over HTTPS or loopback may have no Notification at all.
export async function notificationPermission() {
  const permission = globalThis.Notification?.permission ?? 'denied';
  return permission === 'default' ? 'undetermined' : permission;
}

export async function requestNotificationPermission() {
  const answer = await globalThis.Notification?.requestPermission();
  return answer === 'granted' ? 'granted' : 'denied';
}

export async function openNotificationSettings() {
  window.alert(i18n.t('alerts.browserSettings'));
}

export async function showNotification({ id, title, body, mode, data }) {
  if ((await notificationPermission()) !== 'granted') return;
  const shown = new Notification(title, {
    body,
    tag: id,
    silent: mode !== 'sound',
  });
  shown.onclick = () => {
    window.focus();
    shown.close();
    taps.add(data);
  };
}

export const onNotificationTap = taps.listen;

// A browser tab keeps running behind other windows, so the watch needs no service.
export async function startWatchService() {}
export async function stopWatchService() {}

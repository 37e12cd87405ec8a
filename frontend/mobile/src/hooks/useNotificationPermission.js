import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  notificationPermission,
  openNotificationSettings,
  requestNotificationPermission,
} from '@/device/notifications';

/** `granted` is undefined until it is known, and follows a change made in the phone's settings. */
export function useNotificationPermission() {
  const [granted, setGranted] = useState();
  useEffect(() => {
    const read = async () =>
      setGranted((await notificationPermission()) === 'granted');
    read();
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') read();
    });
    return () => foreground.remove();
  }, []);

  async function request() {
    const allowed = (await requestNotificationPermission()) === 'granted';
    setGranted(allowed);
    return allowed;
  }
  // The system may no longer ask, and then only its settings can allow it.
  const enable = async () => (await request()) || openNotificationSettings();
  return { granted, request, enable };
}

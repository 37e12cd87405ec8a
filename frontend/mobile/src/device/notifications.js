import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { i18n } from '@/i18n';
import { createTapQueue } from './tapQueue';

const WATCH_ID = 'guidance-watch';
const ANDROID_BASICS = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default', launchActivity: 'default' },
};

// Android fixes a channel's sound and vibration when it is created, so each mode has its own.
// iOS vibrates only along with a sound, so its vibrate mode plays a silent one.
const MODES = {
  sound: {
    channel: { importance: AndroidImportance.HIGH, sound: 'default' },
    ios: { sound: 'default' },
  },
  vibrate: {
    channel: {
      importance: AndroidImportance.HIGH,
      vibrationPattern: [300, 500],
    },
    ios: { sound: 'silence.wav' },
  },
  silent: {
    channel: { importance: AndroidImportance.DEFAULT, vibration: false },
    ios: {},
  },
};

const taps = createTapQueue();
let endWatchTask;

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) taps.add(detail.notification.data);
}

// These must be in place before React starts: the system may wake the app for them alone.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
// Android keeps the app's timers running for as long as this promise is pending.
notifee.registerForegroundService(
  () => new Promise(resolve => (endWatchTask = resolve)),
);

const isAllowed = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** 'granted', 'denied' or 'undetermined'. Android reports "never asked" as denied. */
export async function notificationPermission() {
  const settings = await notifee.getNotificationSettings();
  if (isAllowed(settings)) return 'granted';
  return settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED
    ? 'undetermined'
    : 'denied';
}

export const requestNotificationPermission = async () =>
  isAllowed(await notifee.requestPermission()) ? 'granted' : 'denied';

export const openNotificationSettings = () =>
  Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();

/** A second call with the same `id` replaces the first. `data` is text only, and comes back with a tap. */
export async function showNotification({ id, title, body, mode, data }) {
  const { channel, ios } = MODES[mode];
  const channelId = `alerts-${mode}`;
  await notifee.createChannel({
    id: channelId,
    name: i18n.t(`alerts.channels.${mode}`),
    ...channel,
  });
  await notifee.displayNotification({
    id,
    title: forSystem(title),
    body: forSystem(body),
    data,
    ios,
    android: {
      ...ANDROID_BASICS,
      channelId,
      onlyAlertOnce: true,
      showTimestamp: true,
    },
  });
}

// Android reads a notification's text as HTML.
const forSystem = text =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

/** Calls `handler(data)` for each tap, including one that started the app. Returns the remover. */
export function onNotificationTap(handler) {
  // iOS sends the starting tap as an ordinary event.
  if (Platform.OS === 'android')
    notifee
      .getInitialNotification()
      .then(initial => initial && taps.add(initial.notification.data));
  return taps.listen(handler);
}

/** Starts Android's foreground service, or changes its text. It needs the location permission. */
export async function startWatchService({ title, body }) {
  if (Platform.OS !== 'android') return;
  await notifee.createChannel({
    id: WATCH_ID,
    name: i18n.t('alerts.channels.watch'),
    importance: AndroidImportance.LOW,
    vibration: false,
  });
  await notifee.displayNotification({
    id: WATCH_ID,
    title: forSystem(title),
    body: forSystem(body),
    data: { type: 'guidance' },
    android: {
      ...ANDROID_BASICS,
      channelId: WATCH_ID,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
  });
}

export async function stopWatchService() {
  if (Platform.OS !== 'android') return;
  await notifee.stopForegroundService();
  endWatchTask?.();
}

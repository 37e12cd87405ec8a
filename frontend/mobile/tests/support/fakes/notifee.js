// Stands in for @notifee/react-native. Its state is the phone's, so it outlives a restart of the app.
export const AndroidImportance = { LOW: 2, DEFAULT: 3, HIGH: 4 };
export const AndroidForegroundServiceType = {
  FOREGROUND_SERVICE_TYPE_LOCATION: 8,
};
export const AuthorizationStatus = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
};
export const EventType = { PRESS: 1 };

const untouched = () => ({
  status: AuthorizationStatus.AUTHORIZED,
  answer: AuthorizationStatus.AUTHORIZED,
  channels: {},
  shown: [],
  service: null,
  initial: null,
  settingsOpened: 0,
});

export const tray = (globalThis.notificationTray ??= {
  ...untouched(),
  reset: () => Object.assign(tray, untouched()),
  deny: () =>
    Object.assign(tray, {
      status: AuthorizationStatus.DENIED,
      answer: AuthorizationStatus.DENIED,
    }),
  tap: notification =>
    tray.onEvent({ type: EventType.PRESS, detail: { notification } }),
});

export default {
  getNotificationSettings: async () => ({ authorizationStatus: tray.status }),
  async requestPermission() {
    tray.status = tray.answer;
    return { authorizationStatus: tray.status };
  },
  async openNotificationSettings() {
    tray.settingsOpened += 1;
  },
  async createChannel(channel) {
    tray.channels[channel.id] = channel;
  },
  async displayNotification(notification) {
    if (notification.android.asForegroundService) tray.service = notification;
    else if (tray.status === AuthorizationStatus.AUTHORIZED)
      tray.shown.push(notification);
  },
  async stopForegroundService() {
    tray.service = null;
  },
  async getInitialNotification() {
    const notification = tray.initial;
    tray.initial = null;
    return notification && { notification };
  },
  onForegroundEvent(handler) {
    tray.onEvent = handler;
  },
  onBackgroundEvent() {},
  registerForegroundService() {},
};

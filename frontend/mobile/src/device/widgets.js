import { NativeModules, Platform, Settings } from 'react-native';

/** Hands the snapshot to the home-screen widgets, which redraw. */
export function publishWidgetSnapshot(snapshot) {
  const text = JSON.stringify(snapshot);
  // WidgetBridge.swift watches this setting.
  if (Platform.OS === 'ios') Settings.set({ widgetSnapshot: text });
  else NativeModules.WidgetBridge.publish(text);
}

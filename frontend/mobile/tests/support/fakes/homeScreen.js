import { NativeModules } from 'react-native';
import { phone } from '../phone';

/** The snapshot that the widgets were last given, by either platform's way in. */
export const homeScreen = { snapshot: null };

function publish(text) {
  homeScreen.snapshot = JSON.parse(text);
}

NativeModules.WidgetBridge = { publish };
NativeModules.SettingsManager = {
  getConstants: () => ({ settings: {} }),
  setValues: ({ widgetSnapshot }) => publish(widgetSnapshot),
};

phone.onWipe(() => (homeScreen.snapshot = null));

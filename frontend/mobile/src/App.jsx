import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { StateMessage } from '@/components/common/StateMessage';
import { ErrorGuard } from '@/components/layout/ErrorGuard';
import { Toast } from '@/components/layout/Toast';
import { THEMES } from '@/config/theme';
import { SecondTapGuard } from '@/device/SecondTapGuard';
import { useOrigin } from '@/hooks/useOrigin';
import { useSettings } from '@/hooks/useSettings';
import { AppScreens } from '@/navigation/AppScreens';
import { shownScreenKey } from '@/navigation/openScreen';
import { openApp } from '@/services/runtime';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => (
    <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />
  ),
};

function Themed({ choice = 'system', children }) {
  const phoneScheme = useColorScheme();
  const theme =
    THEMES[choice === 'system' ? phoneScheme : choice] ?? THEMES.light;
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <View style={[styles.fill, { backgroundColor: theme.colors.background }]}>
        {children}
      </View>
    </PaperProvider>
  );
}

function OpenedApp({ launchLink }) {
  const { theme } = useSettings();
  const { refresh } = useOrigin();
  // The position is read only while there are screens, never by a background task.
  useEffect(() => {
    refresh();
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') refresh();
    });
    return () => foreground.remove();
  }, [refresh]);
  return (
    <Themed choice={theme}>
      <ErrorGuard>
        <AppScreens launchLink={launchLink} />
      </ErrorGuard>
      <Toast />
    </Themed>
  );
}

/** iOS passes `launchLink`, the link that opened the app: see SceneDelegate.swift. */
export function App({ launchLink }) {
  const { t } = useTranslation();
  const [{ store, error }, setOutcome] = useState({});
  const open = useCallback(() => {
    openApp().then(
      opened => setOutcome({ store: opened }),
      failure => setOutcome({ error: failure }),
    );
  }, []);
  useEffect(open, [open]);

  return (
    <SafeAreaProvider>
      {store ? (
        <Provider store={store}>
          <SecondTapGuard screenKey={shownScreenKey}>
            <OpenedApp launchLink={launchLink} />
          </SecondTapGuard>
        </Provider>
      ) : (
        <Themed>
          {error && (
            <StateMessage
              icon="database-alert-outline"
              title={t('common.startFailed')}
              text={error.message}
              action={{ label: t('common.retry'), onPress: open }}
            />
          )}
        </Themed>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

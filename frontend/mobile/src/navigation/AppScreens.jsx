import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { guardedScreen } from '@/components/layout/ErrorGuard';
import { TitleBar } from '@/components/layout/TitleBar';
import { navigationTheme } from '@/config/theme';
import { useSession } from '@/hooks/useSession';
import { useSettings } from '@/hooks/useSettings';
import { navigationRef, openScreen, openWaitingScreen } from './openScreen';
import { STACK_SCREENS } from './screens';
import { TabScreens } from './TabScreens';

const Stack = createNativeStackNavigator();

const LINKING = {
  // The preview keeps one address, so that every other path can go to the backend.
  enabled: Platform.OS !== 'web',
  prefixes: ['evfuel://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { StationDetail: 'station/:stationId' },
  },
};

export function AppScreens({ launchLink }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { onboarded } = useSettings();
  const { expired } = useSession();
  useEffect(() => {
    if (expired) openScreen('Account');
  }, [expired]);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={
        launchLink ? { ...LINKING, getInitialURL: () => launchLink } : LINKING
      }
      theme={navigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={openWaitingScreen}
    >
      <Stack.Navigator
        initialRouteName={onboarded ? 'Tabs' : 'Onboarding'}
        screenLayout={guardedScreen}
        screenOptions={{
          header: props => <TitleBar {...props} />,
          // React Native's own StatusBar makes a call that iOS 27 ignores.
          statusBarStyle: theme.dark ? 'light' : 'dark',
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabScreens}
          options={{ headerShown: false }}
        />
        {STACK_SCREENS.map(
          ({ name, component, title, header = true, getId }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              getId={getId}
              options={{ title: title && t(title), headerShown: header }}
            />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

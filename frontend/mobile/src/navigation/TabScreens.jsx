import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Icon, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { guardedScreen } from '@/components/layout/ErrorGuard';
import { TitleBar } from '@/components/layout/TitleBar';
import { TABS } from './screens';

const BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator();

export function TabScreens() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={guardedScreen}
      screenOptions={{
        header: props => <TitleBar {...props} />,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        tabBarHideOnKeyboard: true,
      }}
    >
      {TABS.map(({ name, component, title, icon, header = false }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(title),
            headerShown: header,
            tabBarAccessibilityLabel: t(title),
            tabBarIcon: ({ color, size }) => (
              <Icon source={icon} color={color} size={size} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

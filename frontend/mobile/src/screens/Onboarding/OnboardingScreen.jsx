import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, Text, useTheme } from 'react-native-paper';
import { ActionButton } from '@/components/common/ActionButton';
import { Caption } from '@/components/common/Caption';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/config/theme';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useOrigin } from '@/hooks/useOrigin';
import { useSettings } from '@/hooks/useSettings';
import { RegionPicker } from '../Region/RegionPicker';

const POINT_ICONS = {
  location: {
    nearby: 'gas-station-outline',
    route: 'routes',
    privacy: 'shield-check-outline',
  },
  notifications: {
    price: 'bullseye-arrow',
    charger: 'ev-station',
    news: 'car-wrench',
  },
};

/** Says what a permission is for before the phone asks for it. */
function PermissionStep({ name, icon, busy, onAllow, onSkip }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const footer = (
    <>
      <ActionButton testID={`allow-${name}`} loading={busy} onPress={onAllow}>
        {t(`onboarding.${name}.allow`)}
      </ActionButton>
      <ActionButton testID={`skip-${name}`} mode="text" onPress={onSkip}>
        {t(`onboarding.${name}.skip`)}
      </ActionButton>
    </>
  );
  return (
    <ScreenFrame topInset footer={footer}>
      <View style={styles.pitch}>
        <Avatar.Icon icon={icon} size={72} color={colors.onPrimary} />
        <Text variant="headlineMedium" role="heading">
          {t(`onboarding.${name}.title`)}
        </Text>
        {Object.entries(POINT_ICONS[name]).map(([point, source]) => (
          <View key={point} style={styles.point}>
            <Icon source={source} size={24} color={colors.primary} />
            <Text variant="bodyLarge" style={styles.fill}>
              {t(`onboarding.${name}.${point}`)}
            </Text>
          </View>
        ))}
      </View>
    </ScreenFrame>
  );
}

export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const { change } = useSettings();
  const { permission, refresh } = useOrigin();
  const notifications = useNotificationPermission();
  const [step, setStep] = useState('location');

  async function askForLocation() {
    setStep('locating');
    const { position } = await refresh({ ask: true });
    setStep(current =>
      current === 'locating'
        ? position
          ? 'notifications'
          : 'region'
        : current,
    );
  }
  function finish() {
    change({ onboarded: true });
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'VehicleForm' }],
    });
  }

  if (step === 'region')
    return (
      <ScreenFrame topInset>
        <Text variant="headlineSmall" role="heading">
          {t('region.title')}
        </Text>
        <Caption>{t(`region.why.${permission ?? 'denied'}`)}</Caption>
        <RegionPicker onPicked={() => setStep('notifications')} />
      </ScreenFrame>
    );
  if (step === 'notifications')
    return (
      <PermissionStep
        name="notifications"
        icon="bell-ring-outline"
        onAllow={() => notifications.request().finally(finish)}
        onSkip={finish}
      />
    );
  return (
    <PermissionStep
      name="location"
      icon="map-marker-radius"
      busy={step === 'locating'}
      onAllow={askForLocation}
      onSkip={() => setStep('region')}
    />
  );
}

const styles = StyleSheet.create({
  pitch: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.sm,
  },
  point: { flexDirection: 'row', gap: SPACE.md },
  fill: { flex: 1 },
});

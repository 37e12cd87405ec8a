import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { LinkRow } from '@/components/common/LinkRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { UsualSpeedChoice } from '@/components/common/UsualSpeedChoice';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/config/theme';
import { appVersion } from '@/device/appInfo';
import { useCardName } from '@/hooks/useCardName';
import { useOrigin } from '@/hooks/useOrigin';
import { useSession } from '@/hooks/useSession';
import { useSettings } from '@/hooks/useSettings';
import { useVehicles } from '@/hooks/useVehicles';
import { LANGUAGES } from '@/i18n';
import { joinFacts } from '@/utils/format';
import { NAVIGATION_APPS } from '@/device/navigationLinks';
import { vehicleIcon } from '@/components/common/vehicleIcon';

const THEME_CHOICES = ['system', 'light', 'dark'];
const APPS_HERE = NAVIGATION_APPS.filter(
  id => id !== 'apple' || Platform.OS === 'ios',
);

function Preferences() {
  const { t } = useTranslation();
  const settings = useSettings();
  const field = (
    name,
    values,
    labelOf = value => t(`settings.${name}Choices.${value}`),
  ) => ({
    label: t(`settings.${name}`),
    options: values.map(value => ({ value, label: labelOf(value) })),
    value: settings[name],
    onChange: value => settings.change({ [name]: value }),
  });
  return (
    <>
      <ChoiceChips {...field('theme', THEME_CHOICES)} />
      <ChoiceChips {...field('language', ['system', ...LANGUAGES])} />
      <ChoiceChips
        {...field('navigationApp', [null, ...APPS_HERE], id =>
          t(id ? `handOff.apps.${id}` : 'settings.askEachTime'),
        )}
      />
    </>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { vehicles } = useVehicles();
  const { user } = useSession();
  const { source, regionName } = useOrigin();
  const cardName = useCardName();
  const opening = (screen, params) => () => navigation.navigate(screen, params);
  return (
    <ScreenFrame>
      <View>
        <SectionTitle>{t('vehicles.title')}</SectionTitle>
        <View style={styles.bleed}>
          {vehicles.map(vehicle => (
            <LinkRow
              key={vehicle.id}
              icon={vehicleIcon(vehicle)}
              title={vehicle.nickname}
              description={joinFacts(
                `${vehicle.year} ${vehicle.modelName}`,
                t(`terms.powertrain.${vehicle.powertrain}`),
                vehicle.isActive && t('vehicles.active'),
              )}
              onPress={opening('VehicleForm', { vehicleId: vehicle.id })}
            />
          ))}
          <LinkRow
            icon="plus"
            title={t('vehicles.add')}
            onPress={opening('VehicleForm')}
          />
          <Divider />
          <LinkRow
            icon="credit-card-outline"
            title={t('settings.card')}
            description={cardName}
            onPress={opening('ChargingCard')}
          />
          {source !== 'gps' && (
            <LinkRow
              icon="map-marker-radius-outline"
              title={t('settings.region')}
              description={regionName}
              onPress={opening('Region')}
            />
          )}
          <LinkRow
            icon="account-outline"
            title={t('account.title')}
            description={user?.email ?? t('account.guest')}
            onPress={opening('Account')}
          />
          <Divider />
        </View>
      </View>
      <Preferences />
      <UsualSpeedChoice />
      <Caption variant="bodySmall">
        {t('settings.version', { version: appVersion() })}
      </Caption>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ bleed: { marginHorizontal: -SPACE.md } });

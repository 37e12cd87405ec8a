import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Divider,
  Icon,
  Menu,
  Text,
  TouchableRipple,
  useTheme,
} from 'react-native-paper';
import { SPACE, TOUCH_TARGET } from '@/config/theme';
import { useVehicles } from '@/hooks/useVehicles';
import { vehicleIcon } from './vehicleIcon';

/** The active vehicle's name, which opens the list of the others. */
export function VehicleSwitcher() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { vehicles, active, activate } = useVehicles();
  const [open, setOpen] = useState(false);
  const addVehicle = () => navigation.navigate('VehicleForm');
  const closing = action => () => {
    setOpen(false);
    action();
  };

  const anchor = (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel={
        active
          ? t('vehicles.switch', { name: active.nickname })
          : t('vehicles.add')
      }
      onPress={active ? () => setOpen(true) : addVehicle}
      style={styles.anchor}
    >
      <View style={styles.row}>
        <Icon
          source={active ? vehicleIcon(active) : 'plus'}
          size={22}
          color={colors.primary}
        />
        <Text variant="titleMedium" numberOfLines={1} style={styles.shrinking}>
          {active?.nickname ?? t('vehicles.add')}
        </Text>
        {active && <Icon source="menu-down" size={22} />}
      </View>
    </TouchableRipple>
  );
  return (
    <View style={styles.shrinking}>
      <Menu
        visible={open}
        onDismiss={() => setOpen(false)}
        anchor={anchor}
        anchorPosition="bottom"
      >
        {vehicles.map(vehicle => (
          <Menu.Item
            key={vehicle.id}
            title={vehicle.nickname}
            accessibilityLabel={vehicle.nickname}
            accessibilityState={{ selected: vehicle.isActive }}
            leadingIcon={vehicleIcon(vehicle)}
            trailingIcon={vehicle.isActive ? 'check' : undefined}
            onPress={closing(() => activate(vehicle.id))}
          />
        ))}
        <Divider />
        <Menu.Item
          title={t('vehicles.add')}
          leadingIcon="plus"
          onPress={closing(addVehicle)}
        />
      </Menu>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { borderRadius: SPACE.sm, alignSelf: 'flex-start', maxWidth: '100%' },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 2,
  },
  shrinking: { flexShrink: 1 },
});

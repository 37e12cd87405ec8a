import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VEHICLE_RANGES } from '#rules';
import { FormField } from '@/components/common/FormField';
import { SPACE } from '@/config/theme';
import { sourceOf } from '@/services/vehicles/rules';

/** Figures side by side, each marked as official or typical until its driver changes it. */
export function FigureFields({ form: { control, setValue }, values, names }) {
  const { t } = useTranslation();
  function hintFor(name) {
    const source = sourceOf(values, name);
    // The range list has no efficiency, so that is worked out from its range and battery.
    if (name === 'kmPerKWh' && source === 'official')
      return t('vehicles.sources.worked');
    return source
      ? t(`vehicles.sources.${source}`)
      : t('vehicles.range', VEHICLE_RANGES[name]);
  }
  return (
    <View style={styles.pair}>
      {names.map(name => (
        <FormField
          key={name}
          numeric
          control={control}
          name={name}
          label={t(`vehicles.${name}`)}
          hint={hintFor(name)}
          style={styles.half}
          onChangeText={() => setValue(`sources.${name}`, undefined)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  half: { flexGrow: 1, flexBasis: 170 },
});

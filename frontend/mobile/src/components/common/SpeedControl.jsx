import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { FAST_CHARGER_KW } from '#rules';
import { SPACE } from '@/config/theme';
import { chargesFast } from '@/services/planning/requestRules';
import { Segments } from './Segments';

/** A plan's Fast / Any choice, for a car that can charge fast. */
export function SpeedControl({ vehicle, value, onChange }) {
  const { t } = useTranslation();
  if (!chargesFast(vehicle)) return null;
  const options = ['fast', 'any'].map(speed => ({
    value: speed,
    label: t(`plan.speeds.${speed}`, { kw: FAST_CHARGER_KW }),
  }));
  return (
    <View style={styles.row}>
      <Text variant="bodyLarge">{t('plan.speed')}</Text>
      <Segments options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});

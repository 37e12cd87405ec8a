import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PREFERENCES, WON_PER_MINUTE } from '#rules';
import { SPACE } from '@/config/theme';
import { formatWon } from '@/utils/format';
import { Caption } from './Caption';
import { Segments } from './Segments';

/** A plan's Cheapest / Balanced / Quickest choice, with what it means in won. */
export function PreferenceControl({ value, onChange }) {
  const { t } = useTranslation();
  const options = PREFERENCES.map(prefer => ({
    value: prefer,
    label: t(`plan.preferences.${prefer}`),
  }));
  return (
    <View style={styles.group}>
      <Segments stretched options={options} value={value} onChange={onChange} />
      <Caption variant="bodySmall" style={styles.centred}>
        {t('plan.worthOfTime', { won: formatWon(10 * WON_PER_MINUTE[value]) })}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  centred: { textAlign: 'center' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_CRUISE_KMH } from '#rules';
import { SPACE } from '@/config/theme';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import { Caption } from './Caption';
import { ChoiceChips } from './ChoiceChips';

const SPEEDS_KMH = [80, 90, 100, DEFAULT_CRUISE_KMH, 110, 120, 130];

/** The driver's usual speed on the expressway, which every plan uses. */
export function UsualSpeedChoice() {
  const { t } = useTranslation();
  const { preferences, setPreferences } = usePlanDraft();
  return (
    <View style={styles.group}>
      <ChoiceChips
        label={t('plan.options.cruise')}
        options={SPEEDS_KMH.map(value => ({ value, label: String(value) }))}
        value={preferences.cruiseKmh ?? DEFAULT_CRUISE_KMH}
        onChange={cruiseKmh => setPreferences({ cruiseKmh })}
      />
      <Caption variant="bodySmall">{t('plan.options.hints.cruise')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.sm } });

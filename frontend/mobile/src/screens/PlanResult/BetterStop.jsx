import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { useSinglePress } from '@/hooks/useSinglePress';
import { compareTrips } from '@/services/planning/comparisonWording';
import { betterStopThan } from '@/services/planning/rules';
import { styles } from './styles';

/** Another first stop whose whole trip beats the option's, one tap away. */
export function BetterStop({ option, prefer, onPick }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const better = betterStopThan(option, prefer);
  const use = useSinglePress(() => onPick(better.stopStationId));
  if (!better || !onPick) return null;
  const ink = { color: colors.onPrimaryContainer };
  return (
    <TouchableRipple
      borderless
      role="button"
      testID="better-stop"
      onPress={use}
      style={[styles.offer, { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.offerBody}>
        <View style={styles.fill}>
          <Text variant="titleSmall" numberOfLines={1} style={ink}>
            {t('result.better', { name: better.stop.name })}
          </Text>
          <Text variant="bodySmall" style={ink}>
            {compareTrips(t, better, option)}
          </Text>
        </View>
        <Icon source="swap-horizontal" size={18} color={ink.color} />
        <Text variant="labelLarge" style={ink}>
          {t('result.useBetter')}
        </Text>
      </View>
    </TouchableRipple>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { useSinglePress } from '@/hooks/useSinglePress';
import { describeRoute, formatPct } from '@/services/planning/wording';
import { joinFacts } from '@/utils/format';
import { styles } from './styles';

/** Plans the last trip again, on the level that it was planned on unless one `isTyped`. */
export function LastTrip({ trip: { route, levelPct }, isTyped, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ink = { color: colors.onPrimaryContainer };
  const title = t('plan.again.title', { route: describeRoute(t, route) });
  const facts = joinFacts(
    route.origin
      ? t('plan.again.from', { name: route.origin.name })
      : t('plan.again.fromHere'),
    !isTyped && t('plan.again.level', { level: formatPct(levelPct) }),
  );
  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel={`${title}, ${facts}`}
      onPress={useSinglePress(onPress)}
      style={[styles.again, { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.againBody}>
        <Icon source="replay" size={20} color={ink.color} />
        <View style={styles.fill}>
          <Text variant="titleSmall" numberOfLines={2} style={ink}>
            {title}
          </Text>
          <Text variant="bodySmall" style={ink}>
            {facts}
          </Text>
        </View>
        <Icon source="chevron-right" size={20} color={ink.color} />
      </View>
    </TouchableRipple>
  );
}

import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { SPACE } from '@/config/theme';

/** A small label. `tone` is good, bad or plain. */
export function Badge({ icon, label, tone = 'plain' }) {
  const { colors } = useTheme();
  const [backgroundColor, color] = {
    good: [colors.primaryContainer, colors.onPrimaryContainer],
    bad: [colors.errorContainer, colors.onErrorContainer],
    plain: [colors.surfaceVariant, colors.onSurfaceVariant],
  }[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon source={icon} size={14} color={color} />}
      <Text variant="labelMedium" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: SPACE.xs + 2,
  },
});

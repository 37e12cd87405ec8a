import { StyleSheet, View } from 'react-native';
import { Switch, Text, TouchableRipple } from 'react-native-paper';
import { SPACE } from '@/config/theme';
import { Caption } from './Caption';

/** The whole row is the control. */
export const SwitchRow = ({
  label,
  description,
  value,
  onChange,
  disabled,
  style,
}) => (
  <TouchableRipple
    role="switch"
    aria-checked={Boolean(value)}
    accessibilityLabel={label}
    disabled={disabled}
    onPress={() => onChange(!value)}
  >
    <View style={[styles.row, style]}>
      <View style={styles.words}>
        <Text variant="bodyLarge">{label}</Text>
        {description ? <Caption>{description}</Caption> : null}
      </View>
      <View aria-hidden style={styles.inert}>
        <Switch value={Boolean(value)} disabled={disabled} />
      </View>
    </View>
  </TouchableRipple>
);

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  words: { flex: 1 },
  inert: { pointerEvents: 'none' },
});

import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { SPACE } from '@/config/theme';
import { ActionButton } from './ActionButton';

/** A cream strip for what deserves a second look. `flush` runs it from edge to edge. */
export function Notice({
  icon = 'information-outline',
  text,
  action,
  flush,
  style,
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.strip,
        !flush && styles.rounded,
        { backgroundColor: colors.highlight },
        style,
      ]}
    >
      <Icon source={icon} size={18} color={colors.onHighlight} />
      <Text
        variant="bodyMedium"
        style={[styles.text, { color: colors.onHighlight }]}
      >
        {text}
      </Text>
      {action && (
        <ActionButton
          mode="text"
          compact
          textColor={colors.onHighlight}
          labelStyle={styles.action}
          onPress={action.onPress}
        >
          {action.label}
        </ActionButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  rounded: { borderRadius: SPACE.sm },
  text: { flex: 1, paddingVertical: SPACE.sm },
  action: { textDecorationLine: 'underline' },
});

import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { SPACE } from '@/config/theme';

/** A word or two that marks a row. `strong` is for a verdict. */
export function Tag({ text, strong }) {
  const { colors } = useTheme();
  const paint = strong
    ? { backgroundColor: colors.primary, color: colors.onPrimary }
    : {
        backgroundColor: colors.secondaryContainer,
        color: colors.onSecondaryContainer,
      };
  return (
    <Text variant="labelSmall" style={[styles.tag, paint]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: SPACE.xs,
    overflow: 'hidden',
  },
});

import { Text, useTheme } from 'react-native-paper';

/** Secondary text. */
export function Caption({ variant = 'bodyMedium', style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      variant={variant}
      style={[{ color: colors.onSurfaceVariant }, style]}
      {...props}
    />
  );
}

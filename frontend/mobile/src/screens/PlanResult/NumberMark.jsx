import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { styles } from './styles';

/** A stop's number: filled in an option's `look`, or outlined with none. */
export function NumberMark({ number, look }) {
  const { colors } = useTheme();
  const fill = look && colors[look.color];
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: fill, borderColor: fill ?? colors.onSurface },
      ]}
    >
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={1.2}
        style={look && { color: colors[look.ink] }}
      >
        {number}
      </Text>
    </View>
  );
}

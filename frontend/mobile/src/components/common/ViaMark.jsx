import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

/** A via's letter. It is square, where a stop's number is round. */
export function ViaMark({ letter }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.mark, { backgroundColor: colors.inverseSurface }]}>
      <Text
        variant="labelMedium"
        allowFontScaling={false}
        style={{ color: colors.inverseOnSurface }}
      >
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: 5,
  },
});

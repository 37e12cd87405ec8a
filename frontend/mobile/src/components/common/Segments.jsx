import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { FONTS, TOUCH_TARGET } from '@/config/theme';

/**
 * One of a few `options` (`{ value, label }`), side by side. Paper's own is 40 dp tall and cuts its labels.
 * One that is `stretched` across the screen needs no padding, which leaves room for large text.
 */
export function Segments({ options, value, onChange, stretched }) {
  const { colors } = useTheme();
  const chosenLabel = {
    color: colors.onSecondaryContainer,
    fontFamily: FONTS.bold,
  };
  return (
    <View
      role="radiogroup"
      style={[styles.group, { borderColor: colors.outline }]}
    >
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-checked={chosen}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              stretched && styles.unpadded,
              index > 0 && [styles.following, { borderColor: colors.outline }],
              chosen && { backgroundColor: colors.secondaryContainer },
            ]}
          >
            <Text
              variant="labelLarge"
              style={[styles.label, chosen && chosenLabel]}
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: 64,
    paddingHorizontal: 14,
  },
  unpadded: { paddingHorizontal: 2 },
  following: { borderLeftWidth: 1 },
  label: { textAlign: 'center' },
});

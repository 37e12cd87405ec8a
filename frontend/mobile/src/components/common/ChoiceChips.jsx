import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { SPACE, TOUCH_TARGET } from '@/config/theme';

const CHECK_SIZE = 16;
const SIDE_PADDING = 6;

// Paper's Chip is 32 dp tall, too small for a thumb, and has no radio or checkbox role.
function Choice({ label, chosen, role, testID, style, onPress }) {
  const { colors } = useTheme();
  const color = chosen ? colors.onSecondaryContainer : colors.onSurfaceVariant;
  const fill = chosen
    ? {
        backgroundColor: colors.secondaryContainer,
        borderColor: colors.secondaryContainer,
      }
    : { borderColor: colors.outline };
  return (
    <TouchableRipple
      borderless
      testID={testID}
      role={role}
      aria-checked={chosen}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.choice, fill, style]}
    >
      <View style={[styles.content, !chosen && styles.roomForCheck]}>
        {chosen && <Icon source="check" size={CHECK_SIZE} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

/** One of `options` (`{ value, label }`), or with `multiple` a list of them. `paired` sets two to a row. */
export function ChoiceChips({
  label,
  options,
  value,
  onChange,
  multiple,
  paired,
}) {
  const chosen = multiple ? (value ?? []) : [value];
  // A list keeps the order of the options, so that equal choices compare equal.
  const toggled = option =>
    options
      .map(each => each.value)
      .filter(each => chosen.includes(each) !== (each === option));
  return (
    <View
      style={styles.group}
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
    >
      {label ? <Text variant="titleSmall">{label}</Text> : null}
      <View style={styles.choices}>
        {options.map(option => (
          <Choice
            key={String(option.value)}
            label={option.label}
            style={paired && styles.paired}
            testID={`choice-${option.value}`}
            role={multiple ? 'checkbox' : 'radio'}
            chosen={chosen.includes(option.value)}
            onPress={() =>
              onChange(multiple ? toggled(option.value) : option.value)
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  choice: { borderRadius: SPACE.sm, borderWidth: 1, maxWidth: '100%' },
  content: {
    minHeight: TOUCH_TARGET - 2,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: SIDE_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  // A chip keeps its width when it is chosen, so its neighbours do not move under the thumb.
  roomForCheck: {
    paddingHorizontal: SIDE_PADDING + (CHECK_SIZE + SPACE.xs) / 2,
  },
  paired: { flexBasis: '45%', flexGrow: 1 },
  label: { flexShrink: 1 },
});

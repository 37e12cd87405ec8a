import { View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { styles } from './styles';

/** One of two cards side by side, of which one is `chosen`. With no `onPress` it cannot be chosen. */
export function ChoiceCard({
  title,
  color,
  chosen,
  onPress,
  mark,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const paint = chosen
    ? { borderColor: color, backgroundColor: colors.elevation.level1 }
    : [styles.unchosenCard, { borderColor: colors.outlineVariant }];
  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-checked={chosen}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.card, paint]}
      {...props}
    >
      <View style={styles.cardBody}>
        <View style={styles.cardHead}>
          <Icon
            source={chosen ? 'check-circle' : 'circle-outline'}
            size={16}
            color={color}
          />
          <Text variant="titleSmall" style={[styles.fill, { color }]}>
            {title}
          </Text>
          {mark}
        </View>
        {children}
      </View>
    </TouchableRipple>
  );
}

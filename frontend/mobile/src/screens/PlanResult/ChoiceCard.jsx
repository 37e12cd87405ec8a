import { useWindowDimensions, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { styles } from './styles';

const ROOMY_WIDTH = 360;

/** Whether a small phone or large text leaves two cards little room. */
export function useIsTight() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}

export function CardPair({ label, children }) {
  const isTight = useIsTight();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.pair, isTight && styles.widePair]}
    >
      {children}
    </View>
  );
}

/** A card's leading figure, or the words that stand in for it. */
export function LeadFigure({ isWords, isAlarming, children }) {
  const { colors } = useTheme();
  const isTight = useIsTight();
  return (
    <Text
      variant={isWords ? 'titleMedium' : 'headlineSmall'}
      maxFontSizeMultiplier={1.3}
      style={[
        isTight && !isWords && styles.tightCost,
        isAlarming && { color: colors.error },
      ]}
    >
      {children}
    </Text>
  );
}

/** One of a CardPair. With no `onPress` it cannot be chosen. */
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
  const isTight = useIsTight();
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
      <View style={[styles.cardBody, isTight && styles.tightCardBody]}>
        <View style={styles.cardHead}>
          <Icon
            source={chosen ? 'check-circle' : 'circle-outline'}
            size={16}
            color={color}
          />
          <Text
            variant="titleSmall"
            maxFontSizeMultiplier={1.3}
            style={[styles.fill, isTight && styles.tightTitle, { color }]}
          >
            {title}
          </Text>
          {mark}
        </View>
        {children}
      </View>
    </TouchableRipple>
  );
}

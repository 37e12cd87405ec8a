import { View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { styles } from './styles';

const TONES = {
  good: { ground: 'primaryContainer', ink: 'onPrimaryContainer' },
  bad: { ground: 'errorContainer', ink: 'onErrorContainer' },
  unknown: { ground: 'surfaceVariant', ink: 'onSurface' },
};

/** A stop and the one thing to know about it, large enough to read at a glance. */
export function StatusCard({ tone, icon, lead, name, headline, detail, note }) {
  const { colors } = useTheme();
  const ink = { color: colors[TONES[tone].ink] };
  const line = (variant, text) =>
    text ? (
      <Text variant={variant} style={ink}>
        {text}
      </Text>
    ) : null;
  return (
    <View
      style={[styles.card, { backgroundColor: colors[TONES[tone].ground] }]}
    >
      {line('labelMedium', lead)}
      {line('titleMedium', name)}
      <View style={styles.row}>
        <Icon source={icon} size={28} color={ink.color} />
        <Text
          variant="headlineLarge"
          aria-live="assertive"
          maxFontSizeMultiplier={1.2}
          style={[styles.fill, ink]}
        >
          {headline}
        </Text>
      </View>
      {line('labelLarge', detail)}
      {line('bodySmall', note)}
    </View>
  );
}

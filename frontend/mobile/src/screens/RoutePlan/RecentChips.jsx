import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { placeKey } from '@/services/planning/rules';
import { styles } from './styles';

/** Recent destinations, one tap each. */
export function RecentChips({ places, chosen, onChoose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const others = places.filter(
    place => !chosen || placeKey(place) !== placeKey(chosen),
  );
  if (others.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.chips}
    >
      {others.map(place => (
        <TouchableRipple
          key={placeKey(place)}
          borderless
          role="button"
          accessibilityLabel={t('plan.recentPlace', { name: place.name })}
          onPress={() => onChoose(place)}
          style={[styles.chip, { backgroundColor: colors.elevation.level3 }]}
        >
          <View style={styles.chipContent}>
            <Icon source="history" size={16} color={colors.onSurfaceVariant} />
            <Text
              variant="labelLarge"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {place.name}
            </Text>
          </View>
        </TouchableRipple>
      ))}
    </ScrollView>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { usePlanDraft } from '@/hooks/usePlanDraft';
import { useSinglePress } from '@/hooks/useSinglePress';
import { isSamePlace, placeKey } from '@/services/planning/routeRules';
import { SAVED_ICONS } from './savedIcons';
import { styles } from './styles';

function Chip({ icon, name, label, onPress }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel={label}
      onPress={useSinglePress(onPress)}
      style={[styles.chip, { backgroundColor: colors.elevation.level3 }]}
    >
      <View style={styles.chipContent}>
        <Icon source={icon} size={16} color={colors.onSurfaceVariant} />
        <Text variant="labelLarge" numberOfLines={1} style={styles.shrinking}>
          {name}
        </Text>
      </View>
    </TouchableRipple>
  );
}

/** Home, Work and the recent destinations, one tap each. A place that is not saved yet asks for itself. */
export function PlaceChips({ onChoose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, savedPlaces, recents } = usePlanDraft();
  const shown = [draft.destination, ...Object.values(savedPlaces)];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.chips}
    >
      {Object.entries(savedPlaces).map(([end, place]) => (
        <Chip
          key={end}
          icon={place ? SAVED_ICONS[end] : 'plus'}
          name={t(`plan.ends.${end}`)}
          label={t(`plan.saved.${place ? 'go' : 'set'}.${end}`)}
          onPress={() =>
            place
              ? onChoose(place)
              : navigation.navigate('PlacePicker', { end })
          }
        />
      ))}
      {recents
        .filter(place => !shown.some(other => isSamePlace(place, other)))
        .map(place => (
          <Chip
            key={placeKey(place)}
            icon="history"
            name={place.name}
            label={t('plan.recentPlace', { name: place.name })}
            onPress={() => onChoose(place)}
          />
        ))}
    </ScrollView>
  );
}

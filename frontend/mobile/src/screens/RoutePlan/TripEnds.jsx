import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActivityIndicator,
  Divider,
  Icon,
  Text,
  TouchableRipple,
  useTheme,
} from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { FieldProblem } from '@/components/common/FieldProblem';
import { styles } from './styles';

const ICONS = { origin: 'circle-outline', destination: 'flag-checkered' };

function EndRow({ end, place, prompt, isAwaited, onEdit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`plan.ends.${end}`);
  const words = place?.name ?? prompt;
  return (
    <TouchableRipple
      role="button"
      accessibilityLabel={`${label}: ${words}`}
      onPress={() => onEdit(end)}
    >
      <View style={styles.endRow}>
        <Icon source={ICONS[end]} size={20} color={colors.onSurface} />
        <View style={styles.fill}>
          <Caption variant="labelSmall">{label}</Caption>
          <Text
            variant="titleMedium"
            numberOfLines={1}
            style={!place && { color: colors.primary }}
          >
            {words}
          </Text>
        </View>
        {isAwaited ? (
          <ActivityIndicator
            size={20}
            accessibilityLabel={t('plan.locating')}
          />
        ) : (
          <Icon source="magnify" size={20} color={colors.onSurfaceVariant} />
        )}
      </View>
    </TouchableRipple>
  );
}

/** Start and destination; each opens the place search. */
export function TripEnds({
  origin,
  destination,
  locating,
  showMissing,
  onEdit,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const missing =
    showMissing &&
    ((!origin && (locating ? 'position' : 'origin')) ||
      (!destination && 'destination'));
  return (
    <View>
      <View
        style={[
          styles.ends,
          { borderColor: missing ? colors.error : colors.outline },
        ]}
      >
        <EndRow
          end="origin"
          place={origin}
          prompt={t(locating ? 'plan.locating' : 'plan.prompts.origin')}
          isAwaited={locating}
          onEdit={onEdit}
        />
        <Divider style={styles.endDivider} />
        <EndRow
          end="destination"
          place={destination}
          prompt={t('plan.prompts.destination')}
          onEdit={onEdit}
        />
      </View>
      <FieldProblem
        error={missing && { message: t(`plan.missing.${missing}`) }}
      />
    </View>
  );
}

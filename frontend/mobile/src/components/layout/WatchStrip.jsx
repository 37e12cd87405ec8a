import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { SPACE, TOUCH_TARGET } from '@/config/theme';
import { useWatchSummary } from '@/hooks/useWatch';
import { GOAL_ICONS } from '../common/goalIcons';

/** The trip under way on every other screen, one tap from its own. */
export function WatchStrip() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const watch = useWatchSummary();
  if (!watch || route.name === 'GuidanceWatch') return null;
  const { kind, name, status, isAlerted } = watch;
  const [backgroundColor, color] = isAlerted
    ? [colors.error, colors.onError]
    : [colors.primary, colors.onPrimary];
  return (
    <TouchableRipple
      role="button"
      accessibilityLabel={t('watch.strip', { name, status })}
      style={{ backgroundColor }}
      onPress={() =>
        navigation.navigate('GuidanceWatch', undefined, { pop: true })
      }
    >
      <View style={styles.row}>
        <Icon
          source={isAlerted ? 'alert' : GOAL_ICONS[kind]}
          size={20}
          color={color}
        />
        <Text
          variant="labelLarge"
          numberOfLines={1}
          style={[styles.name, { color }]}
        >
          {name}
        </Text>
        <Text variant="titleSmall" style={{ color }}>
          {status}
        </Text>
        <Icon source="chevron-right" size={20} color={color} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  name: { flex: 1 },
});

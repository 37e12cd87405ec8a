import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { CHARGER_STATUSES, chargerSpeed } from '#rules';
import { formatTime, joinFacts } from '@/utils/format';
import { availabilityOf } from '@/services/guidance/rules';
import { describeCounts } from '@/services/guidance/wording';
import { styles } from './styles';

const LOOKS = {
  free: {
    ground: 'primaryContainer',
    ink: 'onPrimaryContainer',
    icon: 'check-circle',
  },
  full: { ground: 'errorContainer', ink: 'onErrorContainer', icon: 'alert' },
  unknown: {
    ground: 'surfaceVariant',
    ink: 'onSurface',
    icon: 'help-circle-outline',
  },
};

function breakdownOf(t, reading) {
  if (!reading) return null;
  const { counts } = reading;
  if (!counts) return t('watch.pollFailed');
  if (availabilityOf(counts) === 'unknown') return t('watch.noStatus');
  return joinFacts(
    ...CHARGER_STATUSES.filter(
      status => status !== 'available' && counts[status] > 0,
    ).map(status => t(`watch.others.${status}`, { count: counts[status] })),
  );
}

/** The free chargers at the stop, large enough to read at a glance. */
export function LiveCount({ watch: { stop, need }, reading }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const look = LOOKS[availabilityOf(reading?.counts)];
  const ink = { color: colors[look.ink] };
  const breakdown = breakdownOf(t, reading);
  const plugs = need.connectors
    .filter(
      connector =>
        chargerSpeed({ connectors: [connector] }) === 'fast' ||
        need.speed !== 'fast',
    )
    .map(connector => t(`terms.connector.${connector}`))
    .join('/');
  return (
    <View style={[styles.count, { backgroundColor: colors[look.ground] }]}>
      <Text variant="titleMedium" style={ink}>
        {stop.name}
      </Text>
      <View style={styles.row}>
        <Icon source={look.icon} size={28} color={ink.color} />
        <Text
          variant="headlineLarge"
          aria-live="assertive"
          maxFontSizeMultiplier={1.2}
          style={[styles.fill, ink]}
        >
          {describeCounts(t, reading)}
        </Text>
      </View>
      {breakdown ? (
        <Text variant="labelLarge" style={ink}>
          {breakdown}
        </Text>
      ) : null}
      <Text variant="bodySmall" style={ink}>
        {joinFacts(
          need.speed ? t(`terms.speed.${need.speed}`) : null,
          plugs,
          reading?.counts &&
            t('watch.checked', { time: formatTime(reading.at) }),
        )}
      </Text>
    </View>
  );
}

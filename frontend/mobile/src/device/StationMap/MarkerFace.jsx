import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { ViaMark } from '@/components/common/ViaMark';
import { isPin, toneColors } from './appearance';

const ICONS = {
  fuel: 'gas-station',
  charge: 'ev-station',
  destination: 'flag-checkered',
};

const FLOW_BY_SIDE = {
  above: 'column',
  below: 'column-reverse',
  left: 'row',
  right: 'row-reverse',
};

function Pin({ marker }) {
  const flexDirection = FLOW_BY_SIDE[marker.side ?? 'above'];
  const theme = useTheme();
  const { inverseSurface, inverseOnSurface } = theme.colors;
  const { fill, ink, rim } =
    marker.kind === 'destination'
      ? { fill: inverseSurface, ink: inverseOnSurface, rim: inverseSurface }
      : toneColors(theme, marker.tone);
  return (
    <View style={[styles.pin, { flexDirection }]}>
      <View style={[styles.plate, { backgroundColor: fill, borderColor: rim }]}>
        <Icon source={ICONS[marker.kind]} size={14} color={ink} />
        {marker.label ? (
          <Text
            variant="labelMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={{ color: ink }}
          >
            {marker.label}
          </Text>
        ) : null}
      </View>
      <View
        style={[
          flexDirection.startsWith('row') ? styles.arm : styles.stem,
          { backgroundColor: rim },
        ]}
      />
    </View>
  );
}

function Cluster({ count }) {
  const { colors } = useTheme();
  const paint = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  };
  return (
    <View style={[styles.cluster, paint]}>
      <Text variant="labelLarge" style={{ color: colors.onPrimaryContainer }}>
        {count}
      </Text>
    </View>
  );
}

/** One of a trip's several stops, small enough for all to sit on the route. */
function Visit({ marker: { label, tone } }) {
  const theme = useTheme();
  const { fill, ink } = toneColors(theme, tone);
  return (
    <View
      style={[
        styles.visit,
        { backgroundColor: fill, borderColor: theme.colors.surface },
      ]}
    >
      <Text
        variant="labelSmall"
        allowFontScaling={false}
        style={{ color: ink }}
      >
        {label}
      </Text>
    </View>
  );
}

function Dot({ kind }) {
  const { colors } = useTheme();
  const paint =
    kind === 'here'
      ? { backgroundColor: colors.mapHere, borderColor: colors.surface }
      : { backgroundColor: colors.surface, borderColor: colors.onSurface };
  return <View style={[styles.dot, paint]} />;
}

/** A marker as both maps draw it. */
export function MarkerFace({ marker }) {
  if (isPin(marker)) return <Pin marker={marker} />;
  if (marker.kind === 'cluster') return <Cluster count={marker.count} />;
  if (marker.kind === 'visit') return <Visit marker={marker} />;
  if (marker.kind === 'via') return <ViaMark letter={marker.label} />;
  return <Dot kind={marker.kind} />;
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: 44,
    minHeight: 44,
  },

  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: 24,
    paddingHorizontal: 6,
    borderRadius: 12,
    borderWidth: 1.5,
  },
  stem: { width: 2, height: 8 },
  arm: { width: 16, height: 2 },
  cluster: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 44,
    height: 44,
    paddingHorizontal: 6,
    borderRadius: 22,
    borderWidth: 2,
  },
  visit: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 1.5,
  },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 3 },
});

import { decode } from '@googlemaps/polyline-codec';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { KM_PER_DEGREE } from '#rules';
import { IconAction } from '@/components/common/IconAction';
import { StationMap } from '@/device/StationMap';
import { describeCost } from '@/services/planning/wording';
import { OPTION_LOOK } from './optionLook';
import { styles } from './styles';

// The share of the screen's height that leaves room for both options and Start.
const HEIGHT_SHARE = 0.32;
const LEAST_CLOSE_UP_KM = 0.6;

const pointsOf = path => decode(path).map(([lat, lng]) => ({ lat, lng }));

/** The corners of a square around the stop that holds most of its detour. */
function closeUpOf({ stop: { lat, lng }, detourKm }) {
  const reach = Math.max(LEAST_CLOSE_UP_KM, detourKm / 2) / KM_PER_DEGREE;
  return [-reach, reach].map(offset => ({
    lat: lat + offset,
    lng: lng + offset,
  }));
}

/** Labels stand off the route, one on each side, so that they hide neither it nor each other. */
function labelSide({ origin, destination }, option, options) {
  const runsNorthSouth =
    Math.abs(origin.lat - destination.lat) >
    Math.abs(origin.lng - destination.lng) / 2;
  const across = runsNorthSouth ? 'lng' : 'lat';
  const [outermost] = [...options].sort(
    (a, b) => b.stop[across] - a.stop[across],
  );
  const [outer, inner] = runsNorthSouth
    ? ['right', 'left']
    : ['above', 'below'];
  return option === outermost ? outer : inner;
}

function stopMarkers(t, request, options, chosen) {
  const shared = options.every(
    ({ stopStationId }) => stopStationId === chosen.stopStationId,
  );
  const shown = shared ? [chosen] : options;
  const first = shown.map(option => ({
    ...option.stop,
    id: option.kind,
    option: option.kind,
    kind: option.stopKind,
    tone: OPTION_LOOK[option.kind].tone,
    side: labelSide(request, option, shown),
    label: describeCost(t, option.costWon),
    accessibilityLabel: t('result.map.stop', {
      option: t(`result.kinds.${option.kind}`),
      name: option.stop.name,
    }),
  }));
  const further = chosen.furtherStops.map(
    ({ stop, stopStationId, stopKind }, index) => ({
      ...stop,
      id: stopStationId,
      kind: stopKind,
      tone: 'plain',
      side: labelSide(request, chosen, shown),
      label: String(index + 2),
      accessibilityLabel: stop.name,
    }),
  );
  return [...first, ...further];
}

/** Both routes with their stops, never clustered. */
export function RouteMap({ request, options, chosen, onChoose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const [isClose, setClose] = useState(false);
  const routes = useMemo(
    () =>
      options.map(({ kind, path }) => ({
        id: kind,
        points: pointsOf(path),
        ...OPTION_LOOK[kind],
      })),
    [options],
  );
  const lines = useMemo(
    () => routes.map(route => ({ ...route, thin: route.id !== chosen.kind })),
    [routes, chosen.kind],
  );
  const focus = isClose && chosen;
  const fitTo = useMemo(
    () =>
      focus
        ? closeUpOf(focus)
        : [
            request.origin,
            request.destination,
            ...routes.flatMap(({ points }) => points),
          ],
    [focus, routes, request],
  );
  const end = kind => ({
    ...request[kind],
    id: kind,
    kind,
    tone: 'muted',
    accessibilityLabel: request[kind].name,
  });

  return (
    <View>
      <StationMap
        style={{ height: Math.round(height * HEIGHT_SHARE) }}
        accessibilityLabel={t('result.map.label')}
        fitTo={fitTo}
        lines={lines}
        markers={[
          end('origin'),
          end('destination'),
          ...stopMarkers(t, request, options, chosen),
        ]}
        onMarkerPress={({ option }) => option && onChoose(option)}
      />
      <IconAction
        mode="outlined"
        size={20}
        icon={isClose ? 'arrow-expand' : 'magnify-plus-outline'}
        label={t(isClose ? 'result.map.whole' : 'result.map.close')}
        containerColor={colors.surface}
        style={styles.mapButton}
        onPress={() => setClose(!isClose)}
      />
    </View>
  );
}

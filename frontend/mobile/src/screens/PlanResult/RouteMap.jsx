import { decode } from '@googlemaps/polyline-codec';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { KM_PER_DEGREE } from '#rules';
import { IconAction } from '@/components/common/IconAction';
import { RangeBadge } from '@/components/common/RangeBadge';
import { StationMap } from '@/device/StationMap';
import { stopsOf } from '@/services/planning/rules';
import { describeUnitPrice } from '@/services/planning/wording';
import { OPTION_LOOK } from './optionLook';
import { styles } from './styles';

// The share of the screen's height that leaves room for both options and Start.
const HEIGHT_SHARE = 0.24;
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

/** Labels stand off the route on either side of it, so that they hide neither it nor each other. */
function labelSides({ origin, destination }) {
  const runsNorthSouth =
    Math.abs(origin.lat - destination.lat) >
    Math.abs(origin.lng - destination.lng) / 2;
  return runsNorthSouth
    ? { across: 'lng', sides: ['right', 'left'] }
    : { across: 'lat', sides: ['above', 'below'] };
}

/** Every stop of the chosen option, and the other's first. A lone stop shows its price, and several their order. */
function stopMarkers(t, request, options, chosen) {
  const visits = stopsOf(chosen);
  const other = options.find(
    option =>
      option.stop &&
      visits.every(
        ({ stopStationId }) => stopStationId !== option.stopStationId,
      ),
  );
  const { across, sides } = labelSides(request);
  if (other && chosen.stop && other.stop[across] > chosen.stop[across])
    sides.reverse();

  const markerOf = (option, visit, number) => ({
    ...visit.stop,
    id: visit.stopStationId,
    option: option.kind,
    tone: OPTION_LOOK[option.kind].tone,
    ...(option.stopCount > 1
      ? { kind: 'visit', label: String(number) }
      : {
          kind: visit.stopKind,
          side: sides[option === chosen ? 0 : 1],
          label: describeUnitPrice(visit.stopKind, visit.unitPriceWon),
        }),
    accessibilityLabel: t('result.map.stop', {
      option: t(`result.kinds.${option.kind}`),
      name: visit.stop.name,
    }),
  });
  return [
    ...visits.map((visit, at) => markerOf(chosen, visit, at + 1)),
    ...(other ? [markerOf(other, other, 1)] : []),
  ];
}

/** Both routes with their stops, never clustered. */
export function RouteMap({ request, plan, chosen, onChoose }) {
  const { options } = plan;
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
  const focus = isClose && chosen.stop && chosen;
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
      <View style={styles.mapBadge}>
        <RangeBadge
          vehicle={request.vehicle}
          rangePct={plan.rangePct}
          time={Date.parse(plan.departAt)}
        />
      </View>
      {chosen.stop && (
        <IconAction
          mode="outlined"
          size={20}
          icon={isClose ? 'arrow-expand' : 'magnify-plus-outline'}
          label={t(isClose ? 'result.map.whole' : 'result.map.close')}
          containerColor={colors.surface}
          style={styles.mapButton}
          onPress={() => setClose(!isClose)}
        />
      )}
    </View>
  );
}

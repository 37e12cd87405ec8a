import { decode } from '@googlemaps/polyline-codec';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { KM_PER_DEGREE } from '#rules';
import { IconAction } from '@/components/common/IconAction';
import { StationMap } from '@/device/StationMap';
import { isReturnTrip, viaLetter } from '@/services/planning/routeRules';
import { optionsAreAlike, stopsOf } from '@/services/planning/rules';
import { describeUnitPrice } from '@/services/planning/wording';
import { withLabelSides } from './labelSides';
import { OPTION_LOOK } from './optionLook';
import { styles } from './styles';

// The share of the screen's height that leaves room for the cards and Start.
const HEIGHT_SHARE = { oneCard: 0.34, twoCards: 0.23, lessForHybrid: 0.08 };
const LEAST_HEIGHT = 124;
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

/** Every stop of the chosen option, and the other's first. Several stops show their order, and the chosen lone one its price. */
function stopMarkers(t, options, chosen) {
  const visits = stopsOf(chosen);
  const other = options.find(
    option =>
      option.stop &&
      visits.every(
        ({ stopStationId }) => stopStationId !== option.stopStationId,
      ),
  );
  const markerOf = (option, visit, number) => ({
    ...visit.stop,
    id: `${option.kind}-${number}`,
    option: option.kind,
    tone: OPTION_LOOK[option.kind].tone,
    ...(option.stopCount > 1
      ? { kind: 'visit', label: String(number) }
      : {
          kind: visit.stopKind,
          label:
            option === chosen
              ? describeUnitPrice(visit.stopKind, visit.unitPriceWon)
              : null,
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

/** The start, the vias, and the destination unless that is the start. */
function placeMarkers(request) {
  const { origin, via = [], destination } = request;
  const markerOf = ({ lat, lng, name }, kind, label) => ({
    id: label ?? kind,
    kind,
    label,
    lat,
    lng,
    tone: 'muted',
    accessibilityLabel: name,
  });
  return [
    markerOf(origin, 'origin'),
    ...via.map((place, at) => markerOf(place, 'via', viaLetter(at))),
    ...(isReturnTrip(request) ? [] : [markerOf(destination, 'destination')]),
  ];
}

/** Both routes with their stops, never clustered. */
export function RouteMap({ request, plan, chosen, onChoose }) {
  const isOne = optionsAreAlike(plan);
  const options = useMemo(
    () => plan.options.filter(({ kind }) => !isOne || kind === chosen.kind),
    [plan, isOne, chosen.kind],
  );
  const { t } = useTranslation();
  const { colors } = useTheme();
  const screen = useWindowDimensions();
  const share =
    HEIGHT_SHARE[isOne ? 'oneCard' : 'twoCards'] -
    (chosen.hybrid ? HEIGHT_SHARE.lessForHybrid : 0);
  const height = Math.max(LEAST_HEIGHT, Math.round(screen.height * share));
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
  const markers = withLabelSides(
    [...placeMarkers(request), ...stopMarkers(t, options, chosen)],
    { fitTo, width: screen.width, height },
  );

  return (
    <View>
      <StationMap
        style={{ height }}
        accessibilityLabel={t('result.map.label')}
        fitTo={fitTo}
        lines={lines}
        markers={markers}
        onMarkerPress={({ option }) => option && onChoose(option)}
      />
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

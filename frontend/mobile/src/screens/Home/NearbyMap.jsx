import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { KM_PER_DEGREE, straightKm } from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { IconAction } from '@/components/common/IconAction';
import { StationMap } from '@/device/StationMap';
import { useOrigin } from '@/hooks/useOrigin';
import { i18n } from '@/i18n';
import { indexStations } from './clusters.mjs';
import { joinFacts } from '@/utils/format';
import { DestinationSearch } from './DestinationSearch';
import { styles } from './styles';

// The map is panned this share of the radius before it offers a new search.
const NEW_SEARCH_SHARE = 0.3;
// Closer than the whole circle, so that the stations around the driver show their prices.
const FIRST_VIEW_RADII = 1.3;

function regionAround({ lat, lng }, radiusKm) {
  const span = (FIRST_VIEW_RADII * radiusKm) / KM_PER_DEGREE;
  return { lat, lng, latSpan: span, lngSpan: span };
}

function zoomedInto({ lat, lng }, { latSpan, lngSpan, zoom }, toZoom) {
  const scale = 2 ** Math.min(-1, zoom - toZoom);
  return { lat, lng, latSpan: latSpan * scale, lngSpan: lngSpan * scale };
}

function stationMarker(station, summary, isFirst) {
  const { id, lat, lng, kind, name, sanctionListed } = station;
  const usableTone = isFirst ? 'best' : 'plain';
  return {
    id,
    lat,
    lng,
    kind,
    label: sanctionListed ? `${summary.markerLabel} !` : summary.markerLabel,
    tone: sanctionListed ? 'warning' : summary.isUsable ? usableTone : 'muted',
    accessibilityLabel: joinFacts(
      name,
      summary.price,
      summary.availability,
      sanctionListed && i18n.t('station.sanctioned'),
    ),
  };
}

/** The stations as clustered markers. `onSpot(stations)` gets those too close together to part. */
export function NearbyMap({
  stations,
  summarize,
  home,
  centre,
  radiusKm,
  onSearch,
  onRefresh,
  onSpot,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { origin, source, refresh } = useOrigin();
  const { lat, lng } = centre;
  const [region, setRegion] = useState(() => regionAround(centre, radiusKm));
  const [viewport, setViewport] = useState(null);
  useEffect(
    () => setRegion(regionAround({ lat, lng }, radiusKm)),
    [lat, lng, radiusKm],
  );

  const first = stations.find(station => summarize(station).isUsable);
  const index = useMemo(
    () => indexStations(stations, first),
    [stations, first],
  );
  const groups = useMemo(
    () => (viewport ? index.groupsIn(viewport) : []),
    [index, viewport],
  );
  const markers = groups.map(({ station, key, count, lat, lng }) =>
    station
      ? stationMarker(station, summarize(station), station === first)
      : {
          id: key,
          count,
          lat,
          lng,
          kind: 'cluster',
          accessibilityLabel: t('home.cluster', { count }),
        },
  );
  if (source === 'gps')
    markers.push({
      id: 'here',
      kind: 'here',
      tone: 'muted',
      lat: origin.lat,
      lng: origin.lng,
      accessibilityLabel: t('home.here'),
    });

  function open(marker) {
    if (marker.kind === 'here') return;
    if (marker.kind !== 'cluster') {
      navigation.navigate('StationDetail', { stationId: marker.id });
      return;
    }
    const { stations: members, partingZoom } = index.open(
      groups.find(({ key }) => key === marker.id),
    );
    if (partingZoom) setRegion(zoomedInto(marker, viewport, partingZoom));
    else onSpot(members);
  }
  function follow(settled) {
    setViewport(settled);
    // Once the driver has moved the map, the same region must be able to move it again.
    if (settled.byUser) setRegion(undefined);
  }
  function returnToOrigin() {
    refresh();
    onSearch(null);
    setRegion(regionAround(home, radiusKm));
  }

  const isAway =
    !region &&
    viewport &&
    straightKm(viewport, centre) > radiusKm * NEW_SEARCH_SHARE;
  return (
    <>
      <StationMap
        style={StyleSheet.absoluteFill}
        accessibilityLabel={t('home.map')}
        region={region}
        markers={markers}
        onRegionChange={follow}
        onMarkerPress={open}
      />
      <View style={[styles.overMap, styles.mapTop]}>
        <DestinationSearch />
        {isAway && (
          <ActionButton
            icon="refresh"
            style={styles.centred}
            onPress={() => onSearch({ lat: viewport.lat, lng: viewport.lng })}
          >
            {t('home.searchHere')}
          </ActionButton>
        )}
      </View>
      <View style={[styles.overMap, styles.mapBottom]}>
        <IconAction
          mode="outlined"
          containerColor={colors.surface}
          icon="refresh"
          label={t('home.refresh')}
          onPress={onRefresh}
        />
        <IconAction
          mode="outlined"
          containerColor={colors.surface}
          icon={
            source === 'gps' ? 'crosshairs-gps' : 'map-marker-radius-outline'
          }
          label={t(source === 'gps' ? 'home.backToMe' : 'home.backToRegion')}
          onPress={returnToOrigin}
        />
      </View>
    </>
  );
}

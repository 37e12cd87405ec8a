import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import {
  anchorOf,
  DASH_DP,
  layerOf,
  spokenLabel,
  strokesOf,
} from './appearance';
import { MarkerFace } from './MarkerFace';
import { describeViewport, FIT_PADDING, WHOLE_COUNTRY } from './viewport';

const NONE = [];
const MOVE_MS = 300;
const REDRAW_MS = 500;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const toNativeRegion = region => ({
  ...toCoordinate(region),
  latitudeDelta: region.latSpan,
  longitudeDelta: region.lngSpan,
});

const fromNativeRegion = region => ({
  lat: region.latitude,
  lng: region.longitude,
  latSpan: region.latitudeDelta,
  lngSpan: region.longitudeDelta,
});

function MapMarker({ marker, onPress }) {
  const { dark } = useTheme();
  // Android copies a tracked marker to a bitmap on every frame, so track only just after a change.
  const look = [
    marker.label,
    marker.count,
    marker.tone,
    marker.side,
    dark,
  ].join();
  const [drawnLook, setDrawnLook] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnLook(look), REDRAW_MS);
    return () => clearTimeout(timer);
  }, [look]);

  // Google Maps takes the anchor as shares, Apple Maps as an offset in points.
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const anchor = anchorOf(marker);
  return (
    <Marker
      coordinate={toCoordinate(marker)}
      anchor={anchor}
      centerOffset={{
        x: (0.5 - anchor.x) * width,
        y: (0.5 - anchor.y) * height,
      }}
      zIndex={layerOf(marker)}
      tracksViewChanges={drawnLook !== look}
      accessibilityLabel={spokenLabel(marker)}
      stopPropagation
      onPress={() => onPress?.(marker)}
    >
      <View onLayout={event => setSize(event.nativeEvent.layout)}>
        <MarkerFace marker={marker} />
      </View>
    </Marker>
  );
}

function Stroke({ stroke, layer }) {
  const coordinates = useMemo(
    () => stroke.points.map(toCoordinate),
    [stroke.points],
  );
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={stroke.color}
      strokeWidth={stroke.width}
      lineDashPattern={stroke.dashed ? DASH_DP : undefined}
      lineCap={stroke.dashed ? 'butt' : 'round'}
      zIndex={layer}
    />
  );
}

/** The map. It moves when the values of `region` change, and fits `fitTo` when that is a new list or the map is resized. */
export function StationMap({
  region,
  fitTo,
  markers = NONE,
  lines = NONE,
  onRegionChange,
  onMarkerPress,
  onPress,
  style,
  accessibilityLabel,
}) {
  const theme = useTheme();
  const map = useRef(null);
  const wasTouched = useRef(false);
  const scheme = theme.dark ? 'dark' : 'light';
  const [readyScheme, setReadyScheme] = useState(null);
  const isReady = readyScheme === scheme;
  const [{ width: widthDp, height: heightDp }, setSize] = useState({});
  const { lat, lng, latSpan, lngSpan } = region ?? {};

  useEffect(() => {
    if (!isReady || lat === undefined) return;
    const target = toNativeRegion({ lat, lng, latSpan, lngSpan });
    map.current.animateToRegion(target, MOVE_MS);
  }, [isReady, lat, lng, latSpan, lngSpan]);

  // Android throws when asked to fit before the map has a size.
  useEffect(() => {
    if (!isReady || !widthDp || !fitTo?.length) return;
    map.current.fitToCoordinates(fitTo.map(toCoordinate), {
      edgePadding: FIT_PADDING,
      animated: false,
    });
  }, [isReady, widthDp, heightDp, fitTo]);

  // Apple Maps does not say whether a gesture moved it, so touches are noted here.
  const reportRegion = settled => {
    const byUser = wasTouched.current;
    wasTouched.current = false;
    if (!widthDp) return;
    onRegionChange?.(
      describeViewport(fromNativeRegion(settled), widthDp, byUser),
    );
  };

  return (
    <View
      style={style}
      accessibilityLabel={accessibilityLabel}
      onTouchMove={() => (wasTouched.current = true)}
    >
      <MapView
        // Google Maps reads its colour scheme only when it is made.
        key={scheme}
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={toNativeRegion(region ?? WHOLE_COUNTRY)}
        userInterfaceStyle={scheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onLayout={event => setSize(event.nativeEvent.layout)}
        onMapReady={() => setReadyScheme(scheme)}
        onPanDrag={() => (wasTouched.current = true)}
        onRegionChangeComplete={reportRegion}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        {strokesOf(theme, lines).map((stroke, layer) => (
          <Stroke key={stroke.id} stroke={stroke} layer={layer} />
        ))}
        {markers.map(marker => (
          <MapMarker key={marker.id} marker={marker} onPress={onMarkerPress} />
        ))}
      </MapView>
    </View>
  );
}

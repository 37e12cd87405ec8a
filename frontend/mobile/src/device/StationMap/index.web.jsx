import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useMemo, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  anchorOf,
  DASH_DP,
  layerOf,
  spokenLabel,
  strokesOf,
} from './appearance';
import { Backdrop } from './Backdrop.web';
import { MarkerFace } from './MarkerFace';
import {
  describeViewport,
  edgesOf,
  FIT_PADDING,
  WHOLE_COUNTRY,
} from './viewport';

const NONE = [];
const CLOSEST_FIT_ZOOM = 15;

function show(map, region) {
  const { west, south, east, north } = edgesOf(region);
  map.fitBounds(L.latLngBounds([south, west], [north, east]), {
    animate: false,
  });
}

function viewportOf(map, byUser) {
  const bounds = map.getBounds();
  const { lat, lng } = bounds.getCenter();
  const latSpan = bounds.getNorth() - bounds.getSouth();
  const lngSpan = bounds.getEast() - bounds.getWest();
  const region = { lat, lng, latSpan, lngSpan };
  return describeViewport(region, map.getSize().x, byUser);
}

// React draws into Leaflet's element, so a station's name is always text and never HTML.
function MapMarker({ map, marker, onPress }) {
  const element = useMemo(() => document.createElement('div'), []);
  const { lat, lng } = marker;
  const layer = layerOf(marker);
  useEffect(() => {
    const placed = L.marker([lat, lng], {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      zIndexOffset: layer * 1000,
      keyboard: false,
    }).addTo(map);
    return () => placed.remove();
  }, [map, element, lat, lng, layer]);

  const { x, y } = anchorOf(marker);
  return createPortal(
    <button
      type="button"
      aria-label={spokenLabel(marker)}
      onClick={() => onPress?.(marker)}
      style={{
        all: 'unset',
        outline: 'revert',
        position: 'absolute',
        width: 'max-content',
        transform: `translate(${-100 * x}%, ${-100 * y}%)`,
      }}
    >
      <MarkerFace marker={marker} />
    </button>,
    element,
  );
}

/** The preview's map: the phone's props, drawn by Leaflet over our own roads and place names. */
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
  const container = useRef(null);
  const handlers = useRef({});
  const [map, setMap] = useState(null);
  const [heightDp, setHeightDp] = useState(0);
  const isShown = heightDp > 0;
  const { lat, lng, latSpan, lngSpan } = region ?? {};

  useEffect(() => {
    handlers.current = { onRegionChange, onPress };
  });

  useEffect(() => {
    const created = L.map(container.current, {
      zoomControl: false,
      zoomSnap: 0,
      // An animated zoom that outlives its map throws.
      zoomAnimation: false,
      minZoom: 4,
      maxZoom: 18,
      trackResize: false,
    }).setView(WHOLE_COUNTRY, 6);
    created.attributionControl.setPrefix(false);

    let wasTouched = false;
    const noteTouch = () => (wasTouched = true);
    L.DomEvent.on(container.current, 'wheel touchmove dblclick', noteTouch);
    created.on('dragstart keydown', noteTouch);
    created.on('moveend', () => {
      handlers.current.onRegionChange?.(viewportOf(created, wasTouched));
      wasTouched = false;
    });
    created.on('click', ({ latlng }) => {
      handlers.current.onPress?.({ lat: latlng.lat, lng: latlng.lng });
    });

    // A hidden tab has no size; Leaflet keeps the last one that it saw.
    const sizes = new ResizeObserver(([{ contentRect }]) => {
      if (!contentRect.width || !contentRect.height) return;
      created.invalidateSize({ animate: false });
      setHeightDp(contentRect.height);
    });
    sizes.observe(container.current);
    setMap(created);
    return () => {
      sizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    if (isShown && lat !== undefined) show(map, { lat, lng, latSpan, lngSpan });
  }, [map, isShown, lat, lng, latSpan, lngSpan]);

  useEffect(() => {
    if (!heightDp || !fitTo?.length) return;
    map.fitBounds(L.latLngBounds(fitTo), {
      paddingTopLeft: [FIT_PADDING.left, FIT_PADDING.top],
      paddingBottomRight: [FIT_PADDING.right, FIT_PADDING.bottom],
      maxZoom: CLOSEST_FIT_ZOOM,
      animate: false,
    });
  }, [map, heightDp, fitTo]);

  useEffect(() => {
    if (!isShown) return undefined;
    const drawn = strokesOf(theme, lines).map(stroke =>
      L.polyline(stroke.points, {
        color: stroke.color,
        weight: stroke.width,
        dashArray: stroke.dashed ? DASH_DP.join(' ') : undefined,
        lineCap: stroke.dashed ? 'butt' : 'round',
        interactive: false,
      }),
    );
    const group = L.layerGroup(drawn).addTo(map);
    return () => group.remove();
  }, [map, isShown, theme, lines]);

  return (
    <View style={style} role="group" aria-label={accessibilityLabel}>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      {isShown && <Backdrop map={map} />}
      {isShown &&
        markers.map(marker => (
          <MapMarker
            key={marker.id}
            map={map}
            marker={marker}
            onPress={onMarkerPress}
          />
        ))}
    </View>
  );
}

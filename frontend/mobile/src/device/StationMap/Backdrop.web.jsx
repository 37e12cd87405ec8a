import L from 'leaflet';
import { useEffect, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { feature } from 'topojson-client';
import landUrl from 'world-atlas/land-10m.json?url';
import { request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';

const CREDIT = '© OpenStreetMap contributors';
const AROUND_KOREA = L.latLngBounds([28, 116], [45, 142]);
const SETTLE_MS = 150;
// Closer than this, the atlas's coast is so coarse that it would put streets in the sea.
const COAST_MAX_ZOOM = 10.5;
const ROAD_WIDTHS = { motorway: 1.8, trunk: 1.4, primary: 1.2 };
const LABEL_DP = { letter: 11, height: 16, gap: 14 };

let coasts;

async function loadCoasts() {
  const atlas = await (await fetch(landUrl)).json();
  const [{ geometry }] = feature(atlas, atlas.objects.land).features;
  // Points far away are dropped, which also unties the rings that cross the date line.
  return geometry.coordinates
    .map(([ring]) =>
      ring
        .map(([lng, lat]) => L.latLng(lat, lng))
        .filter(point => AROUND_KOREA.pad(1).contains(point)),
    )
    .filter(ring => ring.some(point => AROUND_KOREA.contains(point)));
}

function paneOf(map, name, zIndex) {
  const pane = map.getPane(name) ?? map.createPane(name);
  Object.assign(pane.style, { zIndex, pointerEvents: 'none' });
  return name;
}

/** The places, most important first, whose names fit on screen without touching. */
function withRoom(map, places) {
  const taken = [];
  return places.filter(place => {
    const centre = map.latLngToContainerPoint(place);
    const half = L.point(
      (place.name.length * LABEL_DP.letter) / 2 + LABEL_DP.gap,
      LABEL_DP.height / 2 + LABEL_DP.gap,
    );
    const box = L.bounds(centre.subtract(half), centre.add(half));
    if (taken.some(other => other.intersects(box))) return false;
    taken.push(box);
    return true;
  });
}

function placeLabel(map, place, { colors, fonts }) {
  const name = document.createElement('span');
  name.textContent = place.name;
  name.ariaHidden = 'true';
  Object.assign(name.style, {
    position: 'absolute',
    transform: 'translate(-50%, -50%)',
    whiteSpace: 'nowrap',
    font: `${LABEL_DP.letter}px ${fonts.labelSmall.fontFamily}`,
    color: colors.mapLabel,
    webkitTextStroke: `3px ${colors.mapLand}`,
    paintOrder: 'stroke',
  });
  return L.marker(place, {
    pane: paneOf(map, 'places', 450),
    icon: L.divIcon({ html: name, className: '', iconSize: [0, 0] }),
    interactive: false,
    keyboard: false,
  });
}

/** The roads and places in view. While the backend is away, the last ones stay. */
function useScenery(map) {
  const [scenery, setScenery] = useState(null);
  useEffect(() => {
    let timer;
    let latest = 0;
    const load = async () => {
      const turn = ++latest;
      const bounds = map.getBounds().pad(0.15);
      const params = {
        west: Math.max(bounds.getWest(), -180),
        south: Math.max(bounds.getSouth(), -90),
        east: Math.min(bounds.getEast(), 180),
        north: Math.min(bounds.getNorth(), 90),
      };
      const loaded = await request(ENDPOINTS.mapBackdrop, { params }).catch(
        () => null,
      );
      if (loaded && turn === latest) setScenery(loaded);
    };
    const schedule = () => {
      clearTimeout(timer);
      timer = setTimeout(load, SETTLE_MS);
    };
    schedule();
    map.on('moveend', schedule);
    return () => {
      latest += 1;
      clearTimeout(timer);
      map.off('moveend', schedule);
    };
  }, [map]);
  return scenery;
}

/** Land, roads and place names under the preview's map, which has no tile server. */
export function Backdrop({ map }) {
  const theme = useTheme();
  const scenery = useScenery(map);
  const [land, setLand] = useState(null);

  useEffect(() => {
    coasts ??= loadCoasts();
    coasts.then(setLand, () => (coasts = undefined));
    map.attributionControl.addAttribution(CREDIT);
  }, [map]);

  useEffect(() => {
    const { colors } = theme;
    Object.assign(map.attributionControl.getContainer().style, {
      background: colors.mapLand,
      color: colors.mapLabel,
      fontSize: '9px',
    });
    const paintSea = () => {
      const showsCoast = land && map.getZoom() <= COAST_MAX_ZOOM;
      map.getContainer().style.background = showsCoast
        ? colors.mapWater
        : colors.mapLand;
    };
    paintSea();
    map.on('zoomend', paintSea);
    const shore = L.polygon(
      (land ?? []).map(ring => [ring]),
      {
        pane: paneOf(map, 'land', 250),
        stroke: false,
        fillColor: colors.mapLand,
        fillOpacity: 1,
        interactive: false,
      },
    ).addTo(map);
    return () => {
      map.off('zoomend', paintSea);
      shore.remove();
    };
  }, [map, land, theme]);

  useEffect(() => {
    if (!scenery) return undefined;
    const { mapRoad, mapHighway } = theme.colors;
    const roads = L.geoJSON(scenery.roads, {
      pane: paneOf(map, 'roads', 300),
      interactive: false,
      style: ({ properties }) => ({
        color: properties.class === 'motorway' ? mapHighway : mapRoad,
        weight: ROAD_WIDTHS[properties.class] ?? 1,
      }),
    });
    const names = withRoom(map, scenery.places).map(place =>
      placeLabel(map, place, theme),
    );
    const group = L.layerGroup([roads, ...names]).addTo(map);
    return () => group.remove();
  }, [map, scenery, theme]);

  return null;
}

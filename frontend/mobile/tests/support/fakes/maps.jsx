import { useEffect, useImperativeHandle, useRef } from 'react';
import { Pressable, View } from 'react-native';

// Stands for react-native-maps. Tests press a marker by its label, and the map by testID "map".
export default function MapView({ ref, children, ...props }) {
  const latest = useRef(props);
  latest.current = props;
  useImperativeHandle(ref, () => ({
    animateToRegion: region => latest.current.onRegionChangeComplete(region),
    fitToCoordinates: () => {},
  }));
  useEffect(() => {
    latest.current.onLayout({ nativeEvent: { layout: { width: 390 } } });
    latest.current.onMapReady();
  }, []);
  return (
    <View testID="map" {...props}>
      {children}
    </View>
  );
}

export const Marker = props => (
  <Pressable accessibilityRole="button" {...props} />
);

export const Polyline = props => <View testID="map-line" {...props} />;

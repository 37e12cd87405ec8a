import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useWidth } from '@/hooks/useWidth';

// A phone's usual width, until the real one is measured.
const FIRST_WIDTH = 358;

/** An SVG as wide as its place. `children(width)` draws it, and `label` says it in words. */
export function ChartFrame({ height, label, children }) {
  const [measured, onLayout] = useWidth();
  const width = measured || FIRST_WIDTH;
  return (
    <View accessible role="img" accessibilityLabel={label} onLayout={onLayout}>
      <Svg width={width} height={height}>
        {children(width)}
      </Svg>
    </View>
  );
}

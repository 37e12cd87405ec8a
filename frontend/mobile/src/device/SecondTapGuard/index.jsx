import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSameSpot, isStrayTap } from '@/utils/doubleTap';

/**
 * Takes the second tap of a double tap away from whatever the first one brought: another screen, a next
 * step, a dialog, or what lay under one. `screenKey()` names the screen in front.
 */
export function SecondTapGuard({ screenKey, children }) {
  const touch = useRef(null);
  const lastTap = useRef(null);

  function takesTouch({ nativeEvent: { pageX, pageY, timestamp, target } }) {
    const started = {
      pageX,
      pageY,
      at: timestamp,
      target,
      screen: screenKey(),
    };
    const isStray = isStrayTap(started, lastTap.current);
    touch.current = isStray ? null : started;
    return isStray;
  }
  function noteTap({ nativeEvent }) {
    // A swipe is no tap, so a list can be flicked twice from one spot.
    if (touch.current && isSameSpot(touch.current, nativeEvent))
      lastTap.current = touch.current;
  }
  return (
    <View
      style={styles.fill}
      onStartShouldSetResponderCapture={takesTouch}
      onTouchEnd={noteTap}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

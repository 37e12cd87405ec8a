import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef } from 'react';
import { DOUBLE_TAP_MS } from '@/utils/doubleTap';

/**
 * Makes a control's `onPress` act once. It ignores the second tap of a double tap, a tap while the
 * promise of the last one is pending, and a tap on a screen that is already leaving.
 */
export function useSinglePress(onPress) {
  const navigation = useContext(NavigationContext);
  const last = useRef({ at: -Infinity, pending: false });
  if (!onPress) return undefined;
  return event => {
    // The touch's own time, since a slow render can hold the second handler back.
    const at = event?.timeStamp;
    if (
      last.current.pending ||
      at - last.current.at < DOUBLE_TAP_MS ||
      navigation?.isFocused() === false
    )
      return undefined;
    const result = onPress(event);
    const press = (last.current = { at, pending: Boolean(result?.finally) });
    return press.pending
      ? result.finally(() => (press.pending = false))
      : result;
  };
}

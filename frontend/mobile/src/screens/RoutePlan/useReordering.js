import { useRef, useState } from 'react';

/**
 * Drags one of `count` equally tall rows to another place. `handleOf(index)` gives the props of a
 * row's handle, and `shiftOf(index)` how far the row stands from its place meanwhile.
 */
export function useReordering({ count, onMove, onDragChange }) {
  const [drag, setDrag] = useState(null);
  const rowDp = useRef(0);

  function follow({ from, startY }, { nativeEvent: { pageY } }) {
    const dy = Math.min(
      Math.max(pageY - startY, -from * rowDp.current),
      (count - 1 - from) * rowDp.current,
    );
    const rows = Math.round(dy / rowDp.current);
    return { from, startY, dy, to: from + rows, rowDp: rowDp.current };
  }
  function end() {
    setDrag(null);
    onDragChange(false);
  }

  const handleOf = index => ({
    onLayout: ({ nativeEvent }) => (rowDp.current = nativeEvent.layout.height),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      setDrag(follow({ from: index, startY: event.nativeEvent.pageY }, event));
      onDragChange(true);
      // Android then keeps the scroll view from taking the touch.
      return true;
    },
    onResponderMove: event => drag && setDrag(follow(drag, event)),
    onResponderRelease() {
      if (drag) onMove(drag.from, drag.to);
      end();
    },
    onResponderTerminate: end,
  });

  function shiftOf(index) {
    if (!drag) return 0;
    const { from, to } = drag;
    if (index === from) return drag.dy;
    if (index > from && index <= to) return -drag.rowDp;
    return index < from && index >= to ? drag.rowDp : 0;
  }
  return { handleOf, shiftOf, dragged: drag?.from };
}

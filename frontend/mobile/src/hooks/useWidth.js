import { useState } from 'react';

/** A view's width, 0 until it is laid out, and the `onLayout` that measures it. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  return [width, event => setWidth(event.nativeEvent.layout.width)];
}

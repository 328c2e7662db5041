import { useState } from 'react';

/** Returns the width of a view, 0 until it is measured, and the `onLayout` handler to give it. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}

import type { Size } from '@platemark/core/review/geometry';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the size of the view that receives `onLayout`; it is zero until the first layout. */
export function useMeasuredSize(): [size: Size, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
  ];
}

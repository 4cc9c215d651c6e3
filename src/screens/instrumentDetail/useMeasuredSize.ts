import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { Size } from '../../components/chart/geometry/chartLayout';

interface MeasuredViewProps {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Returns the size of the view that receives the props. It is measured before the first paint. */
export function useMeasuredSize(estimatedSize: Size): [Size, MeasuredViewProps] {
  const ref = useRef<View>(null);
  const [size, setSize] = useState(estimatedSize);

  const updateSize = useCallback(({ width, height }: Size) => {
    // A view on a hidden screen has no size.
    if (width === 0 || height === 0) return;
    setSize((current) =>
      current.width === width && current.height === height ? current : { width, height },
    );
  }, []);

  useLayoutEffect(() => {
    ref.current?.measure((_x, _y, width, height) => updateSize({ width, height }));
  }, [updateSize]);

  return [size, { ref, onLayout: (event) => updateSize(event.nativeEvent.layout) }];
}

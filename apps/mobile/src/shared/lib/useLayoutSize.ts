import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type LayoutSize = { width: number; height: number };

/** Returns a view's size, which is null before its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [LayoutSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutSize | null>(null);

  const handleLayout = useCallback((event: LayoutChangeEvent): void => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden view reports an empty layout; keeping the last size avoids a flash when it is shown again.
    if (width > 0) {
      setSize(current => (current?.width === width && current.height === height ? current : { width, height }));
    }
  }, []);

  return [size, handleLayout];
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutSize } from '@/shared/lib';

type Props = {
  /** Approximates the drawing for the frame that precedes the first layout. */
  placeholderStyle?: ViewStyle;
  children(size: { width: number; height: number }): ReactNode;
};

/** A decorative SVG that covers its parent and is drawn for the parent's size. */
export function SvgLayer({ placeholderStyle, children }: Props): ReactElement {
  const [size, handleLayout] = useLayoutSize();

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.layer, size === null && placeholderStyle]}>
      {/* The native `Svg` truncates a numeric size, which would cut the edge of a view of fractional size. */}
      {size && (
        <Svg width="100%" height="100%">
          {children(size)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

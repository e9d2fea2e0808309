import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/engine/geometry';

import { getLoopColor, type Loop } from '../../lib/loops';
import { createSmoothPath } from '../../lib/svgPath';

/** A fraction of the page width. */
const STROKE_WIDTH_FRACTION = 0.011;
const FILL_OPACITY = 0.14;

type Props = { loops: Loop[]; pageSize: Size };

/** Covers its parent, which has the page's shape. */
export function LoopOutlines({ loops, pageSize }: Props): ReactElement {
  const strokeWidth = STROKE_WIDTH_FRACTION * pageSize.width;

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${pageSize.width} ${pageSize.height}`} style={styles.svg}>
      {loops.map(loop => (
        <Path
          key={loop.id}
          d={createSmoothPath(loop.points, loop.isClosed)}
          fill={loop.isClosed ? getLoopColor(loop).label : 'none'}
          fillOpacity={FILL_OPACITY}
          stroke={getLoopColor(loop).outline}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={loop.isClosed ? undefined : [2 * strokeWidth, 2.5 * strokeWidth]}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  svg: { position: 'absolute', pointerEvents: 'none' },
});

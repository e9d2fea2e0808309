import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '@/shared/config';

import { SvgLayer } from '../SvgLayer';

const DOT_SIZE = 2;
const DOT_SPACING = 16;

function createRowPath(width: number, height: number): string {
  const rowCount = Math.ceil(height / DOT_SPACING);
  return Array.from({ length: rowCount }, (_, index) => `M0 ${index * DOT_SPACING + DOT_SIZE / 2}h${width}`).join('');
}

/** Covers its parent with a dot grid. Render it as the first child. */
export function DottedBackdrop(): ReactElement {
  return (
    <SvgLayer>
      {({ width, height }) => (
        <Path
          d={createRowPath(width, height)}
          stroke={colors.backgroundDot}
          strokeWidth={DOT_SIZE}
          strokeDasharray={[DOT_SIZE, DOT_SPACING - DOT_SIZE]}
        />
      )}
    </SvgLayer>
  );
}

import type { ReactElement } from 'react';

import type { Point } from '@/engine/geometry';

import { translateByOffset } from '../../lib/resizeRect';
import { Handle } from '../Handle';

type Props = { label: string; point: Point; onChange(point: Point): void; onChangeEnd?(point: Point): void };

/** Moves one point of the page. Render it in the `stage` slot. */
export function DragHandle({ point, ...props }: Props): ReactElement {
  return <Handle {...props} value={point} pagePoint={point} applyOffset={translateByOffset} fill="credit" />;
}

import type { ReactElement } from 'react';

import type { Point } from '@/engine/geometry';
import { toScreenPoint } from '@/engine/viewport';
import { useSettledViewport } from '@/features/canvas';
import { sizes, type ColorToken } from '@/shared/config';
import { Frame } from '@/shared/ui';

import { useCanvasScreen } from '../../model';
import type { PageDragOptions } from '../../model/usePageDrag';
import { Draggable } from '../Draggable';

const MARKER_SIZE = 18;

type Props<Value> = PageDragOptions<Value> & { pagePoint: Point; fill: ColorToken };

/** A small marker at `pagePoint` inside a full-size touch target. */
export function Handle<Value>({ pagePoint, fill, ...options }: Props<Value>): ReactElement | null {
  const viewport = useSettledViewport(useCanvasScreen().viewport);
  if (viewport === null) return null;

  const { x, y } = toScreenPoint(viewport, pagePoint);
  const size = sizes.touchTarget;
  return (
    <Draggable {...options} style={{ left: x - size / 2, top: y - size / 2, width: size, height: size }}>
      <Frame fill={fill} border="primary" borderWidth={4} sx={{ size: MARKER_SIZE }} />
    </Draggable>
  );
}

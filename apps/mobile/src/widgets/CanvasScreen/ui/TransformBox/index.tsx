import { useRef, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { getRectCenter, type Point, type Rect, type Size } from '@/engine/geometry';
import { toScreenPoint } from '@/engine/viewport';
import { useSettledViewport } from '@/features/canvas';
import { colors, sizes } from '@/shared/config';

import {
  getHandlePoint,
  growRect,
  resizeRect,
  scaleRect,
  translateByOffset,
  type ResizeMode,
  type ResizeRule,
} from '../../lib/resizeRect';
import { useCanvasScreen } from '../../model';
import { Draggable } from '../Draggable';
import { Handle } from '../Handle';

const CENTER = { x: 0, y: 0 };
const HANDLES: Record<ResizeMode, readonly { name: string; direction: Point }[]> = {
  proportional: [
    { name: 'top left', direction: { x: -1, y: -1 } },
    { name: 'top right', direction: { x: 1, y: -1 } },
    { name: 'bottom left', direction: { x: -1, y: 1 } },
    { name: 'bottom right', direction: { x: 1, y: 1 } },
  ],
  width: [
    { name: 'left', direction: { x: -1, y: 0 } },
    { name: 'right', direction: { x: 1, y: 0 } },
  ],
};

/** In screen points. The handles then leave a full touch target between them to drag by. */
const MIN_OUTLINE_SIZES: Record<ResizeMode, Size> = {
  proportional: { width: 2 * sizes.touchTarget, height: 2 * sizes.touchTarget },
  width: { width: 2 * sizes.touchTarget, height: sizes.touchTarget },
};

type Props = ResizeRule & {
  /** Names the content, as in "Move clip" and "Resize clip, top left". */
  label: string;
  /** In page pixels. */
  rect: Rect;
  onChange(rect: Rect): void;
  onChangeEnd?(rect: Rect): void;
  onPress?(): void;
};

/** An outline that moves by a drag and resizes by its handles or a pinch. Render it in the `stage` slot. */
export function TransformBox({ label, rect, onChange, onChangeEnd, onPress, ...rule }: Props): ReactElement | null {
  const viewport = useSettledViewport(useCanvasScreen().viewport);
  const pinchStartRect = useRef(rect);
  if (viewport === null) return null;

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => {
      pinchStartRect.current = rect;
    })
    .onUpdate(({ scale }) => onChange(scaleRect(pinchStartRect.current, scale, CENTER, rule)))
    .onEnd(({ scale }) => onChangeEnd?.(scaleRect(pinchStartRect.current, scale, CENTER, rule)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onPress?.());

  const minSize = MIN_OUTLINE_SIZES[rule.resizeMode];
  const outline = growRect(rect, { width: minSize.width / viewport.scale, height: minSize.height / viewport.scale });
  const center = toScreenPoint(viewport, getRectCenter(rect));
  const [width, height] = [outline.width * viewport.scale, outline.height * viewport.scale];
  const changeProps = { value: rect, onChange, onChangeEnd };
  return (
    <>
      <Draggable
        {...changeProps}
        label={`Move ${label}`}
        applyOffset={translateByOffset}
        otherGestures={[pinch, tap]}
        style={{
          left: center.x - width / 2,
          top: center.y - height / 2,
          width,
          height,
          borderWidth: 2,
          borderColor: colors.primary,
          transform: [{ rotate: `${viewport.rotation}rad` }],
        }}
      />
      {HANDLES[rule.resizeMode].map(({ name, direction }) => (
        <Handle
          key={name}
          {...changeProps}
          label={`Resize ${label}, ${name}`}
          pagePoint={getHandlePoint(outline, direction)}
          applyOffset={(startRect, offset) => resizeRect(startRect, direction, offset, rule)}
          fill="paper"
        />
      ))}
    </>
  );
}

import { useEffect, useEffectEvent } from 'react';

import type { Point } from '@/engine/geometry';
import type { EditorEvent } from '@/engine/tools';

import { useCanvasScreen } from './screenContext';

type PressHandlers = { onTap?(pagePoint: Point): void; onHoldChange?(isHeld: boolean): void };

/** Reports one-pointer taps and holds while the drawing is read-only or the Text tool is active. */
export function useStagePress(handlers: PressHandlers | null): void {
  const { editor } = useCanvasScreen();
  const handleEvent = useEffectEvent((event: EditorEvent): void => {
    if (event.type === 'tapped') handlers?.onTap?.(event.point);
    if (event.type === 'holdChanged') handlers?.onHoldChange?.(event.isHeld);
  });
  useEffect(() => editor.subscribe(event => handleEvent(event)), [editor]);
}

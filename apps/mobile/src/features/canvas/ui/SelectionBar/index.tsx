import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { getBounds, type Polygon } from '@/engine/geometry';
import { toScreenPoint, type ViewportController } from '@/engine/viewport';
import { useLayoutSize } from '@/shared/lib';
import { Button, FadeIn, Frame } from '@/shared/ui';

import { positionSelectionBar } from '../../lib/positionSelectionBar';
import { useSettledViewport } from '../../model/useSettledViewport';

const UNMEASURED_SIZE = { width: 194, height: 60 };

type Props = {
  selection: Polygon;
  viewportController: ViewportController;
  onCopyPress(): void;
  onAiPress(): void;
};

export function SelectionBar({ selection, viewportController, onCopyPress, onAiPress }: Props): ReactElement | null {
  const viewport = useSettledViewport(viewportController);
  const stage = useStore(viewportController.store, state => state.stage);
  const [size, handleLayout] = useLayoutSize();
  if (viewport === null) return null;

  const bounds = getBounds(selection.map(point => toScreenPoint(viewport, point)));
  const { x, y } = stage ? positionSelectionBar(bounds, size ?? UNMEASURED_SIZE, stage) : bounds;
  return (
    <FadeIn offsetY={6} sx={{ position: 'absolute', left: Math.round(x), top: Math.round(y) }}>
      <Frame
        role="toolbar"
        aria-label="Circled part"
        fill="surface"
        notch="card"
        onLayout={handleLayout}
        sx={{ flexDirection: 'row', gap: 'sm', p: 'sm', bg: 'touchBlocker' }}
      >
        <Button label="Copy" icon="copy" variant="secondary" size="small" onPress={() => onCopyPress()} />
        <Button
          label="AI"
          aria-label="AI on the circled part"
          icon="sparkles"
          size="small"
          onPress={() => onAiPress()}
        />
      </Frame>
    </FadeIn>
  );
}

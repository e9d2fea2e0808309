import type { SkCanvas } from '@shopify/react-native-skia';
import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { createRect, createRectPolygon, getBounds, intersectRects, type Rect, type Size } from '@/engine/geometry';
import { toPagePoint, type ViewportState } from '@/engine/viewport';
import {
  constrainClipRect,
  drawPastePreview,
  getInitialClipRect,
  PastePanel,
  useClipImage,
  usePasteClip,
  type Clip,
  type ClipTrayState,
} from '@/features/clips';

import { useCanvasScreen, usePagePreview } from '../../model';
import { Slot } from '../Slot';
import { TransformBox } from '../TransformBox';

const MIN_CLIP_WIDTH = 16;

type Props = { tray: ClipTrayState; clip: Clip; onPasted(): void };

function getVisiblePageRect({ viewport, stage }: ViewportState, pageSize: Size): Rect {
  const corners = createRectPolygon(createRect(stage ?? pageSize)).map(corner => toPagePoint(viewport, corner));
  return intersectRects(getBounds(corners), createRect(pageSize)) ?? createRect(pageSize);
}

/** A clip above the page, with its handles and controls, until it is pasted. */
export function FloatingClip({ tray, clip, onPasted }: Props): ReactElement {
  const { session, viewport } = useCanvasScreen();
  const layers = useStore(session.store, state => state.layers);
  const [visibleRect] = useState(() => getVisiblePageRect(viewport.store.getState(), layers.size));
  const [rectsByClipId, setRectsByClipId] = useState<Record<string, Rect>>({});
  const { value: clipImage, status } = useClipImage(session, clip);
  const pasteClip = usePasteClip(session);

  const placement = useMemo(() => {
    if (clipImage === null) return null;
    const rect = rectsByClipId[clipImage.clipId] ?? getInitialClipRect(clipImage.fullSize, visibleRect);
    return { ...clipImage, rect: constrainClipRect(rect, layers.size) };
  }, [clipImage, layers.size, rectsByClipId, visibleRect]);

  usePagePreview(
    useMemo(
      () => placement && ((canvas: SkCanvas) => drawPastePreview(canvas, layers, placement.image, placement.rect)),
      [layers, placement],
    ),
  );

  async function handlePaste(): Promise<void> {
    if (placement !== null && (await pasteClip(clip, placement, placement.rect))) onPasted();
  }

  return (
    <>
      {placement !== null && (
        <Slot name="stage">
          <TransformBox
            label="clip"
            rect={placement.rect}
            resizeMode="proportional"
            minWidth={MIN_CLIP_WIDTH}
            onChange={rect => setRectsByClipId(rects => ({ ...rects, [placement.clipId]: rect }))}
          />
        </Slot>
      )}
      <Slot name="tray">
        <PastePanel tray={tray} clip={clip} imageStatus={status} onPaste={handlePaste} />
      </Slot>
    </>
  );
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useDrawingSession } from '@/entities/drawing';

import { CanvasWorkspace } from '../CanvasWorkspace';
import { UnavailableDrawing } from '../UnavailableDrawing';

/**
 * The back swipe would take over a stroke that starts near the edge or moves to the right. Android suspends it only
 * while the navigation bar is hidden: the first swipe then reaches the page and shows the bar.
 */
const SCREEN_OPTIONS = { gestureEnabled: false, navigationBarHidden: true };

type Props = { drawingId: string };

export function CanvasScreen({ drawingId }: Props): ReactElement {
  const result = useDrawingSession(drawingId);
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {result.status === 'ready' ? (
        <CanvasWorkspace session={result.session} />
      ) : (
        <UnavailableDrawing status={result.status} />
      )}
    </>
  );
}

import { useEffect, useState } from 'react';

import type { OpenResult } from './DrawingLibrary';
import { useDrawingLibrary } from './libraryHooks';

type SessionResult = OpenResult | { status: 'loading' };

const LOADING: SessionResult = { status: 'loading' };

/** Keeps the drawing open while the component is mounted. */
export function useDrawingSession(drawingId: string): SessionResult {
  const library = useDrawingLibrary();
  const [result, setResult] = useState(LOADING);

  useEffect(() => {
    let isMounted = true;
    void library.openDrawing(drawingId).then(openResult => {
      if (isMounted) setResult(openResult);
    });
    return () => {
      isMounted = false;
      setResult(LOADING);
      void library.closeDrawing(drawingId);
    };
  }, [library, drawingId]);

  return result;
}

import type { ReactElement } from 'react';

import { FloatingSpinner } from '@/shared/ui';

/** Floats over the page while a result is composited, and leaves the controls usable. */
export function ResultSpinner(): ReactElement {
  return <FloatingSpinner label="Loading the result" sx={{ top: '45%' }} />;
}

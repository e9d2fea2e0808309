import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useState } from 'react';

import { extractLines, prepareExtraction, type ExtractionSettings } from '@/engine/lines';
import { useAsyncResource, type Resource } from '@/shared/lib';
import { useServices } from '@/shared/services';

type ExtractionResult = { lines: SkImage | null };
export type ExtractionStatus = Resource<unknown>['status'] | 'empty';

function disposeImage(image: SkImage): void {
  image.dispose();
}

function disposeResult({ lines }: ExtractionResult): void {
  lines?.dispose();
}

/** Extracts the lines of `source` whenever `settings` change. The previous lines stay until the next are ready. */
export function useExtractedLines(
  source: SkImage,
  settings: ExtractionSettings,
): ExtractionResult & { status: ExtractionStatus } {
  const { backgroundWork } = useServices();
  const [runningSettings, setRunningSettings] = useState(settings);

  const picture = useAsyncResource(
    useCallback(() => prepareExtraction(source, backgroundWork), [backgroundWork, source]),
    disposeImage,
  );
  const result = useAsyncResource(
    useCallback(
      async () => ({ lines: picture.value && (await extractLines(picture.value, runningSettings, backgroundWork)) }),
      [backgroundWork, picture.value, runningSettings],
    ),
    disposeResult,
  );

  // One extraction runs at a time. The values that a slider passes meanwhile are skipped, not queued.
  if (result.status !== 'loading' && runningSettings !== settings) setRunningSettings(settings);

  const lines = result.value?.lines ?? null;
  const status = picture.status === 'ready' ? result.status : picture.status;
  return { lines, status: status === 'ready' && lines === null ? 'empty' : status };
}

import { Image } from 'expo-image';
import { type ReactElement, useCallback, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { separatePicture } from '@/engine/region';
import type { AiJob, NewPictureRequest } from '@/entities/aiRequest';
import { useDrawingLibrary } from '@/entities/drawing';
import { CompareHeader, ComparePanel, HoldHint, useKeepResult, useSelectedResult } from '@/features/compare';
import { createTitle, FittedPage } from '@/features/newPicture';
import { useServices } from '@/shared/services';
import { Screen } from '@/shared/ui';

import { PageWithPanel } from '../PageWithPanel';

type Props = {
  job: AiJob<NewPictureRequest>;
  onDiscard(): void;
  onTryAgain(): void;
  onKept(requestId: string): void;
};

/** Compare for a new picture, whose original is a blank page. */
export function PictureCompare({ job, onDiscard, onTryAgain, onKept }: Props): ReactElement {
  const { backgroundWork, fileStore } = useServices();
  const library = useDrawingLibrary();
  const [{ request, path }, selectResult] = useSelectedResult(job.results);
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const [unreadablePath, setUnreadablePath] = useState<string | null>(null);
  const { drawingId, mode, pageSize, prompt, style } = request;
  const title = createTitle(request);

  const loadThumbnailUri = useCallback(async (resultPath: string) => fileStore.getUri(resultPath), [fileStore]);
  const createChanges = useCallback(
    async (signal?: AbortSignal) => separatePicture(fileStore.readBytes(path), pageSize, backgroundWork, signal),
    [backgroundWork, fileStore, pageSize, path],
  );
  const keepResult = useKeepResult(createChanges, pageSize);

  async function handleKeep(): Promise<void> {
    const isKept = await keepResult(changes =>
      library.createDrawing({ id: drawingId, size: pageSize, title, source: mode, prompt, style, changes }),
    );
    if (isKept) onKept(request.id);
  }

  const page = (
    <FittedPage pageSize={pageSize}>
      {() => (
        <>
          <Pressable
            role="img"
            aria-label={title}
            onPressIn={() => setIsOriginalShown(true)}
            onPressOut={() => setIsOriginalShown(false)}
            style={StyleSheet.absoluteFill}
          >
            <Image
              source={{ uri: fileStore.getUri(path) }}
              // A cached copy would outlive Discard.
              cachePolicy="none"
              onError={() => setUnreadablePath(path)}
              style={[styles.picture, isOriginalShown && styles.hidden]}
            />
          </Pressable>
          <HoldHint isOriginalShown={isOriginalShown} onChange={setIsOriginalShown} />
        </>
      )}
    </FittedPage>
  );

  return (
    <Screen hasBottomInset={false}>
      <CompareHeader request={request} resultCount={job.results.length} onDiscard={onDiscard} />
      <PageWithPanel page={page}>
        <ComparePanel
          job={job}
          selectedPath={path}
          isUnreadable={path === unreadablePath}
          loadThumbnailUri={loadThumbnailUri}
          onSelect={selectResult}
          onDiscard={onDiscard}
          onTryAgain={onTryAgain}
          onKeep={handleKeep}
        />
      </PageWithPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, pointerEvents: 'none' },
  hidden: { opacity: 0 },
});

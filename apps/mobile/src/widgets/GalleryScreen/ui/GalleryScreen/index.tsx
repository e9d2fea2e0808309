import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { BalanceChip } from '@/entities/credits';
import { useDrawingIds, useHasUnsavedDrawing } from '@/entities/drawing';
import { AiActivityBanner } from '@/features/aiProgress';
import { useExportCleanup } from '@/features/export';
import { DrawingGrid, EmptyGallery, StartBar, useBlankDrawing, type StartActions } from '@/features/gallery';
import { usePhotoImport } from '@/features/photoImport';
import { useAppRouter } from '@/shared/lib';
import { IconButton, Notice, Screen, Sprite, Text } from '@/shared/ui';

export function GalleryScreen(): ReactElement {
  const router = useAppRouter();
  const drawingIds = useDrawingIds();
  const hasUnsavedDrawing = useHasUnsavedDrawing();
  const { createBlankDrawing, showPageShapeMenu } = useBlankDrawing(openDrawing);
  const importPhoto = usePhotoImport(openDrawing);

  useExportCleanup();

  function openDrawing(drawingId: string): void {
    router.push(`/drawing/${drawingId}`);
  }

  const startActions: StartActions = {
    onNewBlank: () => void createBlankDrawing('portrait'),
    onChoosePageShape: showPageShapeMenu,
    onDescribe: () => router.push('/new-picture?tab=describe'),
    onCircleLayout: () => router.push('/new-picture?tab=layout'),
    onImportPhoto: () => void importPhoto(),
  };

  return (
    <Screen hasBottomInset={false}>
      <View sx={{ flexDirection: 'row', alignItems: 'center', minHeight: 56, pl: 'lg', pr: 'sm' }}>
        <Sprite name="mascot" scale={2} />
        <Text role="heading" variant="display" allowFontScaling={false} numberOfLines={1} sx={{ flex: 1, ml: 'sm' }}>
          Scribloop
        </Text>
        <BalanceChip />
        <IconButton
          icon="settings-cog"
          label="Settings"
          color="textMuted"
          onPress={() => router.push('/settings')}
          sx={{ ml: 'xs' }}
        />
      </View>
      <AiActivityBanner />
      {hasUnsavedDrawing && (
        <Notice
          tone="error"
          message="Your latest changes aren't saved yet. Free up some storage and keep Scribloop open: it will keep trying."
          sx={{ mx: 'lg', mb: 'sm' }}
        />
      )}
      {drawingIds.length === 0 ? (
        <EmptyGallery {...startActions} />
      ) : (
        <>
          <DrawingGrid drawingIds={drawingIds} onOpen={openDrawing} />
          <StartBar {...startActions} />
        </>
      )}
    </Screen>
  );
}

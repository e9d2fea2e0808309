import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePhotoPicker } from '@/features/photoImport';
import { useBackHandler } from '@/shared/lib';
import { Button, EmptyState, IconButton, ScreenHeader } from '@/shared/ui';

import { useCanvasScreen, useScreenState } from '../../model';
import { Slot } from '../Slot';
import { LinePreview } from './LinePreview';

/** `pickIndex` restarts the preview, which would otherwise show the previous picture's lines meanwhile. */
type PickedPicture = { image: SkImage; pickIndex: number };

function ExtractMode(): ReactElement {
  const { session, setMode, setSelection } = useCanvasScreen();
  const { images, size } = useStore(session.store, state => state.layers);
  const [picked, setPicked] = useState<PickedPicture | null>(null);
  const pickPhoto = usePhotoPicker();
  const source = picked?.image ?? images.background;
  const closeMode = (): void => setMode('draw');

  useBackHandler(closeMode);
  useEffect(() => setSelection(null), [setSelection]);
  useEffect(() => session.freeUndoCacheForArea(size), [session, size]);
  useEffect(() => () => picked?.image.dispose(), [picked]);

  async function pickPicture(): Promise<void> {
    const image = await pickPhoto(Math.max(size.width, size.height));
    if (image !== null) setPicked({ image, pickIndex: (picked?.pickIndex ?? 0) + 1 });
  }

  return (
    <>
      <Slot name="header">
        <ScreenHeader title="Extract lines" backButton="close" onBack={closeMode}>
          {source && <IconButton icon="image" label="Choose another picture" onPress={pickPicture} />}
        </ScreenHeader>
      </Slot>
      {source ? (
        <LinePreview key={picked?.pickIndex} source={source} onKept={closeMode} />
      ) : (
        <Slot name="tray">
          <EmptyState
            title="Make a coloring page"
            message="Pick a photo, or a picture of a drawing on paper. It stays on your device."
            sx={{ p: 0 }}
          >
            <Button label="Choose a picture" icon="image" onPress={pickPicture} />
          </EmptyState>
        </Slot>
      )}
    </>
  );
}

export function ExtractFlow(): ReactElement | null {
  return useScreenState(({ mode }) => mode === 'extract') ? <ExtractMode /> : null;
}

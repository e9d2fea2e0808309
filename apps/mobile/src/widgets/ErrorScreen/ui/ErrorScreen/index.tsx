import { router, usePathname, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { useHasUnsavedDrawing } from '@/entities/drawing';
import { Button, DottedBackdrop, EmptyState, Screen, ScrollColumn } from '@/shared/ui';

/** Replaces a screen that threw. The drawing library outlives that screen and saves its drawing. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const isGallery = usePathname() === '/';
  const message = useHasUnsavedDrawing()
    ? "Your latest changes aren't saved yet. Free up some storage and keep Scribloop open."
    : 'Your drawings are safe, up to your last stroke.';

  return (
    <Screen hasBottomInset={false}>
      <DottedBackdrop />
      <ScrollColumn>
        <EmptyState isError title="Something went wrong" message={message} sx={{ flexGrow: 1 }}>
          <Button label="Try again" onPress={() => void retry()} />
          {!isGallery && <Button label="Go to Gallery" variant="secondary" onPress={() => router.dismissTo('/')} />}
        </EmptyState>
      </ScrollColumn>
    </Screen>
  );
}

import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { useAppRouter } from '@/shared/lib';
import { Button, DottedBackdrop, EmptyState, FadeIn, LoadingState, Screen } from '@/shared/ui';

/** Most drawings open sooner, and then nothing flashes. */
const LOADING_DELAY_MS = 100;

const MESSAGES = {
  missing: { title: 'Drawing not found', message: "It was deleted, or it's on another device." },
  damaged: { title: 'This drawing is damaged', message: "We couldn't read its files, so we left them untouched." },
  newerVersion: { title: 'Update to open this', message: 'This drawing was saved by a newer version of Scribloop.' },
};

type Props = { status: 'loading' | keyof typeof MESSAGES };

export function UnavailableDrawing({ status }: Props): ReactElement {
  const router = useAppRouter();
  return (
    <Screen>
      <DottedBackdrop />
      <View sx={{ flex: 1, justifyContent: 'center' }}>
        {status === 'loading' ? (
          <FadeIn delayMs={LOADING_DELAY_MS}>
            <LoadingState label="Opening your drawing" />
          </FadeIn>
        ) : (
          <EmptyState {...MESSAGES[status]} isError>
            <Button label="Back to Gallery" onPress={() => router.goBack()} />
          </EmptyState>
        )}
      </View>
    </Screen>
  );
}

import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewPictureScreen } from '@/widgets/NewPictureScreen';

/** A back swipe would take over a loop that starts near the edge. */
const SCREEN_OPTIONS = { gestureEnabled: false };

export default function NewPictureRoute(): ReactElement {
  const { tab } = useLocalSearchParams();

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <NewPictureScreen initialTab={tab === 'layout' ? 'layout' : 'describe'} />
    </>
  );
}

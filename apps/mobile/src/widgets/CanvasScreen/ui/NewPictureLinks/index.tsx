import { View } from 'dripsy';
import { useEffect, useState, type ReactElement } from 'react';

import { useAppRouter } from '@/shared/lib';
import { Button, FadeIn, Hint } from '@/shared/ui';

import { useCanvasScreen } from '../../model';

/** Offers a blank page's user a generated picture to start from, until the first touch. */
export function NewPictureLinks(): ReactElement | null {
  const router = useAppRouter();
  const { editor } = useCanvasScreen();
  const [isDismissed, setIsDismissed] = useState(false);
  useEffect(() => editor.subscribe(({ type }) => type === 'toolStarted' && setIsDismissed(true)), [editor]);

  if (isDismissed) return null;
  return (
    <FadeIn offsetY={6} sx={{ position: 'absolute', left: 0, right: 0, bottom: 'xl', alignItems: 'center', gap: 'sm' }}>
      <Hint message="Start drawing, or let AI begin" />
      <View sx={{ flexDirection: 'row', gap: 'sm', maxWidth: '100%', px: 'sm', pointerEvents: 'box-none' }}>
        <Button
          label="Describe it"
          variant="secondary"
          size="small"
          onPress={() => router.replace('/new-picture?tab=describe')}
          sx={{ flexShrink: 1 }}
        />
        <Button
          label="Circle a layout"
          variant="secondary"
          size="small"
          onPress={() => router.replace('/new-picture?tab=layout')}
          sx={{ flexShrink: 1 }}
        />
      </View>
    </FadeIn>
  );
}

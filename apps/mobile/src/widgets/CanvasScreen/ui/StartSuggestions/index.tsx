import { View } from 'dripsy';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppRouter } from '@/shared/lib';
import { Button, FadeIn, Frame, Text } from '@/shared/ui';

import { useCanvasScreen } from '../../model';

/** Offers New Picture on a blank page and Extract lines on an imported photo, until the first touch. */
export function StartSuggestions(): ReactElement | null {
  const router = useAppRouter();
  const { session, editor, setMode } = useCanvasScreen();
  const hasPhoto = useStore(session.store, ({ layers }) => layers.images.background !== null);
  const [isDismissed, setIsDismissed] = useState(false);

  useEffect(() => editor.subscribe(({ type }) => type === 'toolStarted' && setIsDismissed(true)), [editor]);

  if (isDismissed) return null;

  const actions = hasPhoto
    ? [{ label: 'Make a coloring page', onPress: () => setMode('extract') }]
    : [
        { label: 'Describe it', onPress: () => router.replace('/new-picture?tab=describe') },
        { label: 'Circle a layout', onPress: () => router.replace('/new-picture?tab=layout') },
      ];

  return (
    <FadeIn offsetY={6} sx={{ position: 'absolute', left: 'sm', right: 'sm', bottom: 'xl', alignItems: 'center' }}>
      <Frame
        fill="surface"
        border="border"
        notch="card"
        sx={{ maxWidth: '100%', gap: 'sm', p: 10, pointerEvents: 'box-none' }}
      >
        <Text variant="caption" sx={{ textAlign: 'center', color: 'text', pointerEvents: 'none' }}>
          {hasPhoto ? 'Draw on it, or extract its lines' : 'Start drawing, or let AI begin'}
        </Text>
        <View sx={{ flexDirection: 'row', gap: 'sm', pointerEvents: 'box-none' }}>
          {actions.map(action => (
            <Button
              key={action.label}
              {...action}
              variant="secondary"
              size="small"
              sx={{ flexGrow: 1, flexShrink: 1 }}
            />
          ))}
        </View>
      </Frame>
    </FadeIn>
  );
}

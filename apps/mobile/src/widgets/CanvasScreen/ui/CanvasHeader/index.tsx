import { View } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppRouter } from '@/shared/lib';
import { IconButton, Text } from '@/shared/ui';

import { useCanvasMenus, useCanvasScreen, useIsReadOnly } from '../../model';
import { HistoryButtons } from '../HistoryButtons';
import { useSlotNodes } from '../Slot';

type Props = {
  /** Controls between the title and Undo. */
  children: ReactNode;
};

export function CanvasHeader({ children }: Props): ReactElement {
  const { session, setMode } = useCanvasScreen();
  const title = useStore(session.store, state => state.drawing.title);
  const isReadOnly = useIsReadOnly();
  const headerNodes = useSlotNodes('header');
  const { showDrawingOptions } = useCanvasMenus();
  const router = useAppRouter();

  if (headerNodes.length > 0) return <>{headerNodes}</>;
  return (
    <View sx={{ flexDirection: 'row', alignItems: 'center', minHeight: 48, px: 'sm' }}>
      <IconButton icon="chevron-left" label="Back" onPress={() => router.goBack()} />
      <Text role="heading" variant="bodyStrong" numberOfLines={1} sx={{ flex: 1 }}>
        {title}
      </Text>
      {children}
      <HistoryButtons />
      <IconButton icon="share" label="Save or share" disabled={isReadOnly} onPress={() => setMode('export')} />
      <IconButton icon="more-vertical" label="Drawing options" disabled={isReadOnly} onPress={showDrawingOptions} />
    </View>
  );
}

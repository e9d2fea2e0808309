import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { LayerList } from '@/features/canvas';
import { Text } from '@/shared/ui';

import { useCanvasScreen } from '../../model';
import { DrawModeOnly } from '../DrawModeOnly';
import { RoundsSidebar } from '../RoundsSidebar';
import { SidePanel } from '../SidePanel';

const WIDTH = 232;

export function TabletSidebar(): ReactElement {
  const { session, editor } = useCanvasScreen();
  return (
    <SidePanel width={WIDTH}>
      <DrawModeOnly sx={{ flex: 1, gap: 'sm' }}>
        <RoundsSidebar />
        <View sx={{ gap: 'xs', px: 'lg' }}>
          <Text role="heading" variant="subheading">
            Layers
          </Text>
          <LayerList session={session} editor={editor} />
        </View>
      </DrawModeOnly>
    </SidePanel>
  );
}

import { View } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/shared/config';
import { DottedBackdrop, Frame, Panel } from '@/shared/ui';

const SIDE_PANEL_WIDTH = 360;

type Props = { page: ReactNode; children: ReactNode };

/** Puts `children` in a panel under the page, or beside it in a wide window. */
export function PageWithPanel({ page, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, space.md);
  const isWide = width > height;

  return (
    <View sx={isWide ? { flex: 1, flexDirection: 'row', pr: 'lg', pb: bottomPadding } : { flex: 1 }}>
      <DottedBackdrop />
      <View sx={{ flex: 1, px: 'lg', pb: isWide ? 0 : 'md' }}>{page}</View>
      {isWide ? (
        <Frame
          fill="surface"
          notch="card"
          sx={{ alignSelf: 'center', width: SIDE_PANEL_WIDTH, maxWidth: '55%', maxHeight: '100%' }}
        >
          {/* With its default `flexGrow`, Yoga stretches the frame to `maxHeight`. */}
          <ScrollView
            alwaysBounceVertical={false}
            style={{ flexGrow: 0 }}
            contentContainerStyle={{ padding: space.lg }}
          >
            {children}
          </ScrollView>
        </Frame>
      ) : (
        <Panel sx={{ pt: 'lg' }}>
          <View sx={{ alignSelf: 'center', width: '100%', maxWidth: 'column' }}>{children}</View>
        </Panel>
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/shared/config';
import { Panel } from '@/shared/ui';

import { FlowTray } from '../FlowTray';
import { ToolTray } from '../ToolTray';

type Props = { content: 'tools' | 'flow'; isTablet: boolean };

export function BottomPanel({ content, isTablet }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return content === 'flow' ? (
    <Panel
      key="flow"
      sx={{ alignSelf: 'center', width: '100%', maxWidth: 'column', maxHeight: '70%', px: 0, pt: 'lg' }}
    >
      <FlowTray />
    </Panel>
  ) : (
    <Panel key="tools" sx={{ px: 6, pt: 'xs', pb: Math.max(insets.bottom, isTablet ? space.md : space.xs) }}>
      <ToolTray />
    </Panel>
  );
}

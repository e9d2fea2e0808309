import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/shared/config';

import { useSlotNodes } from '../Slot';

/** The controls that a flow shows instead of the tools. */
export function FlowTray(): ReactElement {
  const trayNodes = useSlotNodes('tray');
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {trayNodes}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingHorizontal: space.lg },
});

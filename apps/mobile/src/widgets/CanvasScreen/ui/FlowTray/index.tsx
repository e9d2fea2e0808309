import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '@/shared/config';

import { useSlotNodes } from '../Slot';

/** The controls that a flow shows instead of the tools. */
export function FlowTray(): ReactElement {
  const trayNodes = useSlotNodes('tray');
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.scrollView} contentContainerStyle={styles.content}>
      {trayNodes}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With the default `flexGrow`, Yoga stretches the panel to its `maxHeight`.
  scrollView: { flexGrow: 0 },
  content: { gap: space.md, paddingHorizontal: space.lg },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SidePanel } from '../SidePanel';
import { ToolTray } from '../ToolTray';

const WIDTH = 364;

/** The tool tray in a side panel, because the `landscape` layout has too little height for a bottom panel. */
export function LandscapeTray(): ReactElement {
  return (
    <SidePanel width={WIDTH}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ToolTray />
      </ScrollView>
    </SidePanel>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6 },
});

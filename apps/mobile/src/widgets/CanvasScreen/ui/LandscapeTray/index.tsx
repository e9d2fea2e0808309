import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SidePanel } from '../SidePanel';
import { ToolTray } from '../ToolTray';

const WIDTH = 364;

/** A phone in landscape has no height to spare, so the tools stand beside the page. */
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

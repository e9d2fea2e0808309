import { View } from 'dripsy';
import { useRef, type ReactElement } from 'react';
import { View as NativeView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InputStage } from '@/features/canvas';
import { colors, space } from '@/shared/config';
import { usePreferences } from '@/shared/model';
import { DottedBackdrop, useDockedSheetWidth } from '@/shared/ui';

import { useCanvasLayout, useCanvasScreen, useScreenState } from '../../model';
import type { ScreenState } from '../../model/screenModel';
import { AiButton } from '../AiButton';
import { BottomPanel } from '../BottomPanel';
import { CanvasHeader } from '../CanvasHeader';
import { FlowTray } from '../FlowTray';
import { LandscapeTray } from '../LandscapeTray';
import { PageView } from '../PageView';
import { RoundsBar } from '../RoundsBar';
import { SidePanel } from '../SidePanel';
import { useIsSlotFilled } from '../Slot';
import { StageOverlay } from '../StageOverlay';
import { TabletSidebar } from '../TabletSidebar';
import { ToolRail } from '../ToolRail';
import { TrayToggle } from '../TrayToggle';

const FLOW_PANEL_WIDTH = 340;
/** The modes whose sheet covers most of the stage. The rounds bar is hidden in them. */
const TALL_SHEET_MODES: readonly ScreenState['mode'][] = ['ai', 'text', 'rounds'];

/** Arranges the controls around one stage that stays mounted through rotation, split view and every flow. */
export function CanvasLayout(): ReactElement {
  const { session, editor } = useCanvasScreen();
  const containerRef = useRef<NativeView>(null);
  const insets = useSafeAreaInsets();
  const layout = useCanvasLayout();
  const isLeftHanded = usePreferences(state => state.handedness === 'left');
  const isCollapsed = useScreenState(state => state.isTrayCollapsed && state.mode === 'draw');
  const hasTallSheet = useScreenState(state => TALL_SHEET_MODES.includes(state.mode));
  const hasFlowTray = useIsSlotFilled('tray');
  const dockedSheetWidth = useDockedSheetWidth();

  const isTablet = layout === 'tablet' || layout === 'wideTablet';
  const isWide = layout === 'landscape' || layout === 'wideTablet';
  const hasTools = !isCollapsed && !hasFlowTray && dockedSheetWidth === 0;
  const hasBottomPanel = hasFlowTray ? !isWide : hasTools && layout !== 'landscape';
  const sideInsets = { pl: insets.left, pr: insets.right };

  return (
    <NativeView ref={containerRef} style={styles.container}>
      <DottedBackdrop />
      <PageView />
      <View sx={{ bg: 'background', pt: Math.max(insets.top, space.xs), ...sideInsets }}>
        {!isCollapsed && (
          <CanvasHeader>
            {layout === 'landscape' && hasTools && !hasTallSheet && (
              <RoundsBar sx={{ flex: 2.5, px: 'sm', pb: 'xs' }} />
            )}
            {layout === 'wideTablet' && hasTools && (
              <View sx={{ flexDirection: 'row', gap: 'sm', py: 6 }}>
                <AiButton />
                <TrayToggle />
              </View>
            )}
          </CanvasHeader>
        )}
        {hasTools && !isWide && !hasTallSheet && <RoundsBar sx={{ pl: 'sm', pr: 'lg', pb: 'xs' }} />}
      </View>
      <View sx={{ flex: 1, flexDirection: isLeftHanded ? 'row-reverse' : 'row', ...sideInsets }}>
        {hasTools && isTablet && <ToolRail />}
        {hasTools && layout === 'landscape' && <LandscapeTray />}
        <View sx={{ flex: 1, pb: hasBottomPanel ? 0 : insets.bottom }}>
          <InputStage editor={editor} pageSize={session.store.getState().layers.size} containerRef={containerRef}>
            <StageOverlay hasCompactControls={isCollapsed} />
          </InputStage>
          {hasBottomPanel && <BottomPanel content={hasFlowTray ? 'flow' : 'tools'} isTablet={isTablet} />}
        </View>
        {hasTools && layout === 'wideTablet' && <TabletSidebar />}
        {hasFlowTray && isWide && (
          <SidePanel
            width={FLOW_PANEL_WIDTH}
            sx={isTablet ? { alignSelf: 'center', py: 'lg' } : { justifyContent: 'center' }}
          >
            <FlowTray />
          </SidePanel>
        )}
        {!hasFlowTray && <View sx={{ width: dockedSheetWidth }} />}
      </View>
    </NativeView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.background },
});

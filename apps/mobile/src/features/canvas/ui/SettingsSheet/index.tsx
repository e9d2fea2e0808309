import type { Sx } from 'dripsy';
import type { ReactElement } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { ViewportController } from '@/engine/viewport';
import { space } from '@/shared/config';
import { useLayoutClass } from '@/shared/lib';
import { usePreferences } from '@/shared/model';
import { Sheet } from '@/shared/ui';

import { Popover, POPOVER_WIDTH, type Props as PopoverProps } from '../Popover';

export type SettingsSheetProps = { viewport: ViewportController; isOpen: boolean; onClose(): void };

type Props = SettingsSheetProps &
  Omit<PopoverProps, 'position'> & {
    /** The end of a tablet's tray that holds the control which opens this. */
    trayEnd: 'left' | 'right';
    onHeightChange?(coveredHeight: number): void;
  };

/** A bottom sheet on an upright phone, and elsewhere a popover at the tray that leaves the page in view. */
export function SettingsSheet({ viewport, isOpen, trayEnd, onHeightChange, ...content }: Props): ReactElement | null {
  const layoutClass = useLayoutClass();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const traySide = usePreferences(state => (state.handedness === 'left' ? 'right' : 'left'));
  const stage = useStore(viewport.store, state => state.stage) ?? frame;

  if (layoutClass === 'phone') {
    return <Sheet {...content} isOpen={isOpen} backdrop="clear" onHeightChange={onHeightChange} />;
  }
  if (!isOpen) return null;

  const overSideTray: Sx = {
    [traySide]: insets[traySide] + space.sm,
    top: insets.top + space.xs,
    bottom: Math.max(insets.bottom, space.sm),
  };
  const aboveBottomTray: Sx = {
    left: trayEnd === 'left' ? stage.x : stage.x + stage.width - POPOVER_WIDTH,
    bottom: frame.height - stage.y - stage.height + space.sm,
    maxHeight: stage.height - space.lg,
  };
  return <Popover {...content} position={layoutClass === 'landscape' ? overSideTray : aboveBottomTray} />;
}

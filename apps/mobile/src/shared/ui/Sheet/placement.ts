import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { sizes, space } from '@/shared/config';
import { useLayoutClass } from '@/shared/lib';
import { usePreferences } from '@/shared/model';

const DOCKED_WIDTH = 340;
const DOCKED_MARGIN = space.sm;

type Placement = { isDocked: boolean; margins: { marginLeft: number; marginRight: number } };

const useDockedSheetCount = create<number>(() => 0);

/** Returns the width that an open sheet covers beside the safe area on the drawing hand's side, or 0. */
export function useDockedSheetWidth(): number {
  return useDockedSheetCount() > 0 ? DOCKED_WIDTH + DOCKED_MARGIN : 0;
}

/** Centers a sheet, except in a wide window: there it and the keyboard would hide the page, so it docks at one side. */
export function useSheetPlacement(isOpen: boolean): Placement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLeftHanded = usePreferences(({ handedness }) => handedness === 'left');
  const isDocked = useLayoutClass() !== 'phone' && width > height;

  useEffect(() => {
    if (!isOpen || !isDocked) {
      return undefined;
    }
    useDockedSheetCount.setState(count => count + 1);
    return () => useDockedSheetCount.setState(count => count - 1);
  }, [isOpen, isDocked]);

  const freeWidth = Math.max(0, width - (isDocked ? DOCKED_WIDTH : sizes.column));
  const dockedMarginLeft = isLeftHanded ? insets.left + DOCKED_MARGIN : freeWidth - insets.right - DOCKED_MARGIN;
  const marginLeft = isDocked ? dockedMarginLeft : freeWidth / 2;
  return { isDocked, margins: { marginLeft, marginRight: freeWidth - marginLeft } };
}

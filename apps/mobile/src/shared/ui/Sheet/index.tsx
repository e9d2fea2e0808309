import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { View } from 'dripsy';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Dimensions, Keyboard, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/shared/config';
import { useBackHandler, useLayoutSize } from '@/shared/lib';

import { Frame } from '../Frame';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { IsInSheetContext } from './context';
import { useSheetPlacement } from './placement';

const HANDLE_HEIGHT = 20;
const ANIMATION_CONFIG = { duration: 220 };
/** Larger than the thresholds of sliders and pickers, so that their drags take priority over the sheet's. */
const DRAG_THRESHOLDS: [number, number] = [-16, 16];

type Props = {
  isOpen: boolean;
  /** Called for the close button, a swipe down, a tap on the backdrop and Android's back button. */
  onClose(): void;
  title: string;
  subtitle?: string;
  headerAccessory?: ReactNode;
  /** `clear` closes on an outside tap; `none` leaves the screen behind usable. */
  backdrop?: 'clear' | 'none';
  /** Reports how much of the window's height the keyboard and a centered sheet cover: 0 once closed. */
  onHeightChange?(coveredHeight: number): void;
  children: ReactNode;
};

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <Frame fill="surface" notch="card" corners="top" style={style} />;
}

/** The border separates a sheet that is narrower than the window from the surfaces beside it. */
function BorderedSheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <Frame fill="surface" border="border" notch="card" corners="top" style={style} />;
}

function SheetHandle(): ReactElement {
  return (
    <View sx={{ height: HANDLE_HEIGHT, alignItems: 'center', pt: 10 }}>
      <View sx={{ width: 40, height: 4, bg: 'border' }} />
    </View>
  );
}

function ClearBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden sx={{ position: 'absolute', inset: 0, pointerEvents: 'box-none' }}>
      <BottomSheetBackdrop
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        {...props}
        style={[style, { backgroundColor: colors.touchBlocker }]}
      />
    </View>
  );
}

function MountedSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  headerAccessory,
  backdrop = 'clear',
  onHeightChange,
  children,
}: Props): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const { isDocked, margins } = useSheetPlacement(isOpen);
  const [contentSize, handleContentLayout] = useLayoutSize();

  const topInset = insets.top + space.sm;
  const sheetHeight = isDocked || contentSize === null ? 0 : HANDLE_HEIGHT + contentSize.height;
  const coveredHeight = isOpen ? Math.min(window.height - topInset, sheetHeight + keyboardHeight) : 0;
  const reportHeight = useEffectEvent((height: number) => onHeightChange?.(height));

  useBackHandler(onClose, isOpen);

  useEffect(() => {
    reportHeight(coveredHeight);
  }, [coveredHeight]);

  useEffect(() => {
    if (!isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      sx={{ position: 'absolute', inset: 0, pointerEvents: isOpen ? 'box-none' : 'none' }}
    >
      <BottomSheet
        ref={sheetRef}
        // The library computes the keyboard's height from the screen height that it read on mount.
        key={Dimensions.get('screen').height}
        // The library's default merges the whole sheet into one screen reader element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        activeOffsetY={DRAG_THRESHOLDS}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={backdrop === 'clear' ? ClearBackdrop : undefined}
        backgroundComponent={margins.marginLeft > 0 ? BorderedSheetBackground : SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={topInset}
        onClose={() => isOpen && onClose()}
        style={margins}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={{ backgroundColor: colors.touchBlocker }}>
          <View onLayout={handleContentLayout} sx={{ px: 'lg', pb: insets.bottom + space.lg, gap: 'md' }}>
            <View sx={{ flexDirection: 'row', alignItems: 'center', gap: 'xs' }}>
              <View sx={{ flex: 1 }}>
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {subtitle && <Text variant="caption">{subtitle}</Text>}
              </View>
              {headerAccessory}
              <IconButton icon="close" label="Close" color="textMuted" onPress={() => onClose()} sx={{ mr: -10 }} />
            </View>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

/**
 * A bottom sheet as tall as its content, which scrolls when it does not fit. It covers its parent, so render it last
 * in a full-screen view.
 */
export function Sheet(props: Props): ReactElement | null {
  const { isOpen } = props;
  const [presence, setPresence] = useState({ isOpen, isClosing: false, openCount: 0 });

  if (presence.isOpen !== isOpen) {
    setPresence({ isOpen, isClosing: !isOpen, openCount: presence.openCount + (isOpen ? 1 : 0) });
  }

  useEffect(() => {
    if (!presence.isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => setPresence({ ...presence, isClosing: false }), ANIMATION_CONFIG.duration);
    return () => clearTimeout(timer);
  }, [presence]);

  // The key restarts a sheet that is reopened during its closing animation.
  return isOpen || presence.isClosing ? <MountedSheet key={presence.openCount} {...props} /> : null;
}

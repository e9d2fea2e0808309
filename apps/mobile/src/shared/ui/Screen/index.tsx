import { View } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Props = {
  /** False when a `Panel` or scroll view at the bottom applies the inset itself. */
  hasBottomInset?: boolean;
  children: ReactNode;
};

/** A screen's root view, padded by the safe area. */
export function Screen({ hasBottomInset = true, children }: Props): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();

  return (
    <View sx={{ flex: 1, bg: 'background', pt: top, pr: right, pb: hasBottomInset ? bottom : 0, pl: left }}>
      {children}
    </View>
  );
}

import { View } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';

import { createRect, fitSizeInRect, type Size } from '@/engine/geometry';
import { useLayoutSize } from '@/shared/lib';
import { PictureFrame } from '@/shared/ui';

type Props = {
  pageSize: Size;
  /** `scale` is points per page pixel. */
  children(scale: number): ReactNode;
};

/** A blank page, as large as fits in the space that its parent leaves. */
export function FittedPage({ pageSize, children }: Props): ReactElement {
  const [areaSize, handleLayout] = useLayoutSize();
  const rect = areaSize && fitSizeInRect(pageSize, createRect(areaSize));

  return (
    <View testID="page-area" onLayout={handleLayout} sx={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}>
      {rect && (
        <PictureFrame
          matte="background"
          notch="card"
          sx={{ position: 'absolute', width: rect.width, height: rect.height }}
        >
          {children(rect.width / pageSize.width)}
        </PictureFrame>
      )}
    </View>
  );
}

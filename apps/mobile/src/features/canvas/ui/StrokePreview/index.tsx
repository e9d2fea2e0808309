import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { View } from 'dripsy';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createPreviewStroke, drawStroke } from '@/engine/brushes';
import { scaleSize } from '@/engine/geometry';
import { colors } from '@/shared/config';
import { useLayoutSize } from '@/shared/lib';
import { PictureFrame } from '@/shared/ui';

import { getStrokeStyle, useToolStore } from '../../model/toolStore';
import { useRecordedPicture, type PictureSource } from '../../model/useRecordedPicture';

const HEIGHT = 88;

type Props = {
  /** Screen points per page pixel, so that the sample is as wide as the stroke will look. */
  viewScale: number;
};

function createPreviewSource(width: number, viewScale: number): PictureSource {
  return {
    draw: canvas => {
      if (width === 0) return;
      const style = getStrokeStyle(useToolStore.getState());
      canvas.saveLayer();
      // An eraser and white paint would not show on bare paper.
      if (style.brush === 'eraser' || style.color === colors.paper) canvas.drawColor(Skia.Color(colors.secondary));
      canvas.scale(viewScale, viewScale);
      drawStroke(canvas, createPreviewStroke(style, scaleSize({ width, height: HEIGHT }, 1 / viewScale)));
      canvas.restore();
    },
    subscribe: onChange => [useToolStore.subscribe(onChange)],
  };
}

export function StrokePreview({ viewScale }: Props): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const picture = useRecordedPicture(useMemo(() => createPreviewSource(width, viewScale), [width, viewScale]));
  return (
    <View accessible role="img" aria-label="Stroke sample" onLayout={handleLayout}>
      <PictureFrame matte="surface" notch="card" sx={{ height: HEIGHT }}>
        <Canvas colorSpace="srgb" style={styles.canvas}>
          <Picture picture={picture} />
        </Canvas>
      </PictureFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});

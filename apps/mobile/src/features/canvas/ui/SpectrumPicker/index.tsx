import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { sizes, space } from '@/shared/config';

const THUMB_SIZE = 28;

type Props = { color: string; onChange(color: string): void };

/** Picks any color by hue, saturation and brightness. `onChange` receives #RRGGBB when a drag ends. */
export function SpectrumPicker({ color, onChange }: Props): ReactElement {
  return (
    <ColorPicker
      value={color}
      boundedThumb
      thumbSize={THUMB_SIZE}
      sliderThickness={sizes.touchTarget}
      onCompleteJS={({ hex }) => onChange(hex.slice(0, '#RRGGBB'.length).toUpperCase())}
      style={styles.picker}
    >
      <Panel1 accessibilityLabel="Saturation and brightness" style={styles.panel} />
      <HueSlider accessibilityLabel="Hue" style={styles.slider} />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  panel: { height: 148, borderRadius: 4 },
  slider: { borderRadius: 4 },
});

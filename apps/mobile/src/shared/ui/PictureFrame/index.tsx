import { View, type Sx } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { colors, type ColorToken } from '@/shared/config';
import { createNotchedPath } from '@/shared/lib';

import { Frame, NOTCH_STEPS, type Notch } from '../Frame';
import { Icon } from '../Icon';
import { SvgLayer } from '../SvgLayer';

const BORDER_WIDTH = 3;

type Props = {
  /** The color behind the frame. The corners are painted over with it, which needs no masked view. */
  matte: ColorToken;
  border?: ColorToken;
  /** Draws a primary border and a check mark. */
  isSelected?: boolean;
  notch?: Notch;
  sx?: Sx;
  children?: ReactNode;
};

/** Shows `children` on paper with notched corners. `sx` sets the size. */
export function PictureFrame({ matte, border, isSelected, notch = 'control', sx, children }: Props): ReactElement {
  const step = NOTCH_STEPS[notch];
  const borderColor = isSelected ? 'primary' : border;

  return (
    <View sx={sx}>
      <View sx={{ position: 'absolute', inset: borderColor ? BORDER_WIDTH - 1 : 0, bg: 'paper', overflow: 'hidden' }}>
        {children}
      </View>
      {/* The matte overlaps the edges by 1 pt, so that no paper shows around it at a fractional size. */}
      <View sx={{ position: 'absolute', inset: -1, pointerEvents: 'none' }}>
        <SvgLayer>
          {size => {
            const outerPath = createNotchedPath({ ...size, step, inset: 1 });
            const innerPath = createNotchedPath({ ...size, step, inset: 1 + BORDER_WIDTH });
            return (
              <>
                <Path d={`M0 0H${size.width}V${size.height}H0z${outerPath}`} fillRule="evenodd" fill={colors[matte]} />
                {borderColor && <Path d={outerPath + innerPath} fillRule="evenodd" fill={colors[borderColor]} />}
              </>
            );
          }}
        </SvgLayer>
      </View>
      {isSelected && (
        <Frame fill="primary" sx={{ position: 'absolute', top: 0, right: 0 }}>
          <Icon name="check" color="onPrimary" />
        </Frame>
      )}
    </View>
  );
}

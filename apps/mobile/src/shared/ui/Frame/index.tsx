import { View, type Sx } from 'dripsy';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Path } from 'react-native-svg';

import { resolveColor, type ThemeColor } from '@/shared/config';
import { createNotchedPath } from '@/shared/lib';

import { SvgLayer } from '../SvgLayer';

export const NOTCH_STEPS = { control: 2, card: 4 };

export type Notch = keyof typeof NOTCH_STEPS;

type Props = ViewProps & {
  fill?: ThemeColor;
  border?: ThemeColor;
  borderWidth?: number;
  notch?: Notch;
  corners?: 'all' | 'top';
  sx?: Sx;
};

/** A view with notched corners. The border is drawn inside the box and takes no layout space. */
export function Frame({
  fill = 'transparent',
  border,
  borderWidth = 2,
  notch = 'control',
  corners,
  children,
  ...viewProps
}: Props): ReactElement {
  const step = NOTCH_STEPS[notch];

  return (
    <View {...viewProps}>
      <SvgLayer placeholderStyle={{ backgroundColor: resolveColor(fill), borderRadius: 3 * step }}>
        {size => {
          const outerPath = createNotchedPath({ ...size, step, corners });
          const innerPath = createNotchedPath({ ...size, step, corners, inset: borderWidth });
          return (
            <>
              <Path d={outerPath} fill={resolveColor(fill)} />
              {border && <Path d={outerPath + innerPath} fillRule="evenodd" fill={resolveColor(border)} />}
            </>
          );
        }}
      </SvgLayer>
      {children}
    </View>
  );
}

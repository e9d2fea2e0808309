import { View, type Sx } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';

import type { ColorToken } from '@/shared/config';

import { Frame, NOTCH_STEPS, type Notch } from '../Frame';
import { Pressable, type Props as PressableProps } from '../Pressable';

const EDGE_HEIGHT = 4;

type Props = Omit<PressableProps, 'children'> & {
  fill: ColorToken;
  edge: ColorToken;
  highlight?: ColorToken;
  notch?: Notch;
  faceSx: Sx;
  children: ReactNode;
};

/** A face that stands on a darker edge and sinks onto it while pressed. */
export function RaisedPressable({
  fill,
  edge,
  highlight,
  notch = 'control',
  sx,
  faceSx,
  children,
  ...pressableProps
}: Props): ReactElement {
  const cornerSize = 2 * NOTCH_STEPS[notch];

  return (
    <Pressable {...pressableProps} pressedOpacity={1} sx={{ pb: EDGE_HEIGHT, ...sx }}>
      {({ pressed }) => (
        <>
          <Frame
            fill={edge}
            notch={notch}
            sx={{ position: 'absolute', left: 0, right: 0, bottom: 0, height: EDGE_HEIGHT + 2 * cornerSize }}
          />
          <Frame
            fill={fill}
            notch={notch}
            sx={{ flexGrow: 1, ...faceSx }}
            style={{ transform: [{ translateY: pressed ? EDGE_HEIGHT : 0 }] }}
          >
            {highlight && (
              <View
                sx={{ position: 'absolute', top: 0, left: cornerSize, right: cornerSize, height: 2, bg: highlight }}
              />
            )}
            {children}
          </Frame>
        </>
      )}
    </Pressable>
  );
}

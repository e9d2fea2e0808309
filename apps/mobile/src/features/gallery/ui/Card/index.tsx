import type { ReactElement, ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { PictureFrame, Pressable, Text } from '@/shared/ui';

const HEIGHT_PER_WIDTH = 4 / 3;

type Props = Omit<PressableProps, 'style' | 'children'> & {
  width: number;
  title: string;
  caption: string;
  /** The picture. */
  children: ReactNode;
};

export function Card({ width, title, caption, children, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable aria-label={`${title}, ${caption}`} {...pressableProps} sx={{ width }}>
      <PictureFrame matte="background" notch="card" sx={{ height: Math.round(width * HEIGHT_PER_WIDTH), mb: 'sm' }}>
        {children}
      </PictureFrame>
      <Text variant="bodyStrong" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {caption}
      </Text>
    </Pressable>
  );
}

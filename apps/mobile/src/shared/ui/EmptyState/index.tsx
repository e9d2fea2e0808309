import { View, type Sx } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';

import { Sprite } from '../Sprite';
import { Text } from '../Text';

const MAX_CONTENT_WIDTH = 320;

type Props = {
  title: string;
  message: string;
  isError?: boolean;
  sx?: Sx;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

export function EmptyState({ title, message, isError, sx, children }: Props): ReactElement {
  return (
    <View sx={{ alignItems: 'center', justifyContent: 'center', gap: 'sm', p: 'lg', ...sx }}>
      <Sprite name={isError ? 'mascotSad' : 'mascot'} scale={4} />
      <Text role="heading" variant="title" sx={{ mt: 'sm', textAlign: 'center' }}>
        {title}
      </Text>
      <Text variant="bodyMuted" sx={{ maxWidth: MAX_CONTENT_WIDTH, textAlign: 'center' }}>
        {message}
      </Text>
      {children && <View sx={{ width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: 'sm', mt: 'lg' }}>{children}</View>}
    </View>
  );
}

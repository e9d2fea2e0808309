import { View } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

const BACK_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

type Props = {
  title: string;
  backButton?: keyof typeof BACK_BUTTONS;
  onBack(): void;
  /** Controls after the title. */
  children?: ReactNode;
};

export function ScreenHeader({ title, backButton = 'back', onBack, children }: Props): ReactElement {
  return (
    <View sx={{ flexDirection: 'row', alignItems: 'center', minHeight: 56, pl: 'sm', pr: 'lg' }}>
      <IconButton {...BACK_BUTTONS[backButton]} onPress={() => onBack()} />
      <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit sx={{ flex: 1 }}>
        {title}
      </Text>
      {children}
    </View>
  );
}

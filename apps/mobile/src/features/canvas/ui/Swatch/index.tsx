import type { ReactElement } from 'react';

import { Frame, Pressable } from '@/shared/ui';

import { SWATCH_BORDER_COLOR } from '../../config/palette';

type Props = { name: string; color: string; isSelected: boolean; onSelect(color: string): void };

export function Swatch({ name, color, isSelected, onSelect }: Props): ReactElement {
  const chipSize = isSelected ? 26 : 30;
  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      haptic="select"
      onPress={() => onSelect(color)}
      sx={{ alignItems: 'center', justifyContent: 'center' }}
    >
      {isSelected && (
        <Frame fill="surfaceInset" border="text" borderWidth={3} sx={{ position: 'absolute', size: 36 }} />
      )}
      <Frame fill={color} border={SWATCH_BORDER_COLOR} sx={{ size: chipSize }} />
    </Pressable>
  );
}

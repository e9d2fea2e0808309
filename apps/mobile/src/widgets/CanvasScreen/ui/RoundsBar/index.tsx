import type { Sx } from 'dripsy';
import type { ReactElement } from 'react';

import { AiButton } from '../AiButton';
import { DrawModeOnly } from '../DrawModeOnly';
import { RoundsRow } from '../RoundsRow';
import { TrayToggle } from '../TrayToggle';

type Props = { sx?: Sx };

export function RoundsBar({ sx }: Props): ReactElement {
  return (
    <DrawModeOnly sx={{ flexDirection: 'row', alignItems: 'center', gap: 'xs', ...sx }}>
      <RoundsRow />
      <TrayToggle />
      <AiButton />
    </DrawModeOnly>
  );
}

import { View } from 'dripsy';
import type { ReactElement, ReactNode } from 'react';

import { useActiveDialog, useBusyStore } from '@/shared/model';

import { BusyOverlay } from '../BusyOverlay';
import { DialogOverlay } from '../DialogOverlay';
import { ToastOverlay } from '../ToastOverlay';

type Props = { children: ReactNode };

/**
 * Shows the dialog, busy overlay and toast above `children`. They are plain views, because iOS refuses to present the
 * photo picker or share sheet while a native modal is closing.
 */
export function OverlayHost({ children }: Props): ReactElement {
  const isDialogOpen = useActiveDialog(({ dialog }) => dialog !== null);
  const busyLabel = useBusyStore(({ tasks }) => tasks.at(-1)?.label);

  return (
    <View sx={{ flex: 1 }}>
      <View collapsable={false} aria-hidden={isDialogOpen || busyLabel !== undefined} sx={{ flex: 1 }}>
        {children}
      </View>
      <DialogOverlay />
      {busyLabel !== undefined && <BusyOverlay label={busyLabel} />}
      <ToastOverlay />
    </View>
  );
}

import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { setBalanceUpdating, useLiveBalance } from '@/entities/credits';
import { useDrawingLibrary } from '@/entities/drawing';
import { useApi, useIsOnline } from '@/shared/api';
import { showDialog } from '@/shared/model';
import { useServices } from '@/shared/services';

import { FAILURE_MESSAGES } from '../../config/messages';
import { isRequestRunning } from '../../model/aiRequest';
import { AiRequestManager } from '../../model/AiRequestManager';
import { AiRequestContext } from '../../model/context';

type Props = { children: ReactNode };

function showRefundDeniedDialog(): void {
  showDialog({ title: "We're sorry", message: FAILURE_MESSAGES.charged_without_result, buttons: [{ label: 'OK' }] });
}

/** The system closes the app's connections when the screen locks. */
function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Owns the requests above the navigator, so that they continue when their screen closes. */
export function AiRequestProvider({ children }: Props): ReactElement {
  const api = useApi();
  const { fileStore } = useServices();
  const library = useDrawingLibrary();
  const isOnline = useIsOnline();
  const [manager] = useState(
    () =>
      new AiRequestManager({
        api,
        fileStore,
        hasDrawing: drawingId => library.hasDrawing(drawingId),
        onRefundDenied: showRefundDeniedDialog,
      }),
  );
  const isRunning = useStore(manager.store, ({ requests }) => requests.some(isRequestRunning));
  const isRefundPending = useStore(manager.store, ({ requests }) => requests.some(request => request.isRefundPending));

  useLiveBalance(isRunning || isRefundPending);
  useEffect(() => setBalanceUpdating(isRefundPending), [isRefundPending]);
  useEffect(() => library.subscribeToDeletions(drawingId => manager.closeRequests(drawingId)), [library, manager]);
  useEffect(() => {
    if (!isOnline) return undefined;
    manager.refundQueue.resume();
    return () => manager.refundQueue.pause();
  }, [isOnline, manager]);

  return (
    <AiRequestContext value={manager}>
      {children}
      {isRunning && <WakeLock />}
    </AiRequestContext>
  );
}

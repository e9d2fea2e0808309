import type { ComponentType, ReactElement } from 'react';

import { createApp } from '@/bootstrap/createApp';
import type { Services } from '@/shared/services';

import { applyForcedOutcomes } from './outcomes/applyForcedOutcomes';
import { OutcomePanel } from './outcomes/OutcomePanel';
import { useOutcomeStore } from './outcomes/outcomeStore';
import { createFakeBilling } from './standIns/fakeBilling';

/** The app with the fake store, and the panel that forces outcomes. */
export function createDevApp(platformServices: Omit<Services, 'billing'>): ComponentType {
  const billing = createFakeBilling(() => useOutcomeStore.getState().purchase);
  const App = createApp(applyForcedOutcomes({ ...platformServices, billing }));
  // For end-to-end tests and the debugger's console.
  Object.assign(globalThis, {
    scribloopDev: { fileStore: platformServices.fileStore, forceOutcomes: useOutcomeStore.setState },
  });

  return function DevApp(): ReactElement {
    return (
      <>
        <App />
        <OutcomePanel onApprovePendingOrders={billing.approvePendingOrders} />
      </>
    );
  };
}

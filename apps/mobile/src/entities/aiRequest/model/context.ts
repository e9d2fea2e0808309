import { createContext, useContext } from 'react';

import type { AiRequestManager } from './AiRequestManager';

export const AiRequestContext = createContext<AiRequestManager | null>(null);

export function useAiRequestManager(): AiRequestManager {
  const manager = useContext(AiRequestContext);
  if (manager === null) {
    throw new Error('useAiRequestManager requires an AiRequestProvider');
  }
  return manager;
}

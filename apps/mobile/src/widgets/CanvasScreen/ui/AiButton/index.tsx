import type { ReactElement } from 'react';

import { Button } from '@/shared/ui';

import { useAiAction, useScreenState } from '../../model';

export function AiButton(): ReactElement {
  const isReadOnly = useScreenState(state => state.mode !== 'draw');
  const startAi = useAiAction();
  return <Button label="AI" icon="sparkles" size="small" disabled={isReadOnly} onPress={() => startAi()} />;
}

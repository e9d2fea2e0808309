import type { ReactElement } from 'react';

import { Button } from '@/shared/ui';

import { useAiAction, useIsReadOnly } from '../../model';

export function AiButton(): ReactElement {
  const isReadOnly = useIsReadOnly();
  const startAi = useAiAction();
  return <Button label="AI" icon="sparkles" size="small" disabled={isReadOnly} onPress={() => startAi()} />;
}

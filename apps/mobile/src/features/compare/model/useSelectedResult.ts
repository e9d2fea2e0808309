import { useState } from 'react';

import type { AiRequest, AiResult } from '@/entities/aiRequest';

/** Starts at the first result of the latest request. `results` must not be empty. */
export function useSelectedResult<Request extends AiRequest>(
  results: AiResult<Request>[],
): [AiResult<Request>, (path: string) => void] {
  const [selectedPath, setSelectedPath] = useState(results.at(-1)?.request.resultPaths[0]);
  const selectedResult = results.find(({ path }) => path === selectedPath);
  if (selectedResult === undefined) {
    throw new Error(`results has no entry with path ${selectedPath}`);
  }
  return [selectedResult, setSelectedPath];
}

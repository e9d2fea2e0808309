export { useKeepResult } from './model/useKeepResult';
export { useRegionResult } from './model/useRegionResult';
export { useSelectedResult } from './model/useSelectedResult';
export { CompareHeader } from './ui/CompareHeader';
export { ComparePanel } from './ui/ComparePanel';
export { HoldHint } from './ui/HoldHint';
export { ResultSpinner } from './ui/ResultSpinner';

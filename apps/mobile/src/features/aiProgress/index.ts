export { AiActivityBanner } from './ui/AiActivityBanner';
export { ProgressPanel } from './ui/ProgressPanel';
export { Shimmer } from './ui/Shimmer';

export { createId } from './createId';
export { formatRelativeDay, formatRelativeTime } from './dates';
export { triggerHaptic, type HapticEvent } from './haptics';
export { useAppRouter } from './useAppRouter';
export { useHardwareBack } from './useHardwareBack';
export { useLayoutClass, type LayoutClass } from './useLayoutClass';
export { useLayoutSize } from './useLayoutSize';
export { createNotchedPath } from './notchedPath';
export { traceSprite, type SpriteName } from './sprites';

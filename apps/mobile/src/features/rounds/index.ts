export { useParentRoundPreview } from './model/useParentRoundPreview';
export { KeepEditsButton } from './ui/KeepEditsButton';
export { RoundList } from './ui/RoundList';
export { RoundsButton } from './ui/RoundsButton';
export { RoundsSheet } from './ui/RoundsSheet';
export { RoundStrip } from './ui/RoundStrip';

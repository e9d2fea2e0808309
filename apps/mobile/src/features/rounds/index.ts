export { useParentRoundPreview } from './model/useParentRoundPreview';
export { KeepEditsButton } from './ui/KeepEditsButton';
export { RoundList } from './ui/RoundList';
export { RoundsButton } from './ui/RoundsButton';
export { RoundsPanel } from './ui/RoundsPanel';
export { RoundStrip } from './ui/RoundStrip';

export { RecoveryCodeSection } from './ui/RecoveryCodeSection';

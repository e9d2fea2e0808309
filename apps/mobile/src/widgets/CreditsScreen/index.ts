export { CreditsScreen } from './ui/CreditsScreen';

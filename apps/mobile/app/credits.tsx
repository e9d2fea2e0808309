export { CreditsScreen as default } from '@/widgets/CreditsScreen';

export { SettingsScreen as default } from '@/widgets/SettingsScreen';

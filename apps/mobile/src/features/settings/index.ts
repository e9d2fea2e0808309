export { AboutSection } from './ui/AboutSection';
export { DrawingSection } from './ui/DrawingSection';
export { LicenseList } from './ui/LicenseList';
export { PrivacySection } from './ui/PrivacySection';
export { SettingsSection } from './ui/SettingsSection';

export { LicensesScreen } from './ui/LicensesScreen';

export { LicensesScreen as default } from '@/widgets/LicensesScreen';

export { ErrorScreen } from './ui/ErrorScreen';

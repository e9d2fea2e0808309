export { NotFoundScreen } from './ui/NotFoundScreen';

export { NotFoundScreen as default } from '@/widgets/NotFoundScreen';

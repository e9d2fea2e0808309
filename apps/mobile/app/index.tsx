export { GalleryScreen as default } from '@/widgets/GalleryScreen';

export { GalleryScreen } from './ui/GalleryScreen';

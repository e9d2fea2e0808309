export { NewPictureScreen } from './ui/NewPictureScreen';

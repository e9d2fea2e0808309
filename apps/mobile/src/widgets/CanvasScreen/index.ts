export { CanvasScreen } from './ui/CanvasScreen';

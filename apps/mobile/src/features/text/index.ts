export { usePageFont } from './model/usePageFont';

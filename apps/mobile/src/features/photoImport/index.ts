export { usePhotoImport } from './model/usePhotoImport';
export { usePhotoPicker } from './model/usePhotoPicker';

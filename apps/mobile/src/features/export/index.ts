export { drawTransparencyGrid } from './lib/drawTransparencyGrid';
export { useExportCleanup } from './model/useExportCleanup';
export { ExportSheet } from './ui/ExportSheet';

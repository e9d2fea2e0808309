export { useSendRegionEdit } from './model/useSendRegionEdit';
export { RegionEditSheet } from './ui/RegionEditSheet';

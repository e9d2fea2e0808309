export { TimeSlicer } from './TimeSlicer';

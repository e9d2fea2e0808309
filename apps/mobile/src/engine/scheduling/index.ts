export { TaskQueue } from './TaskQueue';
export { setYieldingEnabled, TimeSlicer } from './TimeSlicer';

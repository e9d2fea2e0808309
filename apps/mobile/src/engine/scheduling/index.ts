export { TaskQueue, waitUntilAllEmpty } from './TaskQueue';
export { setYieldingEnabled, TimeSlicer } from './TimeSlicer';

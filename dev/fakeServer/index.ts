export { createFakeConnection } from './fakeConnection';
export { FakeServer } from './fakeServer';

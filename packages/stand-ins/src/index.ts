export * from './fake-api';
export * from './samples';

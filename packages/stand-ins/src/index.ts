export * from './fake-api';
export * from './fake-chat';
export * from './samples';

export * from './api-error';
export * from './chat-client';
export * from './client';
export type * from './types';

export * from './api-error';
export * from './client';
export type * from './types';

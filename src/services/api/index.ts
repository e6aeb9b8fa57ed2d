export * from './ApiError';
export * from './client';
export * from './liveUpdates';
export * from './queryClient';
export * from './queryPersistence';
export type * from './types';

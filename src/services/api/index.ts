export * from './ApiError';
export * from './client';
export * from './liveUpdates';
export * from './queryClient';
export type * from './types';

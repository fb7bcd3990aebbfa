export * from './api.ts';
export * from './app-error.ts';
export type * from './desktop-input.ts';
export type * from './device.ts';
export * from './files.ts';
export * from './services-context.ts';
export type * from './services.ts';
export type * from './sign-in-flow.ts';
export type * from './storage.ts';

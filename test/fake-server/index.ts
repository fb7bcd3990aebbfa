export * from './axios-adapter.ts';
export * from './fake-invoice.ts';
export * from './fake-server.ts';

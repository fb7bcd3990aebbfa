export * from './limits.ts';
export * from './api/index.ts';
export * from './plans/index.ts';
export * from './readings/index.ts';
export * from './receipts/index.ts';
export * from './records/index.ts';
export * from './regime/index.ts';
export * from './values/index.ts';

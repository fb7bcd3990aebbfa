export * from './business.ts';
export * from './consumer-total.ts';
export * from './exchange-rate.ts';
export * from './export-job.ts';
export * from './usage-counter.ts';
export * from './user.ts';
export * from './voided-ncf.ts';

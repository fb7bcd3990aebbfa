export * from './day.ts';
export * from './money.ts';
export * from './ncf.ts';
export * from './parse-money.ts';
export * from './period.ts';
export * from './rate.ts';
export * from './tax-id.ts';
export * from './text.ts';

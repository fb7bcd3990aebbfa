export * from './codes.ts';
export * from './forms.ts';
export * from './ncf-types.ts';
export * from './countries.ts';
export * from './currencies.ts';
export * from './labels.ts';
export * from './thresholds.ts';

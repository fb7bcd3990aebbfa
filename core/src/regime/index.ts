export * from './codes.ts';
export * from './forms.ts';
export * from './ncf-types.ts';

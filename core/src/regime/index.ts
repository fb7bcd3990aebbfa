export * from './codes.ts';
export * from './forms.ts';
export * from './ncf-types.ts';
export * from './countries.ts';
export * from './currencies.ts';
export * from './labels.ts';
export * from './thresholds.ts';
export { ANNEX_A_LABELS, type AnnexABox } from './annex-a-map.ts';
export * from './layouts.ts';

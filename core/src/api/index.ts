export * from './auth.ts';
export * from './changes.ts';
export * from './collections.ts';
export * from './errors.ts';
export * from './legal-pages.ts';
export * from './requests.ts';

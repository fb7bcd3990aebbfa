export * from './invoice-reader.ts';

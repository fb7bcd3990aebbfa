export * from './invoice-reader.ts';
export { createReaderPool, type ReaderPoolOptions } from './pool/reader-pool.ts';

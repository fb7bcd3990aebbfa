import { createReaderPool, type InvoiceReader } from '@cuadre/reader';

/** The real reader, started at the first reading so that tests which read nothing stay fast. */
export function createLazyReader(): InvoiceReader {
  let pool: InvoiceReader | undefined;
  return {
    readInvoice(...parameters) {
      pool ??= createReaderPool({ processCount: 1 });
      return pool.readInvoice(...parameters);
    },
    close: async () => pool?.close(),
  };
}

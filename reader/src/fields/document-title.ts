import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import { getText, listCells, type Span } from '../layout/spans.ts';

const classifyTitle = createClassifier({
  notFiscal: `PROFORMA, PREFACTURA, PRECUENTA, COTIZACION, PRESUPUESTO, CONDUCE, DOCUMENTO NO FISCAL,
    DOCUMENTO DE NO VENTA`,
  creditNote: 'NOTA DE CREDITO',
  debitNote: 'NOTA DE DEBITO',
  taxCredit: 'CREDITO FISCAL, VALOR FISCAL',
  consumer: 'FACTURA DE CONSUMO, CONSUMIDOR FINAL, CONSUMO ELECTRONICA',
  government: 'GUBERNAMENTAL',
  specialRegime: 'REGIMEN ESPECIAL, REGIMENES ESPECIALES',
});

export interface DocumentTitle {
  kind: NonNullable<ReturnType<typeof classifyTitle>>;
  span: Span;
}

/** Longer text is a sentence, such as a returns policy that mentions credit notes. */
const MAX_TITLE_LENGTH = 55;

export function findTitles(rows: Row[]): DocumentTitle[] {
  return rows.flatMap(listCells).flatMap((span) => {
    const kind = span.end - span.start <= MAX_TITLE_LENGTH && classifyTitle(getText(span));
    return kind ? [{ kind, span }] : [];
  });
}

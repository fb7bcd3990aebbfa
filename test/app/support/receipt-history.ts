import { randomUUID } from 'node:crypto';
import { addMonths, buildReceipt, getArchivePath, getFirstDay } from '@cuadre/core';

const RECEIPTS_PER_MONTH = 100;
const READ_FIELDS = [
  'counterpartyTaxId',
  'counterpartyName',
  'ncf',
  'issueDate',
  'amountGoods',
  'itbis',
  'printedTotal',
];
const EVIDENCE = {
  confidence: 0.987,
  needsReview: false,
  box: { page: 0, x: 0.1234, y: 0.2345, width: 0.3456, height: 0.0234 },
};

/** Returns a hundred photographed purchases for each of the `monthCount` months up to December 2026. */
export function buildReceiptHistory(businessId: string, monthCount: number) {
  return Array.from({ length: monthCount * RECEIPTS_PER_MONTH }, (_, index) => {
    const period = addMonths('202612', -Math.floor(index / RECEIPTS_PER_MONTH));
    const receipt = buildReceipt({
      // The last digit selects the storage page, so equal histories get equal pages.
      id: randomUUID().slice(0, -1) + (index % 16).toString(16),
      businessId,
      form: '606',
      period,
      createdAt: `${getFirstDay(period)}T15:00:00.000Z`,
      counterpartyTaxId: '130999015',
      counterpartyName: 'Ferretería El Yunque Azul SRL',
      ncf: `B01${String(index + 1).padStart(8, '0')}`,
      issueDate: getFirstDay(period),
      amountGoods: '1000.00',
      itbis: '180.00',
      printedTotal: '1180.00',
      sourceType: 'photo',
      fileHash: index.toString(16).padStart(64, '0'),
      extractionConfidence: EVIDENCE.confidence,
      fieldEvidence: Object.fromEntries(READ_FIELDS.map((name) => [name, EVIDENCE])),
    });
    return { ...receipt, filePath: getArchivePath(receipt, 'jpg') };
  });
}

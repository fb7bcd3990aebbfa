import {
  createDay,
  CURRENCY_LABELS,
  keepAlphanumeric,
  rateSchema,
  roundRate,
  type Day,
  type Rate,
} from '@cuadre/core';
import { readSheet, type Row } from 'read-excel-file/node';
import type { PublishedRate } from '../rate-source.ts';

export interface WorkbookLayout {
  fileName: string;
  sheetName: string;
  /** ISO 4217 codes by normalized column heading. */
  currencyByHeading: Map<string, string>;
}

/** The bank's cells vary in case, accents, spaces and asterisks: "*DOLAR CANADIENSE", "Ene ". */
function normalizeCell(cell: unknown): string {
  return keepAlphanumeric(String(cell)).toLowerCase();
}

export const DOLLAR_WORKBOOK: WorkbookLayout = {
  fileName: 'TASA_DOLAR_REFERENCIA_MC.xlsx',
  sheetName: 'Diaria',
  currencyByHeading: new Map([['venta', 'USD']]),
};

export const OTHER_CURRENCIES_WORKBOOK: WorkbookLayout = {
  fileName: 'TASAS_CONVERTIBLES_OTRAS_MONEDAS.xlsx',
  sheetName: 'Diario',
  currencyByHeading: new Map(
    Object.entries(CURRENCY_LABELS)
      // This workbook's dollar column must not overwrite the selling rate.
      .filter(([currency]) => currency !== 'USD')
      .map(([currency, label]) => [normalizeCell(label.es), currency]),
  ),
};

// Some rows name the month in English.
// prettier-ignore
const MONTH_PREFIXES = [
  ['ene', 'jan'], ['feb'], ['mar'], ['abr', 'apr'], ['may'], ['jun'],
  ['jul'], ['ago', 'aug'], ['sep'], ['oct'], ['nov'], ['dic', 'dec'],
];

function parseRowDay([year, monthName, dayOfMonth]: Row): Day | null {
  const monthPrefix = normalizeCell(monthName).slice(0, 3);
  const monthIndex = MONTH_PREFIXES.findIndex((prefixes) => prefixes.includes(monthPrefix));
  return createDay(Number(year), monthIndex + 1, Number(dayOfMonth));
}

function parseRateCell(cell: unknown): Rate | null {
  if (typeof cell !== 'number') return null;
  return rateSchema.safeParse(roundRate(cell)).data ?? null;
}

/** Skips titles, footnotes and cells without a rate. Throws when the sheet holds no rate at all. */
export async function parseRateWorkbook(
  bytes: Buffer,
  { fileName, sheetName, currencyByHeading }: WorkbookLayout,
): Promise<PublishedRate[]> {
  const rows = await readSheet(bytes, sheetName);
  const headings = rows.find(([firstCell]) => normalizeCell(firstCell) === 'ano') ?? [];
  const currencies = headings.map((heading) => currencyByHeading.get(normalizeCell(heading)));

  const ratesByKey = new Map<string, PublishedRate>();
  for (const row of rows) {
    const date = parseRowDay(row);
    if (!date) continue;
    currencies.forEach((base, columnIndex) => {
      const rate = base && parseRateCell(row[columnIndex]);
      if (rate) ratesByKey.set(`${base} ${date}`, { base, date, rate });
    });
  }
  if (ratesByKey.size === 0) throw new Error(`Sheet ${sheetName} of ${fileName} holds no rates`);
  return [...ratesByKey.values()];
}

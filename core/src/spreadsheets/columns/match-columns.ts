import { LAYOUTS } from '../../regime/layouts.ts';
import { normalizeWords, type Cell } from '../cells/cell.ts';
import { IMPORT_FORMS, type ImportForm } from '../tables/table.ts';
import { HEADINGS, IRRELEVANT_HEADINGS, type ColumnId } from './headings.ts';

/** What each column of a table holds, by column index. Null is a column that is not imported. */
export type ColumnMapping = readonly (ColumnId | null)[];

const MAX_HEADING_LENGTH = 100;
const STOP_WORDS =
  /\b(de|del|la|el|en|al|a|o|y|or|of|rd|dop|pesos|18|aaaammdd|aaaamm|aaaa|dd|mm)\b/g;
const NUMBER_WORD = /^(no|n|nro|num|numero)\b|\b(no|number)$/g;

/** "Nº de Comprobante", "numeroComprobante" and "COMPROBANTE" have the same key. */
function createHeadingKey(heading: Cell): string {
  const text = String(heading)
    .slice(0, MAX_HEADING_LENGTH)
    // "ITBIS %" holds a rate, unlike "ITBIS 18%".
    .replace(/^(\D*)%/, '$1 porcentaje ')
    .replace(/\b([A-Za-z])\./g, '$1')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  return normalizeWords(text).replace(NUMBER_WORD, '').replace(STOP_WORDS, '').replace(/ /g, '');
}

export function listColumnIds(form: ImportForm): ColumnId[] {
  return Object.keys({ ...HEADINGS.shared, ...HEADINGS[form] }) as ColumnId[];
}

function listHeadings(form: ImportForm, columnId: ColumnId): string[] {
  const layoutIds: string[] =
    columnId === 'paymentDate' ? ['withholdingDate', columnId] : [columnId];
  const layoutColumns = [
    ...LAYOUTS[form].columns,
    ...IMPORT_FORMS.flatMap((other) => [...LAYOUTS[other].columns]),
  ];
  const synonymTables: Partial<Record<ColumnId, string>>[] = [HEADINGS[form], HEADINGS.shared];
  return [
    ...layoutColumns
      .filter(({ id }) => layoutIds.includes(id))
      .flatMap(({ label }) => [label.es, label.en]),
    ...synonymTables.flatMap((synonyms) => synonyms[columnId]?.split(',') ?? []),
  ];
}

interface HeadingMatch {
  columnId: ColumnId;
  /** Of two headings for one column, the lower rank wins. */
  rank: number;
}

function indexHeadings(form: ImportForm): Map<string, HeadingMatch> {
  const matchByKey = new Map<string, HeadingMatch>();
  for (const columnId of listColumnIds(form)) {
    for (const [rank, key] of listHeadings(form, columnId).map(createHeadingKey).entries()) {
      if (!matchByKey.has(key)) matchByKey.set(key, { columnId, rank });
    }
  }
  return matchByKey;
}

const HEADING_INDEXES = { 606: indexHeadings('606'), 607: indexHeadings('607') };
const IRRELEVANT_KEYS = new Set(IRRELEVANT_HEADINGS.split(',').map(createHeadingKey));

/** Two columns with the same heading get the same id, which the preview then refuses. */
export function matchColumns(headings: readonly Cell[], form: ImportForm): ColumnMapping {
  const matches = headings.map((heading) => HEADING_INDEXES[form].get(createHeadingKey(heading)));
  const bestRanks = new Map<ColumnId, number>();
  for (const { columnId, rank } of matches.filter((match) => match !== undefined)) {
    bestRanks.set(columnId, Math.min(rank, bestRanks.get(columnId) ?? rank));
  }
  return matches.map((match) =>
    match && match.rank === bestRanks.get(match.columnId) ? match.columnId : null,
  );
}

/** Counts the distinct columns that `cells` would name as a header row. */
export function countKnownColumns(cells: readonly Cell[]): number {
  // Skips the cells of a data row, which are most of those that it is asked about.
  const headings = cells.filter(
    (cell) => /[a-z]/i.test(String(cell)) && !/\d{4}/.test(String(cell)),
  );
  const counts = IMPORT_FORMS.map(
    (form) => new Set(matchColumns(headings, form).filter(Boolean)).size,
  );
  return Math.max(...counts);
}

export function isIrrelevantHeading(heading: string): boolean {
  return heading !== '' && IRRELEVANT_KEYS.has(createHeadingKey(heading));
}

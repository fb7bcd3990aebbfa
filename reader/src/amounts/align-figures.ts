import { rankByScore } from '../fields/finding.ts';
import type { Row } from '../layout/rows.ts';
import { listEntriesByRow, type Entry } from './entries.ts';
import { collectFigures, type Figures } from './figures.ts';
import { rankBreakdowns } from './rank-breakdowns.ts';

/** What a shifted alignment must gain over the level one, on the scale of `rankBreakdowns`. */
const SHIFT_COST = 1.5;
/** A label alone does not justify a shift. */
const MIN_SHIFTED_SCORE = 3;
/** Only clear labels and arithmetic together reach this score. */
const CONVINCING_SCORE = 9;

function scoreFigures(figures: Figures): number {
  return rankBreakdowns(figures)[0]?.score ?? 0;
}

/** A shifted column leaves an amount without a label, or a label without an amount, at its end. */
function hasUnpairedEntry(entriesByRow: Entry[][]): boolean {
  return entriesByRow.some((entries, index) => {
    const isBesidePair = entriesByRow
      .slice(Math.max(0, index - 1), index + 2)
      .flat()
      .some(({ role, amounts }) => role && amounts.length > 0);
    return (
      isBesidePair &&
      entries.some(({ label, role, amounts }) => (amounts.length > 0 ? !label : role))
    );
  });
}

/**
 * On a preprinted form or curved paper, the whole column of amounts may lie a line off its labels.
 * Returns the figures under the alignment in which they fit together best.
 */
export function collectAlignedFigures(rows: Row[]): Figures {
  const entriesByRow = listEntriesByRow(rows);
  const levelFigures = collectFigures(rows, entriesByRow, 'level');
  if (!rows.some(({ page }) => page.source === 'ocr')) return levelFigures;
  const levelScore = scoreFigures(levelFigures);
  if (levelScore >= CONVINCING_SCORE || !hasUnpairedEntry(entriesByRow)) return levelFigures;

  const [best] = rankByScore(
    (['raised', 'lowered'] as const).map((alignment) => {
      const figures = collectFigures(rows, entriesByRow, alignment);
      return { figures, score: scoreFigures(figures) - SHIFT_COST };
    }),
  );
  return best && best.score > Math.max(levelScore, MIN_SHIFTED_SCORE) ? best.figures : levelFigures;
}

import { describeIssue, type Language } from '@cuadre/core';
import { createElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/ui/index.ts';
import { WarningList } from '../components/WarningList.tsx';
import { useLanguage } from '../i18n/hooks.ts';
import type { BusinessReport, ConfirmWarnings } from '../store/index.ts';

/** Returns a line for each distinct warning, with the number of records that have it. */
function listWarningLines({ filings }: BusinessReport, language: Language): string[] {
  const countByLine = new Map<string, number>();
  for (const { form, warnings } of filings.filter(({ isBlocked }) => !isBlocked)) {
    for (const { issue } of warnings) {
      const line = `${form}: ${describeIssue(issue, language)}`;
      countByLine.set(line, (countByLine.get(line) ?? 0) + 1);
    }
  }
  return [...countByLine].map(([line, count]) => (count > 1 ? `${line} (×${count})` : line));
}

/** Resolves to true without asking when there are no warnings. */
export function useConfirmWarnings(): ConfirmWarnings {
  const { t } = useTranslation();
  const language = useLanguage();
  const confirm = useConfirm();
  return async (reports) => {
    const sections = reports
      .map((report) => ({ ...report.business, lines: listWarningLines(report, language) }))
      .filter(({ lines }) => lines.length > 0);
    if (sections.length === 0) return true;
    return confirm({
      title: t('packages.warningsTitle'),
      message: createElement(WarningList, { sections }),
      confirmLabel: t('packages.acceptWarnings'),
    });
  };
}

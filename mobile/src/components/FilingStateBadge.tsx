import type { FilingState, FormOverview } from '@cuadre/core';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type StatusTone } from './ui/index.ts';

const STATE_STYLES: Record<FilingState, { tone: StatusTone; icon?: LucideIcon }> = {
  empty: { tone: 'neutral' },
  inProgress: { tone: 'pending' },
  ready: { tone: 'valid' },
  exported: { tone: 'info', icon: FileCheck },
  filed: { tone: 'valid', icon: BadgeCheck },
  needsCorrection: { tone: 'warning' },
};

/** A form's state. While it has errors, their count says more, and is shown instead. */
export function FilingStateBadge({
  state,
  errorCount,
}: Pick<FormOverview, 'state' | 'errorCount'>): ReactNode {
  const { t } = useTranslation();
  if (errorCount > 0)
    return <Badge tone="error" label={t('filingState.errorCount', { count: errorCount })} />;
  return <Badge {...STATE_STYLES[state]} label={t(`filingState.${state}`)} />;
}

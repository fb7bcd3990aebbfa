import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ShortcutHints } from '../../components/ShortcutHints.tsx';
import { Button } from '../../components/ui/index.ts';
import { SHORTCUTS, useShortcut } from '../../hooks/use-shortcut.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';
import type { ImportPlan } from './use-table-import.ts';

interface ImportFooterProps {
  /** Null while the user has a choice to make. */
  plan: ImportPlan | null;
  openQuestionCount: number;
  isBusy: boolean;
  onConfirm: (plan: ImportPlan) => void;
}

export function ImportFooter({
  plan,
  openQuestionCount,
  isBusy,
  onConfirm,
}: ImportFooterProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const canImport = plan !== null && plan.rowCount > 0;
  const disabledLabel =
    openQuestionCount > 0
      ? t('import.openQuestions', { count: openQuestionCount })
      : t('import.action');
  const confirmImport = (): void => {
    if (canImport && !isBusy) onConfirm(plan);
  };
  useShortcut(SHORTCUTS.mainAction, confirmImport);

  return (
    <View className="flex-row items-center justify-end gap-4">
      {canImport && (
        <ShortcutHints hints={[{ ...SHORTCUTS.mainAction, label: t('import.action') }]} />
      )}
      <Button
        label={canImport ? t('import.confirm', { count: plan.rowCount }) : disabledLabel}
        isDisabled={!canImport}
        isLoading={isBusy}
        className={isWide ? 'min-w-72' : 'flex-1'}
        onPress={confirmImport}
      />
    </View>
  );
}

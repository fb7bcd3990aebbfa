import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRepairStorage } from '../hooks/use-repair-storage.ts';
import { EmptyState } from './ui/index.ts';

/** Replaces content that cannot be loaded because a stored value is corrupt. */
export function RepairNotice(): ReactNode {
  const { t } = useTranslation();
  const repair = useRepairStorage();
  return (
    <EmptyState
      icon={Wrench}
      title={t('repair.title')}
      message={t('repair.message')}
      action={{
        label: t('repair.action'),
        variant: 'primary',
        isLoading: repair.isRunning,
        onPress: repair.run,
      }}
    />
  );
}

import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import type { StatusTone } from '../../components/ui/index.ts';
import { useErrorMessage } from '../../hooks/use-error-message.ts';
import { selectSyncStatus, useAppSelector } from '../../store/index.ts';

interface SyncSummary {
  tone: StatusTone;
  icon: LucideIcon;
  title: string;
  message: string;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation(undefined, { keyPrefix: 'syncStatus' });
  const getErrorMessage = useErrorMessage();
  const { isOnline, errorCode, pendingCount, refusedCount } = useAppSelector(selectSyncStatus);

  if (!isOnline || errorCode === 'network_error') {
    return { tone: 'warning', icon: CloudOff, title: t('offline'), message: t('offlineHint') };
  }
  if (errorCode !== null) {
    return {
      tone: 'warning',
      icon: CloudAlert,
      title: t('failed'),
      message: errorCode === 'storage_corrupt' ? t('corruptHint') : getErrorMessage(errorCode),
    };
  }
  if (refusedCount > 0) {
    return { tone: 'error', icon: CloudAlert, title: t('refused'), message: t('refusedHint') };
  }
  if (pendingCount > 0) {
    return { tone: 'pending', icon: CloudUpload, title: t('sending'), message: t('sendingHint') };
  }
  return { tone: 'valid', icon: CloudCheck, title: t('synced'), message: t('syncedHint') };
}

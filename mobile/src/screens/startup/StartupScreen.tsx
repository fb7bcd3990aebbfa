import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Mark } from '../../components/Mark.tsx';
import { RepairNotice } from '../../components/RepairNotice.tsx';
import { Button, EmptyState, Spinner } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useErrorMessage } from '../../hooks/use-error-message.ts';
import {
  restoreSession,
  selectSessionErrorCode,
  selectSyncStatus,
  signOut,
  syncNow,
  useAppDispatch,
  useAppSelector,
} from '../../store/index.ts';

function Progress({ label }: { label?: string }): ReactNode {
  return (
    <View className="items-center">
      <Mark size={72} />
      <Spinner label={label} />
    </View>
  );
}

function StorageError(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const errorCode = useAppSelector(selectSessionErrorCode) ?? 'storage_read_failed';
  const retry = useAction(() => dispatch(restoreSession()));

  if (errorCode === 'storage_corrupt') return <RepairNotice />;
  return (
    <EmptyState
      icon={HardDrive}
      title={t('startup.storageErrorTitle')}
      message={getErrorMessage(errorCode)}
      action={{
        label: t('common.retry'),
        variant: 'primary',
        isLoading: retry.isRunning,
        onPress: retry.run,
      }}
    />
  );
}

function FirstSync(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { isOnline, errorCode } = useAppSelector(selectSyncStatus);
  const retry = useAction(() => dispatch(syncNow()));
  const leave = useAction(() => dispatch(signOut()));

  if (errorCode === 'storage_corrupt') return <RepairNotice />;
  if (isOnline && errorCode === null) return <Progress label={t('startup.firstSync')} />;
  return (
    <>
      <EmptyState
        icon={CloudOff}
        title={t('startup.firstSyncFailedTitle')}
        message={getErrorMessage(errorCode ?? 'network_error')}
        action={{
          label: t('common.retry'),
          variant: 'primary',
          isLoading: retry.isRunning,
          onPress: retry.run,
        }}
      />
      <Button
        variant="ghost"
        className="-mt-6"
        label={t('startup.useAnotherAccount')}
        onPress={leave.run}
      />
    </>
  );
}

/** What shows until the account's data is on the device. */
export function StartupScreen({
  phase,
}: {
  phase: 'loading' | 'storageError' | 'firstSync';
}): ReactNode {
  return (
    <View role="main" className="flex-1 items-center justify-center bg-page p-4">
      {phase === 'loading' && <Progress />}
      {phase === 'storageError' && <StorageError />}
      {phase === 'firstSync' && <FirstSync />}
    </View>
  );
}

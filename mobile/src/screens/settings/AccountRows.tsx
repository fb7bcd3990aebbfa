import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, useConfirm } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import {
  downloadAccountData,
  selectSyncStatus,
  signOut,
  useAppDispatch,
  useAppSelector,
} from '../../store/index.ts';
import { DeleteAccountSheet } from './DeleteAccountSheet.tsx';

export function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { unsentCount } = useAppSelector(selectSyncStatus);
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const downloadData = useAction(() => dispatch(downloadAccountData()));

  const confirmSignOut = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      message:
        unsentCount > 0
          ? t('settings.signOutUnsent', { count: unsentCount })
          : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
    });
    if (isConfirmed) await dispatch(signOut());
  });

  return (
    <>
      <RowGroup title={t('settings.account')}>
        <Row
          icon={Download}
          title={t('settings.download')}
          description={t(downloadData.isRunning ? 'settings.downloading' : 'settings.downloadHint')}
          isLoading={downloadData.isRunning}
          onPress={downloadData.run}
        />
        <Row icon={LogOut} title={t('settings.signOut')} onPress={confirmSignOut.run} />
        <Row
          icon={Trash}
          title={t('settings.deleteAccount')}
          description={t('settings.deleteAccountHint')}
          isDestructive
          onPress={() => setIsDeletionOpen(true)}
        />
      </RowGroup>
      {isDeletionOpen && <DeleteAccountSheet onClose={() => setIsDeletionOpen(false)} />}
    </>
  );
}

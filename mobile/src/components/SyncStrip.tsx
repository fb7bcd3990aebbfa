import { useRoute } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useAppNavigation } from '../navigation/routes.ts';
import { selectSyncStatus, useAppSelector } from '../store/index.ts';
import { Icon, STATUS_STYLES, Text, type StatusTone } from './ui/index.ts';

/** A write that is sent sooner than this never shifts the layout. */
const SENDING_NOTICE_DELAY_MS = 3000;

interface SyncNotice {
  tone: StatusTone;
  icon: LucideIcon;
  text: string;
}

function getSyncNotice(
  status: ReturnType<typeof selectSyncStatus>,
  { isSendingSlow, canWorkOffline }: { isSendingSlow: boolean; canWorkOffline: boolean },
  t: TFunction,
): SyncNotice | null {
  const { isOnline, errorCode, pendingCount: count, refusedCount } = status;
  if (refusedCount > 0) {
    return {
      tone: 'error',
      icon: CloudAlert,
      text: t('syncStrip.refused', { count: refusedCount }),
    };
  }
  if (!isOnline || errorCode === 'network_error') {
    const idleText = t(canWorkOffline ? 'syncStrip.offline' : 'syncStrip.connectionRequired');
    const text = count > 0 ? t('syncStrip.offlinePending', { count }) : idleText;
    return { tone: 'warning', icon: CloudOff, text };
  }
  if (errorCode !== null) return { tone: 'warning', icon: CloudAlert, text: t('syncStrip.failed') };
  if (count > 0 && isSendingSlow) {
    return { tone: 'pending', icon: CloudUpload, text: t('syncStrip.sending', { count }) };
  }
  return null;
}

/** Appears only while the device and the server differ, or cannot reach each other. */
export function SyncStrip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const route = useRoute();
  const status = useAppSelector(selectSyncStatus);
  const [isSendingSlow] = useDebounce(status.pendingCount > 0, SENDING_NOTICE_DELAY_MS);

  const canWorkOffline = route.name !== 'BusinessSetup';
  const notice = getSyncNotice(status, { isSendingSlow, canWorkOffline }, t);
  if (!notice || route.name === 'SyncStatus') return null;

  const { fillClass, textTone } = STATUS_STYLES[notice.tone];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('SyncStatus')}
      className={clsx(
        'mx-4 mb-2 min-h-11 flex-row items-center gap-2 rounded-control px-3 py-1 active:opacity-80',
        fillClass,
      )}
    >
      <Icon icon={notice.icon} tone={textTone} size={18} />
      <Text variant="label" tone={textTone} className="flex-1">
        {notice.text}
      </Text>
      <Icon icon={ChevronRight} tone={textTone} size={18} />
    </Pressable>
  );
}

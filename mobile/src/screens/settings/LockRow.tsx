import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { Row, useToast } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useAuthenticateOwner } from '../../hooks/use-authenticate-owner.ts';
import type { BiometricLock } from '../../services/index.ts';
import {
  selectPreferences,
  updatePreferences,
  useAppDispatch,
  useAppSelector,
} from '../../store/index.ts';
import { usePalette } from '../../theme/hooks.ts';

export function LockRow({ biometricLock }: { biometricLock: BiometricLock }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const showToast = useToast();
  const authenticateOwner = useAuthenticateOwner();
  const preferences = useAppSelector(selectPreferences);

  const changeLock = useAction(async (isLockEnabled: boolean) => {
    if (isLockEnabled && !(await biometricLock.isAvailable())) {
      showToast({ tone: 'error', message: t('lock.unavailable') });
    } else if (await authenticateOwner()) {
      await dispatch(updatePreferences({ isLockEnabled }));
    }
  });

  return (
    <Row
      icon={LockKeyhole}
      title={t('lock.setting')}
      description={t('lock.settingHint')}
      trailing={
        <Switch
          accessibilityLabel={t('lock.setting')}
          value={preferences.isLockEnabled}
          onValueChange={changeLock.run}
          trackColor={{ false: palette.muted, true: palette.brand }}
          thumbColor={palette.inverse}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}

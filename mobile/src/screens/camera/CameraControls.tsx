import { LIMITS } from '@cuadre/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Button, Text } from '../../components/ui/index.ts';
import { usePalette } from '../../theme/hooks.ts';
import { CAMERA_MODES, type CameraMode, type CameraSession } from './use-camera-session.ts';

interface ModeSelectorProps {
  value: CameraMode;
  onChange: (mode: CameraMode) => void;
}

function ModeSelector({ value, onChange }: ModeSelectorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('camera.mode')}
      className="flex-row flex-wrap justify-center gap-1"
    >
      {CAMERA_MODES.map((mode) => (
        <Pressable
          key={mode}
          role="radio"
          aria-checked={mode === value}
          onPress={() => onChange(mode)}
          className={clsx(
            'min-h-11 justify-center rounded-full px-4 active:opacity-70',
            mode === value ? 'bg-navy-raised' : 'bg-backdrop',
          )}
        >
          <Text variant="label" tone={mode === value ? 'inverse' : 'inverse-muted'}>
            {t(`camera.modes.${mode}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

function ShotCounter({ session }: { session: CameraSession }): ReactNode {
  const { t } = useTranslation();
  const { mode, pendingPhotos, receiptCount } = session;
  return (
    <View aria-live="polite" className="flex-1">
      {mode === 'long' && (
        <Text variant="label" tone="inverse" isNumeric>
          {t('camera.photoCount', { number: pendingPhotos.length, limit: LIMITS.photosPerReceipt })}
        </Text>
      )}
      {receiptCount > 0 && (
        <Text variant="label" tone="inverse" isNumeric>
          {t('common.receiptCount', { count: receiptCount })}
        </Text>
      )}
    </View>
  );
}

interface CameraControlsProps {
  session: CameraSession;
  canShoot: boolean;
  isBusy: boolean;
  onShoot: () => void;
  onChangeMode: (mode: CameraMode) => void;
  onFinish: () => void;
}

export function CameraControls({
  session,
  canShoot,
  isBusy,
  onShoot,
  onChangeMode,
  onFinish,
}: CameraControlsProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const canFinish = session.receiptCount > 0 || session.pendingPhotos.length > 0;
  return (
    <View className="w-full max-w-dialog gap-3 self-center px-4 pb-4 pt-3">
      <ModeSelector value={session.mode} onChange={onChangeMode} />
      <View className="flex-row items-center gap-3">
        <ShotCounter session={session} />
        <Pressable
          role="button"
          aria-label={t('camera.shoot')}
          disabled={!canShoot || isBusy}
          onPress={onShoot}
          className={clsx(
            'h-[76px] w-[76px] rounded-full border-4 border-inverse p-1 active:opacity-70',
            !canShoot && 'opacity-40',
          )}
        >
          <View className="flex-1 items-center justify-center rounded-full bg-inverse">
            {isBusy && <ActivityIndicator aria-hidden color={palette.brand} />}
          </View>
        </Pressable>
        <View className="flex-1 items-end">
          {canFinish && <Button label={t('common.done')} className="min-w-20" onPress={onFinish} />}
        </View>
      </View>
    </View>
  );
}

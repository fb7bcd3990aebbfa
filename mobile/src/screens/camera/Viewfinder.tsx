import { LIMITS, type ReceiptForm } from '@cuadre/core';
import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import type { TFunction } from 'i18next';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmWithHaptics } from '../../components/haptics.ts';
import { IconButton, Text } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { MIME_TYPES } from '../../services/index.ts';
import { CaptureReportSheet } from '../capture/CaptureReportSheet.tsx';
import { useCapture } from '../capture/use-capture.ts';
import { CameraControls } from './CameraControls.tsx';
import { FramingGuide } from './FramingGuide.tsx';
import { PendingPhotos } from './PendingPhotos.tsx';
import { useCameraSession, type CameraSession } from './use-camera-session.ts';

const JPEG_QUALITY = 0.92;

function getFramingHint({ mode, pendingPhotos }: CameraSession, t: TFunction): string {
  if (pendingPhotos.length === LIMITS.photosPerReceipt) return t('camera.hints.limitReached');
  return pendingPhotos.length > 0 ? t('camera.hints.nextPart') : t(`camera.hints.${mode}`);
}

interface ViewfinderProps {
  form: ReceiptForm;
  onCameraError: () => void;
}

export function Viewfinder({ form, onCameraError }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const capture = useCapture();
  const session = useCameraSession(form, capture);
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  // All controls share one action, so that none runs while a photo is being stored.
  const action = useAction((task: () => Promise<void>) => task());

  const takePhoto = async (): Promise<void> => {
    const picture = await cameraRef.current?.takePictureAsync({
      imageType: 'jpg',
      quality: JPEG_QUALITY,
    });
    if (!picture) return;
    await session.addPhoto({ uri: picture.uri, mimeType: MIME_TYPES.jpg });
    confirmWithHaptics();
  };

  return (
    <View
      role="main"
      className="flex-1 bg-backdrop"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {isFocused && <StatusBar style="light" />}
      <View className="w-full max-w-narrow flex-1 self-center px-2">
        <View className="min-h-[60px] flex-row items-center">
          <IconButton
            icon={X}
            tone="inverse"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
          <Text
            role="heading"
            variant="strong"
            tone="inverse"
            numberOfLines={1}
            className="flex-1 text-center"
          >
            {form} · {t(`forms.${form}`)}
          </Text>
          <IconButton
            icon={isTorchOn ? Zap : ZapOff}
            tone="inverse"
            label={isTorchOn ? t('camera.torchOff') : t('camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <Text
          aria-live="polite"
          variant="small"
          tone="inverse-muted"
          className="-mt-1 pb-2 text-center"
        >
          {getFramingHint(session, t)}
        </Text>
        <View className="flex-1 overflow-hidden rounded-card">
          {/* A covered screen must release the camera. */}
          {isFocused && (
            <CameraView
              ref={cameraRef}
              facing="back"
              enableTorch={isTorchOn}
              style={StyleSheet.absoluteFill}
              onCameraReady={() => setIsCameraReady(true)}
              onMountError={onCameraError}
            />
          )}
          <FramingGuide />
          <PendingPhotos
            photos={session.pendingPhotos}
            onRemove={(photo) => action.run(() => session.removePhoto(photo))}
          />
        </View>
      </View>
      <CameraControls
        session={session}
        canShoot={isCameraReady && session.pendingPhotos.length < LIMITS.photosPerReceipt}
        isBusy={action.isRunning}
        onShoot={() => action.run(takePhoto)}
        onChangeMode={(mode) => action.run(() => session.changeMode(mode))}
        onFinish={() => action.run(session.finishSession)}
      />
      <CaptureReportSheet capture={capture} />
    </View>
  );
}

import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Screen } from '../../components/Screen.tsx';
import { Banner, Spinner } from '../../components/ui/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { CaptureSources } from '../capture/CaptureSources.tsx';
import { useCameraAccess } from './use-camera-access.ts';
import { Viewfinder } from './Viewfinder.tsx';

export function CameraScreen({ route }: ScreenProps<'Camera'>): ReactNode {
  const { t } = useTranslation();
  const { access, requestAccess, reportUnavailable } = useCameraAccess();
  const { form } = route.params;

  if (access === 'granted') return <Viewfinder form={form} onCameraError={reportUnavailable} />;
  if (access === 'requesting') {
    return (
      <Screen title={t('camera.title')} isScrollable={false}>
        <Spinner label={t('camera.requesting')} />
      </Screen>
    );
  }

  const deniedMessage =
    Platform.OS === 'web' ? t('camera.denied.browserMessage') : t('camera.denied.message');
  return (
    <Screen title={t('camera.title')}>
      <Banner
        tone="warning"
        icon={CameraOff}
        title={access === 'unavailable' ? t('camera.unavailable.title') : t('camera.denied.title')}
        message={access === 'unavailable' ? t('camera.unavailable.message') : deniedMessage}
        action={
          access === 'blocked'
            ? { label: t('camera.openSettings'), onPress: () => Linking.openSettings() }
            : { label: t('common.retry'), onPress: requestAccess }
        }
      />
      <CaptureSources form={form} title={t('camera.alternatives')} />
    </Screen>
  );
}

import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Mark } from '../Mark.tsx';
import { Button, Text } from '../ui/index.ts';

interface LockOverlayProps {
  isLocked: boolean;
  onUnlock: () => void;
}

/** Covers the whole window, open sheets included. */
export function LockOverlay({ isLocked, onUnlock }: LockOverlayProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <View className="flex-1 items-center justify-center gap-6 bg-page p-6">
      <Mark size={88} />
      {isLocked && (
        <View className="w-full max-w-dialog gap-2">
          <Text role="heading" variant="title" className="text-center">
            {t('lock.title')}
          </Text>
          <Text tone="secondary" className="text-center">
            {t('lock.message')}
          </Text>
          <Button
            icon={LockKeyholeOpen}
            label={t('lock.action')}
            className="mt-4"
            onPress={onUnlock}
          />
        </View>
      )}
    </View>
  );
  // iOS presents no Modal beside one that is already open.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('lock.title')}
      onRequestClose={() => BackHandler.exitApp()}
    >
      {content}
    </Modal>
  );
}

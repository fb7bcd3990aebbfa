import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { CONTENT_WIDTHS, SHADOWS } from '../../theme/tokens.ts';
import { IsAppCoveredContext } from '../app-lock/covered-context.ts';
import { Entrance } from './Entrance.tsx';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';

const PANEL_STYLE: ViewStyle = { width: '100%', maxWidth: CONTENT_WIDTHS.dialog, flexShrink: 1 };

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** A filter, fixed above the scrolling content. The sheet then keeps its full height. */
  header?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
}

function SheetContent({ title, onClose, children, header, footer }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className={clsx('flex-1 items-center', isWide ? 'justify-center pb-10' : 'justify-end')}
        style={{ paddingTop: insets.top + 40 }}
        collapsable={false}
        onAccessibilityEscape={onClose}
      >
        {/* Not a Pressable, which would take the keyboard focus. */}
        <View
          className="absolute inset-0 bg-scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Entrance style={{ ...PANEL_STYLE, flexGrow: header ? 1 : 0 }}>
          <View
            className={clsx(
              'shrink grow bg-card',
              isWide ? 'rounded-card border border-hairline' : 'rounded-t-card',
            )}
            style={[SHADOWS.raised, { paddingBottom: isWide ? 0 : insets.bottom }]}
          >
            <View className="flex-row items-start gap-2 py-2 pl-5 pr-2">
              <Text role="heading" aria-level={2} variant="subheading" className="flex-1 py-2.5">
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            {header && <View className="px-5 pb-3">{header}</View>}
            <ScrollView
              contentContainerClassName={clsx('gap-4 px-5', footer ? 'pb-2' : 'pb-5')}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
            {footer && <View className="gap-2 px-5 pb-5 pt-3">{footer}</View>}
          </View>
        </Entrance>
      </View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet on a phone and a centered dialog on a wide window. It is open while mounted.
 * iOS presents a second sheet only when it is rendered inside the first.
 */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetContent {...props} />
    </Modal>
  );
}

function WindowOverlaySheet(props: SheetProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <SheetContent {...props} />
    </FullWindowOverlay>
  );
}

/**
 * A sheet that may open at any time. On iOS a Modal is a view controller, which fails to open or
 * close while another sheet, a picker or the share sheet is presented. `children` must open no sheet.
 */
export function AlertSheet(props: SheetProps): ReactNode {
  // A sheet that opens after the lock screen would be drawn above it.
  if (use(IsAppCoveredContext)) return null;
  return Platform.OS === 'ios' ? <WindowOverlaySheet {...props} /> : <Sheet {...props} />;
}

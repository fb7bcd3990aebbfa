import { clsx } from 'clsx';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type RefreshControlProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../navigation/routes.ts';
import { SyncStrip } from './SyncStrip.tsx';
import { Entrance, IconButton, Text, useToastAnchor } from './ui/index.ts';

/** Space under a focused field, so that its error shows above the keyboard too. */
const FIELD_MESSAGE_HEIGHT = 56;

const WIDTH_CLASSES = {
  narrow: 'w-full max-w-narrow self-center',
  wide: 'w-full max-w-wide self-center',
};

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
}

function Header({ title, subtitle, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 px-4 py-1">
      {navigation.canGoBack() && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          tone="primary"
          className="-ml-3"
          onPress={navigation.goBack}
        />
      )}
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

interface ScreenLayoutProps extends HeaderProps {
  children: ReactNode;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** The main action, in a bar that stays above the keyboard. */
  footer?: ReactNode;
  width?: keyof typeof WIDTH_CLASSES;
  /** False when the content scrolls by itself, as a list does. It then has no padding. */
  isScrollable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
}

export function Screen({
  children,
  header,
  footer,
  width = 'narrow',
  isScrollable = true,
  refreshControl,
  ...headerProps
}: ScreenLayoutProps): ReactNode {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const widthClasses = WIDTH_CLASSES[width];
  const { title } = headerProps;

  useToastAnchor(footer ? footerHeight : 0);
  // The navigator copies this title to the browser's tab.
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: footer ? 0 : insets.bottom,
      }}
    >
      <View className={widthClasses}>
        {header ?? <Header {...headerProps} />}
        <SyncStrip />
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          style={{ flex: 1 }}
          bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          <Entrance>
            <View className={clsx('gap-4 px-4 pb-6 pt-2', widthClasses)}>{children}</View>
          </Entrance>
        </KeyboardAwareScrollView>
      ) : (
        <View className={clsx('flex-1', widthClasses)}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="border-t border-hairline bg-card"
            style={{ paddingBottom: insets.bottom }}
          >
            <View
              className={clsx('gap-2 px-4 py-3', widthClasses)}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

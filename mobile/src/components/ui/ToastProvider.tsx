import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, Platform, Pressable, View, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTHS, SHADOWS } from '../../theme/tokens.ts';
import type { Action } from './Button.tsx';
import { Entrance } from './Entrance.tsx';
import { Icon } from './Icon.tsx';
import { STATUS_STYLES } from './status-styles.ts';
import { Text } from './Text.tsx';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
const MARGIN = 8;

const CONTAINER_STYLE: ViewStyle = {
  position: 'absolute',
  alignSelf: 'center',
  width: '100%',
  maxWidth: CONTENT_WIDTHS.dialog,
};

interface Toast {
  message: string;
  tone?: 'valid' | 'error' | 'info';
  action?: Action;
}

type ShowToast = (toast: Toast) => void;

type ToastAnchor = { bottomOffset: number } | null;

const ToastContext = createContext<ShowToast | null>(null);
const ToastAnchorContext = createContext<Dispatch<SetStateAction<ToastAnchor>> | null>(null);

function ToastCard({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactNode {
  const { message, tone = 'valid', action } = toast;
  return (
    <View
      style={SHADOWS.raised}
      className="min-h-[52px] flex-row items-center gap-2 rounded-row border border-navy-raised bg-navy px-3"
      onStartShouldSetResponder={() => true}
      onResponderRelease={onDismiss}
    >
      <Icon icon={STATUS_STYLES[tone].icon} tone="inverse" />
      <Text variant="label" tone="inverse" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          className="min-h-11 justify-center rounded-control px-2 active:bg-navy-raised"
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <Text variant="label" tone="inverse" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** A toast shows at the top of the window, unless the focused screen calls `useToastAnchor`. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const [anchor, setAnchor] = useState<ToastAnchor>(null);
  const position = anchor
    ? { bottom: insets.bottom + anchor.bottomOffset + MARGIN }
    : { top: insets.top + MARGIN };

  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ToastAnchorContext value={setAnchor}>{children}</ToastAnchorContext>
      <KeyboardStickyView
        enabled={anchor !== null}
        offset={{ opened: insets.bottom }}
        style={[CONTAINER_STYLE, position]}
      >
        <View role="status" aria-live="polite" className="px-4">
          {toast && (
            <Entrance>
              <ToastCard toast={toast} onDismiss={() => setToast(null)} />
            </Entrance>
          )}
        </View>
      </KeyboardStickyView>
    </ToastContext>
  );
}

/** While the screen is focused, toasts show `bottomOffset` above its safe area or the keyboard. */
export function useToastAnchor(bottomOffset: number): void {
  const setAnchor = use(ToastAnchorContext);
  if (!setAnchor) throw new Error('useToastAnchor requires a ToastProvider ancestor');
  useFocusEffect(
    useCallback(() => {
      const anchor = { bottomOffset };
      setAnchor(anchor);
      // The next screen may gain the focus before this one loses it.
      return () => setAnchor((current) => (current === anchor ? null : current));
    }, [bottomOffset, setAnchor]),
  );
}

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

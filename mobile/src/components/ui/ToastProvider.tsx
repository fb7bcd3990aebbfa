import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTHS, SHADOWS } from '../../theme/tokens.ts';
import type { Action } from './Button.tsx';
import { Entrance } from './Entrance.tsx';
import { Icon } from './Icon.tsx';
import { STATUS_STYLES } from './status-styles.ts';
import { Text } from './Text.tsx';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

interface Toast {
  message: string;
  tone?: 'valid' | 'error' | 'info';
  action?: Action;
}

type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);

function ToastCard({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactNode {
  const { message, tone = 'valid', action } = toast;
  return (
    <View
      style={SHADOWS.raised}
      className="min-h-11 flex-row items-center gap-2 rounded-row bg-navy px-3"
    >
      <Icon icon={STATUS_STYLES[tone].icon} tone="inverse" />
      <Text variant="label" tone="inverse" className="shrink py-2">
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

/** Toasts cover the screen's title, where they are clear of the keyboard and of every control. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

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
      {children}
      <View
        role="status"
        aria-live="polite"
        className="absolute inset-x-12 items-center"
        style={{ top: insets.top + 8 }}
      >
        {toast && (
          <Entrance style={{ maxWidth: CONTENT_WIDTHS.dialog, width: '100%' }}>
            <ToastCard toast={toast} onDismiss={() => setToast(null)} />
          </Entrance>
        )}
      </View>
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

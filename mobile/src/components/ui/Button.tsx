import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette } from '../../theme/hooks.ts';
import { Icon } from './Icon.tsx';
import { detectRepeatedPress } from './repeated-press.ts';
import { Text, type Tone } from './Text.tsx';

const VARIANTS = {
  primary: { classes: 'bg-brand hover:bg-brand-pressed active:bg-brand-pressed', tone: 'inverse' },
  secondary: {
    classes: 'border border-outline bg-card hover:bg-subtle active:bg-subtle',
    tone: 'primary',
  },
  ghost: { classes: 'hover:bg-brand-tint active:bg-brand-tint', tone: 'link' },
  danger: { classes: 'bg-error-fill hover:opacity-90 active:opacity-80', tone: 'error' },
} satisfies Record<string, { classes: string; tone: Tone }>;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { classes, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={(event) => {
        if (!detectRepeatedPress(event)) onPress();
      }}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-control py-2',
        isCompact ? 'min-h-11 px-3' : 'min-h-[52px] px-4',
        isDisabled && 'opacity-40',
        classes,
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={isCompact ? 18 : 20} />
      )}
      <Text variant={isCompact ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

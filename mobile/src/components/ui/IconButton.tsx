import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Action } from './Button.tsx';
import { Icon } from './Icon.tsx';
import type { Tone } from './Text.tsx';

interface IconButtonProps extends Required<Action> {
  tone?: Tone;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  tone = 'secondary',
  isDisabled = false,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        tone === 'inverse'
          ? 'hover:bg-navy-raised active:bg-navy-raised'
          : 'hover:bg-hairline active:bg-hairline',
        isDisabled && 'opacity-30',
        className,
      )}
    >
      <Icon icon={icon} tone={tone} size={22} />
    </Pressable>
  );
}

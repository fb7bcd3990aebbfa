import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon.tsx';
import { STATUS_STYLES, type StatusTone } from './status-styles.ts';
import { Text } from './Text.tsx';

interface BadgeProps {
  tone: StatusTone;
  label: string;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ tone, label, icon, className }: BadgeProps): ReactNode {
  const style = STATUS_STYLES[tone];
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-full px-2 py-1',
        style.fillClass,
        className,
      )}
    >
      <Icon icon={icon ?? style.icon} tone={style.textTone} size={14} />
      <Text variant="tag" tone={style.textTone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

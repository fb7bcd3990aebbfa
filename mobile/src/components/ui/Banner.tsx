import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { STATUS_STYLES, type StatusTone } from './status-styles.ts';
import { Text } from './Text.tsx';

interface BannerProps {
  tone: StatusTone;
  title?: string;
  message: string;
  icon?: LucideIcon;
  action?: Action;
}

export function Banner({ tone, title, message, icon, action }: BannerProps): ReactNode {
  const style = STATUS_STYLES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className={clsx('flex-row gap-3 rounded-row p-4', style.fillClass)}
    >
      <Icon icon={icon ?? style.icon} tone={style.textTone} />
      <View className="flex-1 gap-1">
        {title !== undefined && (
          <Text variant="label" tone={style.textTone}>
            {title}
          </Text>
        )}
        <Text variant="small" tone={tone === 'info' ? 'secondary' : style.textTone}>
          {message}
        </Text>
        {action && <Button {...action} variant="secondary" isCompact className="mt-2 self-start" />}
      </View>
    </View>
  );
}

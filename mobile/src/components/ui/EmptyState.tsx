import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-dialog items-center gap-2 self-center px-4 py-8">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-card bg-brand-tint">
        <Icon icon={icon} tone="link" size={30} />
      </View>
      <Text role="heading" aria-level={2} variant="subheading" className="text-center">
        {title}
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        {message}
      </Text>
      {action && <Button variant="secondary" {...action} className="mt-3" />}
    </View>
  );
}

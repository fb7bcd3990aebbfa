import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { usePalette } from '../../theme/hooks.ts';
import { Icon, IconTile } from './Icon.tsx';
import { Text } from './Text.tsx';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

interface RowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Must hold no control when the row itself is pressable. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isLoading?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  description,
  icon,
  trailing,
  isDestructive = false,
  isLoading = false,
  onPress,
}: RowProps): ReactNode {
  const palette = usePalette();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : 'info'} />}
      <View className="flex-1">
        <Text variant="strong" tone={isDestructive ? 'error' : 'primary'} numberOfLines={2}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} hover:bg-subtle active:bg-subtle`}
    >
      {content}
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette.link} />
      ) : (
        <Icon icon={ChevronRight} tone="muted" />
      )}
    </Pressable>
  );
}

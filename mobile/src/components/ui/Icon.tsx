import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/hooks.ts';
import { STATUS_STYLES, type StatusTone } from './status-styles.ts';
import type { Tone } from './Text.tsx';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Decorative: the control or the text beside it carries the meaning. */
export function Icon({ icon: Glyph, tone = 'secondary', size = 20 }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[tone]} size={size} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: StatusTone;
}

export function IconTile({ icon, tone = 'info' }: IconTileProps): ReactNode {
  const { fillClass, textTone } = STATUS_STYLES[tone];
  return (
    <View className={clsx('h-10 w-10 items-center justify-center rounded-control', fillClass)}>
      <Icon icon={icon} tone={textTone} />
    </View>
  );
}

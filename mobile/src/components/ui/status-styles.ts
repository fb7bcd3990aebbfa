import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from './Text.tsx';

export type StatusTone = 'valid' | 'warning' | 'error' | 'pending' | 'info' | 'neutral';

interface StatusStyle {
  fillClass: string;
  textTone: Tone;
  icon: LucideIcon;
}

export const STATUS_STYLES: Record<StatusTone, StatusStyle> = {
  valid: { fillClass: 'bg-valid-fill', textTone: 'valid', icon: CircleCheck },
  warning: { fillClass: 'bg-warning-fill', textTone: 'warning', icon: TriangleAlert },
  error: { fillClass: 'bg-error-fill', textTone: 'error', icon: CircleAlert },
  pending: { fillClass: 'bg-pending-fill', textTone: 'pending', icon: Clock },
  info: { fillClass: 'bg-brand-tint', textTone: 'link', icon: Info },
  neutral: { fillClass: 'bg-subtle', textTone: 'secondary', icon: CircleDashed },
};

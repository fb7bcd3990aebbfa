import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const ENTRANCE_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 12 }] } },
  animationDuration: 220,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

interface EntranceProps {
  children: ReactNode;
  style?: ViewStyle;
}

export function Entrance({ children, style }: EntranceProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[style, !isMotionReduced && ENTRANCE_ANIMATION]}>
      {children}
    </Animated.View>
  );
}

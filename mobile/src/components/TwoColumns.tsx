import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWideLayout } from '../theme/hooks.ts';

/** Side by side on a wide window, and one above the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isWide = useIsWideLayout();
  const columnClasses = clsx('gap-4', isWide && 'flex-1');
  return (
    <View className={isWide ? 'flex-row items-start gap-6' : 'gap-4'}>
      <View className={columnClasses}>{first}</View>
      <View className={columnClasses}>{second}</View>
    </View>
  );
}

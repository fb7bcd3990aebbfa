import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Two fields share a line where both fit. */
export const GRID_CELL_CLASSES = 'grow basis-[220px]';

export function FieldGrid({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

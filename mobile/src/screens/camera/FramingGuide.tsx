import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui/index.ts';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-row border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-row border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-row border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-row border-b-4 border-r-4',
];

export function FramingGuide({ hint }: { hint: string }): ReactNode {
  return (
    <View className="absolute inset-4 items-center">
      {CORNER_CLASSES.map((classes) => (
        <View key={classes} className={`absolute h-10 w-10 border-brand ${classes}`} />
      ))}
      <View aria-live="polite" className="mx-4 mt-4 rounded-row bg-backdrop px-3 py-1.5">
        <Text variant="tag" tone="inverse" className="text-center">
          {hint}
        </Text>
      </View>
    </View>
  );
}

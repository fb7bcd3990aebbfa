import type { ReactNode } from 'react';
import { View } from 'react-native';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-row border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-row border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-row border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-row border-b-4 border-r-4',
];

export function FramingGuide(): ReactNode {
  return (
    <View className="absolute inset-4">
      {CORNER_CLASSES.map((classes) => (
        <View key={classes} className={`absolute h-10 w-10 border-brand ${classes}`} />
      ))}
    </View>
  );
}

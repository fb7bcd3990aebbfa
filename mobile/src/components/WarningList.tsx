import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldMessageLine, Text } from './ui/index.ts';

interface BusinessWarnings {
  id: string;
  name: string;
  lines: string[];
}

export function WarningList({ sections }: { sections: BusinessWarnings[] }): ReactNode {
  return sections.map(({ id, name, lines }) => (
    <View key={id} className="gap-2">
      <Text variant="label">{name}</Text>
      {lines.map((line) => (
        <FieldMessageLine key={line} severity="warning" text={line} />
      ))}
    </View>
  ));
}

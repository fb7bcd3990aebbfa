import type { Language, LocalizedText } from '@cuadre/core';
import type { Option } from './ui/index.ts';

/** Lists a DGII code table in code order, each code with its words: "03 · Arrendamientos". */
export function getCodeOptions<Code extends string>(
  labels: Record<Code, LocalizedText>,
  language: Language,
): Option<Code>[] {
  const codes = (Object.keys(labels) as Code[]).sort();
  return codes.map((code) => ({ value: code, label: `${code} · ${labels[code][language]}` }));
}

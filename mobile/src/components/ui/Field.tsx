import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon.tsx';
import { STATUS_STYLES } from './status-styles.ts';
import { Text } from './Text.tsx';

export interface FieldMessage {
  severity: 'error' | 'warning';
  text: string;
}

export interface FieldProps {
  label: string;
  hint?: string;
  messages?: FieldMessage[];
  /** Shown at the end of the label's line, such as a confidence marker. */
  marker?: ReactNode;
  className?: string;
}

function getBorderClass(messages: FieldMessage[], isFocused: boolean): string {
  if (isFocused) return 'border-link';
  if (messages.some(({ severity }) => severity === 'error')) return 'border-error';
  return messages.length > 0 ? 'border-warning' : 'border-outline';
}

export function getControlClasses(messages: FieldMessage[] = [], isFocused = false): string {
  // The padding makes up for the thinner border, so that focus does not move the content.
  const borderWidthClasses = isFocused ? 'border-2' : 'border p-px';
  return clsx(
    'min-h-12 flex-row items-center rounded-control bg-card',
    borderWidthClasses,
    getBorderClass(messages, isFocused),
  );
}

export function FieldMessageLine({ severity, text }: FieldMessage): ReactNode {
  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={STATUS_STYLES[severity].icon} tone={severity} size={16} />
      </View>
      <Text variant="small" tone={severity} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** The label above a control, and the hint, errors and warnings below it. */
export function Field({
  label,
  hint,
  messages = [],
  marker,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View role="group" className={clsx('gap-1.5', className)}>
      <View className="min-h-6 flex-row items-center justify-between gap-2">
        <Text variant="label" tone="secondary" className="shrink">
          {label}
        </Text>
        {marker}
      </View>
      {children}
      {hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
      {messages.map((message) => (
        <FieldMessageLine key={message.text} {...message} />
      ))}
    </View>
  );
}

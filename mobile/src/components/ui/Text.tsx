import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-heavy text-3xl',
  title: 'font-heavy text-2xl',
  heading: 'font-heavy text-xl',
  subheading: 'font-heavy text-lg',
  strong: 'font-strong text-base',
  body: 'font-regular text-base',
  label: 'font-strong text-sm',
  small: 'font-regular text-sm',
  tag: 'font-strong text-xs',
  caption: 'font-regular text-xs',
  overline: 'font-strong text-xs uppercase tracking-[0.5px]',
};

const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  muted: 'text-muted',
  link: 'text-link',
  navy: 'text-navy',
  inverse: 'text-inverse',
  'inverse-muted': 'text-inverse-muted',
  valid: 'text-valid',
  warning: 'text-warning',
  error: 'text-error',
  pending: 'text-pending',
};

export type Tone = keyof typeof TONE_CLASSES;

// NativeWind does not translate `tabular-nums` on phones.
const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  isNumeric?: boolean;
}

/** Keeps a sentence from wrapping between "RD$" and its figure. */
function joinCurrencySymbols(sentence: string): string {
  return sentence.replace(/([$€]) (?=\d)/g, '$1\u00a0');
}

export function Text({
  variant = 'body',
  tone = 'primary',
  isNumeric = false,
  className,
  children,
  ...textProps
}: TextProps): ReactNode {
  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      style={isNumeric ? TABULAR_DIGITS : undefined}
      maxFontSizeMultiplier={2}
      {...textProps}
    >
      {typeof children === 'string' && !isNumeric ? joinCurrencySymbols(children) : children}
    </NativeText>
  );
}

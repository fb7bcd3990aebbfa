import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '../../theme/tokens.ts';
import { Text } from './Text.tsx';

interface CardProps {
  children: ReactNode;
  title?: string;
  className?: string;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="overline" tone="muted">
      {children}
    </Text>
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-hairline" />;
}

export function Card({ children, title, className }: CardProps): ReactNode {
  return (
    <View
      style={SHADOWS.card}
      className={clsx('gap-4 rounded-card border border-hairline bg-card p-4', className)}
    >
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      {children}
    </View>
  );
}

/** Carries the main figure of a screen. Its content uses the inverse tones. */
export function NavyCard({ children, className }: Omit<CardProps, 'title'>): ReactNode {
  return <View className={clsx('gap-4 rounded-card bg-navy p-5', className)}>{children}</View>;
}

/** Rows that reach the card's edges, with a divider between each two. */
export function RowGroup({ children, title, className }: CardProps): ReactNode {
  return (
    <View className={clsx('gap-2', className)}>
      {title !== undefined && (
        <View className="px-1">
          <SectionTitle>{title}</SectionTitle>
        </View>
      )}
      <View
        style={SHADOWS.card}
        className="overflow-hidden rounded-card border border-hairline bg-card"
      >
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

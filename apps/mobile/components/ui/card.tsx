import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Tappable } from './tappable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  label?: string;
  /** No padding, for rows and photos that reach the edge. */
  flush?: boolean;
  className?: string;
}

export function Card({ children, onPress, label, flush, className }: CardProps): ReactNode {
  const look = cx(
    'rounded-[20px] border border-line bg-card',
    flush ? 'overflow-hidden' : 'p-4',
    className,
  );
  if (!onPress) return <View className={look}>{children}</View>;
  return (
    <Tappable label={label} onPress={() => onPress()} className={look}>
      {children}
    </Tappable>
  );
}

import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { cx } from './cx';

interface TappableProps extends PressableProps {
  /** What a screen reader says, when the text inside would not say it well. */
  label?: string;
  /** False when the content dims itself in part. */
  dims?: boolean;
}

export function Tappable({ label, dims = true, className, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      className={cx('active:opacity-70', dims && props.disabled && 'opacity-50', className)}
    />
  );
}

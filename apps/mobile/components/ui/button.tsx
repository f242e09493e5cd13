import type { ReactNode } from 'react';
import { cx } from './cx';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Tappable } from './tappable';
import { Text, type Tone } from './text';

const variants = {
  primary: { box: 'bg-brand', tone: 'onBrand' },
  secondary: { box: 'bg-brand-tint', tone: 'brand' },
  outline: { box: 'border border-outline bg-card', tone: 'ink' },
  ghost: { box: '', tone: 'brand' },
  danger: { box: 'bg-sale', tone: 'white' },
  dangerOutline: { box: 'border border-danger bg-card', tone: 'danger' },
} satisfies Record<string, { box: string; tone: Tone }>;

const sizes = { md: 'min-h-[52px] rounded-2xl px-5', sm: 'min-h-11 rounded-[14px] px-4' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'md',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const { box, tone } = variants[variant];
  return (
    <Tappable
      label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={cx(
        'flex-row items-center justify-center gap-2 py-1.5',
        sizes[size],
        box,
        className,
      )}
    >
      {loading && <Spinner tone={tone} />}
      {icon && !loading && <Icon name={icon} size={size === 'md' ? 20 : 18} tone={tone} />}
      <Text
        bold
        variant={size === 'md' ? 'subheading' : 'label'}
        tone={tone}
        align="center"
        className="shrink"
      >
        {label}
      </Text>
    </Tappable>
  );
}

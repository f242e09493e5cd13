import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountDot } from './count-dot';
import { cx } from './cx';
import { Icon, type IconName } from './icon';
import { pressedState } from './pressed-state';
import { Tappable } from './tappable';
import type { Tone } from './tones';

const variants = {
  plain: { disc: '', tone: 'ink' },
  tinted: { disc: 'bg-brand-tint', tone: 'brand' },
  solid: { disc: 'bg-brand', tone: 'onBrand' },
  card: { disc: 'border border-line bg-card', tone: 'ink' },
  header: { disc: 'bg-white/15', tone: 'white' },
  overlay: { disc: 'bg-black/50', tone: 'white' },
} satisfies Record<string, { disc: string; tone: Tone }>;

const sizes = { md: { disc: 'h-10 w-10', icon: 21 }, sm: { disc: 'h-8 w-8', icon: 18 } };

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  /** Of the drawn disc. The target stays the same. */
  size?: keyof typeof sizes;
  tone?: Tone;
  badge?: number;
  selected?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'md',
  tone = variants[variant].tone,
  badge = 0,
  selected,
  disabled,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Tappable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      {...pressedState(selected)}
      className={cx('h-11 w-11 items-center justify-center', className)}
    >
      <View
        className={cx(
          'items-center justify-center rounded-full',
          sizes[size].disc,
          variants[variant].disc,
        )}
      >
        <Icon name={icon} size={sizes[size].icon} tone={tone} />
      </View>
      <CountDot count={badge} className="end-0 top-0" />
    </Tappable>
  );
}

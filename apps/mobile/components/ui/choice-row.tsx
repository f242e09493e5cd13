import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Icon, type IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Tappable } from './tappable';
import { Text } from './text';

interface ChoiceRowProps {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  icon?: IconName;
  disabled?: boolean;
  end?: ReactNode;
  className?: string;
}

interface RowProps extends ChoiceRowProps {
  role: 'switch' | 'checkbox' | 'radio';
  /** The drawn control. The whole row is what gets pressed. */
  children: ReactNode;
}

function Row({
  role,
  label,
  hint,
  checked,
  onChange,
  icon,
  end,
  children,
  ...props
}: RowProps): ReactNode {
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={props.disabled}
      // The hint may be the reason the choice is unavailable, so it stays readable.
      dims={false}
      onPress={() => onChange(!checked)}
      className={cx('min-h-12 flex-row items-center gap-3 py-1.5', props.className)}
    >
      {icon && <IconDisc name={icon} tint={checked ? 'brand' : 'neutral'} size={38} />}
      <View className="flex-1">
        <Text bold={checked && role === 'radio'} tone={props.disabled ? 'muted' : 'ink'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {end}
      <View className={cx(props.disabled && 'opacity-30')}>{children}</View>
    </Tappable>
  );
}

export function SwitchRow(props: ChoiceRowProps): ReactNode {
  const track = props.checked ? 'items-end bg-brand' : 'items-start bg-outline';
  return (
    <Row role="switch" {...props}>
      <View className={cx('w-12 rounded-full p-0.5', track)}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Row>
  );
}

export function CheckRow(props: ChoiceRowProps): ReactNode {
  const box = props.checked ? 'border-brand bg-brand' : 'border-outline bg-card';
  return (
    <Row role="checkbox" {...props}>
      <View className={cx('h-6 w-6 items-center justify-center rounded-lg border-2', box)}>
        {props.checked && <Icon name="checkmark" size={16} tone="onBrand" />}
      </View>
    </Row>
  );
}

export function RadioRow({
  onChange,
  ...props
}: Omit<ChoiceRowProps, 'onChange'> & { onChange: () => void }): ReactNode {
  const ring = props.checked ? 'border-[7px] border-brand' : 'border-2 border-outline';
  return (
    <Row role="radio" {...props} onChange={() => onChange()}>
      <View className={cx('h-6 w-6 rounded-full', ring)} />
    </Row>
  );
}

interface RadioGroupProps {
  label: string;
  children: ReactNode;
  className?: string;
}

export function RadioGroup({ label, children, className }: RadioGroupProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className={className}>
      {children}
    </View>
  );
}

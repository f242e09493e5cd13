import { limits } from '@city-market/core/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperProps {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  /** What is being counted, for the buttons' labels. */
  label: string;
  /** Offered in place of stepping below the minimum. */
  onRemove?: () => void;
}

export function Stepper({
  value,
  onChange,
  min = 1,
  max = limits.quantity,
  label,
  onRemove,
}: StepperProps): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <View className="flex-row items-center">
      <View className="flex-row items-center rounded-full bg-raised">
        {onRemove && value <= min ? (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('removeOf', { label })}
            onPress={onRemove}
          />
        ) : (
          <IconButton
            icon="remove"
            label={t('decrease', { label })}
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
        )}
        <Text variant="subheading" align="center" aria-live="polite" className="min-w-6">
          {value}
        </Text>
        <IconButton
          icon="add"
          tone="brand"
          label={t('increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}

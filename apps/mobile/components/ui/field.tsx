import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { cx } from './cx';
import { Text } from './text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  optional?: boolean;
  className?: string;
}

export function fieldBox(error: string | undefined, focused = false): string {
  const resting = focused ? 'border-brand' : 'border-outline';
  return cx(
    'min-h-[52px] flex-row items-center gap-2.5 rounded-[14px] border bg-card px-3.5',
    error ? 'border-danger' : resting,
  );
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  optional,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const t = useMessages(commonMessages);
  const note = error || hint;
  return (
    <View className={cx('gap-1.5', className)}>
      <View className="flex-row items-baseline gap-2">
        <Text variant="label" bold className="shrink">
          {label}
        </Text>
        {optional && (
          <Text variant="caption" tone="muted">
            {t('optional')}
          </Text>
        )}
      </View>
      {children}
      {note ? (
        <Text
          variant="caption"
          tone={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

import type { Day } from '@city-market/core/zoned-time';
import type { ReactNode } from 'react';
import type { FieldProps } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { commonMessages } from '@/i18n/messages/common';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

export interface MomentFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, in no time zone. Empty until one is chosen. */
  value: string;
  onChange: (value: string) => void;
  earliest?: Day;
  /** For a label that needs its context when read aloud. */
  accessibilityLabel?: string;
}

type Moment = Pick<MomentFieldProps, 'mode' | 'value'>;

export function useMomentText({ mode, value }: Moment): string {
  const t = useMessages(commonMessages);
  const format = useFormat();
  if (!value) return t('choose');
  return mode === 'date' ? format.date(value, 'UTC') : format.time(`2000-01-01T${value}Z`, 'UTC');
}

/** What the field shows at rest, on every platform. */
export function MomentFace(moment: Moment): ReactNode {
  return (
    <>
      <Text tone={moment.value ? 'ink' : 'muted'} className="flex-1">
        {useMomentText(moment)}
      </Text>
      <Icon name={moment.mode === 'date' ? 'calendar-outline' : 'time-outline'} tone="muted" />
    </>
  );
}

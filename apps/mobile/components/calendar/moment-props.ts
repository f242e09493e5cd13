import type { Day } from '@city-market/core/zoned-time';
import type { FieldProps } from '@/components/ui/field';

export interface MomentFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, in no time zone. Empty until one is chosen. */
  value: string;
  onChange: (value: string) => void;
  earliest?: Day;
  /** For a label that needs its context when read aloud. */
  accessibilityLabel?: string;
}

import type { ReactNode } from 'react';
import { RadioGroup, RadioRow } from './choice-row';
import { withCount, type ChoiceProps } from './option';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  open: boolean;
  onClose: () => void;
  title: string;
}

export function OptionSheet<Value>({
  value,
  onChange,
  options,
  ...sheet
}: OptionSheetProps<Value>): ReactNode {
  const choose = (chosen: Value): void => {
    sheet.onClose();
    onChange(chosen);
  };
  return (
    <Sheet {...sheet}>
      <RadioGroup label={sheet.title}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            label={withCount(option.label, option.count)}
            hint={option.hint}
            checked={option.value === value}
            onChange={() => choose(option.value)}
          />
        ))}
      </RadioGroup>
    </Sheet>
  );
}

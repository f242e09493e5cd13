import { useState, type ReactNode } from 'react';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { Field, fieldBox, type FieldProps } from './field';
import { Icon } from './icon';
import type { ChoiceProps } from './option';
import { OptionSheet } from './option-sheet';
import { Tappable } from './tappable';
import { Text } from './text';

export interface SelectFieldProps<Value> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
}

export function SelectField<Value>({
  value,
  onChange,
  options,
  placeholder,
  ...field
}: SelectFieldProps<Value>): ReactNode {
  const t = useMessages(commonMessages);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('choose');
  return (
    <Field {...field}>
      <Tappable
        label={`${field.label}: ${shown}`}
        onPress={() => setOpen(true)}
        className={fieldBox(field.error)}
      >
        <Text tone={chosen ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Tappable>
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

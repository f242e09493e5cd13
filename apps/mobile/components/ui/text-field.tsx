import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Field, fieldBox, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Input, type InputProps } from './input';
import { Text } from './text';

export interface TextFieldProps extends FieldProps, InputProps {
  icon?: IconName;
  prefix?: string;
  suffix?: string;
}

function Unit({ text }: { text: string | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Text variant="label" bold ltr={text.startsWith('+')} tone="muted">
      {text}
    </Text>
  );
}

export function TextField({
  label,
  error,
  hint,
  optional,
  className,
  icon,
  prefix,
  suffix,
  ...input
}: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} optional={optional} className={className}>
      <View className={fieldBox(error, focused)}>
        {icon && <Icon name={icon} tone={focused ? 'brand' : 'muted'} />}
        <Unit text={prefix} />
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          {...input}
          className={input.multiline ? 'min-h-28 py-3' : 'py-2'}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        <Unit text={suffix} />
      </View>
    </Field>
  );
}

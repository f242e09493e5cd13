import { countries, type CountryCode } from '@city-market/core/countries';
import { currencySymbol } from '@city-market/core/money';
import type { ComponentProps, ReactNode } from 'react';
import { useCountry, useLanguage } from '@/stores/preferences';
import { SwitchRow } from '../choice-row';
import { SelectField, type SelectFieldProps } from '../select-field';
import { TextField, type TextFieldProps } from '../text-field';
import { useFormField } from './use-form-field';

type FormTextProps = Omit<TextFieldProps, 'value' | 'error'> & { name: string };
type InCountry = FormTextProps & { country?: CountryCode };

export function FormText({ name, onChangeText, ...props }: FormTextProps): ReactNode {
  const field = useFormField<string>(name);
  return (
    <TextField
      {...props}
      value={field.value}
      error={field.error}
      onChangeText={(text) => {
        field.setValue(text);
        onChangeText?.(text);
      }}
      // Passing through an empty field is not yet a mistake.
      onBlur={() => field.value !== '' && field.touch()}
    />
  );
}

export function FormAmount({ country, ...props }: InCountry): ReactNode {
  const ownCountry = useCountry();
  const symbol = currencySymbol(country ?? ownCountry, useLanguage());
  return <FormText ltr inputMode="decimal" suffix={symbol} {...props} />;
}

export function FormWhole(props: FormTextProps): ReactNode {
  return <FormText ltr inputMode="numeric" {...props} />;
}

export function FormPhone({ country, ...props }: InCountry): ReactNode {
  const ownCountry = useCountry();
  const { dialCode } = countries[country ?? ownCountry];
  // The code always stands to the left of the number, which in Arabic is the field's end.
  const side = useLanguage() === 'ar' ? 'suffix' : 'prefix';
  const typedInFull = useFormField<string>(props.name).value.startsWith('+');
  return (
    <FormText
      ltr
      icon="call-outline"
      inputMode="tel"
      autoComplete="tel"
      {...{ [side]: typedInFull ? undefined : dialCode }}
      {...props}
    />
  );
}

interface FormSelectProps<Value> extends Omit<
  SelectFieldProps<Value>,
  'value' | 'onChange' | 'error'
> {
  name: string;
  onChange?: (value: Value) => void;
}

export function FormSelect<Value>({ name, onChange, ...props }: FormSelectProps<Value>): ReactNode {
  const field = useFormField<Value>(name);
  const choose = (value: Value): void => {
    field.setValue(value);
    onChange?.(value);
  };
  return <SelectField {...props} value={field.value} error={field.error} onChange={choose} />;
}

type FormSwitchProps = Omit<ComponentProps<typeof SwitchRow>, 'checked' | 'onChange'> & {
  name: string;
};

export function FormSwitch({ name, ...props }: FormSwitchProps): ReactNode {
  const field = useFormField<boolean>(name);
  return <SwitchRow {...props} checked={field.value} onChange={field.setValue} />;
}

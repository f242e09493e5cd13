import { getIn, useFormikContext, type FormikValues } from 'formik';
import type { Refusal } from './use-form';

interface FormField<Value> {
  value: Value;
  error: string | undefined;
  setValue: (value: Value) => void;
  /** Lets the field show its error, which it holds back while it is first being filled. */
  touch: () => void;
}

/** A list's error may sit on one of its items. */
function firstMessage(error: unknown): string | undefined {
  if (typeof error === 'string') return error;
  return error ? Object.values(error).map(firstMessage).find(Boolean) : undefined;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const form = useFormikContext<FormikValues>();
  const value = getIn(form.values, name) as Value;
  const refusal = form.status as Refusal | undefined;
  const unchanged = refusal !== undefined && getIn(refusal.values, name) === value;
  const mayShow = form.submitCount > 0 || Boolean(getIn(form.touched, name));
  return {
    value,
    error:
      firstMessage(mayShow && getIn(form.errors, name)) ??
      firstMessage(unchanged && getIn(refusal.fields, name)),
    setValue: (next) => void form.setFieldValue(name, next),
    touch: () => void form.setFieldTouched(name),
  };
}

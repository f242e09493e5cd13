import type { ReactNode } from 'react';
import { useFormField } from '@/components/ui/form/use-form-field';
import { MomentField } from './moment-field';
import type { MomentFieldProps } from './moment-face';

type FormMomentProps = Omit<MomentFieldProps, 'value' | 'onChange' | 'error'> & { name: string };

export function FormMoment({ name, ...props }: FormMomentProps): ReactNode {
  const { value, error, setValue } = useFormField<string>(name);
  return <MomentField {...props} value={value} error={error} onChange={setValue} />;
}

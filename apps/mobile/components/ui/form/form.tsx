import { FormikProvider, useFormikContext, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { Button, type ButtonProps } from '../button';
import { Notice } from '../notice';
import { Text } from '../text';
import { useLeaveGuard } from '../use-leave-guard';
import type { FormState, Refusal } from './use-form';

interface FormProps<Values extends FormikValues> {
  form: FormState<Values>;
  /** Asks before the screen is left with unsaved changes. */
  guard?: boolean;
  children: ReactNode;
}

export function Form<Values extends FormikValues>({
  form,
  guard = false,
  children,
}: FormProps<Values>): ReactNode {
  useLeaveGuard(guard && form.dirty && !form.isSubmitting);
  return <FormikProvider value={form}>{children}</FormikProvider>;
}

/** Why the last save failed, when no single field is to blame. */
export function FormError(): ReactNode {
  const refusal = useFormikContext().status as Refusal | undefined;
  return refusal?.message ? <Notice tint="danger">{refusal.message}</Notice> : null;
}

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'loading'> {
  /** False in a short form, whose fields are all in sight. */
  pointsToErrors?: boolean;
}

export function SubmitButton({ pointsToErrors = true, ...button }: SubmitButtonProps): ReactNode {
  const t = useMessages(commonMessages);
  const form = useFormikContext<FormikValues>();
  const refusal = form.status as Refusal | undefined;
  const refusedFields = refusal?.values === form.values && Object.keys(refusal.fields).length > 0;
  const needsFixing = refusedFields || (form.submitCount > 0 && !form.isValid);
  return (
    <>
      {pointsToErrors && needsFixing && (
        <Text variant="caption" tone="danger" align="center">
          {t('checkFields')}
        </Text>
      )}
      <Button {...button} loading={form.isSubmitting} onPress={() => void form.submitForm()} />
    </>
  );
}

import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { Sheet } from '../sheet';
import { confirmDiscard } from '../use-leave-guard';
import { FormError, SubmitButton } from './form';
import type { FormState } from './use-form';

interface FormSheetProps<Values extends FormikValues> {
  form: FormState<Values>;
  title: string;
  /** The label of the button that saves. */
  action: string;
  destructive?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, open while it is mounted. It asks before typed text is thrown away. */
export function FormSheet<Values extends FormikValues>({
  form,
  title,
  action,
  destructive,
  onClose,
  children,
}: FormSheetProps<Values>): ReactNode {
  const close = async (): Promise<void> => {
    if (!form.dirty || (await confirmDiscard())) onClose();
  };
  const footer = (
    <>
      <FormError />
      <SubmitButton label={action} variant={destructive ? 'danger' : 'primary'} />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Sheet open title={title} footer={footer} onClose={() => void close()}>
        {children}
      </Sheet>
    </FormikProvider>
  );
}

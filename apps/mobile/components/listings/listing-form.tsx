import type { FormikValues } from 'formik';
import { useState, type ReactNode } from 'react';
import type { AnyObjectSchema } from 'yup';
import { Form, FormError, SubmitButton } from '@/components/ui/form/form';
import { useForm } from '@/components/ui/form/use-form';
import { Screen } from '@/components/ui/screen';
import { toast } from '@/components/ui/toast';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';

interface ListingFormProps<Values> {
  title: string;
  /** Read once, so that a refetch cannot replace what is being typed. */
  startsFrom: Values;
  schema: AnyObjectSchema;
  save: (values: Values, opening: Values) => Promise<unknown>;
  onSaved: () => void;
  children: ReactNode;
}

/** The screen around a service's or an event's fields. */
export function ListingForm<Values extends FormikValues>(
  props: ListingFormProps<Values>,
): ReactNode {
  const t = useMessages(commonMessages);
  const [opening] = useState(props.startsFrom);
  const form = useForm({
    initialValues: opening,
    schema: props.schema,
    onSubmit: (values) => props.save(values, opening),
    onDone: () => {
      toast.success(t('saved'));
      props.onSaved();
    },
  });
  const footer = (
    <>
      <FormError />
      <SubmitButton label={t('save')} />
    </>
  );
  return (
    <Form form={form} guard>
      <Screen form title={props.title} footer={footer}>
        {props.children}
      </Screen>
    </Form>
  );
}

import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form/fields';
import { Form, FormError, SubmitButton } from '@/components/ui/form/form';
import { authMessages } from '@/i18n/messages/auth';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { Step } from './step';
import { useNameForm } from './use-name-form';

export function NameStep({ onDone }: { onDone: () => void }): ReactNode {
  const t = useMessages(authMessages);
  const common = useMessages(commonMessages);
  const form = useNameForm('', onDone);
  return (
    <Step title={t('nameTitle')} hint={t('nameHint')} onBack={onDone}>
      <Form form={form}>
        <FormText
          autoFocus
          name="name"
          label={t('name')}
          icon="person-outline"
          autoComplete="name"
          enterKeyHint="done"
          onSubmitEditing={() => void form.submitForm()}
        />
        <FormError />
        <SubmitButton label={common('next')} pointsToErrors={false} />
      </Form>
      <Button label={t('later')} variant="ghost" onPress={onDone} />
    </Step>
  );
}

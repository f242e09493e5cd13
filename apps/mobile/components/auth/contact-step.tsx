import type { ServerSettings } from '@city-market/core/api/system';
import { useState, type ReactNode } from 'react';
import { object } from 'yup';
import { CountryChoice } from '@/components/locale/country-choice';
import { FormPhone, FormText } from '@/components/ui/form/fields';
import { Form, FormError, SubmitButton } from '@/components/ui/form/form';
import { useRules } from '@/components/ui/form/rules';
import { useForm } from '@/components/ui/form/use-form';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { Segmented } from '@/components/ui/segmented';
import { useSendCode, type Challenge, type Contact } from '@/hooks/auth';
import { useSettings } from '@/hooks/settings';
import { authMessages } from '@/i18n/messages/auth';
import { useMessages } from '@/i18n/use-messages';
import { useCountry } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { DemoAccounts } from './demo-accounts';
import { Step } from './step';

type Channels = ServerSettings['signInChannels'];

interface ContactFormProps {
  /** What was typed before, when the user comes back to correct it. */
  previous: Contact | undefined;
  onSent: (challenge: Challenge) => void;
}

function ContactForm({
  channels,
  previous,
  onSent,
}: ContactFormProps & { channels: Channels }): ReactNode {
  const t = useMessages(authMessages);
  const rules = useRules();
  const country = useCountry();
  const send = useSendCode();
  const [wanted, setWanted] = useState<Channels[number]>(previous?.email ? 'email' : 'phone');
  const channel = channels.includes(wanted) ? wanted : (channels[0] ?? wanted);
  const form = useForm({
    initialValues: { phone: previous?.phone ?? '', email: previous?.email ?? '' },
    schema: object({ [channel]: rules[channel]() }),
    onSubmit: (values) => send.mutateAsync({ [channel]: values[channel].trim(), country }),
    onDone: onSent,
  });
  const switchTo = (other: Channels[number]): void => {
    form.resetForm({ values: form.values });
    setWanted(other);
  };
  const options = [
    { value: 'phone', label: t('byPhone') },
    { value: 'email', label: t('byEmail') },
  ] as const;
  const field = { enterKeyHint: 'send', onSubmitEditing: () => void form.submitForm() } as const;
  return (
    <Form form={form}>
      {channels.length > 1 && (
        <Segmented label={t('channel')} value={channel} options={options} onChange={switchTo} />
      )}
      {channel === 'phone' ? (
        <FormPhone name="phone" label={t('phone')} {...field} />
      ) : (
        <FormText
          ltr
          name="email"
          label={t('email')}
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...field}
        />
      )}
      <CountryChoice />
      <FormError />
      <SubmitButton label={t('sendCode')} pointsToErrors={false} />
    </Form>
  );
}

export function ContactStep({
  onSignedIn,
  ...form
}: ContactFormProps & { onSignedIn: () => void }): ReactNode {
  const t = useMessages(authMessages);
  const expired = useSession((session) => session.expired);
  return (
    <Step title={t('contactTitle')} hint={t('contactHint')}>
      {expired && <Notice tint="info">{t('expired')}</Notice>}
      <QueryState query={useSettings()}>
        {({ signInChannels }) => <ContactForm channels={signInChannels} {...form} />}
      </QueryState>
      <DemoAccounts onSignedIn={onSignedIn} />
    </Step>
  );
}

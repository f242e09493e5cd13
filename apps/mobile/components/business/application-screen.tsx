import type { User } from '@city-market/core/api/accounts';
import type { Business } from '@city-market/core/api/sellers';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { cx } from '@/components/ui/cx';
import { Form, FormError, SubmitButton } from '@/components/ui/form/form';
import { useRules } from '@/components/ui/form/rules';
import { useForm } from '@/components/ui/form/use-form';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { adoptBusiness, applyToSell, useBusiness } from '@/hooks/business';
import { useMe } from '@/hooks/me';
import { businessMessages } from '@/i18n/messages/business';
import { businessFormMessages } from '@/i18n/messages/business-forms';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { BusinessStep, DocumentsStep, PlaceStep } from './application-steps';
import { applicationOf, applicationSchema, openingValues, steps } from './application-values';
import { WhenLoaded } from './when-loaded';

function Progress({ position }: { position: number }): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {steps.map(({ name }, index) => (
        <View
          key={name}
          className={cx(
            'h-1.5 flex-1 rounded-full',
            index <= position ? 'bg-white' : 'bg-white/30',
          )}
        />
      ))}
    </View>
  );
}

function ApplicationForm({ user, earlier }: { user: User; earlier?: Business }): ReactNode {
  const t = useMessages(businessFormMessages);
  const businessText = useMessages(businessMessages);
  const common = useMessages(commonMessages);
  const [position, setPosition] = useState(0);
  const step = steps[position] ?? steps[0];
  const form = useForm({
    initialValues: openingValues(user, earlier),
    schema: applicationSchema(useRules()),
    onSubmit: (values) => applyToSell(applicationOf(values)),
    onDone: (business) => {
      router.dismissTo('/seller');
      adoptBusiness(business);
    },
  });

  async function advance(): Promise<void> {
    const errors = await form.validateForm();
    const faulty = step.fields.filter((field) => errors[field]);
    for (const field of faulty) void form.setFieldTouched(field);
    if (faulty.length === 0) setPosition(position + 1);
  }

  const footer = (
    <>
      <FormError />
      <View className="flex-row gap-2">
        {position > 0 && (
          <Button
            variant="outline"
            label={t('previous')}
            onPress={() => setPosition(position - 1)}
          />
        )}
        {step.name === 'documents' ? (
          <SubmitButton className="flex-1" label={t('submit')} pointsToErrors={false} />
        ) : (
          <Button className="flex-1" label={common('next')} onPress={() => void advance()} />
        )}
      </View>
    </>
  );
  return (
    <Form form={form} guard>
      <Screen
        form
        title={t('apply')}
        subtitle={t('stepOf', { step: position + 1, steps: steps.length })}
        headerContent={<Progress position={position} />}
        footer={footer}
      >
        {earlier?.reason ? (
          <Notice title={businessText('headline_rejected')}>{earlier.reason}</Notice>
        ) : null}
        <Card className="gap-4">
          <Text variant="heading" heading>
            {t(`step_${step.name}`)}
          </Text>
          {step.name === 'business' && <BusinessStep />}
          {step.name === 'place' && <PlaceStep countryFixed={earlier !== undefined} />}
          {step.name === 'documents' && <DocumentsStep />}
        </Card>
      </Screen>
    </Form>
  );
}

function SecondApplication({ user }: { user: User }): ReactNode {
  const t = useMessages(businessFormMessages);
  return (
    <WhenLoaded title={t('apply')} query={useBusiness()}>
      {(earlier) => <ApplicationForm user={user} earlier={earlier} />}
    </WhenLoaded>
  );
}

export function ApplicationScreen(): ReactNode {
  const t = useMessages(businessFormMessages);
  return (
    <WhenLoaded title={t('apply')} query={useMe()}>
      {(user) =>
        user.sellerId === null ? <ApplicationForm user={user} /> : <SecondApplication user={user} />
      }
    </WhenLoaded>
  );
}

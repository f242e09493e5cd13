import type { Business } from '@city-market/core/api/sellers';
import { countries } from '@city-market/core/countries';
import { parseWholeNumber } from '@city-market/core/numbers';
import { useState, type ReactNode } from 'react';
import { CardSection } from '@/components/ui/card-section';
import { onlyChanged } from '@/components/ui/form/changes';
import { FormAmount, FormPhone, FormText, FormWhole } from '@/components/ui/form/fields';
import { Form, FormError, SubmitButton } from '@/components/ui/form/form';
import { useRules } from '@/components/ui/form/rules';
import { useForm } from '@/components/ui/form/use-form';
import { goBack } from '@/components/ui/go-back';
import { Screen } from '@/components/ui/screen';
import { toast } from '@/components/ui/toast';
import { FormPhotos } from '@/components/uploads/form-photos';
import { useBusiness, useUpdateBusiness } from '@/hooks/business';
import { businessMessages } from '@/i18n/messages/business';
import { businessFormMessages } from '@/i18n/messages/business-forms';
import { commonMessages } from '@/i18n/messages/common';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { settingsOf, settingsSchema, valuesOf } from './settings-values';
import { WhenLoaded } from './when-loaded';

function SettingsForm({ title, business }: { title: string; business: Business }): ReactNode {
  const t = useMessages(businessFormMessages);
  const common = useMessages(commonMessages);
  const format = useFormat();
  const update = useUpdateBusiness();
  const { country } = business;
  const scheme = countries[country].transferScheme[useLanguage()];
  const [opening] = useState(() => valuesOf(business));
  const form = useForm({
    initialValues: opening,
    schema: settingsSchema(useRules(), country),
    onSubmit: (values) =>
      update.mutateAsync(onlyChanged(settingsOf(values, country), values, opening)),
    onDone: () => {
      toast.success(common('saved'));
      goBack('/seller');
    },
  });
  const minutes = parseWholeNumber(form.values.deliveryMinutes);
  const minutesHint = minutes.ok
    ? t('minutesHint', { duration: format.duration(minutes.value) })
    : undefined;

  const footer = (
    <>
      <FormError />
      <SubmitButton label={common('save')} />
    </>
  );
  return (
    <Form form={form} guard>
      <Screen form title={title} footer={footer}>
        <CardSection icon="storefront" title={t('profile')}>
          <FormPhotos name="logoPath" label={t('logo')} max={1} optional />
          <FormText name="description" label={t('description')} optional multiline />
          <FormPhone name="phone" label={t('phone')} hint={t('phoneHint')} country={country} />
        </CardSection>
        <CardSection icon="bicycle" title={t('delivery')}>
          <FormAmount
            name="deliveryFeeMinor"
            label={t('fee')}
            hint={t('feeHint')}
            country={country}
          />
          <FormAmount
            name="freeDeliveryFromMinor"
            label={t('freeFrom')}
            hint={t('freeFromHint')}
            country={country}
            optional
          />
          <FormWhole
            name="deliveryMinutes"
            label={t('minutes')}
            suffix={t('minutesUnit')}
            hint={minutesHint}
          />
          <FormText
            ltr
            name="deliveryRadiusKm"
            inputMode="decimal"
            label={t('radius')}
            suffix={t('radiusUnit')}
            hint={t('radiusHint')}
            optional
          />
        </CardSection>
        <CardSection icon="swap-horizontal" title={t('transfer', { scheme })}>
          <FormText
            ltr
            name="transferAlias"
            label={t(`alias_${country}`)}
            hint={t('aliasHint')}
            autoCapitalize="none"
            autoCorrect={false}
            optional
          />
        </CardSection>
      </Screen>
    </Form>
  );
}

export function SettingsScreen(): ReactNode {
  const title = useMessages(businessMessages)('settings');
  return (
    <WhenLoaded title={title} query={useBusiness()}>
      {(business) => <SettingsForm title={title} business={business} />}
    </WhenLoaded>
  );
}

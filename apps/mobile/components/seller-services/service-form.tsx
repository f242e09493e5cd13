import type { Service } from '@city-market/core/api/bookings';
import type { CountryCode } from '@city-market/core/countries';
import { serviceTypeNames, serviceTypes } from '@city-market/core/service-types';
import type { ReactNode } from 'react';
import { WhenLoaded } from '@/components/business/when-loaded';
import { EndingButton } from '@/components/listings/ending-button';
import { ListingForm } from '@/components/listings/listing-form';
import { FormPhotos } from '@/components/uploads/form-photos';
import { CardSection } from '@/components/ui/card-section';
import {
  FormAmount,
  FormSelect,
  FormSwitch,
  FormText,
  FormWhole,
} from '@/components/ui/form/fields';
import { onlyChanged } from '@/components/ui/form/changes';
import { useRules } from '@/components/ui/form/rules';
import { goBack } from '@/components/ui/go-back';
import { Notice } from '@/components/ui/notice';
import { useBusiness } from '@/hooks/business';
import {
  createService,
  deleteService,
  updateService,
  useOwnService,
} from '@/hooks/seller-services';
import { sellerServiceMessages } from '@/i18n/messages/seller-services';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { ClosedDatesField, WeeklyHoursField } from './hours-fields';
import {
  blankService,
  serviceBody,
  serviceSchema,
  serviceValues,
  type ServiceValues,
} from './service-values';

const list = '/seller/services';

function ServiceFields({ country }: { country: CountryCode }): ReactNode {
  const t = useMessages(sellerServiceMessages);
  const language = useLanguage();
  const types = serviceTypes.map((value) => ({ value, label: serviceTypeNames[value][language] }));
  return (
    <>
      <CardSection icon="document-text-outline" title={t('details')}>
        <FormText name="title" label={t('title')} />
        <FormSelect name="type" label={t('type')} options={types} />
        <FormText name="description" label={t('description')} multiline optional />
        <FormPhotos name="photos" optional />
        <FormSwitch name="atHome" label={t('atHome')} hint={t('atHomeHint')} />
      </CardSection>
      <CardSection icon="pricetag-outline" title={t('appointment')}>
        <FormAmount name="priceMinor" country={country} label={t('price')} />
        <FormWhole name="durationMin" label={t('duration')} suffix={t('minutes')} />
        <FormWhole name="capacity" label={t('capacity')} />
      </CardSection>
      <CardSection icon="time-outline" title={t('hours')}>
        <WeeklyHoursField name="hours" />
      </CardSection>
      <CardSection icon="calendar-clear-outline" title={t('closedDates')}>
        <ClosedDatesField name="closedDates" />
      </CardSection>
    </>
  );
}

function ServiceForm({ country, service }: { country: CountryCode; service?: Service }): ReactNode {
  const t = useMessages(sellerServiceMessages);

  function save(values: ServiceValues, opening: ServiceValues): Promise<unknown> {
    const body = serviceBody(values, country);
    if (!service) return createService(body);
    return updateService(service.id, onlyChanged(body, values, opening));
  }

  return (
    <ListingForm
      title={t(service ? 'editService' : 'addService')}
      startsFrom={service ? serviceValues(service) : blankService}
      schema={serviceSchema(useRules(), country, t('noSlotFits'))}
      save={save}
      onSaved={() => goBack(list)}
    >
      {service && <Notice tint="info">{t('bookingsKept')}</Notice>}
      <ServiceFields country={country} />
      {service && (
        <EndingButton
          label={t('deleteService')}
          question={{ title: t('deleteTitle'), message: t('deleteHint') }}
          run={() => deleteService(service.id)}
          onDone={() => goBack(list)}
        />
      )}
    </ListingForm>
  );
}

function SavedServiceForm({ id }: { id: string }): ReactNode {
  const t = useMessages(sellerServiceMessages);
  return (
    <WhenLoaded title={t('editService')} query={useOwnService(id)}>
      {(service) => <ServiceForm country={service.country} service={service} />}
    </WhenLoaded>
  );
}

function NewServiceForm(): ReactNode {
  const t = useMessages(sellerServiceMessages);
  return (
    <WhenLoaded title={t('addService')} query={useBusiness()}>
      {({ country }) => <ServiceForm country={country} />}
    </WhenLoaded>
  );
}

export function ServiceEditor({ id }: { id: string }): ReactNode {
  return id === 'new' ? <NewServiceForm /> : <SavedServiceForm id={id} />;
}

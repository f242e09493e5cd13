import { cities } from '@city-market/core/cities';
import type { CountryCode } from '@city-market/core/countries';
import type { Point } from '@city-market/core/distance';
import { eventLimits } from '@city-market/core/tickets';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormMoment } from '@/components/calendar/form-moment';
import { PinPicker } from '@/components/map/pin-picker';
import { FormPhotos } from '@/components/uploads/form-photos';
import { Button } from '@/components/ui/button';
import { CardSection } from '@/components/ui/card-section';
import { Divider } from '@/components/ui/divider';
import { Field } from '@/components/ui/field';
import { FormAmount, FormText, FormWhole } from '@/components/ui/form/fields';
import { useFormField } from '@/components/ui/form/use-form-field';
import { useToday } from '@/hooks/today';
import { sellerEventMessages } from '@/i18n/messages/seller-events';
import { useMessages } from '@/i18n/use-messages';
import { blankTicketType, type TicketTypeValues } from './event-values';

interface InCountry {
  /** The business's, which its owner may not be browsing. */
  country: CountryCode;
}

function VenuePin({ country }: InCountry): ReactNode {
  const t = useMessages(sellerEventMessages);
  const [capital] = cities[country];
  const { value, error, setValue } = useFormField<Point | null>('pin');
  return (
    <Field label={t('pin')} error={error}>
      <PinPicker value={value} near={capital} onChange={setValue} />
    </Field>
  );
}

function TicketTypes({ country }: InCountry): ReactNode {
  const t = useMessages(sellerEventMessages);
  const { value: types, setValue } = useFormField<TicketTypeValues[]>('ticketTypes');
  return (
    <CardSection icon="ticket-outline" title={t('ticketTypes')}>
      {types.map(({ id, sold }, index) => (
        <View key={id ?? index} className="gap-3">
          {index > 0 && <Divider />}
          <FormText
            name={`ticketTypes.${index}.name`}
            label={t('typeName', { number: index + 1 })}
            placeholder={t('typeExample')}
          />
          <View className="flex-row gap-2">
            <FormAmount
              country={country}
              name={`ticketTypes.${index}.priceMinor`}
              label={t('price')}
              className="flex-1"
            />
            <FormWhole
              name={`ticketTypes.${index}.quantity`}
              label={t('quantity')}
              hint={sold > 0 ? t('alreadySold', { sold }) : undefined}
              className="flex-1"
            />
          </View>
          {types.length > 1 && sold === 0 && (
            <Button
              label={t('removeType', { number: index + 1 })}
              icon="trash-outline"
              variant="ghost"
              size="sm"
              onPress={() => setValue(types.filter((_, other) => other !== index))}
            />
          )}
        </View>
      ))}
      {types.length < eventLimits.ticketTypes && (
        <Button
          label={t('addType')}
          icon="add"
          variant="secondary"
          onPress={() => setValue([...types, blankTicketType])}
        />
      )}
    </CardSection>
  );
}

export function EventFields({ country, hasSales }: InCountry & { hasSales: boolean }): ReactNode {
  const t = useMessages(sellerEventMessages);
  const today = useToday();
  return (
    <>
      <CardSection icon="document-text-outline" title={t('details')}>
        <FormText name="title" label={t('title')} />
        <FormText name="description" label={t('description')} multiline optional />
        <FormPhotos name="photos" optional />
      </CardSection>
      <CardSection icon="location-outline" title={t('whenAndWhere')}>
        <FormMoment
          name="date"
          mode="date"
          label={t('date')}
          earliest={today}
          hint={hasSales ? t('ticketsFollow') : undefined}
        />
        <FormMoment name="time" mode="time" label={t('time')} />
        <FormText name="venue" label={t('venue')} />
        <VenuePin country={country} />
      </CardSection>
      <TicketTypes country={country} />
    </>
  );
}

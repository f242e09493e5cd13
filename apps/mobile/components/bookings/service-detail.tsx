import type { Service } from '@city-market/core/api/bookings';
import { countries } from '@city-market/core/countries';
import { errors } from '@city-market/core/errors';
import { serviceTypeNames } from '@city-market/core/service-types';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListingPhotos, ListingSeller, PurchaseBar } from '@/components/listings/listing-parts';
import { Badge } from '@/components/ui/badge';
import { CardSection } from '@/components/ui/card-section';
import { Notice } from '@/components/ui/notice';
import { Price } from '@/components/ui/price';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useService } from '@/hooks/services';
import { useSlotChoice } from '@/hooks/slot-choice';
import { bookingMessages } from '@/i18n/messages/bookings';
import { listingMessages } from '@/i18n/messages/listings';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { checkoutLink } from '@/services/checkout-link';
import { useLanguage } from '@/stores/preferences';
import { serviceIcons } from './service-type-chips';
import { SlotPicker } from './slot-picker';

function Summary({ service }: { service: Service }): ReactNode {
  const t = useMessages(bookingMessages);
  const listing = useMessages(listingMessages);
  const format = useFormat();
  const typeName = serviceTypeNames[service.type][useLanguage()];
  return (
    <View className="gap-2">
      <Text variant="title" heading>
        {service.title}
      </Text>
      <Price minor={service.priceMinor} currency={service.currency} size="lg" />
      <View className="flex-row flex-wrap gap-2">
        <Badge icon={serviceIcons[service.type]} label={typeName} tint="brand" />
        <Badge icon="time-outline" label={format.duration(service.durationMin)} tint="neutral" />
        {service.atHome && <Badge icon="home-outline" label={listing('atHome')} tint="info" />}
      </View>
      {service.description !== '' && <Text ownDirection>{service.description}</Text>}
      {service.atHome && <Text tone="muted">{t('atHomeHint')}</Text>}
      {!service.active && <Notice>{t('withdrawn')}</Notice>}
      {service.active && service.seller.paused && <Notice>{listing('paused')}</Notice>}
    </View>
  );
}

export function ServiceDetail({ id }: { id: string }): ReactNode {
  const t = useMessages(bookingMessages);
  const format = useFormat();
  const language = useLanguage();
  const query = useService(id);
  const choice = useSlotChoice(id);
  // A slot that goes after this is most likely the shopper's own booking. Checkout tells of a loss.
  const [sentToCheckout, setSentToCheckout] = useState(false);
  const { slot } = choice;
  const bookable = query.data?.active && !query.data.seller.paused ? query.data : undefined;

  function book(): void {
    if (!slot) return;
    setSentToCheckout(true);
    router.push(
      checkoutLink({ kind: 'booking', serviceId: id, slotId: slot.id, start: slot.start }),
    );
  }

  const footer = bookable && (
    <View className="gap-3">
      {choice.lost && !sentToCheckout && (
        <Notice title={errors.slot_taken[language]}>{t('pickAnother')}</Notice>
      )}
      <PurchaseBar
        summary={slot ? `${format.day(slot.start)} · ${format.time(slot.start)}` : t('noTimeYet')}
        totalMinor={bookable.priceMinor}
        action={t('book')}
        disabled={!slot}
        onPress={book}
      />
    </View>
  );

  return (
    <Screen title={t('service')} footer={footer}>
      <QueryState query={query}>
        {(service) => (
          <>
            <ListingPhotos photos={service.photos} title={service.title} />
            <Summary service={service} />
            {bookable && (
              <CardSection icon="calendar-outline" title={t('chooseTime')}>
                <SlotPicker choice={choice} />
                <Text variant="caption" tone="muted">
                  {t('localTime', { country: countries[service.country].name[language] })}
                </Text>
              </CardSection>
            )}
            <ListingSeller seller={service.seller} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

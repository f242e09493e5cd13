import { isServiceType } from '@city-market/core/service-types';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ListSearch } from '@/components/listings/list-search';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/hooks/services';
import { bookingMessages } from '@/i18n/messages/bookings';
import { commonMessages } from '@/i18n/messages/common';
import { listingMessages } from '@/i18n/messages/listings';
import { useMessages } from '@/i18n/use-messages';
import { ServiceCard } from './service-card';
import { ServiceTypeChips } from './service-type-chips';

export function ServiceList(): ReactNode {
  const t = useMessages(bookingMessages);
  const common = useMessages(commonMessages);
  const listing = useMessages(listingMessages);
  const params = useLocalSearchParams<{ type?: string; q?: string; sellerId?: string }>();
  const type = isServiceType(params.type) ? params.type : undefined;
  const services = useServices({ type, q: params.q, sellerId: params.sellerId });
  const showAll = {
    label: t('showAll'),
    onPress: () => router.setParams({ type: undefined, q: undefined }),
  };

  return (
    <Screen
      title={listing('services')}
      scroll={false}
      headerContent={<ListSearch key={params.q} q={params.q} placeholder={t('searchServices')} />}
    >
      <ServiceTypeChips
        className="pt-3"
        value={type}
        onChange={(next) => router.setParams({ type: next })}
      >
        <Chip
          label={common('all')}
          selected={!type}
          onPress={() => router.setParams({ type: undefined })}
        />
      </ServiceTypeChips>
      <PagedList
        query={services}
        renderItem={(service) => <ServiceCard service={service} />}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('noServices')}
            hint={t('noServicesHint')}
            action={type || params.q ? showAll : undefined}
          />
        }
      />
    </Screen>
  );
}

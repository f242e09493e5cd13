import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ServiceCard } from '@/components/bookings/service-card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { useOwnServices } from '@/hooks/seller-services';
import { sellerServiceMessages } from '@/i18n/messages/seller-services';
import { useMessages } from '@/i18n/use-messages';

export function OwnServiceList(): ReactNode {
  const t = useMessages(sellerServiceMessages);
  const add = { label: t('addService'), onPress: () => router.push('/seller/services/new') };
  return (
    <Screen
      title={t('myServices')}
      scroll={false}
      actions={<IconButton variant="header" icon="add" {...add} />}
    >
      <PagedList
        query={useOwnServices()}
        renderItem={(service) => (
          <ServiceCard
            service={service}
            onPress={() => router.push(`/seller/services/${service.id}`)}
          />
        )}
        empty={
          <EmptyState icon="calendar-outline" title={t('none')} hint={t('noneHint')} action={add} />
        }
      />
    </Screen>
  );
}

import type { Seller } from '@city-market/core/api/sellers';
import { cityName } from '@city-market/core/cities';
import { useState, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { Description } from '@/components/product-detail/description';
import { SellerReviews } from '@/components/reviews/public-reviews';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { HeaderGradient } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { commonMessages } from '@/i18n/messages/common';
import { sellerListMessages } from '@/i18n/messages/sellers';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { DeliveryTerms } from './delivery-terms';
import { Standing } from './seller-card';
import { SellerLogo } from './seller-logo';

function Actions({ seller }: { seller: Seller }): ReactNode {
  const t = useMessages(sellerListMessages);
  const common = useMessages(commonMessages);
  const [reading, setReading] = useState(false);
  const look = { variant: 'secondary', size: 'sm', className: 'flex-1' } as const;
  return (
    <View className="flex-row gap-2">
      {seller.phone ? (
        <Button
          {...look}
          icon="call-outline"
          label={common('call')}
          onPress={() => void Linking.openURL(`tel:${seller.phone}`)}
        />
      ) : null}
      <Button {...look} icon="star-outline" label={t('reviews')} onPress={() => setReading(true)} />
      <Sheet open={reading} onClose={() => setReading(false)} title={seller.name}>
        <SellerReviews sellerId={seller.id} />
      </Sheet>
    </View>
  );
}

function ProfileCard({ seller }: { seller: Seller }): ReactNode {
  return (
    <Card className="-mt-14 gap-3">
      <View className="-mt-14 items-center gap-1">
        <View className="rounded-[28px] bg-card p-1">
          <SellerLogo seller={seller} size={84} />
        </View>
        <Text heading variant="title" align="center">
          {seller.name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-center gap-x-3 gap-y-1">
          <Standing seller={seller} />
          <View className="flex-row items-center gap-0.5">
            <Icon name="location-outline" size={14} tone="muted" />
            <Text variant="caption" tone="muted">
              {cityName(seller.city, useLanguage())}
            </Text>
          </View>
        </View>
      </View>
      {seller.description ? <Description text={seller.description} /> : null}
      {seller.kind === 'store' && (
        <>
          <Divider />
          <DeliveryTerms seller={seller} />
        </>
      )}
      <Actions seller={seller} />
    </Card>
  );
}

/** The top of a seller's page. It starts at the very top of a list, under the floating bar. */
export function SellerProfile({ seller }: { seller: Seller | undefined }): ReactNode {
  return (
    <View>
      <HeaderGradient className="-mx-4 -mt-2 rounded-b-[30px]">
        <View className="h-36" />
      </HeaderGradient>
      {seller ? <ProfileCard seller={seller} /> : <SkeletonRows count={2} className="-mt-14" />}
    </View>
  );
}

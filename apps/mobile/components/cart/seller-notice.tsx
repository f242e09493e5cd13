import type { PreviewGroup } from '@city-market/core/api/checkout';
import { deliversTo } from '@city-market/core/distance';
import { errors } from '@city-market/core/errors';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import type { Destination } from '@/hooks/addresses';
import { cartMessages } from '@/i18n/messages/cart';
import { useMessages } from '@/i18n/use-messages';
import { takeFromCart } from '@/stores/cart';
import { useLanguage } from '@/stores/preferences';

interface SellerNoticeProps {
  terms: PreviewGroup;
  destination: Destination | undefined;
}

/** Why a store cannot take its part of the cart, or may not reach the shopper. */
export function SellerNotice({ terms, destination }: SellerNoticeProps): ReactElement | null {
  const t = useMessages(cartMessages);
  const language = useLanguage();
  const action = { label: t('removeSeller'), onPress: () => takeFromCart(terms.lines) };
  const km = terms.seller.deliveryRadiusKm;

  if (terms.obstacle) {
    return (
      <Notice tint="danger" action={action}>
        {errors[terms.obstacle][language]}
      </Notice>
    );
  }
  if (km === null) return null;
  if (!destination) return <Notice tint="info">{t('limitedArea', { km })}</Notice>;
  if (deliversTo(terms.seller, destination)) return null;
  return (
    <Notice tint="warning" action={action}>
      {t('outsideArea', { place: destination.label, km })}
    </Notice>
  );
}

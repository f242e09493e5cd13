import type { ReactNode } from 'react';
import { ListScreen } from '@/components/filters/list-screen';
import { useBrowsing } from '@/components/filters/use-browsing';
import { productMessages } from '@/i18n/messages/products';
import { useMessages } from '@/i18n/use-messages';

export function DealsScreen(): ReactNode {
  const t = useMessages(productMessages);
  const browsing = useBrowsing({ onSale: true });
  return <ListScreen browsing={browsing} title={t('deals')} searchPlaceholder={t('searchDeals')} />;
}

import type { PointsHolder } from '@city-market/core/api/points';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { useShopperSearch } from '@/hooks/points';
import { ltr } from '@/i18n/bidi';
import { pointsProgrammeMessages } from '@/i18n/messages/points-programme';
import { useMessages } from '@/i18n/use-messages';
import { usePointsText } from './use-points-text';

function Match({ id, name, phone, email, country, balance }: PointsHolder): ReactNode {
  const t = useMessages(pointsProgrammeMessages);
  const pointsText = usePointsText();
  return (
    <ListRow
      icon="person-outline"
      title={name || t('unnamed')}
      subtitle={ltr(phone ?? email ?? '')}
      value={pointsText(balance)}
      onPress={() =>
        router.push({ pathname: '/operator/points/[id]', params: { id, country, name } })
      }
    />
  );
}

export function ShopperMatches({ typed }: { typed: string }): ReactNode {
  const t = useMessages(pointsProgrammeMessages);
  return (
    <QueryState query={useShopperSearch(typed)}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState compact icon="search-outline" title={t('nobody')} hint={t('searchHint')} />
        ) : (
          <ListGroup>
            {items.map((holder) => (
              <Match key={holder.id} {...holder} />
            ))}
          </ListGroup>
        )
      }
    </QueryState>
  );
}

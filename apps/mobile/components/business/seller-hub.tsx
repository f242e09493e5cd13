import type { Business } from '@city-market/core/api/sellers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconDisc } from '@/components/ui/icon-disc';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useBusiness } from '@/hooks/business';
import { useMe } from '@/hooks/me';
import { businessMessages } from '@/i18n/messages/business';
import { useMessages } from '@/i18n/use-messages';
import { BusinessHeading, statusLooks } from './business-heading';
import { Trading } from './trading';
import { WhenLoaded } from './when-loaded';

const apply = (): void => router.push('/seller/apply');

function Invitation(): ReactNode {
  const t = useMessages(businessMessages);
  return (
    <Screen title={t('title')} footer={<Button label={t('start')} onPress={apply} />}>
      <EmptyState
        compact
        icon="storefront-outline"
        title={t('inviteTitle')}
        hint={t('inviteHint')}
      />
      <ListGroup>
        <ListRow
          icon="create"
          tint="info"
          title={t('inviteApply')}
          subtitle={t('inviteApplyHint')}
        />
        <ListRow
          icon="shield-checkmark"
          title={t('inviteVerify')}
          subtitle={t('inviteVerifyHint')}
        />
        <ListRow
          icon="rocket"
          tint="accent"
          title={t('inviteSell')}
          subtitle={t('inviteSellHint')}
        />
      </ListGroup>
    </Screen>
  );
}

/** Why the business cannot sell, and what to do about it. */
function Standing({ business: { status, reason } }: { business: Business }): ReactNode {
  const t = useMessages(businessMessages);
  if (status === 'verified') return null;
  return (
    <Card className="gap-3">
      <IconDisc name={statusLooks[status].icon} tint={statusLooks[status].tint} size={52} />
      <Text variant="heading" heading>
        {t(`headline_${status}`)}
      </Text>
      {reason !== null && (
        <Notice tint="danger" title={t('reason')}>
          {reason}
        </Notice>
      )}
      <Text tone="muted">{t(`next_${status}`)}</Text>
      {status === 'rejected' && <Button label={t('applyAgain')} onPress={apply} />}
    </Card>
  );
}

function OwnBusiness(): ReactNode {
  const t = useMessages(businessMessages);
  const query = useBusiness();
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(business) => (
          <>
            <Card>
              <BusinessHeading business={business} />
            </Card>
            <Standing business={business} />
            {['verified', 'suspended'].includes(business.status) && <Trading business={business} />}
            <ListGroup>
              <ListRow
                icon="settings"
                tint="neutral"
                title={t('settings')}
                onPress={() => router.push('/seller/settings')}
              />
              {business.status === 'verified' && (
                <ListRow
                  icon="eye"
                  tint="neutral"
                  title={t('viewPage')}
                  onPress={() => router.push(`/sellers/${business.id}`)}
                />
              )}
              <ListRow
                icon="help-buoy"
                tint="neutral"
                title={t('support')}
                onPress={() => router.push('/support')}
              />
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function SellerHub(): ReactNode {
  const t = useMessages(businessMessages);
  return (
    <WhenLoaded title={t('title')} query={useMe()}>
      {(user) => (user.sellerId === null ? <Invitation /> : <OwnBusiness />)}
    </WhenLoaded>
  );
}

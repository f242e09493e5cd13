import type { Applicant } from '@city-market/core/api/sellers';
import { countries } from '@city-market/core/countries';
import { sellerStatuses, type SellerStatus } from '@city-market/core/sellers';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BusinessHeading } from '@/components/business/business-heading';
import { IconLine } from '@/components/orders/icon-line';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Tabs } from '@/components/ui/tabs';
import { FileTile } from '@/components/uploads/file-tile';
import { useSettled } from '@/hooks/settled';
import { useApplicants } from '@/hooks/verification';
import { ltr } from '@/i18n/bidi';
import { operatorMessages } from '@/i18n/messages/operator';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { SellerDecisions } from './seller-decisions';

function ApplicantCard({ seller }: { seller: Applicant }): ReactNode {
  const t = useMessages(operatorMessages);
  const format = useFormat();
  const { owner, docPaths, reason } = seller;
  const country = countries[seller.country].name[useLanguage()];
  const phone = seller.phone ?? owner.phone;
  return (
    <Card className="gap-3">
      <BusinessHeading business={seller} />
      <View className="gap-1">
        <IconLine
          icon="time-outline"
          text={t('applied', { country, date: format.dateTime(seller.appliedAt) })}
        />
        {owner.name !== '' && <IconLine icon="person-outline" text={owner.name} />}
        {phone !== null && <IconLine icon="call-outline" text={ltr(phone)} />}
        {owner.email !== null && <IconLine icon="mail-outline" text={ltr(owner.email)} />}
      </View>
      {docPaths.length === 0 ? (
        <Notice>{t('noDocuments')}</Notice>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {docPaths.map((path, index) => (
            <FileTile key={path} path={path} purpose="document" position={index + 1} />
          ))}
        </View>
      )}
      {reason !== null && (
        <Notice tint="neutral" title={t('reason')}>
          {reason}
        </Notice>
      )}
      <SellerDecisions key={seller.id} seller={seller} />
    </Card>
  );
}

export function VerificationQueue(): ReactNode {
  const t = useMessages(operatorMessages);
  const [status, setStatus] = useState<SellerStatus>('pending');
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim(), 300);
  const empty =
    status === 'pending' && !q ? (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('noneWaiting')}
        hint={t('noneWaitingHint')}
      />
    ) : (
      <EmptyState icon="storefront-outline" title={t('noSellers')} hint={t('noSellersHint')} />
    );
  return (
    <Screen
      title={t('sellers')}
      scroll={false}
      headerContent={
        <SearchField value={typed} onChangeText={setTyped} placeholder={t('search')} />
      }
    >
      <Tabs
        value={status}
        onChange={setStatus}
        options={sellerStatuses.map((value) => ({ value, label: t(`tab_${value}`) }))}
      />
      <PagedList
        key={status}
        query={useApplicants(status, q)}
        renderItem={(seller) => <ApplicantCard seller={seller} />}
        empty={empty}
      />
    </Screen>
  );
}

import { countries } from '@city-market/core/countries';
import { sellerKinds } from '@city-market/core/sellers';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NoSellers } from '@/components/home/no-sellers';
import { Chip, ChipRow } from '@/components/ui/chip';
import { RadioGroup } from '@/components/ui/choice-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { useSellers } from '@/hooks/sellers';
import { commonMessages } from '@/i18n/messages/common';
import { sellerListMessages } from '@/i18n/messages/sellers';
import { useMessages } from '@/i18n/use-messages';
import { useCountry, useLanguage } from '@/stores/preferences';
import { SellerCard } from './seller-card';

export function SellersScreen(): ReactNode {
  const t = useMessages(sellerListMessages);
  const common = useMessages(commonMessages);
  const country = countries[useCountry()].name[useLanguage()];
  const params = useLocalSearchParams();
  const kind = sellerKinds.find((known) => known === params.kind);
  const sellers = useSellers(kind);
  const kinds = (
    <RadioGroup label={t('kind')} className="-mx-4">
      <ChipRow>
        {[undefined, ...sellerKinds].map((option) => (
          <Chip
            key={String(option)}
            onHeader
            role="radio"
            label={option ? t(`kind_${option}`) : common('all')}
            selected={option === kind}
            onPress={() => router.setParams({ kind: option })}
          />
        ))}
      </ChipRow>
    </RadioGroup>
  );
  return (
    <Screen
      title={t('sellers')}
      subtitle={t('sellersIn', { country })}
      headerContent={kinds}
      scroll={false}
    >
      <PagedList
        query={sellers}
        renderItem={(seller) => <SellerCard seller={seller} />}
        empty={<NoSellers />}
      />
    </Screen>
  );
}

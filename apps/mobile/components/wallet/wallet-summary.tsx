import type { WalletPage } from '@city-market/core/api/wallet';
import { countries } from '@city-market/core/countries';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon-disc';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useSettings } from '@/hooks/settings';
import { walletMessages } from '@/i18n/messages/wallet';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { TopUpSheet } from './top-up-sheet';

export function WalletSummary({ wallet }: { wallet: WalletPage }): ReactNode {
  const t = useMessages(walletMessages);
  const format = useFormat();
  const language = useLanguage();
  const takesCards = useSettings().data?.cardCountries.includes(wallet.country);
  const [toppingUp, setToppingUp] = useState(false);
  return (
    <View className="gap-4">
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="label" bold tone="muted">
              {t('balanceIn', { country: countries[wallet.country].name[language] })}
            </Text>
            <Text variant="display">{format.money(wallet.balanceMinor, wallet.currency)}</Text>
          </View>
          <IconDisc name="wallet-outline" size={52} />
        </View>
        <Text variant="label" tone="muted">
          {t('hint')}
        </Text>
        {takesCards && <Button icon="add" label={t('topUp')} onPress={() => setToppingUp(true)} />}
      </Card>
      {wallet.otherCountries.length > 0 && (
        <ListGroup title={t('otherCountries')}>
          {wallet.otherCountries.map(({ country, balanceMinor }) => (
            <ListRow
              key={country}
              icon="earth-outline"
              tint="neutral"
              title={countries[country].name[language]}
              subtitle={t('otherCountryHint')}
              value={format.money(balanceMinor, country)}
            />
          ))}
        </ListGroup>
      )}
      <SectionHeading title={t('history')} />
      {toppingUp && <TopUpSheet onClose={() => setToppingUp(false)} />}
    </View>
  );
}

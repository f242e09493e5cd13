import type { User } from '@city-market/core/api/accounts';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';
import { useWallet } from '@/hooks/wallet';
import { accountMessages } from '@/i18n/messages/account';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

interface BalanceProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  href: Href;
}

function Balance({ icon, tone, label, value, href }: BalanceProps): ReactNode {
  return (
    <Card label={`${label}: ${value}`} onPress={() => router.push(href)} className="grow gap-0.5">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} tone={tone} />
        <Text variant="label" tone="muted">
          {label}
        </Text>
      </View>
      <Text variant="heading">{value}</Text>
    </Card>
  );
}

export function IdentityCard({ user }: { user: User }): ReactNode {
  const t = useMessages(accountMessages);
  const format = useFormat();
  const balance = useWallet().firstPage?.balanceMinor;
  const name = user.name || t('addName');
  return (
    <View className="gap-3">
      <Card
        label={`${t('profile')}: ${name}`}
        onPress={() => router.push('/profile')}
        className="flex-row items-center gap-3.5"
      >
        <Avatar name={user.name} size={60} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text ltr variant="label" tone="muted" numberOfLines={1}>
            {user.phone ?? user.email}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Card>
      <View className="flex-row flex-wrap gap-3">
        <Balance
          icon="sparkles"
          tone="star"
          label={t('points')}
          value={format.number(user.points)}
          href="/points"
        />
        <Balance
          icon="wallet"
          tone="brand"
          label={t('wallet')}
          value={balance === undefined ? '…' : format.money(balance)}
          href="/wallet"
        />
      </View>
    </View>
  );
}

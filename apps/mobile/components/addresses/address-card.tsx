import type { Address } from '@city-market/core/api/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/icon-button';
import { IconDisc } from '@/components/ui/icon-disc';
import { toast } from '@/components/ui/toast';
import { useChangeAddress, useDeleteAddress } from '@/hooks/addresses';
import { addressMessages } from '@/i18n/messages/addresses';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { AddressText } from './address-text';

export function AddressCard({ address }: { address: Address }): ReactElement {
  const t = useMessages(addressMessages);
  const common = useMessages(commonMessages);
  const change = useChangeAddress();
  const deletion = useDeleteAddress();
  const { id, label } = address;

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('deleteTitle', { label }),
      message: t('deleteHint'),
      action: common('delete'),
      destructive: true,
    });
    if (sure) deletion.mutate(id, { onError: toast.failure });
  }

  return (
    <Card className="gap-2">
      <View className="flex-row gap-3">
        <IconDisc name="location" tint={address.isDefault ? 'brand' : 'neutral'} />
        <AddressText address={address} />
      </View>
      <View className="flex-row items-center gap-1">
        <View className="flex-1 flex-row">
          {address.isDefault ? (
            <Badge tint="brand" icon="checkmark" label={t('isDefault')} />
          ) : (
            <Button
              size="sm"
              variant="secondary"
              label={t('makeDefault')}
              loading={change.isPending}
              onPress={() => change.mutate({ id, isDefault: true }, { onError: toast.failure })}
            />
          )}
        </View>
        <IconButton
          icon="create-outline"
          label={t('editOf', { label })}
          onPress={() => router.push(`/addresses/${id}`)}
        />
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('deleteOf', { label })}
          disabled={deletion.isPending}
          onPress={() => void remove()}
        />
      </View>
    </Card>
  );
}

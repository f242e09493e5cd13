import type { Order } from '@city-market/core/api/order-shapes';
import { limits } from '@city-market/core/limits';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { orderMessages } from '@/i18n/messages/orders';
import { useMessages } from '@/i18n/use-messages';
import { describeFailure } from '@/services/api-failure';

interface CallOffSheetProps {
  order: Order;
  open: boolean;
  /** The action's own name, such as Reject. */
  label: string;
  busy: boolean;
  error: Error | null;
  onConfirm: (reason: string | undefined) => void;
  onClose: () => void;
}

/** Confirms ending an order, and takes the reason that the other side will read. */
export function CallOffSheet(props: CallOffSheetProps): ReactElement {
  const { order, open, label, busy, error, onConfirm, onClose } = props;
  const t = useMessages(orderMessages);
  const [reason, setReason] = useState('');
  const transferred =
    order.paymentMethod === 'instant_transfer' &&
    (order.paidMinor > 0 || order.transferSentAt !== null);
  const footer = (
    <View className="gap-2">
      <Button
        variant="danger"
        label={label}
        loading={busy}
        onPress={() => onConfirm(reason.trim() || undefined)}
      />
      <Button variant="ghost" label={t('keepOrder')} onPress={onClose} />
    </View>
  );
  return (
    <Sheet open={open} onClose={onClose} title={label} footer={footer}>
      <Text tone="muted">{t('callOffHint')}</Text>
      {transferred && <Notice tint="info">{t('callOffTransferHint')}</Notice>}
      <TextField
        label={t('reason')}
        value={reason}
        onChangeText={setReason}
        maxLength={limits.noteLength}
        optional
        multiline
      />
      {error && <Notice tint="danger">{describeFailure(error)}</Notice>}
    </Sheet>
  );
}

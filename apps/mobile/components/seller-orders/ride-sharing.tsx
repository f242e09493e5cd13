import type { Order, OrderDetail } from '@city-market/core/api/order-shapes';
import type { OrderAction } from '@city-market/core/order-transitions';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { CardSection } from '@/components/ui/card-section';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useSettings } from '@/hooks/settings';
import { rideMessages } from '@/i18n/messages/ride';
import { useMessages } from '@/i18n/use-messages';
import { currentPosition, knownPosition } from '@/services/location';
import { simulateRide, useSimulatedRides } from '@/services/ride/simulation';
import { endRide, startRide, useRides } from '@/stores/rides';

/** Dispatch starts sharing by itself only where permission was given before, with its reason. */
export function followOrderWithRide(order: Order, action: OrderAction): void {
  if (action === 'dispatch')
    void knownPosition().then((position) => position && startRide(order.id));
  else if (order.status !== 'out_for_delivery') endRide(order.id);
}

function ShareControls({ orderId }: { orderId: string }): ReactNode {
  const t = useMessages(rideMessages);
  const sharing = useRides((rides) => rides.orderIds.includes(orderId));
  const share = useMutation({
    mutationFn: currentPosition,
    onSuccess: (position) => position && startRide(orderId),
  });
  if (sharing) {
    return (
      <>
        <Notice tint="brand" icon="radio" title={t('sharing')}>
          {t('sharingHint')}
        </Notice>
        <Button variant="outline" label={t('stop')} onPress={() => endRide(orderId)} />
      </>
    );
  }
  return (
    <>
      <Text variant="label" tone="muted">
        {t('offHint')}
      </Text>
      {(share.data === null || share.isError) && <Notice>{t('denied')}</Notice>}
      <Button
        variant="secondary"
        icon="navigate"
        label={t('share')}
        loading={share.isPending}
        onPress={() => share.mutate()}
      />
    </>
  );
}

export function RideSharing({ order }: { order: OrderDetail }): ReactNode {
  const t = useMessages(rideMessages);
  const simulated = useSimulatedRides((rides) => rides[order.id]);
  const inSandbox = useSettings().data?.mode === 'sandbox';
  const { id, seller, address } = order;
  if (order.status !== 'out_for_delivery' || !address) return null;
  return (
    <CardSection icon="bicycle" title={t('title')}>
      {simulated ? <Notice tint="info">{t('simulating')}</Notice> : <ShareControls orderId={id} />}
      {inSandbox && !simulated && (
        <Button
          variant="ghost"
          icon="play"
          label={t('simulate')}
          onPress={() => void simulateRide(id, seller, address)}
        />
      )}
    </CardSection>
  );
}

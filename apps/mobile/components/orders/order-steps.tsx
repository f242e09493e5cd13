import type { OrderDetail } from '@city-market/core/api/order-shapes';
import { countries } from '@city-market/core/countries';
import { isCalledOff, orderPaths, type OrderStatus } from '@city-market/core/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { statusKey, statusMessages } from '@/i18n/messages/order-status';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

interface Step {
  status: OrderStatus;
  /** Left out of the steps still to come. */
  at?: string;
}

function stepsOf({ kind, status, history }: OrderDetail): Step[] {
  const reached = history.filter((step) => step.status !== 'pending_payment');
  if (isCalledOff(status)) return reached;
  const path = orderPaths[kind];
  return [...reached, ...path.slice(path.indexOf(status) + 1).map((next) => ({ status: next }))];
}

function Dot({ status, at }: Step): ReactElement {
  if (!at) return <View className="h-6 w-6 rounded-full border-2 border-line" />;
  const stopped = isCalledOff(status);
  return (
    <View
      className={cx(
        'h-6 w-6 items-center justify-center rounded-full',
        stopped ? 'bg-danger-tint' : 'bg-brand',
      )}
    >
      <Icon
        name={stopped ? 'close' : 'checkmark'}
        size={14}
        tone={stopped ? 'danger' : 'onBrand'}
      />
    </View>
  );
}

/** What has happened to an order and when, then what is still to come. */
export function OrderSteps({ order }: { order: OrderDetail }): ReactElement {
  const t = useMessages(statusMessages);
  const format = useFormat();
  const steps = stepsOf(order);
  return (
    <View role="list">
      {steps.map((step, index) => {
        const next = steps[index + 1];
        const current = step.status === order.status;
        return (
          <View key={step.status} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <Dot {...step} />
              {next && (
                <View className={cx('min-h-3 w-0.5 flex-1', next.at ? 'bg-brand' : 'bg-line')} />
              )}
            </View>
            <View className="min-h-6 flex-1 flex-row flex-wrap items-center justify-between gap-x-3 self-start">
              <Text variant="label" bold={current} tone={step.at ? 'ink' : 'muted'}>
                {t(statusKey({ kind: order.kind, status: step.status }))}
              </Text>
              {step.at && (
                <Text variant="caption" tone="muted">
                  {format.dateTime(step.at, countries[order.country].timeZone)}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

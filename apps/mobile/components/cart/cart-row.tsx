import { limits } from '@city-market/core/limits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { Price } from '@/components/ui/price';
import { Stepper } from '@/components/ui/stepper';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { cartMessages } from '@/i18n/messages/cart';
import { useMessages } from '@/i18n/use-messages';
import { putCartLine, setCartQuantity, useCart } from '@/stores/cart';
import { LineNotice } from './line-notice';
import type { ReviewedLine } from './review-cart';

export function CartRow({ line }: { line: ReviewedLine }): ReactElement {
  const t = useMessages(cartMessages);
  const { productId, title, qty, problem } = line;
  const available = problem !== 'gone' && problem !== 'soldOut';
  const open = (): void => router.push(`/product/${productId}`);

  function remove(): void {
    const saved = useCart.getState().lines.find((other) => other.productId === productId);
    setCartQuantity(productId, 0);
    toast.info(t('removed'), { label: t('undo'), onPress: () => saved && putCartLine(saved) });
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <Tappable role="link" label={title} onPress={open}>
          <Photo path={line.photo} className="h-20 w-20 rounded-2xl" />
        </Tappable>
        <View className="flex-1 justify-between gap-1">
          <Text variant="label" tone={available ? 'ink' : 'muted'} numberOfLines={2}>
            {title}
          </Text>
          {available && (
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Price minor={line.unitPriceMinor * qty} />
              <Stepper
                label={title}
                value={qty}
                max={Math.min(line.fresh?.stock ?? limits.quantity, limits.quantity)}
                onChange={(next) => setCartQuantity(productId, next)}
                onRemove={remove}
              />
            </View>
          )}
        </View>
      </View>
      <LineNotice line={line} />
    </View>
  );
}

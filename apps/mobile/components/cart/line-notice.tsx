import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { cartMessages } from '@/i18n/messages/cart';
import { commonMessages } from '@/i18n/messages/common';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { setCartQuantity } from '@/stores/cart';
import type { ReviewedLine } from './review-cart';

/** Says what changed about a line since it was added, and offers the way to settle it. */
export function LineNotice({ line }: { line: ReviewedLine }): ReactElement | null {
  const t = useMessages(cartMessages);
  const common = useMessages(commonMessages);
  const format = useFormat();
  const { problem, priceMinor, unitPriceMinor } = line;

  if (problem) {
    const stock = line.fresh?.stock ?? 0;
    const label = problem === 'short' ? t('takeWhatIsLeft', { stock }) : common('remove');
    return (
      <Notice
        tint="danger"
        action={{ label, onPress: () => setCartQuantity(line.productId, stock) }}
      >
        {problem === 'short' ? t('short', { stock }) : t(problem)}
      </Notice>
    );
  }
  if (unitPriceMinor === priceMinor) return null;
  return (
    <Notice tint={unitPriceMinor < priceMinor ? 'brand' : 'warning'}>
      {t('priceChanged', { was: format.money(priceMinor), now: format.money(unitPriceMinor) })}
    </Notice>
  );
}

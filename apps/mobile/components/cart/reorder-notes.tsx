import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { dismissReorderNotes, useReorderNotes } from '@/hooks/cart';
import { cartMessages } from '@/i18n/messages/cart';
import { useMessages } from '@/i18n/use-messages';

export function ReorderNotes(): ReactElement | null {
  const t = useMessages(cartMessages);
  const notes = useReorderNotes((state) => state.notes);
  if (notes.length === 0) return null;
  return (
    <Notice
      tint="warning"
      title={t('reorderTitle')}
      action={{ label: t('gotIt'), onPress: dismissReorderNotes }}
    >
      {notes.map(({ change, title }) => t(`reorder_${change}`, { title })).join('\n')}
    </Notice>
  );
}

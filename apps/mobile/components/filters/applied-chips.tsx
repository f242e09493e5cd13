import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { commonMessages } from '@/i18n/messages/common';
import { filterMessages } from '@/i18n/messages/filters';
import { useMessages } from '@/i18n/use-messages';
import { cleared } from './filters';
import type { Browsing } from './use-browsing';

export function AppliedChips({ browsing: { applied, change } }: { browsing: Browsing }): ReactNode {
  const t = useMessages(filterMessages);
  const common = useMessages(commonMessages);
  if (applied.length === 0) return null;
  return (
    <ChipRow wrap>
      {applied.map(({ label, removal }) => (
        <Chip
          key={label}
          removable
          label={label}
          accessibilityLabel={common('removeOf', { label })}
          onPress={() => change(removal)}
        />
      ))}
      <Button label={t('clearAll')} variant="ghost" size="sm" onPress={() => change(cleared)} />
    </ChipRow>
  );
}

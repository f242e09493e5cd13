import { pointsEffects, type PointsEffect } from '@city-market/core/points';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeading } from '@/components/ui/section-heading';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { usePoints, type LookedUp } from '@/hooks/points';
import { commonMessages } from '@/i18n/messages/common';
import { pointsMessages } from '@/i18n/messages/points';
import { useMessages } from '@/i18n/use-messages';
import { useCountry } from '@/stores/preferences';
import { LedgerList } from './ledger-list';
import { PointsSummary } from './points-summary';
import { useLedgerLine } from './use-ledger-line';

interface FiltersProps {
  effect: PointsEffect | undefined;
  onChange: (effect: PointsEffect | undefined) => void;
}

function Filters({ effect, onChange }: FiltersProps): ReactNode {
  const t = useMessages(pointsMessages);
  const common = useMessages(commonMessages);
  return (
    <View className="pt-1">
      <SectionHeading title={t('history')} />
      <ChipRow className="-mx-4">
        {[undefined, ...pointsEffects].map((option) => (
          <Chip
            key={option ?? 'all'}
            label={option ? t(`effect_${option}`) : common('all')}
            selected={option === effect}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** The summary and the ledger in one scrolling list: your own, or with `shopper` someone else's. */
export function PointsStatement({ shopper }: { shopper?: LookedUp }): ReactNode {
  const t = useMessages(pointsMessages);
  const ownCountry = useCountry();
  const [effect, setEffect] = useState<PointsEffect>();
  const unfiltered = usePoints(undefined, shopper);
  const ledger = usePoints(effect, shopper);
  // The summary stays in place while a filter loads.
  const points = ledger.firstPage ?? unfiltered.firstPage;
  const header = points && (
    <View className="gap-4">
      <PointsSummary points={points} own={!shopper} />
      <Filters effect={effect} onChange={setEffect} />
    </View>
  );
  const skeleton = (
    <View className="gap-4">
      {!points && <Skeleton className="h-52 rounded-[20px]" />}
      <SkeletonRows />
    </View>
  );
  const words = effect
    ? { title: t('emptyFilter') }
    : { title: t('emptyTitle'), hint: t('emptyHint') };
  return (
    <LedgerList
      query={ledger}
      country={shopper?.country ?? ownCountry}
      describe={useLedgerLine(!shopper)}
      header={header}
      skeleton={skeleton}
      empty={<EmptyState compact icon="sparkles-outline" {...words} />}
    />
  );
}

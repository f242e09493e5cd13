import type { ProgrammeFigures as Figures } from '@city-market/core/api/points';
import { countries } from '@city-market/core/countries';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardSection } from '@/components/ui/card-section';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useProgrammeFigures } from '@/hooks/points';
import { pointsProgrammeMessages } from '@/i18n/messages/points-programme';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';

const tiles = ['issued', 'spent', 'outstanding', 'owed'] as const;

function CountryCard({ figures }: { figures: Figures }): ReactNode {
  const t = useMessages(pointsProgrammeMessages);
  const format = useFormat();
  return (
    <CardSection icon="earth-outline" title={countries[figures.country].name[useLanguage()]}>
      <View className="flex-row flex-wrap gap-2">
        {tiles.map((name) => (
          <View
            key={name}
            accessible
            className={`grow basis-[45%] rounded-2xl p-3 ${name === 'outstanding' ? 'bg-gold-tint' : 'bg-raised'}`}
          >
            <Text variant="caption">{t(name)}</Text>
            <Text variant="heading">{format.number(figures[name].points)}</Text>
            <Text variant="caption" tone="muted">
              {format.money(figures[name].valueMinor, figures.country)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {t('holders', { holders: figures.holders })}
      </Text>
    </CardSection>
  );
}

export function ProgrammeFigures(): ReactNode {
  const t = useMessages(pointsProgrammeMessages);
  return (
    <QueryState query={useProgrammeFigures()}>
      {({ items }) => (
        <>
          {items.map((figures) => (
            <CountryCard key={figures.country} figures={figures} />
          ))}
          <Text variant="caption" tone="muted" align="center">
            {t('netFigures')}
          </Text>
        </>
      )}
    </QueryState>
  );
}

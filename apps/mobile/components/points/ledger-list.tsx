import { countries, type CountryCode } from '@city-market/core/countries';
import { wallClock } from '@city-market/core/zoned-time';
import { router, type Href } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import type { IconName } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { PagedList } from '@/components/ui/paged-list';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { Tint } from '@/components/ui/tones';
import { useFormat } from '@/i18n/use-format';

/** How one entry reads. */
export interface LedgerLine {
  icon: IconName;
  tint: Tint;
  title: string;
  subject: string | null;
  amount: string;
  gain: boolean;
  after: string;
  href: Href | null;
}

interface LedgerRowProps {
  line: LedgerLine;
  date: string;
  first: boolean;
  last: boolean;
}

function LedgerRow({ line, date, first, last }: LedgerRowProps): ReactNode {
  const { href } = line;
  const look = cx(
    'flex-row items-center gap-3 border-x border-b border-line bg-card px-3.5 py-3',
    first && 'rounded-t-[20px] border-t',
    last && 'rounded-b-[20px]',
  );
  const content = (
    <>
      <IconDisc name={line.icon} tint={line.tint} size={38} />
      <View className="flex-1">
        <Text variant="label" bold>
          {line.title}
        </Text>
        {line.subject ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {line.subject}
          </Text>
        ) : null}
        <Text variant="caption" tone="muted">
          {date}
        </Text>
      </View>
      <View className="max-w-[42%]">
        <Text variant="subheading" tone={line.gain ? 'brand' : 'ink'} align="end">
          {line.amount}
        </Text>
        <Text variant="micro" tone="muted" align="end">
          {line.after}
        </Text>
      </View>
    </>
  );
  if (!href) return <View className={look}>{content}</View>;
  return (
    <Tappable onPress={() => router.push(href)} className={look}>
      {content}
    </Tappable>
  );
}

type ListProps<Entry extends object> = ComponentProps<typeof PagedList<Entry>>;

interface LedgerListProps<Entry extends object> extends Pick<
  ListProps<Entry>,
  'header' | 'empty' | 'skeleton'
> {
  query: ListProps<Entry>['query'] & { items: Entry[] };
  /** Its clocks decide where a month ends. */
  country: CountryCode;
  describe: (entry: Entry) => LedgerLine;
}

/** Entries, newest first, in one card for each month. */
export function LedgerList<Entry extends { at: string }>({
  country,
  describe,
  ...list
}: LedgerListProps<Entry>): ReactNode {
  const format = useFormat();
  const { timeZone } = countries[country];
  const monthOf = (entry: Entry | undefined): string | undefined =>
    entry && wallClock(new Date(entry.at), timeZone).day.slice(0, 7);

  function renderItem(entry: Entry, index: number): ReactNode {
    const month = monthOf(entry);
    const first = month !== monthOf(list.query.items[index - 1]);
    const last = month !== monthOf(list.query.items[index + 1]);
    return (
      <>
        {first && (
          <Text heading variant="label" bold tone="muted" className="px-2 pb-2 pt-4">
            {`${format.month(entry.at, timeZone)} ${month?.slice(0, 4)}`}
          </Text>
        )}
        <LedgerRow
          line={describe(entry)}
          date={format.day(entry.at, timeZone)}
          first={first}
          last={last}
        />
      </>
    );
  }

  return <PagedList {...list} gap={0} renderItem={renderItem} />;
}

import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Rail } from '@/components/carousel/rail';
import { SectionHeading } from '@/components/ui/section-heading';

interface ShelfProps {
  title: string;
  all: Href;
  /** Shown between the heading and the cards. */
  lead?: ReactNode;
  children: ReactNode[];
}

/** A row of cards that scrolls from edge to edge. With no cards it takes no room. */
export function Shelf({ title, all, lead, children }: ShelfProps): ReactNode {
  if (children.length === 0) return null;
  return (
    <View className="gap-2">
      <View className="px-4">
        <SectionHeading title={title} onSeeAll={() => router.push(all)} />
      </View>
      {lead}
      <View className="px-4">
        <Rail>{children}</Rail>
      </View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SectionHeading } from '@/components/ui/section-heading';

interface RailProps {
  title?: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

/** A short row that scrolls sideways. It sits inside a page's gutters and runs out over them. */
export function Rail({ title, onSeeAll, children }: RailProps): ReactNode {
  return (
    <View className="gap-1">
      {title ? <SectionHeading title={title} onSeeAll={onSeeAll} className="min-h-11" /> : null}
      <View className="-mx-4">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-4"
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

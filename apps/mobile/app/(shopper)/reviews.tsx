import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MyReviews } from '@/components/reviews/my-reviews';
import { Screen } from '@/components/ui/screen';
import { reviewMessages } from '@/i18n/messages/reviews';
import { useMessages } from '@/i18n/use-messages';

export default function ReviewsScreen(): ReactNode {
  const t = useMessages(reviewMessages);
  const { id, write } = useLocalSearchParams<{ id?: string; write?: string }>();
  return (
    <Screen title={t('title')} scroll={false}>
      <MyReviews onlyId={id} writeFor={write} />
    </Screen>
  );
}

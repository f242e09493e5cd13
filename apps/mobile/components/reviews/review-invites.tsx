import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SectionHeading } from '@/components/ui/section-heading';
import { useReviewInvites } from '@/hooks/reviews';
import { reviewInviteMessages } from '@/i18n/messages/review-invites';
import { useMessages } from '@/i18n/use-messages';
import { InviteCard } from './invite-card';

const shownOnHome = 5;

/** For Home. The form opens on My Reviews, which keeps the form libraries out of Home's bundle. */
export function ReviewInvites(): ReactNode {
  const t = useMessages(reviewInviteMessages);
  const invites = useReviewInvites().items.slice(0, shownOnHome);
  if (invites.length === 0) return null;
  return (
    <View className="gap-1">
      <SectionHeading
        title={t('title')}
        onSeeAll={() => router.push('/reviews')}
        className="px-4"
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow gap-3 px-4"
      >
        {invites.map((invite) => (
          <InviteCard
            key={invite.orderItemId}
            invite={invite}
            onPress={() => router.push(`/reviews?write=${invite.orderItemId}`)}
            className="w-72 grow"
          />
        ))}
      </ScrollView>
    </View>
  );
}

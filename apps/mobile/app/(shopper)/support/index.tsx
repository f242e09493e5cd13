import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewConversationScreen } from '@/components/support/new-conversation-screen';
import { ThreadsScreen } from '@/components/support/threads-screen';

export default function Support(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId?: string }>();
  return orderId ? <NewConversationScreen orderId={orderId} /> : <ThreadsScreen />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ConversationScreen } from '@/components/support/conversation-screen';
import { NewConversationScreen } from '@/components/support/new-conversation-screen';

export default function Conversation(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? <NewConversationScreen /> : <ConversationScreen id={id} />;
}

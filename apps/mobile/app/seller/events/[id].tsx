import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventEditor } from '@/components/seller-events/event-form';

export default function EventEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventEditor key={id} id={id} />;
}

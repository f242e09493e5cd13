import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventDetail } from '@/components/events/event-detail';

export default function EventDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventDetail key={id} id={id} />;
}

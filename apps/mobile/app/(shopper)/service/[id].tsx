import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ServiceDetail } from '@/components/bookings/service-detail';

export default function ServiceDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ServiceDetail key={id} id={id} />;
}

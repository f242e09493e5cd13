import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ServiceEditor } from '@/components/seller-services/service-form';

export default function ServiceEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ServiceEditor key={id} id={id} />;
}

import type { ReactNode } from 'react';
import { MissingState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';

export default function NotFound(): ReactNode {
  return (
    <Screen>
      <MissingState />
    </Screen>
  );
}

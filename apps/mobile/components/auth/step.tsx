import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton, HeaderGradient } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Logo } from './logo';

interface StepProps {
  title: string;
  hint: string;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of each step of signing in. */
export function Step({ title, hint, onBack, children }: StepProps): ReactNode {
  const header = (
    <HeaderGradient className="rounded-b-3xl">
      <View className="flex-row items-center justify-between px-4 py-2.5">
        <BackButton onPress={onBack} />
        <Logo size={52} />
        <View className="w-11" />
      </View>
    </HeaderGradient>
  );
  return (
    <Screen form header={header} contentClassName="gap-4 px-5 pt-6">
      <View className="gap-1">
        <Text heading variant="title">
          {title}
        </Text>
        <Text tone="muted">{hint}</Text>
      </View>
      {children}
    </Screen>
  );
}

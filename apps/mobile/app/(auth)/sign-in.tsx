import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInScreen } from '@/components/auth/sign-in-screen';

export default function SignIn(): ReactNode {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return <SignInScreen next={next} />;
}

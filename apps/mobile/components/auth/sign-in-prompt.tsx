import type { ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { openSignIn } from './use-sign-in';

export function SignInPrompt(props: Omit<EmptyStateProps, 'action'>): ReactNode {
  const t = useMessages(commonMessages);
  return <EmptyState {...props} action={{ label: t('signIn'), onPress: () => openSignIn() }} />;
}

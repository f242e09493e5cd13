import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { ApiFailure, describeFailure } from '@/services/api-failure';
import { EmptyState, type EmptyStateProps } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  compact?: boolean;
}

export function MissingState({ compact }: { compact?: boolean }): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <EmptyState
      icon="compass-outline"
      tint="accent"
      title={t('missingTitle')}
      hint={t('missingHint')}
      action={{ label: t('goHome'), onPress: () => router.dismissTo('/') }}
      compact={compact}
    />
  );
}

/** A link with a mangled id names nothing, just as one to a deleted thing does. */
function namesNothing({ status, fields }: ApiFailure): boolean {
  return status === 404 || (status === 400 && 'id' in fields);
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps): ReactNode {
  const t = useMessages(commonMessages);
  const failure = error instanceof ApiFailure ? error : undefined;
  if (failure && namesNothing(failure)) return <MissingState compact={compact} />;
  const look: EmptyStateProps =
    failure?.kind === 'offline'
      ? {
          icon: 'cloud-offline-outline',
          tint: 'warning',
          title: t('offlineTitle'),
          hint: t('offlineHint'),
        }
      : {
          icon: 'alert-circle-outline',
          tint: 'danger',
          title: t('errorTitle'),
          hint: describeFailure(error),
        };
  return (
    <View role="alert">
      <EmptyState {...look} action={{ label: t('retry'), onPress: onRetry }} compact={compact} />
    </View>
  );
}

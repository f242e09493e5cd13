import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { AppTheme } from '@/theme/app-theme';
import { Column } from './column';

/** For a fault in a screen, or a part of the web app that failed to download. */
export function CrashScreen(): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <AppTheme>
      <Column>
        <View role="alert" className="flex-1 justify-center">
          <EmptyState
            icon="alert-circle-outline"
            tint="danger"
            title={t('errorTitle')}
            hint={t('crashHint')}
            action={{ label: t('retry'), onPress: () => void reloadAppAsync() }}
          />
        </View>
      </Column>
    </AppTheme>
  );
}

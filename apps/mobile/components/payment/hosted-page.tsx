import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { commonMessages } from '@/i18n/messages/common';
import { paymentMessages } from '@/i18n/messages/payment';
import { useMessages } from '@/i18n/use-messages';
import { showHostedPage } from '@/services/card-payment';

export interface HostedPageProps {
  checkoutId: string;
  url: string;
  /** The page has closed, whether it was paid, declined or abandoned. */
  onClosed: () => void;
}

/** The provider's own page, where the card is typed. */
export function HostedPage({ checkoutId, url, onClosed }: HostedPageProps): ReactElement {
  const t = useMessages(paymentMessages);
  const common = useMessages(commonMessages);
  const insets = useSafeAreaInsets();

  function close(): void {
    showHostedPage(null);
    onClosed();
  }

  function allow(page: { url: string }): boolean {
    const returned = /^https?:\/\/[^/]+\/payment\?/.test(page.url) && page.url.includes(checkoutId);
    if (returned) close();
    return !returned;
  }

  const failed = (): ReactElement => (
    <View className="absolute inset-0 justify-center bg-page">
      <EmptyState
        icon="cloud-offline-outline"
        title={t('pageFailed')}
        action={{ label: common('back'), onPress: close }}
      />
    </View>
  );

  return (
    <Modal
      animationType="slide"
      onRequestClose={close}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View
        className="flex-1 bg-card"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-2 border-b border-line px-2 py-1">
          <IconButton icon="close" label={common('close')} onPress={close} />
          <Text variant="subheading" heading>
            {t('title')}
          </Text>
        </View>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <WebView
            source={{ uri: url }}
            startInLoadingState
            renderError={failed}
            setSupportMultipleWindows={false}
            onShouldStartLoadWithRequest={allow}
            // Android does not ask about a redirect that answers a form's POST.
            onNavigationStateChange={allow}
          />
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

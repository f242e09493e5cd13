import { limits } from '@city-market/core/limits';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { supportMessages } from '@/i18n/messages/support';
import { useMessages } from '@/i18n/use-messages';
import { describeFailure } from '@/services/api-failure';

/** The draft stays in the field until the server has it. */
export function Composer<Sent>({
  send,
}: {
  send: UseMutationResult<Sent, Error, string>;
}): ReactNode {
  const t = useMessages(supportMessages);
  const [draft, setDraft] = useState('');
  const blank = draft.trim() === '';
  useLeaveGuard(!blank && !send.isPending);
  // Whatever was typed while the message travelled is the start of the next one.
  const submit = (): void =>
    send.mutate(draft, { onSuccess: () => setDraft((now) => now.replace(draft, '')) });
  return (
    <>
      {send.error && <Notice tint="danger">{describeFailure(send.error)}</Notice>}
      <View className="flex-row items-end gap-2">
        <View className="min-h-11 flex-1 flex-row rounded-[22px] border border-outline bg-page px-4">
          <Input
            multiline
            aria-label={t('message')}
            placeholder={t('message')}
            maxLength={limits.messageLength}
            value={draft}
            onChangeText={setDraft}
            className="max-h-32 py-2"
          />
        </View>
        {send.isPending ? (
          <View className="h-11 w-11 justify-center">
            <Spinner />
          </View>
        ) : (
          <IconButton
            icon="send"
            variant="solid"
            label={t('send')}
            disabled={blank}
            onPress={submit}
          />
        )}
      </View>
    </>
  );
}
